import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types/adapters/media';
import { moveFromUri } from './fileLocations';

const JPEG_QUALITY = 0.95;

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureView(view, { width, height, format, targetPath }) {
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
