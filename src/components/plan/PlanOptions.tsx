import type { ReactNode } from 'react';

import type { AlertSummary } from '../../domain/plan/alertWording';
import { ALERT_OFFSET_LABELS } from '../../domain/plan/eventWording';
import type { Plan } from '../../types/entities';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface PlanOptionsProps {
  plan: Plan;
  isUpcoming: boolean;
  alertSummary: AlertSummary;
  onReschedule: () => void;
  onCancel: () => void;
}

/** The alert, the repeat and the secondary actions of a scheduled plan. */
export function PlanOptions({ plan, isUpcoming, alertSummary, onReschedule, onCancel }: PlanOptionsProps): ReactNode {
  const cancelTitle = plan.repeatYearly ? 'Skip this one' : 'Cancel plan';
  return (
    <RowGroup>
      {isUpcoming && (
        <ListRow
          icon={alertSummary.isScheduled ? 'notifications-outline' : 'notifications-off-outline'}
          title={`Alert ${ALERT_OFFSET_LABELS[plan.alertOffsetMin].toLowerCase()}`}
          subtitle={alertSummary.text}
        />
      )}
      {plan.repeatYearly && <ListRow icon="repeat" title="Repeats yearly" />}
      <ListRow icon="calendar-outline" title="Reschedule" isChevronHidden onPress={onReschedule} />
      <ListRow
        icon="close-circle-outline"
        title={isUpcoming ? cancelTitle : 'It didn’t happen'}
        isChevronHidden
        onPress={onCancel}
      />
    </RowGroup>
  );
}
