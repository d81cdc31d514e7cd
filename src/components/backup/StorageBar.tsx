import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { StorageUsage } from '../../domain/backup/storageUsage';
import { RADIUS } from '../../theme/layout';
import { getStorageKindColors } from './storageKinds';

interface StorageBarProps {
  usage: StorageUsage | undefined;
  height: number;
}

/** Decorative: the sizes are given as text beside it. */
export function StorageBar({ usage = [], height }: StorageBarProps): ReactNode {
  const theme = useTheme();
  const segments = usage.filter(({ byteCount }) => byteCount > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, segments.length === 0 && { backgroundColor: theme.colors.border }]}
    >
      {segments.map(({ kind, byteCount }) => (
        <View
          key={kind}
          style={[
            styles.segment,
            { flexGrow: byteCount, backgroundColor: getStorageKindColors(theme, kind).foreground },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  segment: { flexBasis: 4 },
});
