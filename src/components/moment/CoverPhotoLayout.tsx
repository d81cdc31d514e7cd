import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';
import type { Photo } from '../../types/entities';
import { HeaderArtwork } from '../common/HeaderArtwork';
import { MediaImage } from '../common/MediaImage';
import { TOP_BAR_HEIGHT } from '../common/TopBar';
import { Touchable } from '../common/Touchable';

const COVER_HEIGHT_RATIO = 0.42;
const ARTWORK_HEIGHT = 130;

interface CoverPhotoLayoutProps {
  /** Without it, the header artwork is the cover. */
  photo: Photo | undefined;
  onOpenPhoto: () => void;
  renderHeader: (isOverPhoto: boolean) => ReactNode;
  children: ReactNode;
}

/** Scrolling content below a full-bleed cover. The header floats over the cover and turns opaque past it. */
export function CoverPhotoLayout({ photo, onOpenPhoto, renderHeader, children }: CoverPhotoLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isFocused = useIsFocused();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const coverHeight = photo ? windowHeight * COVER_HEIGHT_RATIO : insets.top + ARTWORK_HEIGHT;
  const coverScrollDistance = coverHeight - RADIUS.sheet - insets.top - TOP_BAR_HEIGHT;
  const isOverPhoto = photo !== undefined && isCoverVisible;
  const backgroundStyle = { backgroundColor: colors.background };
  return (
    <View style={[styles.fill, backgroundStyle]}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: insets.top }, !isCoverVisible && backgroundStyle]}>
        {renderHeader(isOverPhoto)}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsCoverVisible(event.nativeEvent.contentOffset.y < coverScrollDistance)}
      >
        <View style={[styles.cover, { height: coverHeight }]}>
          {photo ? (
            <Touchable label="View photos" onPress={onOpenPhoto} style={styles.fill}>
              <MediaImage hasFade mediaPath={photo.localUri} style={styles.fill} />
              <LinearGradient
                colors={[colors.scrim, colors.clearScrim]}
                style={[styles.statusBarScrim, { height: insets.top * 2 }]}
              />
            </Touchable>
          ) : (
            <HeaderArtwork topInset={insets.top} />
          )}
        </View>
        <View style={[styles.content, backgroundStyle]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  cover: { overflow: 'hidden' },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: {
    marginTop: -RADIUS.sheet,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
