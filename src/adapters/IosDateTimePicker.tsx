import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../components/common/BottomSheet';
import { useTheme } from '../contexts/ThemeContext';
import type { DateTimePickerProps } from '../types/adapters/system';
import { PICKER_MODES } from './dateTimePickerModes';

/** Does not pass `locale` on: an explicit locale would override the user's 24-hour and first weekday settings. */
export function IosDateTimePicker({ mode, title, value, onConfirm, onDismiss }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const { timeZoneName, parseValue, formatValue } = PICKER_MODES[mode];
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet title={title} onClose={onDismiss} onConfirm={() => onConfirm(selectedValue)}>
      <NativeDateTimePicker
        accessibilityLabel={mode === 'date' ? 'Calendar' : 'Hour and minute'}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parseValue(selectedValue)}
        timeZoneName={timeZoneName}
        accentColor={colors.accent}
        onValueChange={(_event, instant) => setSelectedValue(formatValue(instant))}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
