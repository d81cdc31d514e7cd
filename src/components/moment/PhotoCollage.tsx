import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';
import type { Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { MediaImage } from '../common/MediaImage';
import { PhotoThumbnail } from '../common/PhotoThumbnail';

const SIDE_PHOTO_COUNT = 2;

/** The top of a card: one large photo, up to two small ones, and a count of the rest. */
export function PhotoCollage({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { colors } = useTheme();
  const [coverPhoto, ...otherPhotos] = photos;
  if (!coverPhoto) {
    return null;
  }
  const hiddenPhotoCount = otherPhotos.length - SIDE_PHOTO_COUNT;
  return (
    <View style={styles.collage}>
      <MediaImage hasFade mediaPath={coverPhoto.localUri} style={styles.coverPhoto} />
      {otherPhotos.length > 0 && (
        <View style={styles.sideColumn}>
          {otherPhotos.slice(0, SIDE_PHOTO_COUNT).map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} style={styles.sidePhoto} />
          ))}
        </View>
      )}
      {hiddenPhotoCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.scrim }]}>
          <AppText variant="captionStrong" color="onMedia">
            +{hiddenPhotoCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    height: 190,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  coverPhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: 2 },
  sidePhoto: { flex: 1 },
  count: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
