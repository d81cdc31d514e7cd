import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function StorageScreen(): ReactNode {
  return <Screen title="Storage" exitButton="back" />;
}
