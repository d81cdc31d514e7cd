import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function MomentDetailScreen(): ReactNode {
  return <Screen title="MomentDetail" exitButton="back" />;
}
