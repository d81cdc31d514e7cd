import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { PhotoLibraryExport } from '../components/story/PhotoLibraryBanner';
import { useDependencies } from '../contexts/DependenciesContext';
import { saveStoryPoster, shareStoryPoster } from '../services/storyPosters';
import { playSuccessHaptic } from '../theme/haptics';
import { useAsyncAction } from './useAsyncAction';
import { usePhotoLibrary } from './usePhotoLibrary';

interface PosterCapture {
  posterRef: RefObject<View | null>;
  isSaved: boolean;
  isSaving: boolean;
  isSharing: boolean;
  photoLibrary: PhotoLibraryExport;
  savePoster: (title: string) => void;
  sharePoster: () => void;
}

/** `designKey` identifies what the poster looks like, so each design can be saved once. */
export function usePosterCapture(designKey: string): PosterCapture {
  const dependencies = useDependencies();
  const posterRef = useRef<View>(null);
  const [mediaPathsByDesign, setMediaPathsByDesign] = useState<Record<string, string>>({});
  const photoLibrary = usePhotoLibrary(mediaPathsByDesign[designKey]);

  function requirePosterView(): View {
    if (!posterRef.current) {
      throw new Error('posterRef is not attached to a view');
    }
    return posterRef.current;
  }

  const [savePoster, isSaving] = useAsyncAction('Couldn’t save this poster', async (title: string) => {
    const { fileUri } = await saveStoryPoster(dependencies, requirePosterView(), title);
    setMediaPathsByDesign({ ...mediaPathsByDesign, [designKey]: fileUri });
    playSuccessHaptic();
    await photoLibrary.offerFile(fileUri, 'Poster saved');
  });

  const [sharePoster, isSharing] = useAsyncAction('Couldn’t share this poster', () =>
    shareStoryPoster(dependencies, requirePosterView()),
  );

  const isSaved = designKey in mediaPathsByDesign;
  return { posterRef, isSaved, isSaving, isSharing, photoLibrary, savePoster, sharePoster };
}
