import { useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { recordBackup } from '../domain/backup/backupReminder';
import { exportBackup, type ExportedBackup } from '../services/backup/exportBackup';
import { playSuccessHaptic } from '../theme/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useCancellableTask } from './useCancellableTask';
import { useCloseScreen } from './useCloseScreen';

interface BackupExport {
  /** 0 to 1 while the archive is written. */
  progress: number | undefined;
  archive: ExportedBackup | undefined;
  startExport(): void;
  cancelExport(): void;
  shareArchive(archive: ExportedBackup): void;
  /** Records the backup's date and closes the screen. */
  confirmArchiveSaved(archive: ExportedBackup): void;
}

/** Writes the archive, then opens the share sheet. */
export function useBackupExport(): BackupExport {
  const dependencies = useDependencies();
  const closeScreen = useCloseScreen();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [archive, setArchive] = useState<ExportedBackup>();

  const [shareArchive] = useAsyncAction('Couldn’t share your backup', ({ archivePath }: ExportedBackup) =>
    dependencies.sharing.shareFile(archivePath, 'application/zip'),
  );

  const [startExport] = useAsyncAction('Couldn’t export your backup', async () => {
    const exportedBackup = await runTask((options) => exportBackup(dependencies, options));
    if (exportedBackup) {
      setArchive(exportedBackup);
      await shareArchive(exportedBackup);
    }
  });

  const [confirmArchiveSaved] = useAsyncAction('Couldn’t note the backup’s date', async (backup: ExportedBackup) => {
    await dependencies.journalStore.commitChanges((journal) => recordBackup(journal, backup.exportedAt));
    playSuccessHaptic();
    closeScreen();
  });

  return { progress, archive, startExport, cancelExport: cancelTask, shareArchive, confirmArchiveSaved };
}
