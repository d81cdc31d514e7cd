import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_MOMENT_PHOTO_COUNT } from '../constants/limits';
import { useDependencies } from '../contexts/DependenciesContext';
import { suggestStartFromPhotos } from '../domain/moment/momentDraft';
import { findByIds, removeRecord } from '../domain/records';
import { deleteUnsavedPhotoFiles } from '../services/moments';
import { importPhotos } from '../services/photos';
import type { PickedImage } from '../types/adapters/media';
import type { Photo } from '../types/entities';
import type { MomentDraft } from '../types/momentDraft';
import type { Timestamp } from '../types/time';
import { useAsyncAction } from './useAsyncAction';

export interface DraftPhotos {
  addPhotos: () => void;
  removePhoto: (photo: Photo) => void;
  /** True from opening the picker until the last photo is copied. */
  isImporting: boolean;
  /** When the photos picked last were taken, if that is not the draft's day. */
  suggestedStartAt: Timestamp | undefined;
  dismissSuggestion: () => void;
}

export function useDraftPhotos(
  draft: MomentDraft,
  onChange: (photos: Photo[]) => void,
  isRestored: boolean,
): DraftPhotos {
  const dependencies = useDependencies();
  const { photoPicker } = dependencies;
  const [pickedPhotoIds, setPickedPhotoIds] = useState<string[]>([]);

  const [importSelection, isImporting] = useAsyncAction(
    'Couldn’t add every photo',
    async (selectImages: () => Promise<PickedImage[]>) => {
      await importPhotos(dependencies, await selectImages(), draft.momentId, (importedPhotos) => {
        onChange([...draft.photos, ...importedPhotos]);
        setPickedPhotoIds(importedPhotos.map((photo) => photo.id));
      });
    },
  );

  const importPendingSelection = useEffectEvent(() => importSelection(() => photoPicker.takePendingImages()));
  useEffect(() => {
    if (isRestored) {
      void importPendingSelection();
    }
  }, [isRestored]);

  function removePhoto(photo: Photo): void {
    onChange(removeRecord(draft.photos, photo.id));
    void deleteUnsavedPhotoFiles(dependencies, [photo]);
  }

  return {
    addPhotos: () => importSelection(() => photoPicker.pickImages(MAX_MOMENT_PHOTO_COUNT - draft.photos.length)),
    removePhoto,
    isImporting,
    suggestedStartAt: suggestStartFromPhotos(draft, findByIds(draft.photos, pickedPhotoIds)),
    dismissSuggestion: () => setPickedPhotoIds([]),
  };
}
