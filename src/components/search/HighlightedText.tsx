import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { splitAtMatches } from '../../domain/search/textHighlights';
import { FONT_FAMILIES } from '../../theme/typography';

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
}

/** Must be inside an `AppText`, whose size it inherits. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  return splitAtMatches(text, terms).map((segment, segmentIndex) =>
    segment.isMatch ? (
      <Text key={segmentIndex} style={[styles.match, { color: colors.text, backgroundColor: colors.highlight }]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONT_FAMILIES.semibold },
});
