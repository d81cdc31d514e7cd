import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function MomentEditScreen(): ReactNode {
  return <Screen title="MomentEdit" exitButton="back" />;
}
