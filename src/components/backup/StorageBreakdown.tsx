import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { StorageUsage } from '../../domain/backup/storageUsage';
import { formatByteCount, sumByteCounts } from '../../domain/byteCounts';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { StorageBar } from './StorageBar';
import { getStorageKindColors, STORAGE_KIND_ROWS } from './storageKinds';
import { StorageRow } from './StorageRow';

interface StorageBreakdownProps {
  usage: StorageUsage;
  availableByteCount: number;
}

export function StorageBreakdown({ usage, availableByteCount }: StorageBreakdownProps): ReactNode {
  const theme = useTheme();
  return (
    <>
      <Card style={styles.summary}>
        <View accessible>
          <AppText variant="title">{formatByteCount(sumByteCounts(usage))} used</AppText>
          <AppText variant="label" color="textMuted">
            {formatByteCount(availableByteCount)} free on this phone
          </AppText>
        </View>
        <StorageBar usage={usage} height={14} />
      </Card>
      <RowGroup>
        {usage.map(({ kind, byteCount }) => {
          const { icon, title, subtitle } = STORAGE_KIND_ROWS[kind];
          const colorPair = getStorageKindColors(theme, kind);
          return (
            <View key={kind} accessible>
              <StorageRow icon={icon} colorPair={colorPair} title={title} sizeText={formatByteCount(byteCount)}>
                <AppText variant="label" color="textMuted">
                  {subtitle}
                </AppText>
              </StorageRow>
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg },
});
