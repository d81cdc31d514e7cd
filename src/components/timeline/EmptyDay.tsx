import type { ReactNode } from 'react';

import { useToday } from '../../contexts/ClockContext';
import type { CalendarDate } from '../../types/time';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface EmptyDayProps {
  date: CalendarDate;
  onAddMoment: () => void;
  onAddPlan: () => void;
}

export function EmptyDay({ date, onAddMoment, onAddPlan }: EmptyDayProps): ReactNode {
  const today = useToday();
  if (date > today) {
    return (
      <EmptyState
        icons={['people', 'calendar', 'time']}
        title="Still to come"
        message="Put something good on this day."
      >
        <Button label="Plan hangout" onPress={onAddPlan} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icons={['leaf', 'sunny', 'moon']} title="A quiet day" message="Nothing is logged for this day yet.">
      <Button label="Log a moment" onPress={onAddMoment} />
      {date === today && <Button label="Plan hangout" variant="text" onPress={onAddPlan} />}
    </EmptyState>
  );
}
