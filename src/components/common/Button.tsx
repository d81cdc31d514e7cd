import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Colors } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: TextColor; background?: keyof Colors }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'accent' },
};

/** Keeps a bar of buttons from covering a small screen. */
const MAX_LABEL_FONT_SCALE = 1.6;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={colors[foreground]} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
