import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PosterDetailScreen(): ReactNode {
  return <Screen title="PosterDetail" exitButton="back" />;
}
