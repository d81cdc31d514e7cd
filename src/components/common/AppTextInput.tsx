import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  label: string;
}

/** A themed input without a frame. Set no `maxLength`: it would cut pasted text silently. */
export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentSoft}
      // A multiline input grows with its text, so that the enclosing scroll view can follow the caret.
      scrollEnabled={inputProps.multiline ? false : undefined}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A `lineHeight` on a single-line input moves its text off centre on iOS.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { lineHeight: TEXT_VARIANTS.body.lineHeight, textAlignVertical: 'top' },
});
