import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { SelectionScale } from './SelectionScale';
import { Touchable } from './Touchable';

export const ROUND_OPTION_SIZE = 46;

interface RoundOptionProps {
  role: 'button' | 'radio' | 'checkbox';
  label: string;
  caption: string;
  isSelected?: boolean;
  onPress: () => void;
  /** A circle of `ROUND_OPTION_SIZE`. */
  children: ReactNode;
}

/** A circle with a caption below, and a ring when selected. */
export function RoundOption({ role, label, caption, isSelected, onPress, children }: RoundOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <SelectionScale isSelected={isSelected} selectedScale={1.03}>
        <View style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.background }]}>{children}</View>
      </SelectionScale>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { width: 55, alignItems: 'center', gap: 3 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.round },
});
