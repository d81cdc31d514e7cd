import type { ReactNode } from 'react';

import { BackupProgress } from '../components/backup/BackupProgress';
import { ExportConfirmation } from '../components/backup/ExportConfirmation';
import { ExportOverview } from '../components/backup/ExportOverview';
import { Screen } from '../components/common/Screen';
import { countJournalRecords } from '../domain/backup/journalCounts';
import { useBackupExport } from '../hooks/useBackupExport';
import { useJournal } from '../hooks/useJournal';
import { useRunningTaskGuard } from '../hooks/useRunningTaskGuard';

export function BackupExportScreen(): ReactNode {
  const counts = countJournalRecords(useJournal());
  const { progress, archive, startExport, cancelExport, shareArchive, confirmArchiveSaved } = useBackupExport();
  useRunningTaskGuard(progress !== undefined, 'Stop exporting?');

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
          onConfirm={() => confirmArchiveSaved(archive)}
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
