import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { formatDaySummary, formatMomentDayNumber, formatMomentTitle } from '../../domain/moment/momentWording';
import type { TimelineDay } from '../../domain/moment/timeline';
import { getDayOfMonth } from '../../domain/time/calendar';
import { joinDetails } from '../../domain/wording';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import type { MomentDetails } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { DatedRow } from '../moment/DatedRow';

interface TimelineDayRowProps {
  day: TimelineDay;
  /** A moment that started earlier and continues on this day. Shown when the day has none of its own. */
  ongoingMoment: MomentDetails | undefined;
  onPress: () => void;
}

export function TimelineDayRow({ day: { date, moments }, ongoingMoment, onPress }: TimelineDayRowProps): ReactNode {
  const locale = useLocale();
  const isToday = date === useToday();
  const dateCaption = isToday ? 'Today' : locale.formatDateWithoutYear(date, 'weekday');
  const dateLabel = isToday ? 'Today' : locale.formatDate(date, 'long');

  if (moments.length === 0) {
    const ongoingText =
      ongoingMoment && joinDetails(formatMomentTitle(ongoingMoment), formatMomentDayNumber(ongoingMoment.moment, date));
    return (
      <Touchable
        label={`${dateLabel}, ${ongoingText ?? 'no moments'}`}
        onPress={onPress}
        style={[styles.emptyRow, isToday && styles.today]}
      >
        <AppText
          aria-hidden
          variant={isToday ? 'captionStrong' : 'caption'}
          color={isToday ? 'accent' : 'textMuted'}
          style={styles.date}
        >
          {isToday ? dateCaption : `${dateCaption} ${getDayOfMonth(date)}`}
        </AppText>
        {(isToday || ongoingText !== undefined) && (
          <AppText aria-hidden={ongoingText === undefined} variant="caption" color="textMuted">
            {ongoingText ?? 'Nothing logged yet'}
          </AppText>
        )}
      </Touchable>
    );
  }
  return (
    <DatedRow
      {...formatDaySummary(moments)}
      label={[dateLabel, ...moments.map(formatMomentTitle)].join(', ')}
      dateCaption={dateCaption}
      dayOfMonth={getDayOfMonth(date)}
      isToday={isToday}
      types={moments.map(({ moment }) => moment.type)}
      photo={moments.flatMap(({ photos }) => photos)[0]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  emptyRow: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingLeft: 2,
    paddingVertical: SPACING.xs,
  },
  date: { minWidth: 42 },
  today: { minHeight: MIN_TOUCH_SIZE },
});
