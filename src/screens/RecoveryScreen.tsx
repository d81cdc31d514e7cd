import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function RecoveryScreen(): ReactNode {
  return <Screen title="Recovery" />;
}
