import { AppState } from 'react-native';

import { reelEncoderModule, type NativeEncodeRequest } from '../../modules/reel-encoder';
import type { FileStore } from '../types/adapters/fileStore';
import { EncodeError, type EncodeErrorCode, type EncodeRequest, type ReelEncoder } from '../types/adapters/reelEncoder';
import type { TaskOptions } from '../types/task';
import { waitUntilAppActive } from './waitUntilAppActive';

const BITS_PER_SECOND = 8_000_000;

const ERROR_CODES_BY_NATIVE_CODE: Record<string, EncodeErrorCode> = {
  ERR_CANCELLED: 'cancelled',
  ERR_INSUFFICIENT_STORAGE: 'insufficientStorage',
  ERR_UNREADABLE_IMAGE: 'unreadableImage',
};

function getErrorCode(error: unknown): EncodeErrorCode {
  const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_CODES_BY_NATIVE_CODE[nativeCode] ?? 'encodingFailed';
}

function buildNativeRequest(files: FileStore, request: EncodeRequest): NativeEncodeRequest {
  return {
    width: request.width,
    height: request.height,
    framesPerSecond: request.framesPerSecond,
    bitsPerSecond: BITS_PER_SECOND,
    imageUris: request.imagePaths.map((path) => files.getUri(path)),
    frames: request.frames,
    outputUri: files.getUri(request.outputPath),
  };
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new EncodeError('cancelled');
  }
}

/** A backgrounded app can lose the GPU and the hardware encoder, so such a failure restarts in the foreground. */
async function encodeInForeground(request: NativeEncodeRequest, signal: AbortSignal): Promise<void> {
  await waitUntilAppActive(signal);
  throwIfAborted(signal);

  let hasLeftForeground = false;
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    hasLeftForeground ||= state !== 'active';
  });
  try {
    await reelEncoderModule.encodeReel(JSON.stringify(request));
  } catch (error) {
    if (!hasLeftForeground || getErrorCode(error) !== 'encodingFailed') {
      throw error;
    }
    await encodeInForeground(request, signal);
  } finally {
    appStateSubscription.remove();
  }
}

export function createDeviceReelEncoder(files: FileStore): ReelEncoder {
  async function encodeReel(request: EncodeRequest, { onProgress, signal }: TaskOptions): Promise<void> {
    const cancelEncoding = (): Promise<void> => reelEncoderModule.cancelEncoding();
    const progressSubscription = reelEncoderModule.addListener('onProgress', ({ fraction }) => onProgress(fraction));
    signal.addEventListener('abort', cancelEncoding);
    try {
      await encodeInForeground(buildNativeRequest(files, request), signal);
      // The module can finish the file before it receives the cancellation.
      throwIfAborted(signal);
    } catch (error) {
      await files.deleteFile(request.outputPath);
      throw new EncodeError(signal.aborted ? 'cancelled' : getErrorCode(error), { cause: error });
    } finally {
      signal.removeEventListener('abort', cancelEncoding);
      progressSubscription.remove();
    }
  }

  return { encodeReel };
}
