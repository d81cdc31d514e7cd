import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function ReelCreateScreen(): ReactNode {
  return <Screen title="ReelCreate" exitButton="back" />;
}
