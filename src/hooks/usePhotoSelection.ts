import { useState } from 'react';

import type { PhotoSelection } from '../components/story/SelectablePhotoGrid';
import { useDependencies } from '../contexts/DependenciesContext';
import { toggleValue } from '../domain/records';
import { listPhotoReferences, listSelectedPhotos, resolvePhotoReference } from '../domain/reel/photoSelection';
import type { Moment } from '../types/entities';
import { useJournal } from './useJournal';

interface PhotoSelectionOptions {
  /** Identifies `moments`. Each key keeps its own selection, so switching scope and back loses nothing. */
  scopeKey: string;
  moments: readonly Moment[];
  preselectedIds: readonly string[];
  maxCount: number;
}

export function usePhotoSelection({
  scopeKey,
  moments,
  preselectedIds,
  maxCount,
}: PhotoSelectionOptions): PhotoSelection {
  const { dialogs } = useDependencies();
  const { months } = useJournal();
  const [editedIdsByScope, setEditedIdsByScope] = useState<Record<string, string[] | undefined>>({});
  const references = listPhotoReferences(moments);
  const selectedIds = editedIdsByScope[scopeKey] ?? preselectedIds;

  function setEditedIds(photoIds: string[] | undefined): void {
    setEditedIdsByScope({ ...editedIdsByScope, [scopeKey]: photoIds });
  }

  function togglePhoto(photoId: string): void {
    const toggledIds = toggleValue(selectedIds, photoId);
    if (toggledIds.length > maxCount) {
      void dialogs.showMessage({
        title: `Up to ${maxCount} photos`,
        message: 'Take one out to make room for this one.',
      });
    } else {
      setEditedIds(toggledIds);
    }
  }

  return {
    references,
    resolveReference: (reference) => resolvePhotoReference(months, reference),
    selectedPhotos: listSelectedPhotos(months, references, selectedIds),
    isEdited: editedIdsByScope[scopeKey] !== undefined,
    togglePhoto,
    clearSelection: () => setEditedIds([]),
    resetSelection: () => setEditedIds(undefined),
  };
}
