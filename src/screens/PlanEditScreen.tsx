import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PlanEditScreen(): ReactNode {
  return <Screen title="PlanEdit" exitButton="back" />;
}
