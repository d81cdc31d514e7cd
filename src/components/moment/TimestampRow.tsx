import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCalendarDate, getClockTime, moveTimestamp } from '../../domain/time/timestamps';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import type { Timestamp } from '../../types/time';
import { ChipRow } from '../common/Chip';
import { DateTimeChip } from '../common/DateTimeChip';
import { FieldRow } from './FieldRow';

interface TimestampRowProps {
  label: 'Start' | 'End';
  icon: IconName;
  value: Timestamp;
  error?: string;
  onChange: (timestamp: Timestamp) => void;
  trailing?: ReactNode;
}

export function TimestampRow({ label, icon, value, error, onChange, trailing }: TimestampRowProps): ReactNode {
  const date = getCalendarDate(value);
  const time = getClockTime(value);
  return (
    <FieldRow icon={icon} error={error}>
      <ChipRow>
        <DateTimeChip
          mode="date"
          label={`${label} date`}
          value={date}
          onChange={(pickedDate) => onChange(moveTimestamp(value, pickedDate, time))}
        />
        <DateTimeChip
          mode="time"
          label={`${label} time`}
          value={time}
          onChange={(pickedTime) => onChange(moveTimestamp(value, date, pickedTime))}
        />
        <View style={styles.trailing}>{trailing}</View>
      </ChipRow>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the button's content, rather than its touch area, with the card's padding.
  trailing: { marginLeft: 'auto', marginRight: -SPACING.md },
});
