import { useEffect, useRef, useState } from 'react';

import type { PhotoLibraryExport } from '../components/story/PhotoLibraryBanner';
import { useDependencies } from '../contexts/DependenciesContext';
import type { ReelScope } from '../domain/reel/reelScopes';
import type { RenderedReel } from '../services/reelRendering';
import { REEL_MIME_TYPE, saveReel } from '../services/reels';
import { playSuccessHaptic } from '../theme/haptics';
import type { FilePath } from '../types/adapters/fileStore';
import type { Reel } from '../types/entities';
import { useAsyncAction } from './useAsyncAction';
import { usePhotoLibrary } from './usePhotoLibrary';

interface ReelPreview {
  renderedReel: RenderedReel | undefined;
  setRenderedReel: (renderedReel: RenderedReel | undefined) => void;
  isSaved: boolean;
  isSaving: boolean;
  photoLibrary: PhotoLibraryExport;
  savePreview: (renderedReel: RenderedReel) => void;
  sharePreview: (renderedReel: RenderedReel) => void;
}

/** Owns the temporary video of a preview, and deletes it when it is replaced or the screen closes. */
export function useReelPreview(scope: ReelScope): ReelPreview {
  const dependencies = useDependencies();
  const [renderedReel, setRenderedReel] = useState<RenderedReel>();
  const [savedReel, setSavedReel] = useState<Reel>();
  const photoLibrary = usePhotoLibrary(savedReel?.fileUri);
  // An Android app can read a shared file after the share sheet closes, so that file is left to the clean-up.
  const sharedPathsRef = useRef(new Set<FilePath>());

  useEffect(() => {
    const sharedPaths = sharedPathsRef.current;
    return () => {
      if (renderedReel && !sharedPaths.has(renderedReel.path)) {
        void Promise.allSettled([dependencies.files.deleteFile(renderedReel.path)]);
      }
    };
  }, [dependencies, renderedReel]);

  const [savePreview, isSaving] = useAsyncAction('Couldn’t save this reel', async (preview: RenderedReel) => {
    const reel = await saveReel(dependencies, preview, scope);
    setSavedReel(reel);
    playSuccessHaptic();
    await photoLibrary.offerFile(reel.fileUri, 'Reel saved');
  });

  const [sharePreview] = useAsyncAction('Couldn’t share this reel', ({ path }: RenderedReel) => {
    sharedPathsRef.current.add(path);
    return dependencies.sharing.shareFile(path, REEL_MIME_TYPE);
  });

  const isSaved = savedReel !== undefined;
  return { renderedReel, setRenderedReel, isSaved, isSaving, photoLibrary, savePreview, sharePreview };
}
