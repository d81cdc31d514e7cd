import type { ReactNode } from 'react';

import { Button } from '../common/Button';
import { ListHeading } from '../common/ListHeading';
import type { PhotoSelection } from './SelectablePhotoGrid';

export function PhotoSelectionHeading({ selection }: { selection: PhotoSelection }): ReactNode {
  const { references, selectedPhotos, isEdited, clearSelection, resetSelection } = selection;
  return (
    <ListHeading
      title="Photos"
      detail={`${selectedPhotos.length} of ${references.length}`}
      trailing={
        selectedPhotos.length > 0 ? (
          <Button variant="text" isCompact label="Clear" onPress={clearSelection} />
        ) : (
          isEdited && <Button variant="text" isCompact label="Pick for me" onPress={resetSelection} />
        )
      }
    />
  );
}
