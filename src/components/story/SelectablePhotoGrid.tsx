import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { MOMENT_TYPE_TITLES } from '../../domain/moment/momentWording';
import type { MomentPhoto, PhotoReference } from '../../domain/reel/photoSelection';
import { getCalendarDate } from '../../domain/time/timestamps';
import { RADIUS, SPACING } from '../../theme/layout';
import { useScaledWidth } from '../../theme/textSize';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { FormScrollView } from '../common/FormScrollView';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { ScreenList } from '../common/ScreenList';
import { Touchable } from '../common/Touchable';

const COLUMN_COUNT = 3;
const CELL_PADDING = 2;
/** Below this scaled width, a date with its year would wrap and cover the photo. */
const MIN_WIDTH_FOR_YEAR = 360;

export interface PhotoSelection {
  references: readonly PhotoReference[];
  resolveReference: (reference: PhotoReference) => MomentPhoto | undefined;
  /** In the order of `references`. */
  selectedPhotos: readonly MomentPhoto[];
  /** Whether the user has changed the preselection. */
  isEdited: boolean;
  togglePhoto: (photoId: string) => void;
  clearSelection: () => void;
  resetSelection: () => void;
}

interface SelectablePhotoGridProps {
  selection: PhotoSelection;
  header: ReactElement;
}

export function SelectablePhotoGrid({ selection, header }: SelectablePhotoGridProps): ReactNode {
  const { references, resolveReference, selectedPhotos, togglePhoto } = selection;
  const selectedIds = selectedPhotos.map(({ photo }) => photo.id);
  return (
    <ScreenList
      data={references}
      extraData={selectedIds}
      numColumns={COLUMN_COUNT}
      horizontalPadding={SPACING.gutter - CELL_PADDING}
      keyboardDismissMode="on-drag"
      renderScrollComponent={FormScrollView}
      keyExtractor={({ photoId }) => photoId}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => {
        const momentPhoto = resolveReference(item);
        const isSelected = selectedIds.includes(item.photoId);
        return momentPhoto ? (
          <PhotoCell {...momentPhoto} isSelected={isSelected} onPress={() => togglePhoto(item.photoId)} />
        ) : null;
      }}
    />
  );
}

interface PhotoCellProps extends MomentPhoto {
  isSelected: boolean;
  onPress: () => void;
}

function PhotoCell({ moment, photo, isSelected, onPress }: PhotoCellProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const date = getCalendarDate(moment.startAt);
  const dateText = locale.formatDate(date, 'monthDay');
  const tagText = useScaledWidth() >= MIN_WIDTH_FOR_YEAR ? dateText : locale.formatDateWithoutYear(date, 'monthDay');
  const photoIndex = moment.photoIds.indexOf(photo.id);
  const label = `${MOMENT_TYPE_TITLES[moment.type]}, ${dateText}, photo ${photoIndex + 1}`;
  const indicatorStyle = { borderColor: colors.onMedia, backgroundColor: isSelected ? colors.accent : colors.scrim };
  return (
    <Touchable role="checkbox" label={label} aria-checked={isSelected} onPress={onPress} style={styles.cell}>
      <PhotoThumbnail photo={photo} style={[styles.thumbnail, !isSelected && styles.unselected]} />
      {photoIndex === 0 && (
        <View style={[styles.dateTag, { backgroundColor: colors.surface }]}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {tagText}
          </AppText>
        </View>
      )}
      <View style={[styles.indicator, indicatorStyle]}>
        {isSelected && <Icon name="checkmark" size={16} color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.small },
  unselected: { opacity: 0.7 },
  dateTag: { position: 'absolute', bottom: 6, left: 6, maxWidth: '90%', paddingHorizontal: 5, borderRadius: 5 },
  indicator: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
});
