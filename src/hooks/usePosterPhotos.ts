import { useState } from 'react';

import type { PosterPhotos } from '../components/poster/PosterCollage';
import type { Photo } from '../types/entities';

interface PosterPhotosState extends PosterPhotos {
  /** Whether every photo has been drawn. An earlier capture would show empty prints. */
  isReady: boolean;
  /** Counts the selected photos that are left out because their file is missing or unreadable. */
  skippedCount: number;
}

export function usePosterPhotos(selectedPhotos: readonly Photo[]): PosterPhotosState {
  const [displayedIds, setDisplayedIds] = useState<string[]>([]);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const photos = selectedPhotos.filter((photo) => !failedIds.includes(photo.id));

  // A photo that leaves the poster has to be drawn again when it returns.
  const mountedIds = displayedIds.filter((photoId) => photos.some((photo) => photo.id === photoId));
  if (mountedIds.length < displayedIds.length) {
    setDisplayedIds(mountedIds);
  }

  return {
    photos,
    isReady: mountedIds.length === photos.length,
    skippedCount: selectedPhotos.length - photos.length,
    onPhotoDisplay: (photoId) => setDisplayedIds((ids) => (ids.includes(photoId) ? ids : [...ids, photoId])),
    onPhotoError: (photoId) => setFailedIds((ids) => [...ids, photoId]),
  };
}
