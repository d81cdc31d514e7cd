import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { useScaledWidth } from '../../theme/textSize';
import type { Appearance } from '../../types/entities';
import { ChoiceChips } from '../common/ChoiceChips';
import { ListRow } from '../common/ListRow';

/** Below this scaled width, options that align with the title would wrap. */
const MIN_WIDTH_FOR_INDENT = 360;

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

interface AppearanceRowProps {
  value: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceRow({ value, onChange }: AppearanceRowProps): ReactNode {
  const isIndented = useScaledWidth() >= MIN_WIDTH_FOR_INDENT;
  return (
    <View>
      <ListRow icon="contrast-outline" title="Appearance" />
      <View style={[styles.options, isIndented && styles.indented]}>
        <ChoiceChips label="Appearance" options={OPTIONS} value={value} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
  indented: { marginLeft: SPACING.xxl },
});
