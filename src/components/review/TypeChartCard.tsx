import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { TypeCount } from '../../domain/moment/momentCounts';
import { MOMENT_TYPE_LABELS } from '../../domain/moment/momentWording';
import { formatTypeSummary } from '../../domain/review/reviewWording';
import { MOMENT_TYPE_ICONS } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ReviewCard } from './ReviewCard';

const CHART_SIZE = 128;
const RING_WIDTH = 18;
const RING_RADIUS = (CHART_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2;
const MIN_LEGEND_WIDTH = 150;

export function TypeChartCard({ types }: { types: readonly TypeCount[] }): ReactNode {
  const { momentColors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const topType = types[0]?.type;
  if (topType === undefined) {
    return null;
  }
  const gapLength = types.length > 1 ? SEGMENT_GAP : 0;
  const lengthPerMoment = (CIRCUMFERENCE - gapLength * types.length) / sumCounts(types);
  const countsLabel = types.map(({ type, count }) => `${MOMENT_TYPE_LABELS[type]} ${count}`).join(', ');
  return (
    <ReviewCard title="What you did" summary={formatTypeSummary(types)}>
      <View accessible role="img" aria-label={`Moments by type: ${countsLabel}`} style={styles.chart}>
        <View style={styles.donut}>
          <View style={[StyleSheet.absoluteFill, styles.ring]}>
            <Svg width={CHART_SIZE} height={CHART_SIZE}>
              {types.map(({ type, count }, typeIndex) => {
                const startOffset = sumCounts(types.slice(0, typeIndex)) * lengthPerMoment + typeIndex * gapLength;
                const arcLength = count * lengthPerMoment;
                return (
                  <Circle
                    key={type}
                    cx={CHART_SIZE / 2}
                    cy={CHART_SIZE / 2}
                    r={RING_RADIUS}
                    fill="none"
                    stroke={momentColors[type].foreground}
                    strokeWidth={RING_WIDTH}
                    // An empty dash, a gap up to the arc, the arc, and a gap for the remainder.
                    strokeDasharray={[0, startOffset, arcLength, CIRCUMFERENCE]}
                  />
                );
              })}
            </Svg>
          </View>
          <Icon name={MOMENT_TYPE_ICONS[topType]} size={38} color={momentColors[topType].foreground} />
        </View>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {types.map(({ type, count }) => (
            <View key={type} style={styles.legendRow}>
              <Icon name={MOMENT_TYPE_ICONS[type]} size={16} color={momentColors[type].foreground} />
              <AppText variant="label" style={styles.legendLabel}>
                {MOMENT_TYPE_LABELS[type]}
              </AppText>
              <AppText variant="labelStrong">{count}</AppText>
            </View>
          ))}
        </View>
      </View>
    </ReviewCard>
  );
}

function sumCounts(types: readonly TypeCount[]): number {
  return types.reduce((sum, { count }) => sum + count, 0);
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  donut: { width: CHART_SIZE, height: CHART_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  // With `flexShrink`, Yoga would ignore the basis of this only flexible child and never wrap it.
  legend: { flexGrow: 1, maxWidth: '100%', gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendLabel: { flex: 1 },
});
