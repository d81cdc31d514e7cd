import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_REEL_PHOTO_COUNT } from '../../constants/limits';
import type { ReelScope } from '../../domain/reel/reelScopes';
import { formatReelLength, TOO_FEW_PHOTOS_TITLE } from '../../domain/reel/reelWording';
import { SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { Person } from '../../types/entities';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { useAnnouncement } from '../common/useAnnouncement';
import { PhotoSelectionHeading } from '../story/PhotoSelectionHeading';
import { SelectablePhotoGrid, type PhotoSelection } from '../story/SelectablePhotoGrid';
import { ReelScopeField } from './ReelScopeField';

export interface ReelFormState {
  scope: ReelScope;
  people: readonly Person[];
  years: readonly number[];
  defaultYear: number;
  /** Used while `titleText` is blank. */
  defaultTitle: string;
  titleText: string;
  titleError: string | undefined;
  showCaptions: boolean;
  selection: PhotoSelection;
  setScope: (scope: ReelScope) => void;
  setTitleText: (titleText: string) => void;
  setShowCaptions: (showCaptions: boolean) => void;
}

interface ReelFormProps {
  form: ReelFormState;
  onSubmit: () => void;
}

export function ReelForm({ form, onSubmit }: ReelFormProps): ReactNode {
  const { scope, people, years, defaultYear, selection } = form;
  const selectedCount = selection.selectedPhotos.length;
  const hasEnoughInScope = selection.references.length >= MIN_REEL_PHOTO_COUNT;
  const hasEnoughSelected = selectedCount >= MIN_REEL_PHOTO_COUNT;
  const isAwaitingPerson = scope.scope === 'person' && scope.scopeRef === undefined && people.length > 0;
  const summaryText = hasEnoughSelected ? formatReelLength(selectedCount) : `Pick at least ${MIN_REEL_PHOTO_COUNT}`;
  useAnnouncement(selection.isEdited ? summaryText : undefined);

  const header = (
    <View style={styles.header}>
      <ReelScopeField value={scope} people={people} years={years} defaultYear={defaultYear} onChange={form.setScope} />
      {hasEnoughInScope && <ReelOptions form={form} />}
      {!hasEnoughInScope && !isAwaitingPerson && (
        <EmptyState
          icons={['image', 'images', 'camera']}
          title={TOO_FEW_PHOTOS_TITLE}
          message="A reel needs at least two. Add photos to your moments, or choose another person or time."
        />
      )}
    </View>
  );

  return (
    <>
      <SelectablePhotoGrid
        selection={hasEnoughInScope ? selection : { ...selection, references: [] }}
        header={header}
      />
      {hasEnoughInScope && (
        <ActionBar>
          <View style={styles.summary}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {summaryText}
            </AppText>
          </View>
          <Button
            icon="play"
            label="Preview"
            isDisabled={!hasEnoughSelected || form.titleError !== undefined}
            onPress={onSubmit}
          />
        </ActionBar>
      )}
    </>
  );
}

function ReelOptions({ form }: Pick<ReelFormProps, 'form'>): ReactNode {
  return (
    <>
      <TextField
        label="Title"
        value={form.titleText}
        placeholder={form.defaultTitle}
        error={form.titleError}
        returnKeyType="done"
        onChangeText={form.setTitleText}
      />
      <RowGroup>
        <SwitchRow title="Show dates and places" value={form.showCaptions} onChange={form.setShowCaptions} />
      </RowGroup>
      <PhotoSelectionHeading selection={form.selection} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.xs },
  summary: { flexGrow: 1, justifyContent: 'center' },
});
