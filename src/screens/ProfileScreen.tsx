import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DataSection } from '../components/backup/DataSection';
import { JournalCountsCard } from '../components/backup/JournalCountsCard';
import { Button } from '../components/common/Button';
import { HubBar } from '../components/common/HubBar';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { SwitchRow } from '../components/common/SwitchRow';
import { NotificationSettings } from '../components/plan/NotificationSettings';
import { AppearanceRow } from '../components/settings/AppearanceRow';
import { countJournalRecords } from '../domain/backup/journalCounts';
import { useAppLockSetting } from '../hooks/useAppLockSetting';
import { useDataSection } from '../hooks/useDataSection';
import { useEraseEverything } from '../hooks/useEraseEverything';
import { useJournal } from '../hooks/useJournal';
import { useNotificationSettings } from '../hooks/useNotificationSettings';
import { useSettings } from '../hooks/useSettings';
import type { ScreenProps } from '../types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const counts = countJournalRecords(useJournal());
  const [settings, saveSettings] = useSettings();
  const notificationSettings = useNotificationSettings();
  const [isAppLockEnabled, setAppLockEnabled] = useAppLockSetting();
  const dataSection = useDataSection();
  const [requestErasure, isErasing] = useEraseEverything(() => navigation.replace('Timeline'));
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <Screen title="Profile">
      <ScrollContent ref={scrollViewRef}>
        <JournalCountsCard counts={counts} />
        <RowGroup>
          <ListRow
            icon="sparkles-outline"
            title="Year in review"
            subtitle="Your days, people and places"
            onPress={() => navigation.navigate('YearInReview')}
          />
        </RowGroup>
        <NotificationSettings {...notificationSettings} />
        <DataSection {...dataSection} />
        <Section title="App">
          <RowGroup>
            <SwitchRow
              title="App lock"
              subtitle="Face, fingerprint or passcode"
              icon="lock-closed-outline"
              value={isAppLockEnabled}
              onChange={setAppLockEnabled}
            />
            <AppearanceRow value={settings.appearance} onChange={(appearance) => saveSettings({ appearance })} />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <ListRow icon="shield-checkmark-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
            <ListRow icon="film-outline" title="Film database" onPress={() => navigation.navigate('Attribution')} />
          </RowGroup>
        </Section>
        <Button
          label="Erase everything"
          variant="danger"
          icon="trash-outline"
          isLoading={isErasing}
          onPress={requestErasure}
        />
      </ScrollContent>
      <HubBar onScrollToTop={() => scrollViewRef.current?.scrollTo({ y: 0 })} />
    </Screen>
  );
}
