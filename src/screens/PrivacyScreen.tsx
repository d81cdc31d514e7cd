import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function PrivacyScreen(): ReactNode {
  return <Screen title="Privacy" exitButton="back" />;
}
