import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function BackupExportScreen(): ReactNode {
  return <Screen title="BackupExport" exitButton="back" />;
}
