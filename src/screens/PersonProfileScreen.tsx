import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PersonProfileScreen(): ReactNode {
  return <Screen title="PersonProfile" exitButton="back" />;
}
