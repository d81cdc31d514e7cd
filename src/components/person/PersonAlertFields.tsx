import type { ReactNode } from 'react';

import { joinBirthday } from '../../domain/person/birthdays';
import type { PersonDraft } from '../../domain/person/personDraft';
import { MEETUP_INTERVAL_OPTIONS } from '../../domain/person/personWording';
import { AppText } from '../common/AppText';
import { ChoiceChips } from '../common/ChoiceChips';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface PersonAlertFieldsProps {
  draft: PersonDraft;
  onChange: (changes: Partial<PersonDraft>) => void;
}

/** The meetup interval and the alert switches of the person form. */
export function PersonAlertFields({ draft, onChange }: PersonAlertFieldsProps): ReactNode {
  const { alertsEnabled, birthdayAlertEnabled, isArchived } = draft;
  const areAlertsActive = alertsEnabled && !isArchived;
  const pausedText = isArchived ? 'Paused while they’re archived' : 'Paused while alerts are off';
  return (
    <>
      <Section title="Keep in touch">
        <ChoiceChips
          label="Keep in touch"
          options={MEETUP_INTERVAL_OPTIONS}
          value={draft.meetupIntervalDays}
          onChange={(meetupIntervalDays) => onChange({ meetupIntervalDays })}
        />
        <AppText variant="label" color="textMuted">
          {areAlertsActive ? 'One nudge when it’s been this long since you met' : pausedText}
        </AppText>
      </Section>
      <RowGroup>
        <SwitchRow
          title="Alerts"
          subtitle={isArchived ? pausedText : 'Anniversaries, dates and nudges'}
          value={areAlertsActive}
          isDisabled={isArchived}
          onChange={(isEnabled) => onChange({ alertsEnabled: isEnabled })}
        />
        <SwitchRow
          title="Birthday alert"
          subtitle={joinBirthday(draft.birthday) ? 'On the morning of the day' : 'Once you add their birthday'}
          value={areAlertsActive && birthdayAlertEnabled}
          isDisabled={!areAlertsActive}
          onChange={(isEnabled) => onChange({ birthdayAlertEnabled: isEnabled })}
        />
      </RowGroup>
    </>
  );
}
