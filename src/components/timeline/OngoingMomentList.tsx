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
      {moments.map(({ moment, people }) => (
        <ListRow
          key={moment.id}
          leading={<MomentTypeBadge type={moment.type} size={40} />}
          title={formatMomentTitle({ moment, people })}
          subtitle={joinDetails(formatMomentDayNumber(moment, date), moment.placeName)}
          onPress={() => onOpenMoment(moment.id)}
        />
      ))}
    </RowGroup>
  );
}
