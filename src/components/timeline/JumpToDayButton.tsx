import { useState, type ReactNode } from 'react';

import { useToday } from '../../contexts/ClockContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useLocale } from '../../contexts/LocaleContext';
import type { CalendarDate } from '../../types/time';
import { IconButton } from '../common/IconButton';

const LABEL = 'Jump to a day';

export function JumpToDayButton({ onPick }: { onPick: (date: CalendarDate) => void }): ReactNode {
  const { DateTimePicker } = useDependencies();
  const locale = useLocale();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onPick(date);
  }

  return (
    <>
      <IconButton icon="calendar-outline" label={LABEL} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={LABEL}
          value={today}
          locale={locale}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
