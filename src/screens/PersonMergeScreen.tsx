import { useState, type ReactNode } from 'react';

import { ActionBar } from '../components/common/ActionBar';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { MergeCandidateList } from '../components/person/MergeCandidateList';
import { MergeSummary } from '../components/person/MergeSummary';
import { MergeTargetField } from '../components/person/MergeTargetField';
import { previewMerge } from '../domain/person/personMerge';
import { findById } from '../domain/records';
import { useJournal } from '../hooks/useJournal';
import { usePersonMerge } from '../hooks/usePersonMerge';
import type { Person } from '../types/entities';
import type { ScreenProps } from '../types/navigation';

export function PersonMergeScreen({ route }: ScreenProps<'PersonMerge'>): ReactNode {
  const journal = useJournal();
  const [duplicateId, setDuplicateId] = useState<string>();
  // After the merge, one of the two is missing while the screen closes.
  const person = findById(journal.people, route.params.personId);
  const duplicate = findById(journal.people, duplicateId);
  return (
    <Screen title="Merge people" exitButton="cancel">
      {person && duplicateId === undefined && (
        <MergeCandidateList journal={journal} person={person} onSelect={setDuplicateId} />
      )}
      {person && duplicate && (
        <MergeReview person={person} duplicate={duplicate} onBack={() => setDuplicateId(undefined)} />
      )}
    </Screen>
  );
}

interface MergeReviewProps {
  person: Person;
  duplicate: Person;
  onBack: () => void;
}

function MergeReview({ person, duplicate, onBack }: MergeReviewProps): ReactNode {
  const journal = useJournal();
  const [requestMerge, isMerging] = usePersonMerge();
  const [targetId, setTargetId] = useState(person.id);
  const [target, source] = targetId === person.id ? [person, duplicate] : [duplicate, person];
  const preview = previewMerge(journal, target, source);
  return (
    <>
      <ScrollContent>
        <MergeTargetField
          people={[person, duplicate]}
          months={journal.months}
          targetId={targetId}
          onChange={setTargetId}
        />
        <MergeSummary preview={preview} />
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" label="Back" onPress={onBack} />
        <Button
          label="Merge"
          isLoading={isMerging}
          isDisabled={preview.excessNotesLength > 0}
          onPress={() => requestMerge(target, source)}
        />
      </ActionBar>
    </>
  );
}
