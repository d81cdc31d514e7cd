import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

export function EmptyWeeksLine({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;
  return (
    <View style={styles.line}>
      {rule}
      <AppText variant="label" color="textMuted" isCentered style={styles.text}>
        {text}
      </AppText>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  text: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
