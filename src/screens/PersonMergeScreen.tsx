import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PersonMergeScreen(): ReactNode {
  return <Screen title="PersonMerge" exitButton="back" />;
}
