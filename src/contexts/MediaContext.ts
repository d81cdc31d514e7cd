import { createContext } from 'react';

import type { Photo } from '../types/entities';
import { useRequiredContext } from './useRequiredContext';

export interface Media {
  /** Returns the URI of a path that a record stores, such as `Photo.localUri`. */
  getMediaUri(mediaPath: string): string;
  /** Rejects when the photo's own file is missing or unreadable. */
  rebuildThumbnail(photo: Photo): Promise<void>;
}

export const MediaContext = createContext<Media | undefined>(undefined);

export function useMedia(): Media {
  return useRequiredContext(MediaContext, 'MediaContext');
}
