import type { ReactNode } from 'react';

import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import type { PhotoLibraryExport } from './PhotoLibraryBanner';

interface StoryActionBarProps {
  /** Pass it until the reel or poster is saved. Without it, the bar offers the photo library instead. */
  onSave?: () => void;
  isSaving?: boolean;
  photoLibrary: PhotoLibraryExport;
  onShare: () => void;
  isDisabled?: boolean;
}

export function StoryActionBar({
  onSave,
  isSaving,
  photoLibrary,
  onShare,
  isDisabled,
}: StoryActionBarProps): ReactNode {
  return (
    <ActionBar>
      {onSave ? (
        <Button
          variant="secondary"
          icon="download-outline"
          label="Save"
          isDisabled={isDisabled}
          isLoading={isSaving}
          onPress={onSave}
        />
      ) : (
        <Button
          variant="secondary"
          label="Add to Photos"
          isDisabled={photoLibrary.outcome === 'saved'}
          isLoading={photoLibrary.isAdding}
          onPress={photoLibrary.addFile}
        />
      )}
      <Button icon="share-outline" label="Share" isDisabled={isDisabled || isSaving} onPress={onShare} />
    </ActionBar>
  );
}
