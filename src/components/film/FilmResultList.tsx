import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../domain/wording';
import { RADIUS, SPACING } from '../../theme/layout';
import type { FilmSearchResult } from '../../types/adapters/filmSource';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { useAnnouncement } from '../common/useAnnouncement';
import { POSTER_FRAME } from './FilmPoster';
import { FilmSummary } from './FilmSummary';

const SKELETON_TITLE_WIDTHS = ['55%', '80%', '40%'] as const;

interface FilmResultListProps {
  /** An empty array shows skeleton rows. */
  results: FilmSearchResult[];
  isLoading: boolean;
  /** The result whose poster is being downloaded. */
  savingResultId: string | undefined;
  onSelect: (result: FilmSearchResult) => void;
}

export function FilmResultList({ results, isLoading, savingResultId, onSelect }: FilmResultListProps): ReactNode {
  const statusText = isLoading ? 'Searching…' : `${formatCount(results.length, 'film')} from TMDB`;
  useAnnouncement(statusText);
  return (
    <View style={styles.list}>
      <AppText variant="labelStrong" color="textMuted">
        {statusText}
      </AppText>
      <RowGroup>
        {results.length === 0
          ? SKELETON_TITLE_WIDTHS.map((titleWidth) => <SkeletonRow key={titleWidth} titleWidth={titleWidth} />)
          : results.map((result) => (
              <ResultRow key={result.id} result={result} isSaving={result.id === savingResultId} onSelect={onSelect} />
            ))}
      </RowGroup>
    </View>
  );
}

interface ResultRowProps {
  result: FilmSearchResult;
  isSaving: boolean;
  onSelect: (result: FilmSearchResult) => void;
}

function ResultRow({ result, isSaving, onSelect }: ResultRowProps): ReactNode {
  const { colors } = useTheme();
  const { title, year, posterUrl } = result;
  const indicator = isSaving ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="add-circle-outline" size={24} />
  );
  return (
    <Touchable
      label={year === undefined ? title : `${title}, ${year}`}
      aria-busy={isSaving}
      onPress={() => onSelect(result)}
      style={styles.row}
    >
      <FilmSummary title={title} year={year} posterUri={posterUrl} trailing={indicator} />
    </Touchable>
  );
}

function SkeletonRow({ titleWidth }: { titleWidth: DimensionValue }): ReactNode {
  const fillStyle = { backgroundColor: useTheme().colors.border };
  return (
    <View style={[styles.row, styles.skeletonRow]}>
      <View style={[POSTER_FRAME, fillStyle]} />
      <View style={styles.skeletonTexts}>
        <View style={[styles.skeletonLine, fillStyle, { width: titleWidth }]} />
        <View style={[styles.skeletonLine, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { paddingVertical: SPACING.md },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, opacity: 0.6 },
  skeletonTexts: { flex: 1, gap: SPACING.sm },
  skeletonLine: { width: 40, height: 12, borderRadius: RADIUS.round },
});
