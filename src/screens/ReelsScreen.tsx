import type { ReactNode } from 'react';

import { HubBar } from '../components/common/HubBar';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';

export function ReelsScreen(): ReactNode {
  return (
    <Screen title="Reels">
      <ScrollContent>{null}</ScrollContent>
      <HubBar />
    </Screen>
  );
}
