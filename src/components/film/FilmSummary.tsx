import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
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
  return (
    <View style={styles.row}>
      <FilmPoster title={title} uri={posterUri} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {year !== undefined && (
          <AppText variant="label" color="textMuted">
            {year}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
