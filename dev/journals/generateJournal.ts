import { min, set, subDays } from 'date-fns';

import { buildMonthShards, EMPTY_JOURNAL } from '../../src/domain/journal';
import { toCalendarDate } from '../../src/domain/time/calendar';
import { toTimestamp } from '../../src/domain/time/timestamps';
import type { Person } from '../../src/types/entities';
import type { Journal } from '../../src/types/journal';
import { generateMoment, generatePhotos } from './generator/generateMoment';
import { generatePerson } from './generator/generatePerson';
import { generatePlan, generateReminder } from './generator/generatePlans';
import { createRandom, type Random } from './generator/random';
import { buildSampleFilms } from './sample/films';

const DAYS_PER_MOMENT = 3652 / 20_000;
const MOMENTS_PER_PERSON = 20;
const MOMENTS_PER_PLAN = 100;
const MOMENTS_PER_REMINDER = 200;
const FREQUENT_PERSON_INTERVAL = 4;
/** Photo counts cycle through 0, 1, 2 and 3, for a mean of 1.5. */
const PHOTO_COUNT_CYCLE_LENGTH = 4;

interface GeneratorOptions {
  seed: number;
  momentCount: number;
  now: Date;
}

/**
 * Returns the same journal for the same options and time zone. Everything scales with `momentCount`: 20,000 moments
 * span ten years, with 1,000 people and 30,000 photo records, and 5,000 of them include `people[0]`, Alex Rivera.
 */
export function generateJournal({ seed, momentCount, now }: GeneratorOptions): Journal {
  const random = createRandom(seed);
  const today = toCalendarDate(now);
  const createdAt = toTimestamp(subDays(now, Math.ceil(momentCount * DAYS_PER_MOMENT)));
  const films = buildSampleFilms(toTimestamp(now));
  const frequentPerson = { ...generatePerson(random, createdAt), name: 'Alex Rivera', archivedAt: undefined };
  const otherPeople = generateList(Math.max(1, momentCount / MOMENTS_PER_PERSON - 1), () =>
    generatePerson(random, createdAt),
  );
  const people = [frequentPerson, ...otherPeople];

  const moments = generateList(momentCount, (momentIndex) => {
    const otherPersonIds = pickPersonIds(random, otherPeople);
    const hasFrequentPerson = (momentIndex + 1) % FREQUENT_PERSON_INTERVAL === 0;
    return generateMoment(random, {
      startInstant: pickStartInstant(random, Math.floor(momentIndex * DAYS_PER_MOMENT), now),
      personIds: hasFrequentPerson ? [frequentPerson.id, ...otherPersonIds] : otherPersonIds,
      photoCount: momentIndex % PHOTO_COUNT_CYCLE_LENGTH,
      films,
    });
  });
  const photos = moments.flatMap((moment) => generatePhotos(random, moment));

  return {
    ...EMPTY_JOURNAL,
    months: buildMonthShards(moments, photos),
    people,
    films,
    plans: generateList(momentCount / MOMENTS_PER_PLAN, () => generatePlan(random, people, today)),
    reminders: generateList(momentCount / MOMENTS_PER_REMINDER, () => generateReminder(random, people, today)),
  };
}

/** A fractional `itemCount` is rounded up. */
function generateList<Item>(itemCount: number, generateItem: (index: number) => Item): Item[] {
  return Array.from({ length: Math.ceil(itemCount) }, (_, index) => generateItem(index));
}

function pickPersonIds(random: Random, people: readonly Person[]): string[] {
  const personCount = random.pickItem([0, 1, 1, 1, 2, 2, 3, 5]);
  return [...new Set(generateList(personCount, () => random.pickItem(people).id))];
}

function pickStartInstant(random: Random, daysAgo: number, now: Date): Date {
  const clockTime = { hours: random.pickInteger(7, 22), minutes: random.pickInteger(0, 59), seconds: 0 };
  return min([set(subDays(now, daysAgo), clockTime), now]);
}
