import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { isArchived } from '../../domain/person/people';
import type { ConflictField, MergePreview } from '../../domain/person/personMerge';
import { formatBirthday, formatMeetupInterval } from '../../domain/person/personWording';
import { formatCount } from '../../domain/wording';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { StatisticsCard } from '../common/StatisticsCard';

/** What a merge keeps, and every value that it does not. */
export function MergeSummary({ preview }: { preview: MergePreview }): ReactNode {
  const locale = useLocale();
  const { mergedPerson, source, conflictFields, momentCount, planCount, reminderCount, excessNotesLength } = preview;
  const conflictTexts: Record<ConflictField, string> = {
    name: `The name “${source.name}”`,
    nickname: `The nickname “${source.nickname}”`,
    birthday: `The birthday ${source.birthday && formatBirthday(source.birthday, locale)}`,
    photoUri: 'The other profile photo',
    meetupIntervalDays: `Meeting ${source.meetupIntervalDays && formatMeetupInterval(source.meetupIntervalDays)}`,
  };

  if (excessNotesLength > 0) {
    return (
      <Banner
        isError
        icon="document-text-outline"
        title="These notes are too long to join"
        message={`Shorten the notes on either profile by ${formatCount(excessNotesLength, 'character')}, then merge. Nothing has changed.`}
      />
    );
  }
  return (
    <>
      <Section title="After the merge">
        <StatisticsCard
          statistics={[
            { label: momentCount === 1 ? 'Moment' : 'Moments', count: momentCount },
            { label: planCount === 1 ? 'Plan' : 'Plans', count: planCount },
            { label: reminderCount === 1 ? 'Reminder' : 'Reminders', count: reminderCount },
          ]}
        />
      </Section>
      {isArchived(mergedPerson) && (
        <Banner icon="archive-outline" title="They stay archived" message="You can unarchive them on their profile." />
      )}
      {!mergedPerson.alertsEnabled && (
        <Banner icon="notifications-off-outline" title="Their alerts stay off" message="You can change that in Edit." />
      )}
      {conflictFields.length > 0 && (
        <Section title="Not kept">
          <Card>
            {conflictFields.map((field) => (
              <AppText key={field}>{conflictTexts[field]}</AppText>
            ))}
          </Card>
        </Section>
      )}
      {mergedPerson.notes !== '' && (
        <Section title="Private notes, joined">
          <Card>
            <AppText>{mergedPerson.notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
