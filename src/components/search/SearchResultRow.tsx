import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { MOMENT_TYPE_TITLES } from '../../domain/moment/momentWording';
import { formatSearchResult } from '../../domain/search/searchWording';
import { getDayOfMonth, getYear } from '../../domain/time/calendar';
import { getCalendarDate } from '../../domain/time/timestamps';
import type { MomentDetails } from '../../types/journal';
import { DatedRow } from '../moment/DatedRow';
import { HighlightedText } from './HighlightedText';

const EXCERPT_LINE_COUNT = 3;

interface SearchResultRowProps {
  details: MomentDetails;
  terms: readonly string[];
  onPress: () => void;
}

export function SearchResultRow({ details, terms, onPress }: SearchResultRowProps): ReactNode {
  const locale = useLocale();
  const date = getCalendarDate(details.moment.startAt);
  const { title, subtitle } = formatSearchResult(details, terms);
  const typeTitle = MOMENT_TYPE_TITLES[details.moment.type];
  const titleLabel = title.startsWith(typeTitle) ? title : `${typeTitle} with ${title}`;
  const labelParts = [titleLabel, subtitle, locale.formatDateWithYear(date, 'longMonthDay')];
  return (
    <DatedRow
      label={labelParts.filter(Boolean).join(', ')}
      dateCaption={locale.formatDateWithoutYear(date, 'month')}
      dayOfMonth={getDayOfMonth(date)}
      year={getYear(date)}
      types={[details.moment.type]}
      title={<HighlightedText text={title} terms={terms} />}
      subtitle={subtitle !== '' && <HighlightedText text={subtitle} terms={terms} />}
      subtitleLineCount={EXCERPT_LINE_COUNT}
      photo={details.photos[0]}
      onPress={onPress}
    />
  );
}
