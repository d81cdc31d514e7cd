import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useToday } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { TimelineDay } from '../../domain/moment/timeline';
import { addCalendarDays, DAYS_PER_WEEK, getDayOfMonth } from '../../domain/time/calendar';
import { formatCount } from '../../domain/wording';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { CalendarDate } from '../../types/time';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface WeekStripProps {
  days: readonly TimelineDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The seven days of a week. A swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactNode {
  const createSwipe = (direction: Directions, dayCount: number): ReturnType<typeof Gesture.Fling> =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onSelect(addCalendarDays(selectedDate, dayCount)));
  const swipe = Gesture.Race(
    createSwipe(Directions.LEFT, DAYS_PER_WEEK),
    createSwipe(Directions.RIGHT, -DAYS_PER_WEEK),
  );

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label="Days of the week" style={styles.strip}>
        {days.map((day) => (
          <DayOption
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface DayOptionProps {
  day: TimelineDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayOption({ day: { date, moments }, isSelected, onPress }: DayOptionProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const idleBackground = date === useToday() ? colors.accentTint : colors.background;
  const dotColor = isSelected ? colors.onAccent : colors.accentSoft;
  return (
    <Touchable
      role="radio"
      label={`${locale.formatDate(date, 'long')}, ${formatCount(moments.length, 'moment')}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, { backgroundColor: isSelected ? colors.accent : idleBackground }]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {locale.formatDateWithoutYear(date, 'weekday')}
      </AppText>
      <AppText variant="heading" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getDayOfMonth(date)}
      </AppText>
      <View style={[styles.dot, moments.length > 0 && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen, the days extend into both gutters to keep their touch size.
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  day: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingVertical: 7, borderRadius: RADIUS.control },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
});
