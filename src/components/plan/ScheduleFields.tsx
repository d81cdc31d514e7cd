import type { ReactNode } from 'react';

import type { AlertSummary } from '../../domain/plan/alertWording';
import { ALERT_OFFSET_LABELS } from '../../domain/plan/eventWording';
import type { PlanDraft } from '../../domain/plan/planDraft';
import { ALERT_OFFSETS_MIN, type AlertOffsetMin } from '../../types/entities';
import { ChipRow } from '../common/Chip';
import { ChoiceChips } from '../common/ChoiceChips';
import { DateTimeChip } from '../common/DateTimeChip';
import { Section } from '../common/Section';
import { AlertNotice } from './AlertNotice';

const PLAN_ALERT_OPTIONS = ALERT_OFFSETS_MIN.map((value) => ({ value, label: ALERT_OFFSET_LABELS[value] }));
const REMINDER_ALERT_OPTIONS = [...PLAN_ALERT_OPTIONS, { value: undefined, label: 'No alert' }];

const REPEAT_OPTIONS = [
  { value: false, label: 'None' },
  { value: true, label: 'Yearly' },
];

interface ScheduleFieldsProps {
  draft: PlanDraft;
  alertSummary: AlertSummary;
  onChange: (changes: Partial<PlanDraft>) => void;
}

/** The date, time, repeat and alert of a plan or reminder. */
export function ScheduleFields({ draft, alertSummary, onChange }: ScheduleFieldsProps): ReactNode {
  const hasAlert = draft.kind === 'plan' || draft.enabled;

  function selectAlert(alertOffsetMin: AlertOffsetMin | undefined): void {
    onChange(alertOffsetMin === undefined ? { enabled: false } : { enabled: true, alertOffsetMin });
  }

  return (
    <>
      <Section title="When">
        <ChipRow>
          <DateTimeChip mode="date" label="Date" value={draft.date} onChange={(date) => onChange({ date })} />
          <DateTimeChip mode="time" label="Time" value={draft.time} onChange={(time) => onChange({ time })} />
        </ChipRow>
      </Section>
      <Section title="Alert">
        <ChoiceChips
          label="Alert"
          options={draft.kind === 'plan' ? PLAN_ALERT_OPTIONS : REMINDER_ALERT_OPTIONS}
          value={hasAlert ? draft.alertOffsetMin : undefined}
          onChange={selectAlert}
        />
        {hasAlert && <AlertNotice summary={alertSummary} />}
      </Section>
      <Section title="Repeat">
        <ChoiceChips
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={draft.repeatYearly}
          onChange={(repeatYearly) => onChange({ repeatYearly })}
        />
      </Section>
    </>
  );
}
