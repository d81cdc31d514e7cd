import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import type { StorageUsage } from '../domain/backup/storageUsage';
import { measureStorage } from '../services/backup/measureStorage';

interface StorageMeasurement {
  usage?: StorageUsage;
  hasFailed?: boolean;
}

/** Measures each time the screen gains focus, and on `refreshUsage`. */
export function useStorageUsage(): StorageMeasurement & { refreshUsage: () => void } {
  const dependencies = useDependencies();
  const [measurement, setMeasurement] = useState<StorageMeasurement>({});

  const refreshUsage = useCallback(() => {
    measureStorage(dependencies).then(
      (usage) => setMeasurement({ usage }),
      () => setMeasurement({ hasFailed: true }),
    );
  }, [dependencies]);
  useFocusEffect(refreshUsage);

  return { ...measurement, refreshUsage };
}
