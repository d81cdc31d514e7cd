import type { ReactNode } from 'react';

import { HubBar } from '../components/common/HubBar';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';

export function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile">
      <ScrollContent>{null}</ScrollContent>
      <HubBar />
    </Screen>
  );
}
