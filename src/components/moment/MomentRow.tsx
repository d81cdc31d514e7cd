import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { formatMomentSummary, formatMomentTitle, MOMENT_TYPE_TITLES } from '../../domain/moment/momentWording';
import { getDayOfMonth } from '../../domain/time/calendar';
import { getCalendarDate } from '../../domain/time/timestamps';
import type { MomentDetails } from '../../types/journal';
import { DatedRow } from './DatedRow';

interface MomentRowProps {
  details: MomentDetails;
  onPress: () => void;
}

export function MomentRow({ details, onPress }: MomentRowProps): ReactNode {
  const locale = useLocale();
  const { type, startAt } = details.moment;
  const date = getCalendarDate(startAt);
  return (
    <DatedRow
      label={`${formatMomentTitle(details)}, ${locale.formatDate(date, 'long')}`}
      dateCaption={locale.formatDateWithoutYear(date, 'month')}
      dayOfMonth={getDayOfMonth(date)}
      types={[type]}
      title={MOMENT_TYPE_TITLES[type]}
      subtitle={formatMomentSummary(details)}
      photo={details.photos[0]}
      onPress={onPress}
    />
  );
}
