import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING, TRANSITION_DURATION_MS } from '../../theme/layout';
import type { Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MediaImage } from '../common/MediaImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: Photo;
  /** Dragging pans the photo only while this is true, so that the pager receives it otherwise. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One window-sized page of the photo viewer, with pinch, double tap and pan. */
export function ZoomablePhoto({ photo, isZoomed, onZoomChange }: ZoomablePhotoProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const fitScale = Math.min(width / photo.width, height / photo.height);
  const fittedWidth = photo.width * fitScale;
  const fittedHeight = photo.height * fitScale;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // Keeps the point between the fingers fixed.
      const focalX = event.focalX - width / 2;
      const focalY = event.focalY - height / 2;
      offsetX.set(clampOffset(focalX + (offsetX.get() - focalX) * ratio, fittedWidth * nextScale, width));
      offsetY.set(clampOffset(focalY + (offsetY.get() - focalY) * ratio, fittedHeight * nextScale, height));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, fittedWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, fittedHeight * scale.get(), height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      const timing = { duration: TRANSITION_DURATION_MS };
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, timing));
      offsetX.set(withTiming(0, timing));
      offsetY.set(withTiming(0, timing));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  const missingPhoto = (
    <View style={styles.missingPhoto}>
      <Icon name="image-outline" size={48} color={colors.onMedia} />
      <AppText color="onMedia">This photo’s file is missing</AppText>
    </View>
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <MediaImage mediaPath={photo.localUri} contentFit="contain" fallback={missingPhoto} style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Limits `offset` so that content of `contentLength` leaves no gap at either end of `viewportLength`. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  fill: { flex: 1 },
  missingPhoto: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
