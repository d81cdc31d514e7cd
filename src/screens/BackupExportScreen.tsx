import type { ReactNode } from 'react';

import { BackupProgress } from '../components/backup/BackupProgress';
import { ExportConfirmation } from '../components/backup/ExportConfirmation';
import { ExportOverview } from '../components/backup/ExportOverview';
import { Screen } from '../components/common/Screen';
import { useDependencies } from '../contexts/DependenciesContext';
import { recordBackup } from '../domain/backup/backupReminder';
import { countJournalRecords } from '../domain/backup/journalCounts';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useBackupExport } from '../hooks/useBackupExport';
import { useJournal } from '../hooks/useJournal';
import { useRunningTaskGuard } from '../hooks/useRunningTaskGuard';
import { playSuccessHaptic } from '../theme/haptics';
import type { ScreenProps } from '../types/navigation';
import type { Timestamp } from '../types/time';

export function BackupExportScreen({ navigation }: ScreenProps<'BackupExport'>): ReactNode {
  const { journalStore } = useDependencies();
  const counts = countJournalRecords(useJournal());
  const { progress, archive, startExport, cancelExport, shareArchive } = useBackupExport();
  useRunningTaskGuard(progress !== undefined, 'Stop exporting?');

  const [confirmSaved] = useAsyncAction('Couldn’t note the backup’s date', async (exportedAt: Timestamp) => {
    await journalStore.commitChanges((journal) => recordBackup(journal, exportedAt));
    playSuccessHaptic();
    navigation.goBack();
  });

  function renderStep(): ReactNode {
    if (progress !== undefined) {
      return (
        <BackupProgress title="Packing your journal" label="Exporting" progress={progress} onCancel={cancelExport} />
      );
    }
    if (archive) {
      return (
        <ExportConfirmation
          archive={archive}
          onShare={() => shareArchive(archive)}
          onConfirm={() => confirmSaved(archive.exportedAt)}
        />
      );
    }
    return <ExportOverview counts={counts} onExport={startExport} />;
  }

  return (
    <Screen title="Export backup" exitButton="back">
      {renderStep()}
    </Screen>
  );
}
