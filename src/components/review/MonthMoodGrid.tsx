import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { countLeadingCells, type MoodDay, type MoodMonth } from '../../domain/review/moodCalendar';
import { DAYS_PER_WEEK } from '../../domain/time/calendar';
import { getMoodChartColor } from '../../theme/colors';

const MAX_WEEK_COUNT = 6;
const CELL_PITCH = 10;
const SQUARE_SIZE = 8.6;

/** Decorative: its parent carries the label. */
export function MonthMoodGrid({ month }: { month: MoodMonth }): ReactNode {
  const { colors } = useTheme();
  const leadingCellCount = countLeadingCells(month, useLocale().weekStartsOn);

  function renderDay({ date, momentCount, mood }: MoodDay, dayIndex: number): ReactNode {
    const cellIndex = leadingCellCount + dayIndex;
    const x = (cellIndex % DAYS_PER_WEEK) * CELL_PITCH;
    const y = Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_PITCH;
    const fill = momentCount === 0 ? colors.emptyCell : getMoodChartColor(mood);
    return <Rect key={date} x={x} y={y} width={SQUARE_SIZE} height={SQUARE_SIZE} rx={2.4} fill={fill} />;
  }

  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DAYS_PER_WEEK * CELL_PITCH} ${MAX_WEEK_COUNT * CELL_PITCH}`}>
        {month.days.map(renderDay)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT, pointerEvents: 'none' },
});
