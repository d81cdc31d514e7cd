import type { FileStore } from '../../src/types/adapters/fileStore';
import { EncodeError, type EncodeRequest, type ReelEncoder } from '../../src/types/adapters/reelEncoder';

export interface FakeReelEncoder extends ReelEncoder {
  requests: EncodeRequest[];
}

/** Writes a stub file in place of a video. */
export function createFakeReelEncoder(files: FileStore): FakeReelEncoder {
  const requests: EncodeRequest[] = [];
  return {
    requests,
    async encodeReel(request, { onProgress, signal }) {
      requests.push(request);
      if (signal.aborted) {
        throw new EncodeError('cancelled');
      }
      await files.writeFile(request.outputPath, `mp4 with ${request.frames.length} frames`);
      onProgress(1);
    },
  };
}
