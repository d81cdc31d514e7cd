import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_MOMENT_PHOTO_COUNT } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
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
}

export function PhotosField({ photos, isImporting, onAdd, onRemove }: PhotosFieldProps): ReactNode {
  const { colors } = useTheme();
  const countText = `${photos.length} of ${MAX_MOMENT_PHOTO_COUNT}`;
  return (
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
          <PhotoThumbnail photo={photo} style={styles.fill} />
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
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
