import { MAX_REEL_PHOTO_COUNT, MIN_REEL_PHOTO_COUNT } from '../../constants/limits';
import { CAPTION_SIZE, STORY_SIZE, TITLE_SIZE } from '../../constants/storyFormat';
import type { FilePath } from '../../types/adapters/fileStore';
import type { PixelSize } from '../../types/adapters/media';
import type { EncodeRequest } from '../../types/adapters/reelEncoder';
import { getBackdropRectangle, getMotionState, getPhotoRectangle, type Rectangle } from './reelMotion';

export const SECONDS_PER_PHOTO = 2.5;

const FRAMES_PER_SECOND = 30;
const FRAMES_PER_SLIDE = SECONDS_PER_PHOTO * FRAMES_PER_SECOND;

/** A cross-fade takes this many frames on each side of the boundary between two slides. */
const FADE_FRAME_COUNT = 8;

/** Dims a backdrop, because layers are drawn over black. */
const BACKDROP_OPACITY = 0.7;

const TITLE_RECTANGLE: Rectangle = { x: 0, y: 0, ...TITLE_SIZE };
const CAPTION_RECTANGLE: Rectangle = { x: 0, y: STORY_SIZE.height - CAPTION_SIZE.height, ...CAPTION_SIZE };

export interface Slide {
  photoPath: FilePath;
  photoSize: PixelSize;
  /** A blurred copy, for a photo that `needsBackdrop`. */
  backdropPath?: FilePath;
  captionPath?: FilePath;
}

export interface Slideshow {
  slides: readonly Slide[];
  titlePath: FilePath;
  /** The gradient behind the captions. It is a separate layer, so it stays constant while they fade. */
  scrimPath?: FilePath;
}

interface Layer extends Rectangle {
  path: FilePath;
  opacity: number;
}

/** Returns every frame of the reel. An encoder only has to draw the layers. */
export function buildEncodeRequest(slideshow: Slideshow, outputPath: FilePath): EncodeRequest {
  const slideCount = slideshow.slides.length;
  if (slideCount < MIN_REEL_PHOTO_COUNT || slideCount > MAX_REEL_PHOTO_COUNT) {
    throw new RangeError(
      `slides.length must be between ${MIN_REEL_PHOTO_COUNT} and ${MAX_REEL_PHOTO_COUNT}, got ${slideCount}`,
    );
  }
  const layersByFrame = Array.from({ length: slideCount * FRAMES_PER_SLIDE }, (_, frameIndex) =>
    buildFrameLayers(slideshow, frameIndex),
  );
  const imagePaths = [...new Set(layersByFrame.flat().map((layer) => layer.path))];
  const frames = layersByFrame.map((layers) =>
    layers.map(({ path, ...layer }) => ({ imageIndex: imagePaths.indexOf(path), ...layer })),
  );
  return { ...STORY_SIZE, framesPerSecond: FRAMES_PER_SECOND, imagePaths, frames, outputPath };
}

function buildFrameLayers({ slides, titlePath, scrimPath }: Slideshow, frameIndex: number): Layer[] {
  const titleOpacity = clampFraction((FRAMES_PER_SLIDE - frameIndex) / FADE_FRAME_COUNT);
  return [
    ...buildPhotoLayers(slides, frameIndex),
    ...buildOptionalLayer(titlePath, TITLE_RECTANGLE, titleOpacity),
    ...buildOptionalLayer(scrimPath, CAPTION_RECTANGLE, 1),
    ...buildCaptionLayers(slides, frameIndex),
  ];
}

function buildPhotoLayers(slides: readonly Slide[], frameIndex: number): Layer[] {
  const topIndex = Math.min(Math.floor((frameIndex + FADE_FRAME_COUNT) / FRAMES_PER_SLIDE), slides.length - 1);
  const fadeFraction = getSlideFrameIndex(topIndex, frameIndex) / (2 * FADE_FRAME_COUNT);
  if (topIndex === 0 || fadeFraction >= 1) {
    return buildSlideLayers(slides, topIndex, frameIndex, 1);
  }
  // The outgoing slide must contribute `1 - fadeFraction` to the image, but a dimmed backdrop hides only part of it.
  const hiddenFraction = fadeFraction * (slides[topIndex]?.backdropPath ? BACKDROP_OPACITY : 1);
  return [
    ...buildSlideLayers(slides, topIndex - 1, frameIndex, (1 - fadeFraction) / (1 - hiddenFraction)),
    ...buildSlideLayers(slides, topIndex, frameIndex, fadeFraction),
  ];
}

function buildSlideLayers(slides: readonly Slide[], slideIndex: number, frameIndex: number, opacity: number): Layer[] {
  const { photoPath, photoSize, backdropPath } = slides[slideIndex]!;
  const progress = getSlideFrameIndex(slideIndex, frameIndex) / (FRAMES_PER_SLIDE + 2 * FADE_FRAME_COUNT);
  const motionState = getMotionState(slideIndex, progress);
  return [
    ...buildOptionalLayer(backdropPath, getBackdropRectangle(photoSize, motionState), opacity * BACKDROP_OPACITY),
    ...buildOptionalLayer(photoPath, getPhotoRectangle(photoSize, motionState), opacity),
  ];
}

/** One caption fades out before the next fades in. A caption that adjacent slides share stays opaque. */
function buildCaptionLayers(slides: readonly Slide[], frameIndex: number): Layer[] {
  const boundaryIndex = Math.round(frameIndex / FRAMES_PER_SLIDE);
  const slideBefore = slides[boundaryIndex - 1];
  const slideAfter = slides[boundaryIndex];
  const isChanging = slideBefore && slideAfter && slideBefore.captionPath !== slideAfter.captionPath;
  const boundaryDistance = Math.abs(frameIndex - boundaryIndex * FRAMES_PER_SLIDE);
  const opacity = isChanging ? clampFraction(boundaryDistance / FADE_FRAME_COUNT) : 1;
  return buildOptionalLayer(slides[Math.floor(frameIndex / FRAMES_PER_SLIDE)]?.captionPath, CAPTION_RECTANGLE, opacity);
}

/** Returns `frameIndex` relative to the frame at which the slide starts to fade in. */
function getSlideFrameIndex(slideIndex: number, frameIndex: number): number {
  return frameIndex - (slideIndex * FRAMES_PER_SLIDE - FADE_FRAME_COUNT);
}

/** Omits an invisible layer, so the encoder can release its image. */
function buildOptionalLayer(path: FilePath | undefined, rectangle: Rectangle, opacity: number): Layer[] {
  return path && opacity > 0 ? [{ path, ...rectangle, opacity }] : [];
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
