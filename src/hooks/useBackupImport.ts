import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ImportStepsProps } from '../components/backup/ImportSteps';
import { useDependencies } from '../contexts/DependenciesContext';
import {
  countBackupRecords,
  countJournalRecords,
  hasRecords,
  type JournalCounts,
} from '../domain/backup/journalCounts';
import { confirmJournalReplacement } from '../services/appLock';
import { importBackup } from '../services/backup/importBackup';
import {
  deletePickedArchive,
  inspectBackup,
  pickArchive,
  type InspectedBackup,
} from '../services/backup/inspectBackup';
import { playSuccessHaptic } from '../theme/haptics';
import type { ConfirmationRequest } from '../types/adapters/system';
import { useAsyncAction } from './useAsyncAction';
import { useCancellableTask } from './useCancellableTask';

const REPLACE_CONFIRMATION: ConfirmationRequest = {
  title: 'Replace your journal?',
  message: 'Everything in Fondly on this phone will be replaced with this backup. This can’t be undone.',
  confirmLabel: 'Replace',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

interface BackupImport {
  steps: ImportStepsProps;
  /** Set once the import is complete. */
  importedCounts: JournalCounts | undefined;
}

/** Supplies `ImportSteps`. It does not use navigation, because the recovery screen has none. */
export function useBackupImport(): BackupImport {
  const dependencies = useDependencies();
  const { status, journal } = useStore(dependencies.journalStore);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [inspectedBackup, setInspectedBackup] = useState<InspectedBackup>();
  const [importedCounts, setImportedCounts] = useState<JournalCounts>();
  const currentCounts = status === 'ready' ? countJournalRecords(journal) : undefined;
  const isReplacing = currentCounts === undefined || hasRecords(currentCounts);

  useEffect(() => () => void deletePickedArchive(dependencies), [dependencies]);

  const [chooseArchive, isChoosing] = useAsyncAction('Couldn’t import this file', async () => {
    setInspectedBackup(undefined);
    const archivePath = await pickArchive(dependencies);
    if (archivePath) {
      setInspectedBackup(await runTask((options) => inspectBackup(dependencies, archivePath, options)));
    }
  });

  const [confirmImport] = useAsyncAction('Couldn’t import this file', async (selectedBackup: InspectedBackup) => {
    if (isReplacing && !(await confirmJournalReplacement(dependencies, REPLACE_CONFIRMATION))) {
      return;
    }
    await runTask(async (options) => {
      await importBackup(dependencies, selectedBackup, options);
      await deletePickedArchive(dependencies);
      setImportedCounts(countBackupRecords(selectedBackup.backup));
      playSuccessHaptic();
    });
  });

  const review = inspectedBackup && {
    exportedAt: inspectedBackup.backup.exportedAt,
    backupCounts: countBackupRecords(inspectedBackup.backup),
    currentCounts,
    missingFileCount: inspectedBackup.missingFileCount,
    isReplacing,
    onChooseAnother: chooseArchive,
    onImport: () => confirmImport(inspectedBackup),
  };
  return { steps: { review, progress, isChoosing, onChoose: chooseArchive, onCancel: cancelTask }, importedCounts };
}
