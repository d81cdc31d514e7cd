import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useToday } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { parseCalendarDate } from '../../domain/time/calendar';

const FAR_HILL_PATH = 'M0 78C30 54 64 50 108 64S196 92 252 62S350 8 390 52V240H0Z';
const NEAR_HILL_PATH = 'M0 100C56 110 116 110 186 88S320 58 390 100V240H0Z';
const HILL_HEIGHT = 240;

/** A sky and two hills in the colours of the current month, fading into the background. */
export function HeaderArtwork({ topInset }: { topInset: number }): ReactNode {
  const { colors, artworkColors } = useTheme();
  const monthColors = artworkColors[parseCalendarDate(useToday()).getMonth()];
  return (
    <View aria-hidden style={[styles.artwork, { paddingTop: topInset, backgroundColor: monthColors?.sky }]}>
      <Svg width="100%" height={HILL_HEIGHT} viewBox={`0 0 390 ${HILL_HEIGHT}`} preserveAspectRatio="none">
        <Path d={FAR_HILL_PATH} fill={monthColors?.hill} opacity={0.55} />
        <Path d={NEAR_HILL_PATH} fill={monthColors?.hill} />
      </Svg>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 170 },
});
