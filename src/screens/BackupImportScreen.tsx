import type { ReactNode } from 'react';

import { ImportSteps } from '../components/backup/ImportSteps';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import type { JournalCounts } from '../domain/backup/journalCounts';
import { formatCount } from '../domain/wording';
import { useBackupImport } from '../hooks/useBackupImport';
import { useRunningTaskGuard } from '../hooks/useRunningTaskGuard';
import type { ScreenProps } from '../types/navigation';

export function BackupImportScreen({ navigation }: ScreenProps<'BackupImport'>): ReactNode {
  const { steps, importedCounts } = useBackupImport();
  useRunningTaskGuard(steps.progress !== undefined, 'Stop importing?');

  return (
    <Screen title="Import backup" exitButton="back">
      {importedCounts ? (
        <ScrollContent>
          <EmptyState
            icons={['images', 'heart', 'people']}
            title="Welcome back"
            message={formatImportSummary(importedCounts)}
          >
            <Button label="Open Timeline" onPress={() => navigation.reset({ routes: [{ name: 'Timeline' }] })} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ImportSteps {...steps} />
      )}
    </Screen>
  );
}

function formatImportSummary({ moments, people, photos }: JournalCounts): string {
  const peopleText = formatCount(people, 'person', 'people');
  return `${formatCount(moments, 'moment')}, ${peopleText} and ${formatCount(photos, 'photo')} are on this phone.`;
}
