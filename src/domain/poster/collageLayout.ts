import type { PixelSize } from '../../types/adapters/media';

/** Positions and lengths are fractions of the collage's side. */
interface PrintSlot {
  centerX: number;
  centerY: number;
  longSide: number;
  rotationDeg: number;
}

/** Indexed by photo count. Each list is in drawing order. */
const SLOTS_BY_PHOTO_COUNT: readonly (readonly PrintSlot[])[] = [
  [],
  [{ centerX: 0.5, centerY: 0.5, longSide: 0.92, rotationDeg: -2 }],
  [
    { centerX: 0.34, centerY: 0.31, longSide: 0.6, rotationDeg: -5 },
    { centerX: 0.66, centerY: 0.69, longSide: 0.6, rotationDeg: 4 },
  ],
  [
    { centerX: 0.26, centerY: 0.29, longSide: 0.48, rotationDeg: -7 },
    { centerX: 0.74, centerY: 0.27, longSide: 0.48, rotationDeg: 6 },
    { centerX: 0.5, centerY: 0.7, longSide: 0.56, rotationDeg: -1.5 },
  ],
  [
    { centerX: 0.27, centerY: 0.26, longSide: 0.49, rotationDeg: -5 },
    { centerX: 0.73, centerY: 0.29, longSide: 0.49, rotationDeg: 4 },
    { centerX: 0.27, centerY: 0.71, longSide: 0.49, rotationDeg: 3 },
    { centerX: 0.73, centerY: 0.74, longSide: 0.49, rotationDeg: -4 },
  ],
];

/** A print keeps its photo's shape within this range, so ordinary portraits and group photos are not cropped. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 4 / 3;

export interface PrintLayout extends PixelSize {
  left: number;
  top: number;
  rotationDeg: number;
}

/** Positions one of `photoCount` overlapping prints in a square of `collageSize`. */
export function getPrintLayout(
  photoSize: PixelSize,
  photoIndex: number,
  photoCount: number,
  collageSize: number,
): PrintLayout {
  const slot = SLOTS_BY_PHOTO_COUNT[photoCount]?.[photoIndex];
  if (!slot) {
    throw new RangeError(`No slot exists for photoIndex ${photoIndex} and photoCount ${photoCount}`);
  }
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photoSize.width / photoSize.height));
  const width = slot.longSide * collageSize * Math.min(1, aspectRatio);
  const height = width / aspectRatio;
  const left = slot.centerX * collageSize - width / 2;
  const top = slot.centerY * collageSize - height / 2;
  return { left, top, width, height, rotationDeg: slot.rotationDeg };
}
