import { useState, type ReactNode } from 'react';

import { MAX_POSTER_PHOTO_COUNT } from '../../domain/poster/posterContent';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { PhotoSelectionHeading } from '../story/PhotoSelectionHeading';
import { SelectablePhotoGrid, type PhotoSelection } from '../story/SelectablePhotoGrid';

/** A button that opens the photos from which the poster can be made. */
export function PosterPhotoPicker({ selection }: { selection: PhotoSelection }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="images-outline"
        label="Photos"
        accessibilityLabel="Choose photos"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={`Pick up to ${MAX_POSTER_PHOTO_COUNT}`} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <SelectablePhotoGrid selection={selection} header={<PhotoSelectionHeading selection={selection} />} />
        </BottomSheet>
      )}
    </>
  );
}
