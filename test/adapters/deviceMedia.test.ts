import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceFileStore } from '../../src/adapters/deviceFileStore';
import { createDeviceImageResizer } from '../../src/adapters/deviceImageResizer';
import { createDevicePhotoPicker } from '../../src/adapters/devicePhotoPicker';
import { createDeviceSharing } from '../../src/adapters/deviceSharing';
import { createDeviceViewCapture } from '../../src/adapters/deviceViewCapture';
import type { PixelSize } from '../../src/types/adapters/media';
import { mockAppState, setAppState } from '../support/appState';
import { clearFileSystem, writeNativeFile } from './legacyFileSystemMock';

jest.mock('../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./legacyFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const files = createDeviceFileStore();

beforeEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
});

describe('photo picker', () => {
  const picker = createDevicePhotoPicker();

  function buildAsset(fileName: string, exif: ImagePickerAsset['exif'] = null): ImagePickerAsset {
    return { uri: writeNativeFile(`file:///mock/cache/ImagePicker/${fileName}`, fileName), width: 4, height: 3, exif };
  }

  function selectAssets(...assets: ImagePickerAsset[]): void {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  }

  it('moves the selection under temp, in the order of selection', async () => {
    selectAssets(buildAsset('B.heic'), buildAsset('A.jpeg'));

    expect(await picker.pickImages(20)).toEqual([{ path: 'temp/picked/B.heic' }, { path: 'temp/picked/A.jpeg' }]);
    expect(await files.readText('temp/picked/B.heic')).toBe('B.heic');
    expect(new File('file:///mock/cache/ImagePicker/B.heic').exists).toBe(false);
  });

  it('returns the EXIF capture time and no other tag', async () => {
    const exif = { DateTimeOriginal: '2026:03:14 08:30:00', OffsetTimeOriginal: '+09:00', GPSLatitude: 35.6 };
    selectAssets(buildAsset('A.heic', exif));

    expect(await picker.pickImages(1)).toEqual([
      { path: 'temp/picked/A.heic', exifDateTime: '2026:03:14 08:30:00', exifUtcOffset: '+09:00' },
    ]);
  });

  it.each([
    [1, false],
    [7, true],
  ])('for a limit of %i sets allowsMultipleSelection to %s', async (selectionLimit, allowsMultipleSelection) => {
    selectAssets();

    await picker.pickImages(selectionLimit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection, exif: true }),
    );
  });

  it('rejects a limit of 0, which the library reads as unlimited', async () => {
    await expect(picker.pickImages(0)).rejects.toThrow('selectionLimit must be at least 1, got 0');
  });

  it('returns no images when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickImages(20)).toEqual([]);
  });

  it('recovers the selection that completed after the activity was destroyed', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [buildAsset('A.jpeg')] });

    expect(await picker.takePendingImages()).toEqual([{ path: 'temp/picked/A.jpeg' }]);
  });

  it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])('recovers nothing from the result %j', async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await picker.takePendingImages()).toEqual([]);
  });
});

describe('image resizer', () => {
  const resizer = createDeviceImageResizer();
  const request = { sourcePath: 'temp/a.heic', targetPath: 'data/a.jpg', maxSideLength: 2048, quality: 0.8 } as const;

  /** Follows ImageManipulatorModule.swift. Returns the counter of shared objects that have not been released. */
  function mockSourceImage(sourceSize: PixelSize, failingStep?: 'decode' | 'save'): { retainedCount: number } {
    const counter = { retainedCount: 1 };
    const release = () => (counter.retainedCount -= 1);
    let size = sourceSize;

    async function saveAsync({ format, compress }: { format: string; compress: number }) {
      if (failingStep === 'save') {
        throw new Error('save failed');
      }
      return { ...size, uri: writeNativeFile('file:///mock/cache/ImageManipulator/1.jpg', `${format} ${compress}`) };
    }

    async function renderAsync() {
      if (failingStep === 'decode') {
        throw new Error('decode failed');
      }
      counter.retainedCount += 1;
      return { ...size, saveAsync, release };
    }

    const resize = (targetSize: PixelSize) => (size = targetSize);
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue({ renderAsync, resize, release });
    return counter;
  }

  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [4001, 3000, 2048, 1536],
    [20_000, 2, 2048, 1],
    [640, 480, 640, 480],
  ])('writes a %i × %i image at %i × %i', async (width, height, expectedWidth, expectedHeight) => {
    mockSourceImage({ width, height });

    expect(await resizer.resizeToJpeg(request)).toEqual({ width: expectedWidth, height: expectedHeight });
  });

  it('writes a JPEG of the requested quality to the target path', async () => {
    mockSourceImage({ width: 640, height: 480 });

    await resizer.resizeToJpeg(request);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///mock/cache/temp/a.heic');
    expect(await files.readText('data/a.jpg')).toBe('jpeg 0.8');
  });

  it('releases every native object', async () => {
    const counter = mockSourceImage({ width: 4032, height: 3024 });

    await resizer.resizeToJpeg(request);

    expect(counter.retainedCount).toBe(0);
  });

  it.each(['decode', 'save'] as const)('releases every native object when the %s fails', async (failingStep) => {
    const counter = mockSourceImage({ width: 4032, height: 3024 }, failingStep);

    await expect(resizer.resizeToJpeg(request)).rejects.toThrow(`${failingStep} failed`);
    expect(counter.retainedCount).toBe(0);
  });
});

describe('sharing', () => {
  const sharing = createDeviceSharing();

  function mockPermission({ isGranted, apiLevel }: { isGranted: boolean; apiLevel: number }): void {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? apiLevel : '26.0');
    (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: isGranted });
  }

  it('shares the file URI with its MIME type', async () => {
    await sharing.shareFile('temp/backup.zip', 'application/zip');

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/temp/backup.zip', { mimeType: 'application/zip' });
  });

  it('saves to the photo library with write-only permission', async () => {
    mockPermission({ isGranted: true, apiLevel: 29 });

    expect(await sharing.saveToPhotoLibrary('data/a.mp4')).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith('file:///mock/document/data/a.mp4');
  });

  it('saves nothing when permission is refused', async () => {
    mockPermission({ isGranted: false, apiLevel: 29 });

    expect(await sharing.saveToPhotoLibrary('data/a.mp4')).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  it('saves without permission only from Android 11', async () => {
    mockPermission({ isGranted: false, apiLevel: 30 });

    expect(await sharing.saveToPhotoLibrary('data/a.mp4')).toBe(Platform.select({ ios: 'denied', android: 'saved' }));
  });
});

describe('view capture', () => {
  const request = { width: 1080, height: 1920, format: 'png', targetPath: 'temp/caption.png' } as const;

  beforeEach(() => {
    mockAppState();
    // RNViewShot.mm renders points at the screen's scale and returns a path. ViewShot.java scales to pixels.
    jest.mocked(captureRef).mockImplementation(async (_view, { format, width = 0, height = 0 } = {}) => {
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const uri = writeNativeFile('file:///tmp/ReactNative/1.png', `${format} ${width * scale}x${height * scale}`);
      return Platform.OS === 'ios' ? '/tmp/ReactNative/1.png' : uri;
    });
  });

  it.each([2, 3])('writes exactly the requested pixels at a pixel ratio of %i', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    await createDeviceViewCapture().captureView({} as View, request);

    expect(await files.readText('temp/caption.png')).toBe('png 1080x1920');
  });

  it('defers a capture until the app returns to the foreground', async () => {
    setAppState('background');

    const capture = createDeviceViewCapture().captureView({} as View, request);
    await jest.advanceTimersByTimeAsync(0);
    expect(captureRef).not.toHaveBeenCalled();

    setAppState('active');
    await capture;
    expect(captureRef).toHaveBeenCalledTimes(1);
  });
});
