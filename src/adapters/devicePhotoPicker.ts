import { Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { FilePath } from '../types/adapters/fileStore';
import type { PhotoPicker, PickedImage } from '../types/adapters/media';
import { moveFromUri } from './fileLocations';

function readExifText(asset: ImagePickerAsset, tagName: string): string | undefined {
  const value: unknown = asset.exif?.[tagName];
  return typeof value === 'string' ? value : undefined;
}

async function moveAssetToTemp(asset: ImagePickerAsset): Promise<PickedImage> {
  // The library names each copy with a new UUID.
  const path: FilePath = `temp/picked/${Paths.basename(asset.uri)}`;
  await moveFromUri(asset.uri, path);
  return {
    path,
    exifDateTime: readExifText(asset, 'DateTimeOriginal'),
    exifUtcOffset: readExifText(asset, 'OffsetTimeOriginal'),
  };
}

async function pickImages(selectionLimit: number): Promise<PickedImage[]> {
  // The library reads 0 as "unlimited".
  if (selectionLimit < 1) {
    throw new RangeError(`selectionLimit must be at least 1, got ${selectionLimit}`);
  }
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: selectionLimit > 1,
    exif: true,
    // At quality 1 the library copies the file without decoding it.
    quality: 1,
  });
  return result.canceled ? [] : Promise.all(result.assets.map(moveAssetToTemp));
}

async function takePendingImages(): Promise<PickedImage[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets ? Promise.all(assets.map(moveAssetToTemp)) : [];
}

export function createDevicePhotoPicker(): PhotoPicker {
  return { pickImages, takePendingImages };
}
