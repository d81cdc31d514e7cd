import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function AttributionScreen(): ReactNode {
  return <Screen title="Attribution" exitButton="back" />;
}
