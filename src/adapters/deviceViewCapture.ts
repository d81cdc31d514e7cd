import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types/adapters/media';
import { moveFromUri } from './fileLocations';
import { waitUntilAppActive } from './waitUntilAppActive';

const JPEG_QUALITY = 0.95;

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureView(view, { width, height, format, targetPath }) {
      // iOS keeps running JavaScript for a few seconds in the background, where a capture fails or is blank.
      await waitUntilAppActive();

      // On iOS the library takes points and returns a path. On Android it takes pixels and returns a URI.
      const isIos = Platform.OS === 'ios';
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const output = await captureRef(view, {
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
        format,
        quality: JPEG_QUALITY,
        result: 'tmpfile',
      });
      await moveFromUri(isIos ? `file://${output}` : output, targetPath);
    },
  };
}
