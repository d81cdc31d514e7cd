import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { MOOD_LABELS, NO_MOOD_LABEL } from '../../domain/moment/momentWording';
import { countLeadingCells, type MoodDay, type MoodMonth } from '../../domain/review/moodCalendar';
import { getDayOfMonth, getWeekStart, listWeekDates } from '../../domain/time/calendar';
import { formatCount } from '../../domain/wording';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { CalendarDate } from '../../types/time';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MoodFace } from '../moment/MoodFace';

const FACE_SIZE = 32;

interface MonthMoodSheetProps {
  month: MoodMonth;
  onOpenDay: (date: CalendarDate) => void;
  onClose: () => void;
}

/** One month as a calendar of mood faces, which can be read without colour. */
export function MonthMoodSheet({ month, onOpenDay, onClose }: MonthMoodSheetProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const firstWeekDates = listWeekDates(getWeekStart(month.firstDate, locale.weekStartsOn));
  const leadingDates = firstWeekDates.slice(0, countLeadingCells(month, locale.weekStartsOn));

  function renderDay({ date, momentCount, mood }: MoodDay): ReactNode {
    const dayNumber = (
      <AppText
        variant={momentCount > 0 ? 'captionStrong' : 'caption'}
        color={momentCount > 0 ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
    );
    if (momentCount === 0) {
      return (
        <View key={date} aria-hidden style={[styles.cell, styles.day]}>
          {dayNumber}
          <View style={[styles.emptyFace, { borderColor: colors.border }]} />
        </View>
      );
    }
    const moodLabel = mood ? MOOD_LABELS[mood] : NO_MOOD_LABEL;
    const label = `${locale.formatDate(date, 'long')}, ${moodLabel}, ${formatCount(momentCount, 'moment')}`;
    return (
      <Touchable key={date} label={label} onPress={() => onOpenDay(date)} style={[styles.cell, styles.day]}>
        {dayNumber}
        {mood ? (
          <MoodFace mood={mood} size={FACE_SIZE} />
        ) : (
          <View style={[styles.emptyFace, { borderColor: colors.accentSoft, backgroundColor: colors.accentTint }]}>
            <Icon name="checkmark" size={18} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <BottomSheet title={locale.formatDateWithYear(month.firstDate, 'longMonth')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.calendar}>
        {firstWeekDates.map((date) => (
          <View key={date} aria-hidden style={[styles.cell, styles.weekday]}>
            <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {locale.formatDateWithoutYear(date, 'weekday')}
            </AppText>
          </View>
        ))}
        {leadingDates.map((date) => (
          <View key={date} style={styles.cell} />
        ))}
        {month.days.map(renderDay)}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The padding leaves 44 pt for each day on a 320 pt screen.
  calendar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 5 },
  // Just under a seventh, so that rounding never wraps the last day of a week.
  cell: { width: '14.2%', alignItems: 'center' },
  weekday: { minHeight: 28 },
  day: { minHeight: 64, gap: 1 },
  emptyFace: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FACE_SIZE / 2,
    borderWidth: 1,
  },
});
