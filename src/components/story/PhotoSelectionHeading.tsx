import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
            <Button variant="text" isCompact label="Clear" onPress={clearSelection} style={styles.button} />
          ) : (
            isEdited && (
              <Button variant="text" isCompact label="Pick for me" onPress={resetSelection} style={styles.button} />
            )
          )
        }
      />
      {references.length > MAX_PHOTO_COUNT_WITHOUT_STRIP && <SelectedPhotoStrip selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the gutter.
  button: { paddingRight: 0 },
});
