import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PersonEditScreen(): ReactNode {
  return <Screen title="PersonEdit" exitButton="back" />;
}
