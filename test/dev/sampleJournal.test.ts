import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSampleJournal } from '../../dev/journals/buildSampleJournal';
import { getIllustrationPath, SCENE_SIZES } from '../../dev/journals/scenes';
import { listMediaPaths } from '../../src/domain/backup/backupDocument';
import {
  listMoments,
  listMomentsInRange,
  listMomentsOnDate,
  listMomentsWithPerson,
  listPhotos,
} from '../../src/domain/moment/momentQueries';
import { getAnniversary } from '../../src/domain/person/relationship';
import { hasStarted } from '../../src/domain/time/timestamps';
import { MOMENT_TYPES } from '../../src/types/entities';
import { setTimeZone } from '../support/timeZone';
import { listDanglingIds, listInvalidRecords } from './journalIntegrity';

const ILLUSTRATION_DIRECTORY = join(__dirname, '../../dev/journals/illustrations');
const NOW = new Date('2027-01-09T15:00:00Z');

describe.each([
  { today: '2027-01-01', time: '00:05', timeZone: 'Pacific/Auckland' },
  { today: '2027-03-14', time: '03:10', timeZone: 'America/New_York' },
  { today: '2027-08-16', time: '07:00', timeZone: 'Asia/Kathmandu' },
  { today: '2027-12-31', time: '23:59', timeZone: 'America/Los_Angeles' },
  { today: '2028-02-29', time: '12:00', timeZone: 'Europe/Lisbon' },
])('the sample journal on $today at $time in $timeZone', ({ today, time, timeZone }) => {
  let now: Date;

  beforeEach(() => {
    setTimeZone(timeZone);
    now = new Date(`${today}T${time}:00`);
  });

  test('passes the entity schemas', () => {
    expect(listInvalidRecords(buildSampleJournal(now))).toEqual([]);
  });

  test('has no dangling ids', () => {
    expect(listDanglingIds(buildSampleJournal(now))).toEqual([]);
  });

  test('has more than 200 moments', () => {
    expect(listMoments(buildSampleJournal(now).months).length).toBeGreaterThan(200);
  });

  test('has a moment today that has started', () => {
    const moments = listMomentsOnDate(buildSampleJournal(now).months, today);

    expect(moments.map((moment) => hasStarted(moment, now))).toEqual([true]);
  });

  test('has one past plan and two upcoming plans', () => {
    expect(buildSampleJournal(now).plans.map((plan) => hasStarted(plan, now))).toEqual([true, false, false]);
  });
});

describe('the sample moments', () => {
  test('cover every type in the last two weeks', () => {
    const moments = listMomentsInRange(buildSampleJournal(NOW).months, '2026-12-27', '2027-01-09');

    expect(new Set(moments.map((moment) => moment.type))).toEqual(new Set(MOMENT_TYPES));
  });

  test('cover every mood, and no mood', () => {
    const moods = listMoments(buildSampleJournal(NOW).months).map((moment) => moment.mood);

    expect(new Set(moods)).toEqual(new Set([1, 2, 3, 4, 5, undefined]));
  });

  test('never repeat a note', () => {
    const notes = listMoments(buildSampleJournal(NOW).months).flatMap((moment) => moment.note ?? []);

    expect(notes).toEqual([...new Set(notes)]);
  });

  test('leave four weeks empty', () => {
    expect(listMomentsInRange(buildSampleJournal(NOW).months, '2026-11-21', '2026-12-18')).toEqual([]);
  });

  test('include a photo from one year ago today', () => {
    const moments = listMomentsOnDate(buildSampleJournal(NOW).months, '2026-01-09');

    expect(moments.flatMap((moment) => moment.photoIds)).toHaveLength(1);
  });

  test('put the anniversary with Maya nine days ahead', () => {
    const moments = listMomentsWithPerson(buildSampleJournal(NOW).months, 'maya');

    expect(getAnniversary(moments, NOW)?.nextDate).toBe('2027-01-18');
  });
});

describe('the sample media', () => {
  test('gives each photo its own path', () => {
    const photoPaths = listPhotos(buildSampleJournal(NOW).months).map((photo) => photo.localUri);

    expect(photoPaths).toEqual([...new Set(photoPaths)]);
  });

  test('has an illustration for every photo, avatar and film poster', () => {
    const journal = buildSampleJournal(NOW);
    const illustrationPaths = listMediaPaths({ ...journal, photos: listPhotos(journal.months) }).map(
      getIllustrationPath,
    );

    expect(illustrationPaths.filter((path) => !existsSync(join(ILLUSTRATION_DIRECTORY, path)))).toEqual([]);
  });

  test.each(Object.entries(SCENE_SIZES))('records the size that %s.svg declares', (sceneName, { width, height }) => {
    const svg = readFileSync(join(ILLUSTRATION_DIRECTORY, `photos/${sceneName}.svg`), 'utf8');

    expect(svg).toMatch(new RegExp(`^<svg [^>]*width="${width}" height="${height}"`));
  });
});
