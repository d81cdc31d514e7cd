import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function FilmSearchScreen(): ReactNode {
  return <Screen title="FilmSearch" exitButton="back" />;
}
