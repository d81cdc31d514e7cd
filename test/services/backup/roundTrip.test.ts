import * as fc from 'fast-check';

import { ALERT_OFFSETS_MIN, APPEARANCES, MOMENT_TYPES, MOODS } from '../../../src/types/entities';
import {
  createDependenciesWithFiles,
  exportArchive,
  FULL_JOURNAL,
  importArchive,
  readDeviceContent,
} from '../../support/backup';
import { createTestDependencies } from '../../support/device';

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined });
}

function pickOptionalId(ids: string[]) {
  return fc.constantFrom(undefined, ...ids);
}

/** Generates up to `maxLength` records with `fields` and a unique id. */
function generateRecords(fields: Record<string, fc.Arbitrary<unknown>>, maxLength: number) {
  return fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), { maxLength, selector: (record) => record.id });
}

function generateMediaPath(directoryName: string) {
  return fc.uuid().map((id) => `${directoryName}/${id}.jpg`);
}

function listIds(records: { id: string }[]) {
  return records.map((record) => record.id);
}

const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 25 }), fc.constantFrom('</p>', 'null', '\r\n', '\ud83d'));
const title = text.map((value) => `T${value}`.trim());
const instant = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = instant.map((value) => value.slice(0, 10));
const utcOffset = fc.constantFrom('Z', '+05:45', '-08:00', '+14:00');
const timestamp = fc.tuple(instant, utcOffset).map(([value, offset]) => value.slice(0, 19) + offset);
const alertOffsetMin = fc.constantFrom(...ALERT_OFFSETS_MIN);
const pixelCount = fc.integer({ min: 1, max: 2048 });

const people = generateRecords(
  {
    name: title,
    nickname: makeOptional(text),
    birthday: makeOptional(
      fc.oneof(
        date,
        date.map((value) => `-${value.slice(4)}`),
      ),
    ),
    photoUri: makeOptional(generateMediaPath('avatars')),
    notes: text,
    createdAt: timestamp,
    alertsEnabled: fc.boolean(),
    birthdayAlertEnabled: fc.boolean(),
    meetupIntervalDays: makeOptional(fc.integer({ min: 1, max: 365 })),
    archivedAt: makeOptional(timestamp),
  },
  5,
);

const films = generateRecords(
  {
    title,
    year: makeOptional(fc.nat(2100)),
    posterLocalUri: makeOptional(generateMediaPath('film-posters')),
    fetchedAt: timestamp,
  },
  3,
);

function generateMoments(personIds: string[], filmIds: string[]) {
  const fields = {
    type: fc.constantFrom(...MOMENT_TYPES),
    startAt: timestamp,
    endAt: makeOptional(fc.constant('2041-01-01T00:00:00+01:00')),
    placeName: makeOptional(text),
    mood: makeOptional(fc.constantFrom(...MOODS)),
    note: makeOptional(text),
    personIds: fc.shuffledSubarray(personIds),
    photoIds: fc.shuffledSubarray(['a', 'b', 'c']),
    filmId: pickOptionalId(filmIds),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return generateRecords(fields, 10).map((moments) =>
    moments.map((moment) => ({
      ...moment,
      personIds: moment.type === 'solo' ? [] : moment.personIds,
      photoIds: moment.photoIds.map((suffix) => `${moment.id}-${suffix}`),
    })),
  );
}

function generatePhotos(moments) {
  const photos = moments.flatMap((moment) =>
    moment.photoIds.map((id) =>
      fc
        .record({ width: pixelCount, height: pixelCount, takenAt: makeOptional(timestamp) })
        .map((fields) => ({ ...fields, id, momentId: moment.id, localUri: `photos/${id}.jpg` })),
    ),
  );
  return fc.tuple(...photos);
}

function generateDependentCollections(personIds: string[], moments) {
  const planFields = {
    title,
    startAt: timestamp,
    personIds: fc.shuffledSubarray(personIds),
    alertOffsetMin,
    repeatYearly: fc.boolean(),
    state: fc.constantFrom('scheduled', 'done', 'cancelled'),
    momentId: pickOptionalId(listIds(moments)),
  };
  const reminderFields = {
    personId: pickOptionalId(personIds),
    title,
    date,
    time: instant.map((value) => value.slice(11, 16)),
    alertOffsetMin,
    repeatYearly: fc.boolean(),
    enabled: fc.boolean(),
  };
  const reelFields = {
    scope: fc.constantFrom('person', 'recent', 'year'),
    scopeRef: pickOptionalId(personIds),
    title: makeOptional(title),
    showCaptions: fc.boolean(),
    photoIds: fc.shuffledSubarray(moments.flatMap((moment) => moment.photoIds)),
    fileUri: generateMediaPath('reels'),
    durationSec: fc.integer({ min: 2, max: 30 }).map((photoCount) => photoCount * 2.5),
    createdAt: timestamp,
  };
  return fc.record({
    moments: fc.constant(moments),
    photos: generatePhotos(moments),
    plans: generateRecords(planFields, 3),
    reminders: generateRecords(reminderFields, 3),
    reels: generateRecords(reelFields, 2),
    storyPosters: generateRecords({ title, fileUri: generateMediaPath('story-posters'), createdAt: timestamp }, 2),
    settings: fc.record({
      meetupAlerts: fc.boolean(),
      anniversaryAlerts: fc.boolean(),
      appearance: fc.constantFrom(...APPEARANCES),
    }),
  });
}

const journalContent = fc.record({ people, films }).chain((base) =>
  generateMoments(listIds(base.people), listIds(base.films))
    .chain((moments) => generateDependentCollections(listIds(base.people), moments))
    .map((collections) => ({ ...base, ...collections })),
);

it('restores every record and file of a generated journal on another device', async () => {
  const property = fc.asyncProperty(journalContent, async (content) => {
    const source = await createDependenciesWithFiles(content);
    const target = await createTestDependencies(FULL_JOURNAL);

    await importArchive(target, await exportArchive(source));

    expect(await readDeviceContent(target)).toEqual(await readDeviceContent(source));
  });

  await fc.assert(property, { seed: 20270109, numRuns: 60 });
});
