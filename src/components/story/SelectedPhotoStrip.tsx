import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { Touchable } from '../common/Touchable';
import type { PhotoSelection } from './SelectablePhotoGrid';

const THUMBNAIL_HEIGHT = 72;

/** Lists the selected photos, which are far apart in a long grid. Its height is fixed, so the grid never shifts. */
export function SelectedPhotoStrip({ selection }: { selection: PhotoSelection }): ReactNode {
  const { colors } = useTheme();
  const { selectedPhotos, togglePhoto } = selection;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {selectedPhotos.length === 0 && (
        <AppText variant="label" color="textMuted">
          Tap photos to add them.
        </AppText>
      )}
      {selectedPhotos.map(({ photo }, index) => (
        <Touchable key={photo.id} label={`Leave out photo ${index + 1}`} onPress={() => togglePhoto(photo.id)}>
          <PhotoThumbnail photo={photo} style={styles.thumbnail} />
          <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
            <Icon name="close" size={14} color={colors.onMedia} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter, marginBottom: SPACING.md },
  content: { height: THUMBNAIL_HEIGHT, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
  thumbnail: { width: 54, height: THUMBNAIL_HEIGHT, borderRadius: RADIUS.small },
  badge: { position: 'absolute', top: 3, right: 3, padding: 2, borderRadius: RADIUS.round },
});
