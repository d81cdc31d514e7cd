import { STORY_SIZE } from '../../constants/storyFormat';
import type { PixelSize } from '../../types/adapters/media';

/** A photo fills the frame only when at least this fraction of it stays visible. A 3:4 portrait keeps 0.75. */
const MIN_VISIBLE_FRACTION = 0.72;

/** Multiples of the size that covers the frame. They exceed 1, so a pan never exposes an edge. */
const COVER_ZOOM = { min: 1.01, max: 1.09 };
const BACKDROP_ZOOM = { min: 1.15, max: 1.2 };

/** Multiples of the size that fits inside the frame. They stay below 1, so a pan never crops. */
const CONTAIN_ZOOM = { min: 0.9, max: 0.96 };

/** The largest horizontal offset from the centre, as a fraction of the difference between image and frame width. */
const PAN_FRACTION = 0.07;

export interface Rectangle extends PixelSize {
  x: number;
  y: number;
}

/** A point in the animation of one photo. */
export interface MotionState {
  /** 0 is zoomed out and 1 is zoomed in. */
  zoom: number;
  /** -1 is left and 1 is right. */
  pan: number;
}

/** `progress` runs from 0 to 1. The zoom reverses with every slide and the pan with every second one. */
export function getMotionState(slideIndex: number, progress: number): MotionState {
  const panDirection = slideIndex % 4 < 2 ? 1 : -1;
  return { zoom: slideIndex % 2 === 0 ? progress : 1 - progress, pan: panDirection * (2 * progress - 1) };
}

/** Whether the photo is shown whole over a backdrop, because filling the frame would crop too much of it. */
export function needsBackdrop(photoSize: PixelSize): boolean {
  return getContainScale(photoSize) / getCoverScale(photoSize) < MIN_VISIBLE_FRACTION;
}

export function getPhotoRectangle(photoSize: PixelSize, { zoom, pan }: MotionState): Rectangle {
  const scale = needsBackdrop(photoSize)
    ? getContainScale(photoSize) * interpolateRange(CONTAIN_ZOOM, zoom)
    : getCoverScale(photoSize) * interpolateRange(COVER_ZOOM, zoom);
  return positionImage(photoSize, scale, pan);
}

export function getBackdropRectangle(photoSize: PixelSize, { zoom }: MotionState): Rectangle {
  return positionImage(photoSize, getCoverScale(photoSize) * interpolateRange(BACKDROP_ZOOM, zoom), 0);
}

function getCoverScale({ width, height }: PixelSize): number {
  return Math.max(STORY_SIZE.width / width, STORY_SIZE.height / height);
}

function getContainScale({ width, height }: PixelSize): number {
  return Math.min(STORY_SIZE.width / width, STORY_SIZE.height / height);
}

function interpolateRange({ min, max }: { min: number; max: number }, fraction: number): number {
  return min + (max - min) * fraction;
}

function positionImage(imageSize: PixelSize, scale: number, pan: number): Rectangle {
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const widthDifference = STORY_SIZE.width - width;
  const x = widthDifference / 2 + pan * PAN_FRACTION * Math.abs(widthDifference);
  return { x, y: (STORY_SIZE.height - height) / 2, width, height };
}
