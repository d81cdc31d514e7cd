import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function BackupImportScreen(): ReactNode {
  return <Screen title="BackupImport" exitButton="back" />;
}
