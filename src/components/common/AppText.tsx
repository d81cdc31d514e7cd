import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export type TextColor = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'danger' | 'onMedia';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, TEXT_VARIANTS[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
