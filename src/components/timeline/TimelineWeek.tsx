import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import type { TimelineDay } from '../../domain/moment/timeline';
import { getWeekEnd, getYear } from '../../domain/time/calendar';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import type { MomentDetails } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { AppText } from '../common/AppText';
import { ListHeading } from '../common/ListHeading';
import { RowGroup } from '../common/RowGroup';
import { EmptyWeeksLine } from './EmptyWeeksLine';
import { TimelineDayRow } from './TimelineDayRow';

interface TimelineWeekProps {
  weekStart: CalendarDate;
  days: readonly TimelineDay[];
  /** Describes the weeks without moments between this week and the next older one in the list. */
  gapText: string | undefined;
  listOngoingMoments: (date: CalendarDate) => MomentDetails[];
  onOpenDay: (date: CalendarDate) => void;
  /** Shown directly below the days. */
  children?: ReactNode;
}

export function TimelineWeek(props: TimelineWeekProps): ReactNode {
  const { weekStart, days, gapText, listOngoingMoments, onOpenDay, children } = props;
  const locale = useLocale();
  const today = useToday();
  const weekEnd = getWeekEnd(weekStart);
  const isCurrentWeek = weekStart <= today && today <= weekEnd;
  const yearText = getYear(weekEnd) === getYear(today) ? undefined : String(getYear(weekEnd));
  const momentCount = days.flatMap((day) => day.moments).length;
  return (
    <View style={styles.week}>
      <ListHeading
        title={locale.formatDateRange(weekStart, weekEnd)}
        detail={isCurrentWeek ? 'This week' : yearText}
        trailing={
          momentCount > 0 && (
            <AppText variant="label" color="textMuted">
              {formatCount(momentCount, 'moment')}
            </AppText>
          )
        }
      />
      <RowGroup>
        {days.map((day, dayIndex) => (
          // The index is the key so that the list can recycle the rows for another week.
          <TimelineDayRow
            key={dayIndex}
            day={day}
            ongoingMoment={day.moments.length === 0 ? listOngoingMoments(day.date)[0] : undefined}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </RowGroup>
      {children}
      {gapText !== undefined && <EmptyWeeksLine text={gapText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { paddingBottom: SPACING.md },
});
