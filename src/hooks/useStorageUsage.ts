import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import type { StorageUsage } from '../domain/backup/storageUsage';
import { measureStorage } from '../services/backup/measureStorage';

interface StorageMeasurement {
  usage?: StorageUsage;
  hasFailed?: boolean;
}

/** Measures each time the screen gains focus. */
export function useStorageUsage(): StorageMeasurement {
  const dependencies = useDependencies();
  const isFocused = useIsFocused();
  const [measurement, setMeasurement] = useState<StorageMeasurement>({});

  useEffect(() => {
    if (isFocused) {
      measureStorage(dependencies).then(
        (usage) => setMeasurement({ usage }),
        () => setMeasurement({ hasFailed: true }),
      );
    }
  }, [dependencies, isFocused]);

  return measurement;
}
