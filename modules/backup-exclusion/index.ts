import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeDirectory(directoryUri: string): void;
}

/** iOS only. Excludes the existing directory at `directoryUri`, and everything in it, from system backups. */
export function excludeFromBackup(directoryUri: string): void {
  requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectory(directoryUri);
}
