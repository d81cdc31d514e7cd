import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import { fitText, type TextBox } from '../../domain/textFitting';
import { FONT_FAMILIES } from '../../theme/typography';

interface CanvasTextProps {
  text: string;
  box: TextBox;
  font: keyof typeof FONT_FAMILIES;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** Centred text in a `CaptureCanvas`. It shrinks to fit `box` and ignores the system text size. */
export function CanvasText({ text, box, font, color, style }: CanvasTextProps): ReactNode {
  const { fontSize, lineHeight, maxLineCount } = fitText(text, box);
  const fitStyle = { maxWidth: box.width, fontFamily: FONT_FAMILIES[font], fontSize, lineHeight, color };
  return (
    <Text allowFontScaling={false} numberOfLines={maxLineCount} style={[styles.text, fitStyle, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { width: '100%', textAlign: 'center', includeFontPadding: false },
});
