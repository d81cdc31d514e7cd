import * as z from 'zod';

import {
  filmSchema,
  momentSchema,
  personSchema,
  photoSchema,
  planSchema,
  reelSchema,
  reminderSchema,
  settingsSchema,
  storyPosterSchema,
} from '../../types/entities';
import { timestampSchema } from '../../types/fieldSchemas';
import { SCHEMA_VERSION, type Journal } from '../../types/journal';
import type { Timestamp } from '../../types/time';
import { buildMonthShards } from '../journal';
import { listMoments, listPhotos } from '../moment/momentQueries';

export const DOCUMENT_FILE_NAME = 'data.json';

export const backupDocumentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  people: z.array(personSchema).readonly(),
  moments: z.array(momentSchema).readonly(),
  photos: z.array(photoSchema).readonly(),
  films: z.array(filmSchema).readonly(),
  plans: z.array(planSchema).readonly(),
  reminders: z.array(reminderSchema).readonly(),
  reels: z.array(reelSchema).readonly(),
  storyPosters: z.array(storyPosterSchema).readonly().default([]),
  settings: settingsSchema.prefault({}),
});

/** The content of `data.json` and of the snapshot. */
export type BackupDocument = z.infer<typeof backupDocumentSchema>;

export type CollectionName = Exclude<keyof BackupDocument, 'schemaVersion' | 'exportedAt' | 'settings'>;

type MediaCollections = Pick<BackupDocument, 'photos' | 'people' | 'films' | 'storyPosters' | 'reels'>;

export function toBackupDocument(journal: Journal, exportedAt: Timestamp): BackupDocument {
  const { months, mediaDirectoryName, people, ...otherCollections } = journal;
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    people,
    moments: listMoments(months),
    photos: listPhotos(months),
    ...otherCollections,
  };
}

export function toJournal(backup: BackupDocument, mediaDirectoryName: string): Journal {
  const { schemaVersion, exportedAt, moments, photos, ...otherCollections } = backup;
  return { ...otherCollections, months: buildMonthShards(moments, photos), mediaDirectoryName };
}

/** Returns each media path that a record refers to, once. */
export function listMediaPaths({ photos, people, films, storyPosters, reels }: MediaCollections): string[] {
  const mediaPaths = [
    ...photos.map((photo) => photo.localUri),
    ...people.flatMap((person) => person.photoUri ?? []),
    ...films.flatMap((film) => film.posterLocalUri ?? []),
    ...storyPosters.map((poster) => poster.fileUri),
    ...reels.map((reel) => reel.fileUri),
  ];
  return [...new Set(mediaPaths)];
}
