import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { MOOD_LABELS, NO_MOOD_LABEL } from '../../domain/moment/momentWording';
import { countDaysByMood, formatMoodCounts, type MoodMonth } from '../../domain/review/moodCalendar';
import { formatCount } from '../../domain/wording';
import { getMoodChartColor } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { CalendarDate } from '../../types/time';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Touchable } from '../common/Touchable';
import { MonthMoodGrid } from './MonthMoodGrid';
import { MonthMoodSheet } from './MonthMoodSheet';
import { ReviewCard } from './ReviewCard';

interface MoodGridCardProps {
  months: readonly MoodMonth[];
  onOpenDay: (date: CalendarDate) => void;
}

export function MoodGridCard({ months, onOpenDay }: MoodGridCardProps): ReactNode {
  const locale = useLocale();
  const [openMonth, setOpenMonth] = useState<MoodMonth>();
  const loggedDays = months.flatMap((month) => month.days).filter((day) => day.momentCount > 0);

  function openDay(date: CalendarDate): void {
    setOpenMonth(undefined);
    onOpenDay(date);
  }

  function renderMonth(month: MoodMonth): ReactNode {
    const label = `${locale.formatDateWithoutYear(month.firstDate, 'longMonth')}: ${formatMoodCounts(month.days)}`;
    const content = (
      <>
        <AppText aria-hidden variant="captionStrong" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {locale.formatDateWithoutYear(month.firstDate, 'month')}
        </AppText>
        <MonthMoodGrid month={month} />
      </>
    );
    return month.momentCount > 0 ? (
      <Touchable key={month.firstDate} label={label} onPress={() => setOpenMonth(month)} style={styles.month}>
        {content}
      </Touchable>
    ) : (
      <View key={month.firstDate} accessible role="img" aria-label={label} style={styles.month}>
        {content}
      </View>
    );
  }

  return (
    <ReviewCard title="How it felt" summary={`${formatCount(loggedDays.length, 'day')} logged. Tap a month for more.`}>
      <View style={styles.months}>{months.map(renderMonth)}</View>
      <Divider />
      <View accessible role="img" aria-label={`Whole year: ${formatMoodCounts(loggedDays)}`} style={styles.legend}>
        {countDaysByMood(loggedDays).map(({ mood, dayCount }) => (
          <View key={mood ?? 'none'} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: getMoodChartColor(mood) }]} />
            <AppText variant="caption" color="textMuted">
              {mood ? MOOD_LABELS[mood] : NO_MOOD_LABEL}
            </AppText>
            <AppText variant="captionStrong">{dayCount}</AppText>
          </View>
        ))}
      </View>
      {openMonth && <MonthMoodSheet month={openMonth} onOpenDay={openDay} onClose={() => setOpenMonth(undefined)} />}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  month: { width: '22.5%', gap: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
