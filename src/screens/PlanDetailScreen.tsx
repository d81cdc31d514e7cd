import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PlanDetailScreen(): ReactNode {
  return <Screen title="PlanDetail" exitButton="back" />;
}
