import type { ReactNode } from 'react';

import type { Settings } from '../../types/entities';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { AlertPermissionBanner } from './AlertPermissionBanner';

export interface NotificationSettingsProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
  /** Present only on Android 12 and later. */
  onOpenExactAlarmSettings?: () => void;
}

export function NotificationSettings({
  settings,
  onChange,
  onOpenExactAlarmSettings,
}: NotificationSettingsProps): ReactNode {
  return (
    <Section title="Notifications">
      <AlertPermissionBanner />
      <RowGroup>
        <SwitchRow
          icon="people-outline"
          title="Meetup alerts"
          subtitle="Plans and keeping in touch"
          value={settings.meetupAlerts}
          onChange={(meetupAlerts) => onChange({ meetupAlerts })}
        />
        <SwitchRow
          icon="heart-outline"
          title="Anniversary alerts"
          subtitle="Friendships and birthdays"
          value={settings.anniversaryAlerts}
          onChange={(anniversaryAlerts) => onChange({ anniversaryAlerts })}
        />
        {onOpenExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="Alarms & reminders"
            subtitle="Allow this so alerts arrive on time"
            onPress={onOpenExactAlarmSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
