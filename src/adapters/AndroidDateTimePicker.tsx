import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types/adapters/system';
import { PICKER_MODES } from './dateTimePickerModes';

/** Uses the imperative API, because the library's component reopens its dialog whenever a callback changes. */
export function AndroidDateTimePicker({ mode, value, locale, onConfirm, onDismiss }: DateTimePickerProps): null {
  const { timeZoneName, parseValue, formatValue } = PICKER_MODES[mode];

  const openDialog = useEffectEvent((onClose: (instant?: Date) => void) => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      timeZoneName,
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: locale.weekStartsOn,
      onValueChange: (_event, instant) => onClose(instant),
      onDismiss: () => onClose(),
      onError: () => onClose(),
    });
  });
  const reportResult = useEffectEvent((instant?: Date) => (instant ? onConfirm(formatValue(instant)) : onDismiss()));

  useEffect(() => {
    let isOpen = true;
    openDialog((instant) => {
      if (isOpen) {
        isOpen = false;
        reportResult(instant);
      }
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
