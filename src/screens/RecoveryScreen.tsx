import { useState, type ReactNode } from 'react';

import { ImportSteps } from '../components/backup/ImportSteps';
import { RecoveryOptions } from '../components/backup/RecoveryOptions';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useBackupImport } from '../hooks/useBackupImport';
import { useHardwareBackButton } from '../hooks/useHardwareBackButton';
import { useRecovery } from '../hooks/useRecovery';

/** Shown in place of the navigator when the journal fails to load. */
export function RecoveryScreen(): ReactNode {
  const recovery = useRecovery();
  const [isImportOpen, setIsImportOpen] = useState(false);

  if (isImportOpen) {
    return <RecoveryImport onClose={() => setIsImportOpen(false)} />;
  }
  return (
    <Screen title="Fondly" hasArtwork>
      <RecoveryOptions {...recovery} onImport={() => setIsImportOpen(true)} />
    </Screen>
  );
}

function RecoveryImport({ onClose }: { onClose: () => void }): ReactNode {
  const { steps } = useBackupImport();
  const canClose = steps.progress === undefined;

  useHardwareBackButton(() => {
    if (canClose) {
      onClose();
    }
    return true;
  });

  return (
    <Screen
      title="Import backup"
      leading={canClose && <IconButton icon="chevron-back" label="Back" onPress={onClose} />}
    >
      <ImportSteps {...steps} />
    </Screen>
  );
}
