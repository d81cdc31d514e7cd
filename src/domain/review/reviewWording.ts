import type { TypeCount } from '../moment/momentCounts';
import { MOMENT_TYPE_LABELS } from '../moment/momentWording';
import type { DateFormatter } from '../time/dateFormatter';
import { formatCount } from '../wording';
import type { MoodMonth } from './moodCalendar';

/** Names the most frequent type, unless it is tied or is `other`. `types` is most frequent first. */
export function formatTypeSummary(types: readonly TypeCount[]): string {
  const [first, second] = types;
  return first && first.type !== 'other' && first.count !== second?.count
    ? `${MOMENT_TYPE_LABELS[first.type]} came out on top.`
    : `${formatCount(types.length, 'kind')} of moment.`;
}

/** Names the month with the most moments, unless it is tied. */
export function formatMonthSummary(months: readonly MoodMonth[], formatter: DateFormatter): string {
  const loggedMonths = months.filter((month) => month.momentCount > 0);
  const [first, second] = loggedMonths.sort((left, right) => right.momentCount - left.momentCount);
  return first && first.momentCount !== second?.momentCount
    ? `${formatter.formatDateWithoutYear(first.firstDate, 'longMonth')} was your fullest month.`
    : `You had moments in ${formatCount(loggedMonths.length, 'month')}.`;
}
