import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { MoodMonth } from '../../domain/review/moodCalendar';
import { formatMonthSummary } from '../../domain/review/reviewWording';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { ReviewCard } from './ReviewCard';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 5;

export function MonthChartCard({ months }: { months: readonly MoodMonth[] }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const maxCount = Math.max(1, ...months.map((month) => month.momentCount));
  const countsLabel = months
    .filter((month) => month.momentCount > 0)
    .map((month) => `${month.momentCount} in ${locale.formatDateWithoutYear(month.firstDate, 'longMonth')}`)
    .join(', ');

  function renderColumn({ firstDate, momentCount }: MoodMonth): ReactNode {
    const barHeight = Math.max(MIN_BAR_HEIGHT, (momentCount / maxCount) * MAX_BAR_HEIGHT);
    const barColor = momentCount === maxCount ? colors.accent : colors.accentSoft;
    // Twelve columns leave no room for scaled text. The chart's label has the same figures.
    return (
      <View key={firstDate} style={styles.column}>
        {momentCount > 0 && (
          <AppText variant="captionStrong" isCentered allowFontScaling={false} style={styles.count}>
            {momentCount}
          </AppText>
        )}
        <Svg width="100%" height={barHeight}>
          <Rect
            x="14%"
            width="72%"
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={momentCount > 0 ? barColor : colors.border}
          />
        </Svg>
      </View>
    );
  }

  return (
    <ReviewCard title="Month by month" summary={formatMonthSummary(months, locale)}>
      <View accessible role="img" aria-label={`Moments by month: ${countsLabel}`}>
        <View style={styles.bars}>{months.map(renderColumn)}</View>
        <View style={styles.axis}>
          {months.map(({ firstDate }) => (
            <AppText
              key={firstDate}
              variant="caption"
              color="textMuted"
              isCentered
              allowFontScaling={false}
              style={styles.column}
            >
              {locale.formatDateWithoutYear(firstDate, 'narrowMonth')}
            </AppText>
          ))}
        </View>
      </View>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', paddingTop: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: SPACING.xs },
  count: { fontSize: 11 },
});
