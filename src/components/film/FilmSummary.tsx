import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from '../common/AppText';
import { FilmPoster } from './FilmPoster';

interface FilmSummaryProps {
  title: string;
  year: number | undefined;
  posterUri: string | undefined;
  trailing?: ReactNode;
}

/** The poster, title and year of a stored film or a search result. */
export function FilmSummary({ title, year, posterUri, trailing }: FilmSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <FilmPoster title={title} uri={posterUri} />
      {isLargeText && trailing}
      <View style={isLargeText ? styles.fullWidthTexts : styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {year !== undefined && (
          <AppText variant="label" color="textMuted">
            {year}
          </AppText>
        )}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  fullWidthTexts: { width: '100%' },
});
