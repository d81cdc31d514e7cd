import { subDays } from 'date-fns';

import type { Journal } from '../../types/journal';
import type { Timestamp } from '../../types/time';
import { listMonthShards } from '../moment/momentQueries';

const REMINDER_DELAY_DAYS = 30;

/** Whether a record was created or edited after the last export and at least 30 days before `now`. */
export function isBackupReminderDue(journal: Journal, now: Date): boolean {
  const { months, people, reels, storyPosters, settings } = journal;
  const lastBackupMs = settings.lastBackupAt ? Date.parse(settings.lastBackupAt) : -Infinity;
  const thresholdMs = subDays(now, REMINDER_DELAY_DAYS).getTime();
  if (lastBackupMs >= thresholdMs) {
    return false;
  }

  function isOverdue(changedAt: Timestamp): boolean {
    const changedAtMs = Date.parse(changedAt);
    return changedAtMs > lastBackupMs && changedAtMs <= thresholdMs;
  }

  return (
    [...people, ...reels, ...storyPosters].some((record) => isOverdue(record.createdAt)) ||
    listMonthShards(months).some(({ moments }) =>
      moments.some((moment) => isOverdue(moment.createdAt) || isOverdue(moment.updatedAt)),
    )
  );
}
