import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';

import { MOMENT_TYPE_ICONS } from '../../theme/icons';
import type { PosterTheme } from '../../theme/posterThemes';
import type { MomentType } from '../../types/entities';
import { Icon } from '../common/Icon';

const RAY_COUNT = 48;
const RAY_START_RADIUS = 52;

/** Long and short rays alternate. The coordinates are in a 200 × 200 view box around the origin. */
const RAYS = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
  const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
  const endRadius = rayIndex % 2 === 0 ? 76 : 65;
  return {
    x1: RAY_START_RADIUS * Math.cos(angle),
    y1: RAY_START_RADIUS * Math.sin(angle),
    x2: endRadius * Math.cos(angle),
    y2: endRadius * Math.sin(angle),
  };
});

interface PosterEmblemProps {
  momentType: MomentType;
  theme: PosterTheme;
  size: number;
}

/** The artwork of a moment without photos: its type's icon in a sunburst. */
export function PosterEmblem({ momentType, theme, size }: PosterEmblemProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={86} fill="none" stroke={theme.outline} strokeWidth={0.6} />
        {RAYS.map((ray, rayIndex) => (
          <Line key={rayIndex} {...ray} stroke={theme.accent} strokeWidth={0.7} strokeLinecap="round" />
        ))}
        <Circle r={43} fill={theme.accent} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Icon name={MOMENT_TYPE_ICONS[momentType]} size={Math.round(size * 0.22)} color={theme.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
