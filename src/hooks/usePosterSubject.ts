import { useState } from 'react';

import type { PhotoSelection } from '../components/story/SelectablePhotoGrid';
import { useLocale } from '../contexts/LocaleContext';
import { findMoment, getMomentDetails } from '../domain/moment/momentQueries';
import { chooseDefaultYear, countMomentsByYear } from '../domain/moment/yearCounts';
import {
  buildMomentPoster,
  buildYearPoster,
  filterYearMoments,
  listPosterMoments,
  MAX_POSTER_PHOTO_COUNT,
  type PosterContent,
} from '../domain/poster/posterContent';
import { findById } from '../domain/records';
import { excludeArchivedMoments, samplePhotoIds } from '../domain/reel/photoSelection';
import type { RouteParams } from '../types/navigation';
import { useJournal } from './useJournal';
import { usePhotoSelection } from './usePhotoSelection';

const MIN_MOMENT_COUNT = 1;
const PRESELECTED_YEAR_PHOTO_COUNT = 3;

interface PosterSubject {
  /** `undefined` when there is no moment to show. */
  content: PosterContent | undefined;
  selection: PhotoSelection;
  /** Empty for a moment's poster. */
  years: number[];
  year: number;
  setYear: (year: number) => void;
  hasNote: boolean;
  isNoteShown: boolean;
  setIsNoteShown: (isNoteShown: boolean) => void;
}

/** Resolves the moment or the person's year that a poster shows, and holds the options that change its content. */
export function usePosterSubject(params: RouteParams['PosterCreate']): PosterSubject {
  const journal = useJournal();
  const locale = useLocale();
  const [now] = useState(() => new Date());
  const moment = 'momentId' in params ? findMoment(journal.months, params.momentId) : undefined;
  const person = 'personId' in params ? findById(journal.people, params.personId) : undefined;
  const [personMoments] = useState(() => (person ? listPosterMoments(journal.months, person.id, now) : []));
  const yearCounts = countMomentsByYear(personMoments);
  const [year, setYear] = useState(() => chooseDefaultYear(yearCounts, MIN_MOMENT_COUNT, now));
  const [isNoteShown, setIsNoteShown] = useState(false);

  const moments = moment ? [moment] : filterYearMoments(personMoments, year);
  const preselectedIds = moment
    ? moment.photoIds.slice(0, MAX_POSTER_PHOTO_COUNT)
    : samplePhotoIds(excludeArchivedMoments(moments, journal.people, person?.id), PRESELECTED_YEAR_PHOTO_COUNT);
  const selection = usePhotoSelection({
    scopeKey: String(year),
    moments,
    preselectedIds,
    maxCount: MAX_POSTER_PHOTO_COUNT,
  });

  function buildContent(): PosterContent | undefined {
    if (moment) {
      return buildMomentPoster(getMomentDetails(journal, moment), isNoteShown, locale);
    }
    return person && moments.length > 0 ? buildYearPoster(person, year, moments, locale) : undefined;
  }

  return {
    content: buildContent(),
    selection,
    years: yearCounts.map((yearCount) => yearCount.year),
    year,
    setYear,
    hasNote: Boolean(moment?.note?.trim()),
    isNoteShown,
    setIsNoteShown,
  };
}
