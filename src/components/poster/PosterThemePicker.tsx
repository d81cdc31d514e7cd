import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/layout';
import { POSTER_THEMES, type PosterTheme } from '../../theme/posterThemes';
import { Touchable } from '../common/Touchable';

interface PosterThemePickerProps {
  selectedTheme: PosterTheme;
  onChange: (theme: PosterTheme) => void;
}

export function PosterThemePicker({ selectedTheme, onChange }: PosterThemePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {POSTER_THEMES.map((theme) => (
        <Touchable
          key={theme.name}
          role="radio"
          label={theme.name}
          aria-checked={theme === selectedTheme}
          onPress={() => onChange(theme)}
          style={[styles.ring, { borderColor: theme === selectedTheme ? colors.accent : colors.background }]}
        >
          <View style={[styles.swatch, { borderColor: colors.switchTrack }]}>
            <LinearGradient colors={theme.gradient} style={StyleSheet.absoluteFill} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2, borderRadius: RADIUS.round, borderWidth: 2 },
  swatch: { flex: 1, borderRadius: RADIUS.round, borderWidth: 1, overflow: 'hidden' },
});
