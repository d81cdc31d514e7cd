import type { ReactNode } from 'react';

import { HubBar } from '../components/common/HubBar';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';

export function TimelineScreen(): ReactNode {
  return (
    <Screen title="Timeline">
      <ScrollContent>{null}</ScrollContent>
      <HubBar />
    </Screen>
  );
}
