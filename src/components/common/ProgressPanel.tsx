import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface ProgressPanelProps {
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressPanel({ label, progress }: ProgressPanelProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.panel}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.border}
      />
      <AppText variant="label" color="textMuted" isCentered>
        {label} · {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', gap: SPACING.sm },
});
