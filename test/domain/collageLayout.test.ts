import { getPrintLayout } from '../../src/domain/poster/collageLayout';

it.each([1, 2, 3, 4])('keeps %i square prints inside the collage', (photoCount) => {
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    const { left, top, width, height } = getPrintLayout({ width: 100, height: 100 }, photoIndex, photoCount, 500);

    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(500);
  }
});

it.each([
  ['a portrait', { width: 1536, height: 2048 }, 0.75],
  ['a landscape photo', { width: 2048, height: 1536 }, 1.333],
  ['a panorama', { width: 2048, height: 400 }, 1.333],
])('gives %s of %j a print with the aspect ratio %d', (_name, photoSize, expectedAspectRatio) => {
  const { width, height } = getPrintLayout(photoSize, 0, 1, 500);

  expect(width / height).toBeCloseTo(expectedAspectRatio);
});
