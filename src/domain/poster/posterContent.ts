import type { Moment, MomentType, Person } from '../../types/entities';
import type { MomentDetails, MonthShards } from '../../types/journal';
import { rankMomentTypes } from '../moment/momentCounts';
import { listMomentsWithPerson } from '../moment/momentQueries';
import { formatMomentTitle, MOMENT_TYPE_TITLES } from '../moment/momentWording';
import { filterStartedMoments } from '../moment/startedMoments';
import { formatPeople, getShortName } from '../person/personNames';
import { getYear, listYearMonths } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate } from '../time/timestamps';
import { joinDetails } from '../wording';

export const MAX_POSTER_PHOTO_COUNT = 4;

const MAX_NOTE_CHARACTER_COUNT = 150;
const TYPE_STATISTIC_COUNT = 2;

/** `other` and `solo` have no countable noun, so they count only towards the total. */
const TYPE_NOUNS: Partial<Record<MomentType, string>> = {
  coffee: 'coffee',
  dinner: 'dinner',
  trip: 'trip',
  game_night: 'game night',
  movie_night: 'movie night',
};

interface PosterHeading {
  /** The small line above the title. */
  overline: string;
  title: string;
  subtitle?: string;
  /** The name under which the poster is saved. */
  recordTitle: string;
}

export interface MomentPosterContent extends PosterHeading {
  kind: 'moment';
  momentType: MomentType;
  placeName: string | undefined;
  filmTitle: string | undefined;
  note: string | undefined;
}

export interface PosterStatistic {
  count: number;
  label: string;
}

export interface PosterMonth {
  label: string;
  /** The most frequent type, or `undefined` for a month without moments. */
  momentType: MomentType | undefined;
}

interface YearPosterContent extends PosterHeading {
  kind: 'year';
  statistics: PosterStatistic[];
  months: PosterMonth[];
}

/** All the text that a poster can show. The poster receives no record, so it cannot show a private note. */
export type PosterContent = MomentPosterContent | YearPosterContent;

export function buildMomentPoster(
  details: MomentDetails,
  isNoteShown: boolean,
  formatter: DateFormatter,
): MomentPosterContent {
  const { moment, people, film } = details;
  return {
    kind: 'moment',
    overline: formatter.formatDateWithYear(getCalendarDate(moment.startAt), 'longMonthDay'),
    title: MOMENT_TYPE_TITLES[moment.type],
    subtitle: people.length > 0 ? `with ${formatPeople(people)}` : undefined,
    recordTitle: formatMomentTitle(details),
    momentType: moment.type,
    placeName: moment.placeName,
    filmTitle: film?.title,
    note: isNoteShown && moment.note ? quoteNote(moment.note) : undefined,
  };
}

/** Returns `note` as one paragraph in quotation marks. A long one ends after a whole word, with an ellipsis. */
function quoteNote(note: string): string {
  const characters = [...note.trim().replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_NOTE_CHARACTER_COUNT).join('');
  return characters.length > MAX_NOTE_CHARACTER_COUNT ? `“${excerpt.replace(/ \S{0,20}$/, '')}…”` : `“${excerpt}”`;
}

/** Returns the started moments that include `personId`, newest first. */
export function listPosterMoments(months: MonthShards, personId: string, now: Date): Moment[] {
  return filterStartedMoments(listMomentsWithPerson(months, personId), now);
}

/** `moments` is newest first, and the result oldest first. */
export function filterYearMoments(moments: readonly Moment[], year: number): Moment[] {
  return moments.filter((moment) => getYear(moment.startAt) === year).reverse();
}

/** `moments` are those shared with `person` in `year`. */
export function buildYearPoster(
  person: Person,
  year: number,
  moments: readonly Moment[],
  formatter: DateFormatter,
): YearPosterContent {
  const title = `${getShortName(person)} & me`;
  const typeStatistics = rankMomentTypes(moments).flatMap(({ type, count }) => {
    const noun = TYPE_NOUNS[type];
    return noun ? buildStatistic(count, noun) : [];
  });
  return {
    kind: 'year',
    overline: joinDetails('Our year', String(year)),
    title,
    recordTitle: joinDetails(title, String(year)),
    statistics: [buildStatistic(moments.length, 'moment'), ...typeStatistics.slice(0, TYPE_STATISTIC_COUNT)],
    months: listYearMonths(year).map((yearMonth) => ({
      label: formatter.formatDateWithoutYear(`${yearMonth}-01`, 'month'),
      momentType: rankMomentTypes(moments.filter((moment) => moment.startAt.startsWith(yearMonth)))[0]?.type,
    })),
  };
}

function buildStatistic(count: number, noun: string): PosterStatistic {
  return { count, label: count === 1 ? noun : `${noun}s` };
}
