import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PosterCreateScreen(): ReactNode {
  return <Screen title="PosterCreate" exitButton="back" />;
}
