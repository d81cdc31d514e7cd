import type { TaskOptions } from '../task';
import type { FilePath } from './fileStore';
import type { PixelSize } from './media';

/** The whole image scaled into a rectangle, in output pixels from the top left. It may extend past the frame. */
export interface FrameLayer {
  /** Index into `EncodeRequest.imagePaths`. */
  imageIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** 0 to 1. */
  opacity: number;
}

/** Layers in drawing order, over black. */
export type Frame = FrameLayer[];

export interface EncodeRequest extends PixelSize {
  framesPerSecond: number;
  /** Upright JPEG or PNG files. */
  imagePaths: FilePath[];
  frames: Frame[];
  outputPath: FilePath;
}

export type EncodeErrorCode = 'cancelled' | 'insufficientStorage' | 'unreadableImage' | 'encodingFailed';

export class EncodeError extends Error {
  readonly code: EncodeErrorCode;

  constructor(code: EncodeErrorCode, options?: ErrorOptions) {
    super(`Reel encoding stopped with code ${code}`, options);
    this.code = code;
  }
}

export interface ReelEncoder {
  /** Writes an H.264 MP4 to `outputPath`. Rejects with an `EncodeError` and then leaves no output file. */
  encodeReel(request: EncodeRequest, options: TaskOptions): Promise<void>;
}
