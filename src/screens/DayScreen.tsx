import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function DayScreen(): ReactNode {
  return <Screen title="Day" exitButton="back" />;
}
