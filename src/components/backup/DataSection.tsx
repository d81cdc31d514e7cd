import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import type { StorageUsage } from '../../domain/backup/storageUsage';
import { formatByteCount, sumByteCounts } from '../../domain/byteCounts';
import { getCalendarDate } from '../../domain/time/timestamps';
import { SPACING } from '../../theme/layout';
import type { Timestamp } from '../../types/time';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { StorageBar } from './StorageBar';
import { StorageRow } from './StorageRow';

export interface DataSectionProps {
  lastBackupAt: Timestamp | undefined;
  isBackupReminderDue: boolean;
  /** `undefined` until it has been measured. */
  usage: StorageUsage | undefined;
  onOpenExport: () => void;
  onOpenImport: () => void;
  onOpenStorage: () => void;
}

export function DataSection({
  lastBackupAt,
  isBackupReminderDue,
  usage,
  onOpenExport,
  onOpenImport,
  onOpenStorage,
}: DataSectionProps): ReactNode {
  const { formatDate } = useLocale();
  const lastExportText = lastBackupAt
    ? `Last exported ${formatDate(getCalendarDate(lastBackupAt), 'monthDay')}`
    : 'Not exported yet';
  const sizeText = usage && formatByteCount(sumByteCounts(usage));
  return (
    <Section title="Your data">
      {isBackupReminderDue && (
        <Banner
          icon="shield-checkmark-outline"
          title="Time for a backup"
          message="Some memories have been only on this phone for over a month."
        >
          <Button label="Back up now" onPress={onOpenExport} isCompact />
        </Banner>
      )}
      <RowGroup>
        <ListRow icon="share-outline" title="Export backup" subtitle={lastExportText} onPress={onOpenExport} />
        <ListRow icon="download-outline" title="Import backup" onPress={onOpenImport} />
        <Touchable label={sizeText ? `Storage used, ${sizeText}` : 'Storage used'} onPress={onOpenStorage}>
          <StorageRow icon="server-outline" title="Storage used" sizeText={sizeText}>
            <View style={styles.bar}>
              <StorageBar usage={usage} height={8} />
            </View>
          </StorageRow>
        </Touchable>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: SPACING.xs },
});
