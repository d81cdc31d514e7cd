import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_MOMENT_PHOTO_COUNT } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
import { removeRecord } from '../../domain/records';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { Touchable } from '../common/Touchable';
import { PhotoGrid } from './PhotoGrid';

interface PhotosFieldProps {
  photos: readonly Photo[];
  isImporting: boolean;
  onAdd: () => void;
  onRemove: (photo: Photo) => void;
  /** The first photo is the moment's cover. */
  onReorder: (photos: Photo[]) => void;
}

export function PhotosField({ photos, isImporting, onAdd, onRemove, onReorder }: PhotosFieldProps): ReactNode {
  const { colors } = useTheme();
  const countText = `${photos.length} of ${MAX_MOMENT_PHOTO_COUNT}`;
  const hasCoverChoice = photos.length > 1;
  return (
    <View style={styles.field}>
      <PhotoGrid columnCount={4}>
        <Touchable
          label={photos.length === 0 ? 'Add photos' : `Add photos, ${countText}`}
          disabled={isImporting || photos.length >= MAX_MOMENT_PHOTO_COUNT}
          aria-busy={isImporting}
          onPress={onAdd}
          style={[styles.addButton, { borderColor: colors.accentSoft }]}
        >
          {isImporting ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="images-outline" size={22} />
          )}
          <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {photos.length === 0 ? 'Photos' : countText}
          </AppText>
        </Touchable>
        {photos.map((photo, photoIndex) => (
          <View key={photo.id} style={styles.fill}>
            <Touchable
              label={photoIndex === 0 ? 'Cover photo' : `Make photo ${photoIndex + 1} the cover`}
              disabled={isImporting}
              onPress={() => onReorder([photo, ...removeRecord(photos, photo.id)])}
              style={styles.fill}
            >
              <PhotoThumbnail photo={photo} style={styles.fill} />
              {hasCoverChoice && photoIndex === 0 && (
                <View style={[styles.coverBadge, { backgroundColor: colors.scrim }]}>
                  <AppText variant="captionStrong" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    Cover
                  </AppText>
                </View>
              )}
            </Touchable>
            <Touchable
              label={`Remove photo ${photoIndex + 1}`}
              disabled={isImporting}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={[styles.removeDisc, { backgroundColor: colors.scrim }]}>
                <Icon name="close" size={16} color={colors.onMedia} />
              </View>
            </Touchable>
          </View>
        ))}
      </PhotoGrid>
      {hasCoverChoice && (
        <AppText variant="caption" color="textMuted">
          Tap a photo to make it the cover.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  fill: { flex: 1 },
  coverBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
  },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeDisc: { padding: SPACING.xs, borderRadius: RADIUS.round },
});
