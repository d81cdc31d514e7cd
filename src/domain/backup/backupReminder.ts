import { subDays } from 'date-fns';

import type { Journal } from '../../types/journal';
import type { Timestamp } from '../../types/time';
import { updateSettings } from '../journal';
import { toTimestamp } from '../time/timestamps';

const REMINDER_DELAY_DAYS = 30;

/** Omits `films`: a film matters only once a moment refers to it, which changes `months`. */
const TRACKED_COLLECTIONS = ['months', 'people', 'plans', 'reminders', 'reels', 'storyPosters'] as const;

/** Whether a record changed after the last export and at least 30 days before `now`. */
export function isBackupReminderDue({ settings: { firstUnexportedChangeAt } }: Journal, now: Date): boolean {
  return (
    firstUnexportedChangeAt !== undefined && new Date(firstUnexportedChangeAt) <= subDays(now, REMINDER_DELAY_DAYS)
  );
}

/** Returns `updatedJournal`, with `firstUnexportedChangeAt` set if this is the first change since the last export. */
export function recordUnexportedChange(previousJournal: Journal, updatedJournal: Journal, now: Date): Journal {
  const hasChangedRecords = TRACKED_COLLECTIONS.some((name) => updatedJournal[name] !== previousJournal[name]);
  return hasChangedRecords && updatedJournal.settings.firstUnexportedChangeAt === undefined
    ? updateSettings(updatedJournal, { firstUnexportedChangeAt: toTimestamp(now) })
    : updatedJournal;
}

/** Records that the backup made at `exportedAt` holds every record of `journal`. */
export function recordBackup(journal: Journal, exportedAt: Timestamp): Journal {
  return updateSettings(journal, { lastBackupAt: exportedAt, firstUnexportedChangeAt: undefined });
}
