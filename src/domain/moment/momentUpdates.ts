import type { Moment, Photo } from '../../types/entities';
import type { Journal, MonthShards } from '../../types/journal';
import { removeRecord, updateRecords } from '../records';
import { getYearMonth } from '../time/timestamps';
import { compareNewestFirst, findMoment } from './momentQueries';
import { createMonthShard } from './monthShard';

/** Adds `moment`, or replaces the moment with its id. `photos` replaces all of that moment's photo records. */
export function upsertMoment(journal: Journal, moment: Moment, photos: readonly Photo[]): Journal {
  const previousMoment = findMoment(journal.months, moment.id);
  const otherMonths = previousMoment ? removeFromMonth(journal.months, previousMoment) : journal.months;
  const removedPhotoIds = previousMoment?.photoIds.filter((photoId) => !moment.photoIds.includes(photoId)) ?? [];
  return {
    ...journal,
    months: insertIntoMonth(otherMonths, moment, photos),
    reels: removePhotosFromReels(journal.reels, removedPhotoIds),
  };
}

/** Removes the moment, its photo records, every reference to them, and its done plan, which no screen would list. */
export function removeMoment(journal: Journal, momentId: string): Journal {
  const moment = findMoment(journal.months, momentId);
  if (!moment) {
    return journal;
  }
  const donePlan = journal.plans.find((plan) => plan.momentId === momentId && plan.state === 'done');
  return {
    ...journal,
    months: removeFromMonth(journal.months, moment),
    reels: removePhotosFromReels(journal.reels, moment.photoIds),
    plans: updateRecords(
      donePlan ? removeRecord(journal.plans, donePlan.id) : journal.plans,
      (plan) => plan.momentId === momentId,
      (plan) => ({ ...plan, momentId: undefined }),
    ),
  };
}

function insertIntoMonth(months: MonthShards, moment: Moment, photos: readonly Photo[]): MonthShards {
  const yearMonth = getYearMonth(moment.startAt);
  const month = months[yearMonth] ?? { moments: [], photos: [] };
  return {
    ...months,
    [yearMonth]: createMonthShard([moment, ...month.moments].sort(compareNewestFirst), [...photos, ...month.photos]),
  };
}

function removeFromMonth(months: MonthShards, moment: Moment): MonthShards {
  const yearMonth = getYearMonth(moment.startAt);
  const { [yearMonth]: month = { moments: [], photos: [] }, ...otherMonths } = months;
  const moments = removeRecord(month.moments, moment.id);
  const photos = month.photos.filter((photo) => photo.momentId !== moment.id);
  return moments.length === 0 ? otherMonths : { ...otherMonths, [yearMonth]: createMonthShard(moments, photos) };
}

function removePhotosFromReels(reels: Journal['reels'], photoIds: readonly string[]): Journal['reels'] {
  return updateRecords(
    reels,
    (reel) => reel.photoIds.some((photoId) => photoIds.includes(photoId)),
    (reel) => ({ ...reel, photoIds: reel.photoIds.filter((photoId) => !photoIds.includes(photoId)) }),
  );
}
