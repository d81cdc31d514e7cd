import { useState } from 'react';

import type { PhotoLibraryExport } from '../components/story/PhotoLibraryBanner';
import { useDependencies } from '../contexts/DependenciesContext';
import { getMediaFilePath } from '../services/mediaFiles';
import { useAsyncAction } from './useAsyncAction';

interface PhotoLibrary extends PhotoLibraryExport {
  /** Asks whether to add a file that has just been saved, before it becomes the hook's `mediaPath`. */
  offerFile: (savedMediaPath: string, dialogTitle: string) => Promise<void>;
}

/** Adds a saved reel or poster to the photo library. `mediaPath` is `undefined` until it is saved. */
export function usePhotoLibrary(mediaPath: string | undefined): PhotoLibrary {
  const dependencies = useDependencies();
  const [lastResult, setLastResult] = useState<{ mediaPath: string; outcome: 'saved' | 'denied' }>();

  const [addMediaFile, isAdding] = useAsyncAction('Couldn’t add it to Photos', async (addedMediaPath: string) => {
    const outcome = await dependencies.sharing.saveToPhotoLibrary(getMediaFilePath(dependencies, addedMediaPath));
    setLastResult({ mediaPath: addedMediaPath, outcome });
  });

  function addFile(): void {
    if (mediaPath !== undefined) {
      void addMediaFile(mediaPath);
    }
  }

  async function offerFile(savedMediaPath: string, dialogTitle: string): Promise<void> {
    const isAccepted = await dependencies.dialogs.requestConfirmation({
      title: dialogTitle,
      message: 'You’ll find it in Reels. Add it to your photo library too?',
      confirmLabel: 'Add to Photos',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await addMediaFile(savedMediaPath);
    }
  }

  return {
    outcome: lastResult?.mediaPath === mediaPath ? lastResult?.outcome : undefined,
    isAdding,
    addFile,
    offerFile,
  };
}
