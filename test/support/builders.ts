import { buildMonthShards, EMPTY_JOURNAL } from '../../src/domain/journal';
import type { Film, Moment, Person, Photo, Plan, Reel, Reminder, Settings } from '../../src/types/entities';
import type { Journal } from '../../src/types/journal';

const CREATED_AT = '2027-01-01T10:00:00Z';

let recordCount = 0;

function createRecordId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: createRecordId('person'),
    name: 'Sam',
    notes: '',
    createdAt: CREATED_AT,
    alertsEnabled: true,
    birthdayAlertEnabled: true,
    ...overrides,
  };
}

export function buildMoment(overrides: Partial<Moment> = {}): Moment {
  return {
    id: createRecordId('moment'),
    type: 'dinner',
    startAt: '2027-01-08T19:00:00Z',
    personIds: [],
    photoIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createRecordId('photo');
  return { id, momentId: 'moment', localUri: `photos/${id}.jpg`, width: 2048, height: 1536, ...overrides };
}

export function buildFilm(overrides: Partial<Film> = {}): Film {
  return { id: '348', title: 'Alien', year: 1979, fetchedAt: CREATED_AT, ...overrides };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: createRecordId('plan'),
    title: 'Ramen',
    startAt: '2027-01-12T19:00:00Z',
    personIds: [],
    alertOffsetMin: 0,
    repeatYearly: false,
    state: 'scheduled',
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: createRecordId('reminder'),
    title: 'Graduation',
    date: '2027-02-01',
    time: '09:00',
    alertOffsetMin: 0,
    repeatYearly: false,
    enabled: true,
    ...overrides,
  };
}

export function buildReel(overrides: Partial<Reel> = {}): Reel {
  const id = overrides.id ?? createRecordId('reel');
  return {
    id,
    scope: 'recent',
    showCaptions: true,
    photoIds: [],
    fileUri: `reels/${id}.mp4`,
    durationSec: 5,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export interface JournalContent extends Partial<Omit<Journal, 'months' | 'settings'>> {
  moments?: Moment[];
  /** Defaults to one record for each id in the moments' `photoIds`. */
  photos?: Photo[];
  settings?: Partial<Settings>;
}

export function buildJournal({ moments = [], photos, settings, ...collections }: JournalContent = {}): Journal {
  const defaultPhotos = moments.flatMap((moment) =>
    moment.photoIds.map((id) => buildPhoto({ id, momentId: moment.id })),
  );
  return {
    ...EMPTY_JOURNAL,
    ...collections,
    months: buildMonthShards(moments, photos ?? defaultPhotos),
    settings: { ...EMPTY_JOURNAL.settings, ...settings },
  };
}
