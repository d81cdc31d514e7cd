import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { StorageBreakdown } from '../components/backup/StorageBreakdown';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useStorageUsage } from '../hooks/useStorageUsage';

export function StorageScreen(): ReactNode {
  const { colors } = useTheme();
  const { files } = useDependencies();
  const { usage, hasFailed, refreshUsage } = useStorageUsage();
  const hasTemporaryFiles = usage?.some(({ kind, byteCount }) => kind === 'temporary' && byteCount > 0);

  const [clearTemporaryFiles, isClearing] = useAsyncAction('Couldn’t clear these files', async () => {
    await files.deleteDirectory('temp');
    refreshUsage();
  });

  return (
    <Screen title="Storage used" exitButton="back">
      <ScrollContent>
        {usage && <StorageBreakdown usage={usage} availableByteCount={files.getAvailableByteCount()} />}
        {!usage && !hasFailed && <ActivityIndicator aria-label="Measuring storage" color={colors.accent} />}
        {hasFailed && (
          <Banner
            icon="alert-circle-outline"
            title="Couldn’t measure your storage"
            message="Your journal is fine."
            isError
          >
            <Button label="Try again" isCompact onPress={refreshUsage} />
          </Banner>
        )}
        {hasTemporaryFiles && (
          <Button
            label="Clear temporary files"
            variant="secondary"
            isLoading={isClearing}
            onPress={clearTemporaryFiles}
          />
        )}
        <AppText variant="label" color="textMuted">
          Fondly keeps its own copy of each photo, so tidying your photo library never changes a moment. To free up
          space, delete reels first: you can always make them again.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
