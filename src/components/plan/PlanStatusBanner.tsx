import type { ReactNode } from 'react';

import type { PlanStatus } from '../../domain/plan/plans';
import { Banner } from '../common/Banner';

/** Renders nothing for an upcoming plan. */
export function PlanStatusBanner({ status }: { status: PlanStatus }): ReactNode {
  switch (status) {
    case 'upcoming':
      return null;
    case 'unanswered':
      return <Banner icon="help-circle-outline" title="Did this happen?" message="If it did, keep it as a moment." />;
    case 'done':
      return <Banner icon="checkmark-circle-outline" title="This happened" />;
    case 'cancelled':
      return <Banner icon="close-circle-outline" title="Cancelled" message="Reschedule it whenever you’re ready." />;
  }
}
