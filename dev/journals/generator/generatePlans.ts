import { addCalendarDays } from '../../../src/domain/time/calendar';
import { ALERT_OFFSETS_MIN, type Person, type Plan, type Reminder } from '../../../src/types/entities';
import type { CalendarDate } from '../../../src/types/time';
import { buildTimestamp } from '../buildTimestamp';
import type { Random } from './random';
import vocabulary from './vocabulary.json';

export function generatePlan(random: Random, people: readonly Person[], today: CalendarDate): Plan {
  const dayOffset = random.pickInteger(-365, 120);
  const isAnswered = dayOffset < -7;
  return {
    id: random.createId(),
    title: random.pickItem(vocabulary.eventTitles),
    startAt: buildTimestamp(today, dayOffset, '19:00'),
    personIds: [random.pickItem(people).id],
    alertOffsetMin: random.pickItem(ALERT_OFFSETS_MIN),
    repeatYearly: !isAnswered && random.pickBoolean(0.1),
    state: isAnswered ? random.pickItem(['done', 'cancelled'] as const) : 'scheduled',
  };
}

export function generateReminder(random: Random, people: readonly Person[], today: CalendarDate): Reminder {
  return {
    id: random.createId(),
    personId: random.pickItem(people).id,
    title: random.pickItem(vocabulary.eventTitles),
    date: addCalendarDays(today, random.pickInteger(-365, 365)),
    time: '09:00',
    alertOffsetMin: random.pickItem(ALERT_OFFSETS_MIN),
    repeatYearly: random.pickBoolean(0.5),
    enabled: random.pickBoolean(0.9),
  };
}
