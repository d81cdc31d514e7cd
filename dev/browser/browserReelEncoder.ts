import { BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } from 'mediabunny';

import type { FilePath, FileStore } from '../../src/types/adapters/fileStore';
import { EncodeError, type EncodeRequest, type Frame, type ReelEncoder } from '../../src/types/adapters/reelEncoder';
import type { TaskOptions } from '../../src/types/task';

/** A browser may draw and encode in software, which is several times slower at the requested resolution. */
const OUTPUT_SCALE = 0.5;

/** The `high` quality level selects a bit rate at which cross-fades show blocks. */
const QUALITY = new Quality({ bitrate: 4_000_000 });

interface FrameRenderer {
  canvas: OffscreenCanvas;
  drawFrame(frame: Frame): Promise<void>;
}

async function decodeImage(files: FileStore, path: FilePath): Promise<ImageBitmap> {
  try {
    const reader = await files.openReader(path);
    const bytes = await reader.readBytes(0, reader.byteCount);
    await reader.close();
    return await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  } catch (error) {
    throw new EncodeError('unreadableImage', { cause: error });
  }
}

function createFrameRenderer(files: FileStore, { width, height, imagePaths }: EncodeRequest): FrameRenderer {
  const canvas = new OffscreenCanvas(width * OUTPUT_SCALE, height * OUTPUT_SCALE);
  const context = canvas.getContext('2d', { alpha: false })!;
  context.scale(OUTPUT_SCALE, OUTPUT_SCALE);
  const imagesByIndex = new Map<number, ImageBitmap>();

  function releaseUnusedImages(frame: Frame): void {
    for (const [imageIndex, image] of imagesByIndex) {
      if (!frame.some((layer) => layer.imageIndex === imageIndex)) {
        image.close();
        imagesByIndex.delete(imageIndex);
      }
    }
  }

  async function drawFrame(frame: Frame): Promise<void> {
    releaseUnusedImages(frame);
    // A context without alpha clears to black.
    context.clearRect(0, 0, width, height);
    for (const layer of frame) {
      const image = imagesByIndex.get(layer.imageIndex) ?? (await decodeImage(files, imagePaths[layer.imageIndex]!));
      imagesByIndex.set(layer.imageIndex, image);
      context.globalAlpha = layer.opacity;
      context.drawImage(image, layer.x, layer.y, layer.width, layer.height);
    }
  }

  return { canvas, drawFrame };
}

async function encodeVideo(
  files: FileStore,
  request: EncodeRequest,
  { onProgress, signal }: TaskOptions,
): Promise<Uint8Array> {
  const { frames, framesPerSecond } = request;
  const renderer = createFrameRenderer(files, request);
  const source = new CanvasSource(renderer.canvas, { codec: 'avc', quality: QUALITY });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate: framesPerSecond });

  await output.start();
  try {
    for (const [frameIndex, frame] of frames.entries()) {
      signal.throwIfAborted();
      await renderer.drawFrame(frame);
      await source.add(frameIndex / framesPerSecond, 1 / framesPerSecond);
      onProgress((frameIndex + 1) / frames.length);
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

/** Draws the frame list on a canvas and encodes it through WebCodecs, at a reduced resolution. */
export function createBrowserReelEncoder(files: FileStore): ReelEncoder {
  return {
    async encodeReel(request, options) {
      try {
        const videoBytes = await encodeVideo(files, request, options);
        if (videoBytes.length > files.getAvailableByteCount()) {
          throw new EncodeError('insufficientStorage');
        }
        await files.writeFile(request.outputPath, videoBytes);
        options.signal.throwIfAborted();
      } catch (error) {
        await files.deleteFile(request.outputPath);
        if (options.signal.aborted) {
          throw new EncodeError('cancelled');
        }
        throw error instanceof EncodeError ? error : new EncodeError('encodingFailed', { cause: error });
      }
    },
  };
}
