import type { FormikErrors } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDefaultEnd, moveDraftStart } from '../../domain/moment/momentDraft';
import type { MomentDraft } from '../../types/momentDraft';
import { AppTextInput } from '../common/AppTextInput';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { RowGroup } from '../common/RowGroup';
import { FieldRow } from './FieldRow';
import { TimestampRow } from './TimestampRow';

interface MomentFieldsCardProps {
  draft: MomentDraft;
  errors: FormikErrors<MomentDraft>;
  listPlaceSuggestions: (query: string) => string[];
  onChange: (draft: MomentDraft) => void;
}

/** The start, end, place and note of a moment. */
export function MomentFieldsCard({ draft, errors, listPlaceSuggestions, onChange }: MomentFieldsCardProps): ReactNode {
  const [areSuggestionsShown, setAreSuggestionsShown] = useState(false);
  const { startAt, endAt, placeName, note } = draft;
  const placeSuggestions = areSuggestionsShown ? listPlaceSuggestions(placeName) : [];

  function choosePlace(suggestion: string): void {
    onChange({ ...draft, placeName: suggestion });
    setAreSuggestionsShown(false);
  }

  return (
    <RowGroup>
      <TimestampRow
        label="Start"
        icon="calendar-outline"
        value={startAt}
        onChange={(timestamp) => onChange(moveDraftStart(draft, timestamp))}
        trailing={
          endAt === undefined && (
            <Button
              label="Add end"
              variant="text"
              isCompact
              onPress={() => onChange({ ...draft, endAt: getDefaultEnd(startAt) })}
            />
          )
        }
      />
      {endAt !== undefined && (
        <TimestampRow
          label="End"
          icon="flag-outline"
          value={endAt}
          error={errors.endAt}
          onChange={(timestamp) => onChange({ ...draft, endAt: timestamp })}
          trailing={
            <IconButton
              icon="close-outline"
              label="Remove end"
              onPress={() => onChange({ ...draft, endAt: undefined })}
            />
          }
        />
      )}
      <FieldRow icon="location-outline" error={errors.placeName}>
        <AppTextInput
          label="Place"
          placeholder="Where was it?"
          autoCapitalize="words"
          returnKeyType="done"
          value={placeName}
          onChangeText={(text) => onChange({ ...draft, placeName: text })}
          onFocus={() => setAreSuggestionsShown(true)}
          onSubmitEditing={() => setAreSuggestionsShown(false)}
        />
        <ChipRow>
          {placeSuggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => choosePlace(suggestion)} />
          ))}
        </ChipRow>
      </FieldRow>
      <FieldRow icon="create-outline" error={errors.note}>
        <AppTextInput
          label="Note"
          placeholder="What do you want to remember?"
          multiline
          value={note}
          onChangeText={(text) => onChange({ ...draft, note: text })}
          onFocus={() => setAreSuggestionsShown(false)}
          style={styles.note}
        />
      </FieldRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: 11, paddingBottom: 11 },
});
