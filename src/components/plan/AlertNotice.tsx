import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { AlertSummary } from '../../domain/plan/alertWording';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

export function AlertNotice({ summary }: { summary: AlertSummary }): ReactNode {
  const { colors } = useTheme();
  const color = summary.isScheduled ? 'textMuted' : 'danger';
  useAnnouncement(summary.isScheduled ? undefined : summary.text);
  return (
    <View style={styles.notice}>
      <Icon
        name={summary.isScheduled ? 'notifications-outline' : 'notifications-off-outline'}
        size={18}
        color={colors[color]}
      />
      <AppText variant="label" color={color} style={styles.text}>
        {summary.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
