import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressPanel } from '../common/ProgressPanel';
import { ScrollContent } from '../common/ScrollContent';

interface BackupProgressProps {
  title: string;
  label: string;
  /** 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function BackupProgress({ title, label, progress, onCancel }: BackupProgressProps): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icons={['images', 'archive', 'people']}
        title={title}
        message="Keep Fondly open. Lots of photos can take a few minutes."
      >
        <View style={styles.progress}>
          <ProgressPanel label={label} progress={progress} />
        </View>
        <Button label="Cancel" variant="text" isDisabled={progress === 1} onPress={onCancel} />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: { width: 280 },
});
