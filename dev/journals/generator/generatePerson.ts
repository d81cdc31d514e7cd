import { addCalendarDays } from '../../../src/domain/time/calendar';
import type { Person } from '../../../src/types/entities';
import type { Birthday, Timestamp } from '../../../src/types/time';
import type { Random } from './random';
import vocabulary from './vocabulary.json';

export function generatePerson(random: Random, createdAt: Timestamp): Person {
  return {
    id: random.createId(),
    name: `${random.pickItem(vocabulary.givenNames)} ${random.pickItem(vocabulary.familyNames)}`,
    nickname: random.pickBoolean(0.2) ? random.pickItem(vocabulary.nicknames) : undefined,
    birthday: random.pickBoolean(0.6) ? generateBirthday(random) : undefined,
    notes: random.pickBoolean(0.4) ? random.pickItem(vocabulary.sentences) : '',
    createdAt,
    alertsEnabled: random.pickBoolean(0.9),
    birthdayAlertEnabled: random.pickBoolean(0.9),
    meetupIntervalDays: random.pickBoolean(0.1) ? random.pickItem([14, 30, 90, 180]) : undefined,
    archivedAt: random.pickBoolean(0.03) ? createdAt : undefined,
  };
}

function generateBirthday(random: Random): Birthday {
  const date = addCalendarDays('1950-01-01', random.pickInteger(0, 55 * 365));
  return random.pickBoolean(0.7) ? date : `--${date.slice(5)}`;
}
