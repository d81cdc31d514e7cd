import { min, startOfHour } from 'date-fns';

import { buildMonthShards, EMPTY_JOURNAL } from '../../src/domain/journal';
import { toCalendarDate } from '../../src/domain/time/calendar';
import { toLocalInstant, toTimestamp } from '../../src/domain/time/timestamps';
import type { Moment, Photo } from '../../src/types/entities';
import type { Journal } from '../../src/types/journal';
import { buildTimestamp } from './buildTimestamp';
import { buildSampleFilms } from './sample/films';
import { listMomentEntries, type MomentEntry } from './sample/momentEntries';
import { buildSamplePeople } from './sample/people';
import { buildSamplePlans, buildSampleReminders } from './sample/plans';
import { buildSceneCopyPath, SCENE_SIZES } from './scenes';

const LAST_BACKUP_DAY_OFFSET = -12;

/** Returns three fictional years in Lisbon that end at `now`. */
export function buildSampleJournal(now: Date): Journal {
  const today = toCalendarDate(now);
  const records = listMomentEntries(today).map((entry, entryIndex) => buildMomentRecords(entry, entryIndex, now));
  const moments = records.map((record) => record.moment);
  const photos = records.flatMap((record) => record.photos);
  return {
    ...EMPTY_JOURNAL,
    months: buildMonthShards(moments, photos),
    people: buildSamplePeople(
      today,
      (personId) => moments.find(({ personIds }) => personIds.includes(personId))?.startAt,
    ),
    films: buildSampleFilms(toTimestamp(now)),
    plans: buildSamplePlans(today),
    reminders: buildSampleReminders(today),
    settings: { ...EMPTY_JOURNAL.settings, lastBackupAt: buildTimestamp(today, LAST_BACKUP_DAY_OFFSET, '21:40') },
  };
}

function buildMomentRecords(entry: MomentEntry, entryIndex: number, now: Date): { moment: Moment; photos: Photo[] } {
  const { date, time, end, sceneNames, ...fields } = entry;
  const id = `moment-${entryIndex}`;
  // Today's moment must have started, however early `now` is.
  const startAt = toTimestamp(min([toLocalInstant(date, time), startOfHour(now)]));
  // Deleting a photo in the app deletes its file, so no two photos share a path.
  const photos = sceneNames.map((sceneName) => ({
    id: `${id}-${sceneName}`,
    momentId: id,
    localUri: buildSceneCopyPath(sceneName, entryIndex),
    ...SCENE_SIZES[sceneName],
  }));
  const moment = {
    ...fields,
    id,
    startAt,
    endAt: end && buildTimestamp(date, end.dayOffset, end.time),
    photoIds: photos.map((photo) => photo.id),
    createdAt: startAt,
    updatedAt: startAt,
  };
  return { moment, photos };
}
