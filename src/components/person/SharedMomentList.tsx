import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMomentDetails } from '../../domain/moment/momentQueries';
import { countMomentsByYear } from '../../domain/moment/yearCounts';
import { getYear } from '../../domain/time/calendar';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import type { Moment } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { AppText } from '../common/AppText';
import { CardSegment } from '../common/CardSegment';
import { FormScrollView } from '../common/FormScrollView';
import { ListHeading } from '../common/ListHeading';
import { ScreenList } from '../common/ScreenList';
import { MomentRow } from '../moment/MomentRow';
import { ADD_BUTTON_SIZE } from '../timeline/AddMomentButton';

interface SharedMomentListProps {
  journal: Journal;
  /** Newest first. */
  moments: readonly Moment[];
  emptyState: ReactElement;
  onOpenMoment: (momentId: string) => void;
  /** `topYear` is the year of the topmost visible moment, or `undefined` while `children` are in view. */
  onScroll: (scrollOffset: number, topYear: number | undefined) => void;
  /** Shown above the moments, and scrolled with them. */
  children: ReactNode;
}

/** A virtualised list of moments, grouped by year. */
export function SharedMomentList(props: SharedMomentListProps): ReactNode {
  const { journal, moments, emptyState, onOpenMoment, onScroll, children } = props;
  const listRef = useRef<FlashListRef<Moment>>(null);
  const yearCounts = countMomentsByYear(moments);

  function getYearAt(index: number): number | undefined {
    const moment = moments[index];
    return moment && getYear(moment.startAt);
  }

  function reportScroll(scrollOffset: number): void {
    const list = listRef.current;
    const isPastChildren = list !== null && scrollOffset > list.getFirstItemOffset();
    onScroll(scrollOffset, isPastChildren ? getYearAt(list.getFirstVisibleIndex()) : undefined);
  }

  function renderMoment({ item: moment, index }: { item: Moment; index: number }): ReactElement {
    const year = getYear(moment.startAt);
    const isFirstOfYear = year !== getYearAt(index - 1);
    const momentCount = yearCounts.find((yearCount) => yearCount.year === year)?.count ?? 0;
    return (
      <>
        {isFirstOfYear && <YearHeading year={year} momentCount={momentCount} />}
        <CardSegment isFirst={isFirstOfYear} isLast={year !== getYearAt(index + 1)}>
          <MomentRow details={getMomentDetails(journal, moment)} onPress={() => onOpenMoment(moment.id)} />
        </CardSegment>
      </>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={moments}
      keyExtractor={(moment) => moment.id}
      renderItem={renderMoment}
      renderScrollComponent={FormScrollView}
      keyboardDismissMode="interactive"
      onScroll={(event) => reportScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<View style={styles.addButtonSpacer} />}
    />
  );
}

function YearHeading({ year, momentCount }: { year: number; momentCount: number }): ReactNode {
  return (
    <View style={styles.yearHeading}>
      <ListHeading
        title={`Together in ${year}`}
        trailing={
          <AppText variant="label" color="textMuted">
            {formatCount(momentCount, 'moment')}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  yearHeading: { paddingTop: SPACING.md },
  addButtonSpacer: { height: ADD_BUTTON_SIZE },
});
