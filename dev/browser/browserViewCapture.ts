import { domToCanvas } from 'modern-screenshot';

import type { ViewCapture } from '../../src/types/adapters/media';
import type { BrowserFileStore } from './browserFileStore';
import { encodeImage } from './encodeImage';

const ENCODE_OPTIONS = {
  jpg: { type: 'image/jpeg', quality: 0.92 },
  png: { type: 'image/png' },
};

export function createBrowserViewCapture(files: BrowserFileStore): ViewCapture {
  return {
    async captureView(view, { width, height, format, targetPath }) {
      // In react-native-web, a View's ref is its DOM element.
      const element = view as unknown as HTMLElement;
      // As on a phone, the capture covers the layout size and ignores the view's position and transforms.
      const canvas = await domToCanvas(element, {
        width: element.offsetWidth,
        height: element.offsetHeight,
        scale: width / element.offsetWidth,
        style: { position: 'relative', inset: '0', transform: 'none' },
      });
      await files.writeBlob(targetPath, await encodeImage(canvas, { width, height }, ENCODE_OPTIONS[format]));
    },
  };
}
