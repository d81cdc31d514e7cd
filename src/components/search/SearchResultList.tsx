import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getMomentDetails } from '../../domain/moment/momentQueries';
import { parseSearchTerms, type SearchCriteria } from '../../domain/search/search';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import type { Moment, Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { AppText } from '../common/AppText';
import { CardSegment } from '../common/CardSegment';
import { FormScrollView } from '../common/FormScrollView';
import { ScreenList } from '../common/ScreenList';
import { useAnnouncement } from '../common/useAnnouncement';
import { PersonResults } from './PersonResults';
import { SearchResultRow } from './SearchResultRow';

/** FlashList computes a layout for every item when `data` changes, which here is on every keystroke. */
const PAGE_SIZE = 100;

interface SearchResultListProps {
  journal: Journal;
  criteria: SearchCriteria;
  people: readonly Person[];
  moments: readonly Moment[];
  /** Whether older moments have yet to be searched. */
  isIndexing: boolean;
  onOpenPerson: (personId: string) => void;
  onOpenMoment: (momentId: string) => void;
}

export function SearchResultList(props: SearchResultListProps): ReactNode {
  const { journal, criteria, people, moments, isIndexing, onOpenPerson, onOpenMoment } = props;
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Moment>>(null);
  const [pagination, setPagination] = useState({ criteria, rowCount: PAGE_SIZE });
  const rowCount = pagination.criteria === criteria ? pagination.rowCount : PAGE_SIZE;
  const terms = parseSearchTerms(criteria.query);
  const statusText = isIndexing ? 'Searching…' : formatCount(moments.length, 'moment');
  useAnnouncement(statusText);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <ScreenList
      ref={listRef}
      data={moments.slice(0, rowCount)}
      keyExtractor={(moment) => moment.id}
      onEndReached={
        rowCount < moments.length ? () => setPagination({ criteria, rowCount: rowCount + PAGE_SIZE }) : undefined
      }
      renderScrollComponent={FormScrollView}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      ListHeaderComponent={
        <View style={styles.header}>
          {people.length > 0 && <PersonResults people={people} terms={terms} onOpenPerson={onOpenPerson} />}
          <AppText role="heading" variant="labelStrong" color="textMuted">
            {statusText}
          </AppText>
        </View>
      }
      ListFooterComponent={
        isIndexing ? <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} /> : undefined
      }
      renderItem={({ item: moment, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === moments.length - 1}>
          <SearchResultRow
            details={getMomentDetails(journal, moment)}
            terms={terms}
            onPress={() => onOpenMoment(moment.id)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  spinner: { padding: SPACING.xl },
});
