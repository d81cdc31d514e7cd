import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMedia } from '../../contexts/MediaContext';
import { getPrintLayout } from '../../domain/poster/collageLayout';
import { PRINT_BORDER_COLOR, PRINT_SHADOW } from '../../theme/posterThemes';
import type { Photo } from '../../types/entities';

export interface PosterPhotos {
  photos: readonly Photo[];
  onPhotoDisplay: (photoId: string) => void;
  onPhotoError: (photoId: string) => void;
}

interface PosterCollageProps extends PosterPhotos {
  size: number;
}

export function PosterCollage({ photos, size, onPhotoDisplay, onPhotoError }: PosterCollageProps): ReactNode {
  const { getMediaUri } = useMedia();
  return (
    <View style={{ width: size, height: size }}>
      {photos.map((photo, photoIndex) => {
        const { rotationDeg, ...bounds } = getPrintLayout(photo, photoIndex, photos.length, size);
        return (
          <View key={photo.id} style={[styles.print, bounds, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
            <Image
              source={{ uri: getMediaUri(photo.localUri) }}
              cachePolicy="memory"
              contentFit="cover"
              // A print grows when the layout changes, and a bitmap decoded for its earlier size would be blurred.
              allowDownscaling={false}
              accessibilityLabel={`Poster photo ${photoIndex + 1}`}
              onDisplay={() => onPhotoDisplay(photo.id)}
              onError={() => onPhotoError(photo.id)}
              style={styles.image}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  print: {
    position: 'absolute',
    padding: 9,
    borderRadius: 4,
    backgroundColor: PRINT_BORDER_COLOR,
    boxShadow: PRINT_SHADOW,
  },
  image: { flex: 1 },
});
