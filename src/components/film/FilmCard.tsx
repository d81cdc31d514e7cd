import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMedia } from '../../contexts/MediaContext';
import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import type { Film } from '../../types/entities';
import { FilmSummary } from './FilmSummary';

/** An inset panel, for use inside a `Card`. */
export function FilmCard({ film }: { film: Film }): ReactNode {
  const { colors } = useTheme();
  const { getMediaUri } = useMedia();
  const posterUri = film.posterLocalUri && getMediaUri(film.posterLocalUri);
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <FilmSummary title={film.title} year={film.year} posterUri={posterUri} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 10, borderRadius: RADIUS.control },
});
