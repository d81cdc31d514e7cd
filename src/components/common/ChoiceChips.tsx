import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of chips. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
