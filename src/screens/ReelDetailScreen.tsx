import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function ReelDetailScreen(): ReactNode {
  return <Screen title="ReelDetail" exitButton="back" />;
}
