import type { ReactNode } from 'react';

import { formatMomentDayNumber, formatMomentTitle } from '../../domain/moment/momentWording';
import { joinDetails } from '../../domain/wording';
import type { MomentDetails } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { MomentTypeBadge } from '../moment/MomentTypeBadge';

interface OngoingMomentListProps {
  date: CalendarDate;
  /** The moments that started earlier and continue on `date`. */
  moments: readonly MomentDetails[];
  onOpenMoment: (momentId: string) => void;
}

export function OngoingMomentList({ date, moments, onOpenMoment }: OngoingMomentListProps): ReactNode {
  return (
    <RowGroup>
      {moments.map((details) => (
        <ListRow
          key={details.moment.id}
          leading={<MomentTypeBadge type={details.moment.type} size={40} />}
          title={formatMomentTitle(details)}
          subtitle={joinDetails(formatMomentDayNumber(details.moment, date), details.moment.placeName)}
          onPress={() => onOpenMoment(details.moment.id)}
        />
      ))}
    </RowGroup>
  );
}
