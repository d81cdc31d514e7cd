import type { Journal } from '../../types/journal';
import { listMoments, listPhotos } from '../moment/momentQueries';
import type { BackupDocument, CollectionName } from './backupDocument';

export interface JournalCounts {
  moments: number;
  people: number;
  photos: number;
  plansAndReminders: number;
  reelsAndPosters: number;
}

export function countBackupRecords(backup: Pick<BackupDocument, CollectionName>): JournalCounts {
  return {
    moments: backup.moments.length,
    people: backup.people.length,
    photos: backup.photos.length,
    plansAndReminders: backup.plans.length + backup.reminders.length,
    reelsAndPosters: backup.reels.length + backup.storyPosters.length,
  };
}

export function countJournalRecords(journal: Journal): JournalCounts {
  return countBackupRecords({ ...journal, moments: listMoments(journal.months), photos: listPhotos(journal.months) });
}

export function hasRecords(counts: JournalCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
