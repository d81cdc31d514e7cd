import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useLocale } from '../../contexts/LocaleContext';
import type { CalendarDate, ClockTime } from '../../types/time';
import { Chip } from './Chip';

interface DateTimeChipProps {
  mode: 'date' | 'time';
  /** Names the field, such as "End date". */
  label: string;
  value: CalendarDate | ClockTime;
  onChange: (value: CalendarDate | ClockTime) => void;
}

/** Shows a date or a time, and opens the system picker for it. */
export function DateTimeChip({ mode, label, value, onChange }: DateTimeChipProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const locale = useLocale();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatValue(): string {
    if (mode === 'time') {
      return locale.formatTime(value);
    }
    return value === today ? 'Today' : locale.formatDate(value, 'short');
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsPickerOpen(false);
    if (pickedValue !== value) {
      onChange(pickedValue);
    }
  }

  const valueText = formatValue();
  return (
    <>
      <Chip label={valueText} accessibilityLabel={`${label}, ${valueText}`} onPress={openPicker} />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          locale={locale}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
