import { useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { exportBackup, type ExportedBackup } from '../services/backup/exportBackup';
import { useAsyncAction } from './useAsyncAction';
import { useCancellableTask } from './useCancellableTask';

interface BackupExport {
  /** 0 to 1 while the archive is written. */
  progress: number | undefined;
  archive: ExportedBackup | undefined;
  startExport(): void;
  cancelExport(): void;
  shareArchive(archive: ExportedBackup): void;
}

/** Writes the archive, then opens the share sheet. */
export function useBackupExport(): BackupExport {
  const dependencies = useDependencies();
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

  return { progress, archive, startExport, cancelExport: cancelTask, shareArchive };
}
