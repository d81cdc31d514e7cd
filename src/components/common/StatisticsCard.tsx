import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatisticsCardProps {
  statistics: readonly { label: string; count: number }[];
}

export function StatisticsCard({ statistics }: StatisticsCardProps): ReactNode {
  const { colors } = useTheme();
  const { languageTag } = useLocale();
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, count }, index) => (
        <View
          key={label}
          accessible
          style={[styles.column, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {count.toLocaleString(languageTag)}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0 },
  column: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
});
