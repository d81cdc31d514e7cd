import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { toggleValue } from '../../domain/records';
import { SPACING } from '../../theme/layout';
import { BottomSheet } from '../common/BottomSheet';
import { Chip, ChipRow } from '../common/Chip';

interface FilterSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
  onClose: () => void;
}

/** A sheet of checkbox chips. Each change applies at once. */
export function FilterSheet<Value>(props: FilterSheetProps<Value>): ReactNode {
  const { title, options, selectedValues, onChange, onClose } = props;

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChipRow>
          {options.map(({ value, label, leading }) => (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              leading={leading}
              isSelected={selectedValues.includes(value)}
              onPress={() => onChange(toggleValue(selectedValues, value))}
            />
          ))}
        </ChipRow>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
