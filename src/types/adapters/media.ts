import type { StyleProp, View, ViewStyle } from 'react-native';

import type { FilePath } from './fileStore';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PickedImage {
  /** A copy under `temp`, in the library's own format. The caller deletes it. */
  path: FilePath;
  /** EXIF `DateTimeOriginal`: `yyyy:MM:dd HH:mm:ss`, without a zone. */
  exifDateTime?: string;
  /** EXIF `OffsetTimeOriginal`: `+09:00`. */
  exifUtcOffset?: string;
}

export interface PhotoPicker {
  /** `selectionLimit` must be at least 1. Returns an empty array when the user cancels. */
  pickImages(selectionLimit: number): Promise<PickedImage[]>;
  /** Returns, once, the selection that completed after Android destroyed the activity. */
  takePendingImages(): Promise<PickedImage[]>;
}

export interface ResizeRequest {
  sourcePath: FilePath;
  targetPath: FilePath;
  /** Upper bound of the longer side, in pixels. A smaller image is not enlarged. */
  maxSideLength: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata and returns its size. */
  resizeToJpeg(request: ResizeRequest): Promise<PixelSize>;
}

export interface CaptureRequest extends PixelSize {
  /** `png` keeps transparency. */
  format: 'jpg' | 'png';
  targetPath: FilePath;
}

export interface ViewCapture {
  /** Writes an image of exactly `width` × `height` pixels. Lay `view` out at that size ÷ `PixelRatio.get()`. */
  captureView(view: View, request: CaptureRequest): Promise<void>;
}

export interface Sharing {
  /** Resolves when the share sheet closes. Sharing and cancelling are indistinguishable. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  /** Requests add-only permission when needed. */
  saveToPhotoLibrary(path: FilePath): Promise<'saved' | 'denied'>;
}

export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}
