import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { countWeeklyMeetups } from '../../domain/person/weeklyMeetups';
import { SPACING } from '../../theme/layout';
import type { Moment } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

const COLUMN_COUNT = 13;

interface YearTogetherCardProps {
  /** The moments shared with one person, newest first. */
  moments: readonly Moment[];
  onMakePoster: () => void;
}

/** The last 52 weeks in reading order. Each row is labelled with the month in which it starts. */
export function YearTogetherCard({ moments, onMakePoster }: YearTogetherCardProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const weeks = countWeeklyMeetups(moments, locale.weekStartsOn, useNow());
  const firstColumnWeeks = weeks.filter((_, weekIndex) => weekIndex % COLUMN_COUNT === 0);
  const meetupWeekCount = weeks.filter(({ meetupCount }) => meetupCount > 0).length;

  function getCellColor(meetupCount: number): string {
    if (meetupCount === 0) {
      return colors.accentTint;
    }
    return meetupCount === 1 ? colors.accentSoft : colors.accent;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          Your year together
        </AppText>
        <AppText aria-hidden variant="label" color="textMuted">
          {meetupWeekCount} of {weeks.length} weeks
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`You met in ${meetupWeekCount} of the last ${weeks.length} weeks`}
        style={styles.grid}
      >
        {firstColumnWeeks.map(({ weekStart }, rowIndex) => (
          <View key={weekStart} style={styles.row}>
            <AppText
              variant="caption"
              color="textMuted"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.month}
            >
              {locale.formatDateWithoutYear(weekStart, 'month')}
            </AppText>
            {weeks.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map((week) => (
              <View key={week.weekStart} style={[styles.cell, { backgroundColor: getCellColor(week.meetupCount) }]} />
            ))}
          </View>
        ))}
      </View>
      <Button variant="text" isCompact icon="image-outline" label="Make a poster of your year" onPress={onMakePoster} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  grid: { gap: SPACING.xs, marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  month: { width: 32 },
  cell: { flex: 1, aspectRatio: 1, borderRadius: 4 },
});
