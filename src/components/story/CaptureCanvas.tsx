import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { PixelSize } from '../../types/adapters/media';

/** iOS rasterises text at the screen's density, which is at least 2, so no content is enlarged in a capture. */
const PIXELS_PER_LAYOUT_UNIT = 2;

interface CaptureCanvasProps {
  /** Receives the view to pass to `captureView`. */
  ref?: Ref<View>;
  /** The size of the captured image. `children` are laid out at half of it: 540 × 960 for 1080 × 1920. */
  pixelSize: PixelSize;
  /** The width on screen, in points. It does not affect the capture. */
  displayWidth: number;
  children: ReactNode;
}

/**
 * Gives `children` the same layout on every device. The captured view has no transform of its own: both platforms
 * draw its subtree with the transforms inside it, and ignore the scale and clipping of its ancestors.
 */
export function CaptureCanvas({ ref, pixelSize, displayWidth, children }: CaptureCanvasProps): ReactNode {
  const displaySize = scaleToWidth(pixelSize, displayWidth);
  const captureSize = scaleToWidth(pixelSize, pixelSize.width / PixelRatio.get());
  const layoutSize = scaleToWidth(pixelSize, pixelSize.width / PIXELS_PER_LAYOUT_UNIT);
  return (
    <View style={[styles.clipped, displaySize]}>
      <View style={[styles.scaled, captureSize, { transform: [{ scale: displaySize.width / captureSize.width }] }]}>
        <View ref={ref} collapsable={false} style={[styles.clipped, captureSize]}>
          <View style={[styles.scaled, layoutSize, { transform: [{ scale: captureSize.width / layoutSize.width }] }]}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

function scaleToWidth(size: PixelSize, width: number): PixelSize {
  return { width, height: (size.height * width) / size.width };
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
