import { useNavigation } from '@react-navigation/native';

import type { DataSectionProps } from '../components/backup/DataSection';
import { useNow } from '../contexts/ClockContext';
import { isBackupReminderDue } from '../domain/backup/backupReminder';
import type { Navigation } from '../types/navigation';
import { useJournal } from './useJournal';
import { useStorageUsage } from './useStorageUsage';

/** Supplies Profile's `DataSection`. */
export function useDataSection(): DataSectionProps {
  const navigation = useNavigation<Navigation>();
  const journal = useJournal();
  const now = useNow();
  const { usage } = useStorageUsage();
  return {
    lastBackupAt: journal.settings.lastBackupAt,
    isBackupReminderDue: isBackupReminderDue(journal, now),
    usage,
    onOpenExport: () => navigation.navigate('BackupExport'),
    onOpenImport: () => navigation.navigate('BackupImport'),
    onOpenStorage: () => navigation.navigate('Storage'),
  };
}
