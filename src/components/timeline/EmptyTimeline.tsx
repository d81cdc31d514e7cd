import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';

interface EmptyTimelineProps {
  onAddMoment: () => void;
  /** `undefined` while "Coming up" is shown, which has its own button. */
  onAddPlan: (() => void) | undefined;
  onImportBackup: () => void;
}

export function EmptyTimeline({ onAddMoment, onAddPlan, onImportBackup }: EmptyTimelineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <EmptyState
      icons={['cafe', 'restaurant', 'airplane']}
      title="No moments yet"
      message="A coffee, a trip, a quiet evening. Keep the times you want to remember."
    >
      <Button label="Log your first" onPress={onAddMoment} />
      <View style={styles.secondaryActions}>
        {onAddPlan && <Button label="Plan hangout" variant="text" isCompact onPress={onAddPlan} />}
        <Button label="Import backup" variant="text" isCompact onPress={onImportBackup} />
      </View>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={15} color={colors.textMuted} />
        <AppText variant="label" color="textMuted" style={styles.privacyText}>
          Everything stays on this phone
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
