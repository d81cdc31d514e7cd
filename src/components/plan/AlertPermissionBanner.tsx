import type { ReactNode } from 'react';

import { useAlertPermission } from '../../contexts/AlertPermissionContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PermissionBanner } from '../common/PermissionBanner';

/** Renders nothing while alerts can be delivered. */
export function AlertPermissionBanner(): ReactNode {
  const { problem, requestPermission } = useAlertPermission();
  switch (problem) {
    case 'denied':
      return (
        <PermissionBanner
          icon="notifications-off-outline"
          title="Notifications are off"
          message="To get alerts, turn on notifications for Fondly in Settings."
        />
      );
    case 'undetermined':
      return (
        <Banner
          icon="notifications-outline"
          title="Never miss a date"
          message="Allow notifications to hear about plans, birthdays and anniversaries."
        >
          <Button label="Turn on notifications" isCompact onPress={requestPermission} />
        </Banner>
      );
    default:
      return null;
  }
}
