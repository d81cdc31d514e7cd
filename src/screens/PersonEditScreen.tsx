import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/common/ActionBar';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { PermissionBanner } from '../components/common/PermissionBanner';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SwitchRow } from '../components/common/SwitchRow';
import { TextField } from '../components/common/TextField';
import { AvatarField } from '../components/person/AvatarField';
import { BirthdayField } from '../components/person/BirthdayField';
import { NamesakeNotice } from '../components/person/NamesakeNotice';
import { PersonAlertFields } from '../components/person/PersonAlertFields';
import { validatePersonDraft } from '../domain/person/personDraft';
import { useJournal } from '../hooks/useJournal';
import { usePersonForm } from '../hooks/usePersonForm';
import type { ScreenProps } from '../types/navigation';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'done' } as const;

export function PersonEditScreen(screenProps: ScreenProps<'PersonEdit'>): ReactNode {
  const { navigation } = screenProps;
  const { months, people } = useJournal();
  const form = usePersonForm(screenProps);
  const { draft, errors, namesakes, isNew, updateDraft } = form;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const birthdayOffsetRef = useRef(0);

  function handleSave(): void {
    Keyboard.dismiss();
    const draftErrors = validatePersonDraft(draft, new Date());
    if (draftErrors.name || draftErrors.nickname) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else if (draftErrors.birthday) {
      scrollViewRef.current?.scrollTo({ y: birthdayOffsetRef.current });
    }
    form.submitDraft();
  }

  return (
    <Screen title={isNew ? 'New person' : 'Edit person'} exitButton="cancel">
      <ScrollContent ref={scrollViewRef}>
        <AvatarField
          person={draft}
          isPicking={form.isPickingPhoto}
          onPick={form.pickPhoto}
          onRemove={form.removePhoto}
        />
        {isNew && (
          <Button
            variant="secondary"
            isCompact
            icon="person-add-outline"
            label="Import from contacts"
            onPress={form.importContact}
          />
        )}
        {form.isContactAccessDenied && (
          <PermissionBanner
            icon="people-outline"
            title="Contacts access is off"
            message="Allow it in Settings, or type their name below."
          />
        )}
        <TextField
          {...NAME_INPUT_PROPS}
          label="Name"
          placeholder="Who is it?"
          autoFocus={isNew}
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => updateDraft({ name })}
        />
        {namesakes.length > 0 && <NamesakeNotice namesakes={namesakes} months={months} onOpen={form.openNamesake} />}
        <TextField
          {...NAME_INPUT_PROPS}
          label="Nickname"
          placeholder="What you call them"
          value={draft.nickname}
          error={errors.nickname}
          onChangeText={(nickname) => updateDraft({ nickname })}
        />
        <View onLayout={(event) => (birthdayOffsetRef.current = event.nativeEvent.layout.y)}>
          <BirthdayField
            value={draft.birthday}
            error={errors.birthday}
            onChange={(birthday) => updateDraft({ birthday })}
          />
        </View>
        <PersonAlertFields draft={draft} onChange={updateDraft} />
        {!isNew && (
          <RowGroup>
            <SwitchRow
              title="Archive"
              subtitle="Keep your history together, with no alerts or suggestions"
              value={draft.isArchived}
              onChange={(isArchived) => updateDraft({ isArchived })}
            />
            {people.length > 1 && (
              <ListRow
                title="Merge with a duplicate"
                subtitle="Join two entries for one person"
                onPress={() => navigation.replace('PersonMerge', { personId: draft.id })}
              />
            )}
          </RowGroup>
        )}
        {!isNew && (
          <Button variant="danger" icon="trash-outline" label="Delete person" onPress={form.requestDeletion} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Save" isLoading={form.isSaving} isDisabled={form.isPickingPhoto} onPress={handleSave} />
      </ActionBar>
    </Screen>
  );
}
