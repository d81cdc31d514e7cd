import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { ListHeading } from '../common/ListHeading';
import type { PhotoSelection } from './SelectablePhotoGrid';
import { SelectedPhotoStrip } from './SelectedPhotoStrip';

const MAX_PHOTO_COUNT_WITHOUT_STRIP = 30;

export function PhotoSelectionHeading({ selection }: { selection: PhotoSelection }): ReactNode {
  const { references, selectedPhotos, isEdited, clearSelection, resetSelection } = selection;
  return (
    <View>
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
      {references.length > MAX_PHOTO_COUNT_WITHOUT_STRIP && <SelectedPhotoStrip selection={selection} />}
    </View>
  );
}
