import type { ReactNode } from 'react';

import { HubBar } from '../components/common/HubBar';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';

export function PeopleScreen(): ReactNode {
  return (
    <Screen title="People">
      <ScrollContent>{null}</ScrollContent>
      <HubBar />
    </Screen>
  );
}
