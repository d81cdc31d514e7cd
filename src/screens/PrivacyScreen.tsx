import type { ReactNode } from 'react';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { useDependencies } from '../contexts/DependenciesContext';
import type { ScreenProps } from '../types/navigation';

/** Keep this page and docs/privacy.md in agreement. */
export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { filmSource } = useDependencies();
  return (
    <Screen title="Privacy" exitButton="back">
      <ScrollContent>
        <Banner
          icon="shield-checkmark-outline"
          title="Your journal stays on this phone"
          message="Fondly has no account, no servers, no adverts and no tracking."
        />
        <Section title="What is stored">
          <RowGroup>
            <ListRow
              icon="book-outline"
              title="What you write"
              subtitle="Moments, people, notes, plans and reminders, all on this phone."
            />
            <ListRow
              icon="images-outline"
              title="What you add and make"
              subtitle="Films, reels, posters and copies of your photos, without their location."
            />
          </RowGroup>
        </Section>
        <Section title="What is sent">
          <RowGroup>
            {filmSource && (
              <ListRow
                icon="film-outline"
                title="Film searches"
                subtitle="TMDB sees the title you type, the posters you load and your internet address. Never your notes, people or photos."
              />
            )}
            <ListRow
              icon="share-outline"
              title="What you share"
              subtitle="A reel, poster or backup leaves only when you send it somewhere."
            />
          </RowGroup>
        </Section>
        <Section title="Changing phones">
          <RowGroup>
            <ListRow
              icon="phone-portrait-outline"
              title="A new phone needs a backup"
              subtitle="Your journal is left out of iCloud and Google backups. Export your own and keep it safe: anyone with the file can read it."
            />
          </RowGroup>
        </Section>
        <Button
          label="Export backup"
          icon="share-outline"
          variant="secondary"
          onPress={() => navigation.navigate('BackupExport')}
        />
      </ScrollContent>
    </Screen>
  );
}
