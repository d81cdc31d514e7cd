import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/common/ActionBar';
import { Button } from '../components/common/Button';
import { ChoiceChips } from '../components/common/ChoiceChips';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextField } from '../components/common/TextField';
import { PeopleField } from '../components/person/PeopleField';
import { AlertPermissionBanner } from '../components/plan/AlertPermissionBanner';
import { ScheduleFields } from '../components/plan/ScheduleFields';
import { useAlertPermission } from '../contexts/AlertPermissionContext';
import { limitPersonIds, validatePlanDraft } from '../domain/plan/planDraft';
import { usePeopleSelection } from '../hooks/usePeopleSelection';
import { usePlanForm } from '../hooks/usePlanForm';
import type { ScreenProps } from '../types/navigation';

const KIND_OPTIONS = [
  { value: 'plan', label: 'Hangout' },
  { value: 'reminder', label: 'Date reminder' },
] as const;

const KIND_TEXTS = {
  plan: {
    newTitle: 'Plan hangout',
    editTitle: 'Edit plan',
    placeholder: 'Dinner, a walk, a day out…',
    peopleTitle: 'Who’s coming?',
  },
  reminder: {
    newTitle: 'New reminder',
    editTitle: 'Edit reminder',
    placeholder: 'A wedding day, an exam…',
    peopleTitle: 'Who is it about?',
  },
};

export function PlanEditScreen({ route }: ScreenProps<'PlanEdit'>): ReactNode {
  const form = usePlanForm(route.params);
  const { draft, isNew, updateDraft } = form;
  const { problem } = useAlertPermission();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const texts = KIND_TEXTS[draft.kind];
  const peopleSelection = usePeopleSelection(limitPersonIds(draft.kind, draft.personIds), (personIds) =>
    updateDraft({ personIds: limitPersonIds(draft.kind, personIds) }),
  );

  function handleSave(): void {
    if (validatePlanDraft(draft).title) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
    form.submitDraft();
  }

  return (
    <Screen title={isNew ? texts.newTitle : texts.editTitle} exitButton="cancel">
      <ScrollContent ref={scrollViewRef}>
        {isNew && (
          <ChoiceChips
            label="Kind"
            options={KIND_OPTIONS}
            value={draft.kind}
            onChange={(kind) => updateDraft({ kind })}
          />
        )}
        <TextField
          label="Title"
          placeholder={texts.placeholder}
          value={draft.title}
          error={form.titleError}
          autoFocus={isNew}
          returnKeyType="done"
          onChangeText={(title) => updateDraft({ title })}
        />
        <PeopleField title={texts.peopleTitle} selection={peopleSelection} />
        <ScheduleFields draft={draft} alertSummary={form.alertSummary} onChange={updateDraft} />
        {problem === 'denied' && <AlertPermissionBanner />}
        {!isNew && draft.kind === 'reminder' && (
          <Button variant="danger" icon="trash-outline" label="Delete reminder" onPress={form.requestDeletion} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Save" isLoading={form.isSaving} onPress={handleSave} />
      </ActionBar>
    </Screen>
  );
}
