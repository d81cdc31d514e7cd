import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Marks a chip that opens a list of options. */
  hasChevron?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  leading,
  role = 'button',
  isSelected = false,
  hasChevron,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const content = (
    <View
      style={[styles.chip, colorStyle, leading !== undefined && styles.withLeading, hasChevron && styles.withChevron]}
    >
      {leading}
      <AppText
        variant={isSelected ? 'labelStrong' : 'label'}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={14} color={isSelected ? colors.accent : colors.textMuted} />}
    </View>
  );

  if (!onPress) {
    return <View style={styles.touchArea}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      {content}
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  withLeading: { paddingLeft: 6 },
  withChevron: { gap: 3, paddingRight: 10 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
