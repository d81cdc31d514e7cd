import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function SearchScreen(): ReactNode {
  return <Screen title="Search" exitButton="back" />;
}
