import { listMoments, listPhotos } from '../../src/domain/moment/momentQueries';
import { findById } from '../../src/domain/records';
import {
  filmSchema,
  momentSchema,
  personSchema,
  photoSchema,
  planSchema,
  reminderSchema,
  settingsSchema,
} from '../../src/types/entities';
import type { Journal } from '../../src/types/journal';

/** Returns the records that their entity schema rejects. */
export function listInvalidRecords(journal: Journal): unknown[] {
  const collections = [
    { schema: momentSchema, records: listMoments(journal.months) },
    { schema: photoSchema, records: listPhotos(journal.months) },
    { schema: personSchema, records: journal.people },
    { schema: filmSchema, records: journal.films },
    { schema: planSchema, records: journal.plans },
    { schema: reminderSchema, records: journal.reminders },
    { schema: settingsSchema, records: [journal.settings] },
  ];
  return collections.flatMap(({ schema, records }) => records.filter((record) => !schema.safeParse(record).success));
}

/** Returns the ids that a record refers to and that no record of the target collection has. */
export function listDanglingIds({ months, people, films, plans, reminders }: Journal): string[] {
  const moments = listMoments(months);
  const photos = listPhotos(months);
  const references: { targets: readonly { id: string }[]; ids: string[] }[] = [
    { targets: people, ids: [...moments, ...plans].flatMap((record) => record.personIds) },
    { targets: people, ids: reminders.flatMap((reminder) => reminder.personId ?? []) },
    { targets: photos, ids: moments.flatMap((moment) => moment.photoIds) },
    { targets: films, ids: moments.flatMap((moment) => moment.filmId ?? []) },
    { targets: moments, ids: [...photos, ...plans].flatMap((record) => record.momentId ?? []) },
  ];
  return references.flatMap(({ targets, ids }) => ids.filter((id) => !findById(targets, id)));
}
