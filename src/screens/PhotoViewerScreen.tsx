import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/IconButton';
import { useAnnouncement } from '../components/common/useAnnouncement';
import { ZoomablePhoto } from '../components/moment/ZoomablePhoto';
import { useTheme } from '../contexts/ThemeContext';
import { findMoment, listMomentPhotos } from '../domain/moment/momentQueries';
import { useJournal } from '../hooks/useJournal';
import { RADIUS, SPACING } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { months } = useJournal();
  const listRef = useRef<FlatList>(null);
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const moment = findMoment(months, route.params.momentId);
  const photos = moment ? listMomentPhotos(months, moment) : [];
  const positionText = `${photoIndex + 1} of ${photos.length}`;
  useAnnouncement(`Photo ${positionText}`);

  function showPhoto(index: number): void {
    setPhotoIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={navigation.goBack}
      style={[styles.screen, { backgroundColor: colors.mediaBackground }]}
    >
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={route.params.photoIndex}
        // Keeps only the current photo and its neighbours decoded.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo }) => <ZoomablePhoto photo={photo} isZoomed={isZoomed} onZoomChange={setIsZoomed} />}
      />
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
        <IconButton icon="close" label="Close" isOverMedia onPress={navigation.goBack} />
      </View>
      {photos.length > 1 && !isZoomed && (
        <View style={[styles.pager, { bottom: insets.bottom + SPACING.lg, backgroundColor: colors.scrim }]}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            isOverMedia
            isDisabled={photoIndex === 0}
            onPress={() => showPhoto(photoIndex - 1)}
          />
          <AppText variant="labelStrong" color="onMedia">
            {positionText}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            isOverMedia
            isDisabled={photoIndex === photos.length - 1}
            onPress={() => showPhoto(photoIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: 'absolute', left: SPACING.md },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
