import type { MomentPhoto } from '../domain/reel/photoSelection';
import type { Slide, Slideshow } from '../domain/reel/reelFrames';
import { needsBackdrop } from '../domain/reel/reelMotion';
import { formatReelPeriod } from '../domain/reel/reelWording';
import type { DateFormatter } from '../domain/time/dateFormatter';
import { getCalendarDate } from '../domain/time/timestamps';
import type { FilePath } from '../types/adapters/fileStore';
import { EncodeError } from '../types/adapters/reelEncoder';
import type { Moment } from '../types/entities';
import type { CaptureOverlay, ReelOverlay } from '../types/reelOverlay';
import type { TaskOptions } from '../types/task';
import type { Dependencies } from './dependencies';
import { getMediaFilePath } from './mediaFiles';

/**
 * The encoder enlarges a backdrop smoothly, which blurs it. The size is halved in steps, because Android's
 * bilinear scaling averages only four source pixels, so a single step would give noise.
 */
const BACKDROP_SIDE_LENGTHS = [96, 48, 24, 12];

export interface ReelContent {
  title: string;
  showCaptions: boolean;
  /** In date order. */
  photos: readonly MomentPhoto[];
}

export interface RenderOptions extends TaskOptions {
  formatter: DateFormatter;
  captureOverlay: CaptureOverlay;
}

/** Writes the title, captions and backdrops under `outputDirectory`. `content.photos` must not be empty. */
export async function prepareSlideshow(
  dependencies: Dependencies,
  content: ReelContent,
  outputDirectory: FilePath,
  { formatter, captureOverlay, onProgress, signal }: RenderOptions,
): Promise<Slideshow> {
  const overlayPaths = new Map<string, FilePath>();

  async function writeOverlayOnce(overlay: ReelOverlay): Promise<FilePath> {
    const cacheKey = JSON.stringify(overlay);
    const cachedPath = overlayPaths.get(cacheKey);
    if (cachedPath) {
      return cachedPath;
    }
    const path: FilePath = `${outputDirectory}/overlay-${overlayPaths.size}.png`;
    await captureOverlay(overlay, path);
    overlayPaths.set(cacheKey, path);
    return path;
  }

  const titlePath = await writeOverlayOnce(buildTitleOverlay(content, formatter));
  const scrimPath = content.showCaptions ? await writeOverlayOnce({ kind: 'scrim' }) : undefined;
  const slides: Slide[] = [];
  for (const { moment, photo } of content.photos) {
    if (signal.aborted) {
      throw new EncodeError('cancelled');
    }
    const photoPath = getMediaFilePath(dependencies, photo.localUri);
    const backdropPathPrefix: FilePath = `${outputDirectory}/backdrop-${slides.length}`;
    slides.push({
      photoPath,
      photoSize: photo,
      backdropPath: needsBackdrop(photo) ? await writeBackdrop(dependencies, photoPath, backdropPathPrefix) : undefined,
      captionPath: content.showCaptions ? await writeOverlayOnce(buildCaptionOverlay(moment, formatter)) : undefined,
    });
    onProgress(slides.length / content.photos.length);
  }
  return { slides, titlePath, scrimPath };
}

function buildTitleOverlay({ title, showCaptions, photos }: ReelContent, formatter: DateFormatter): ReelOverlay {
  const dates = photos.map(({ moment }) => getCalendarDate(moment.startAt));
  const period = showCaptions ? formatReelPeriod(dates[0]!, dates.at(-1)!, formatter) : undefined;
  return { kind: 'title', title, period };
}

function buildCaptionOverlay({ startAt, placeName }: Moment, formatter: DateFormatter): ReelOverlay {
  return { kind: 'caption', date: formatter.formatDateWithYear(getCalendarDate(startAt), 'longMonthDay'), placeName };
}

async function writeBackdrop(
  { imageResizer }: Dependencies,
  photoPath: FilePath,
  pathPrefix: FilePath,
): Promise<FilePath> {
  let sourcePath = photoPath;
  for (const maxSideLength of BACKDROP_SIDE_LENGTHS) {
    const targetPath: FilePath = `${pathPrefix}-${maxSideLength}.jpg`;
    try {
      await imageResizer.resizeToJpeg({ sourcePath, targetPath, maxSideLength, quality: 1 });
    } catch (error) {
      throw new EncodeError('unreadableImage', { cause: error });
    }
    sourcePath = targetPath;
  }
  return sourcePath;
}
