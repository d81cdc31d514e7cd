import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ProfileActionsProps {
  /** An archived person's profile offers only the actions that use past moments. */
  isArchived: boolean;
  onPlan: () => void;
  onAddReminder: () => void;
  onMakeReel: () => void;
  onMakePoster: () => void;
}

export function ProfileActions(props: ProfileActionsProps): ReactNode {
  const { isArchived, onPlan, onAddReminder, onMakeReel, onMakePoster } = props;
  return (
    <View style={styles.actions}>
      {!isArchived && <ActionTile icon="calendar-outline" label="Plan hangout" onPress={onPlan} />}
      {!isArchived && <ActionTile icon="notifications-outline" label="Add date reminder" onPress={onAddReminder} />}
      <ActionTile icon="play-circle-outline" label="Make reel" onPress={onMakeReel} />
      {isArchived && <ActionTile icon="image-outline" label="Make poster" onPress={onMakePoster} />}
    </View>
  );
}

function ActionTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} />
        <AppText variant="captionStrong" color="accent" isCentered>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, maxWidth: '100%' },
  card: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: SPACING.md },
});
