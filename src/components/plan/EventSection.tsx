import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAlertPermission } from '../../contexts/AlertPermissionContext';
import { SPACING } from '../../theme/layout';
import { Button } from '../common/Button';
import { ListHeading } from '../common/ListHeading';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { EventList, type EventListProps } from './EventList';

export interface EventSectionProps extends EventListProps {
  title: string;
  /** Adds a button to the heading, and keeps the heading on screen when there are no events. */
  onPlan?: () => void;
}

/** The events on Timeline, Person Profile and Day. It also explains a refusal that has just happened. */
export function EventSection({ title, onPlan, ...listProps }: EventSectionProps): ReactNode {
  const { problem, isRefusalRecent } = useAlertPermission();
  const hasBanner = isRefusalRecent && problem === 'denied';
  const isEmpty = listProps.events.length === 0;

  if (isEmpty && !onPlan) {
    return hasBanner && <AlertPermissionBanner />;
  }
  const planButton = onPlan && (
    <Button
      variant="text"
      isCompact
      icon="add"
      label="Plan"
      accessibilityLabel="Plan hangout"
      onPress={onPlan}
      style={styles.planButton}
    />
  );
  return (
    <View style={styles.section}>
      {hasBanner && <AlertPermissionBanner />}
      <View>
        <ListHeading title={title} detail={isEmpty ? 'Nothing yet' : undefined} trailing={planButton} />
        <EventList {...listProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  planButton: { gap: 2, paddingRight: 0 },
});
