import { buildEncodeRequest, type Slide } from '../../src/domain/reel/reelFrames';
import { needsBackdrop } from '../../src/domain/reel/reelMotion';
import type { FilePath } from '../../src/types/adapters/fileStore';
import type { PixelSize } from '../../src/types/adapters/media';
import type { EncodeRequest, FrameLayer } from '../../src/types/adapters/reelEncoder';

const PORTRAIT = { width: 1536, height: 2048 };
const LANDSCAPE = { width: 2048, height: 1536 };

const FILLING_SIZES = Object.entries({ portrait: PORTRAIT, 'odd-width 9:16': { width: 1151, height: 2047 } });
const CONTAINED_SIZES = Object.entries({
  landscape: LANDSCAPE,
  square: { width: 1280, height: 1280 },
  panorama: { width: 2048, height: 410 },
  'tall panorama': { width: 410, height: 2048 },
});

function buildSlide(name: string, photoSize: PixelSize = PORTRAIT, captionPath?: FilePath): Slide {
  const backdropPath: FilePath | undefined = needsBackdrop(photoSize) ? `temp/${name}-backdrop` : undefined;
  return { photoPath: `data/${name}`, photoSize, backdropPath, captionPath };
}

function buildRequest(...slides: Slide[]): EncodeRequest {
  return buildEncodeRequest({ slides, titlePath: 'temp/title' }, 'temp/reel.mp4');
}

/** Four slides cover every combination of zoom and pan direction. */
function buildRepeatedRequest(photoSize: PixelSize, slideCount = 4): EncodeRequest {
  return buildRequest(...Array.from({ length: slideCount }, () => buildSlide('a', photoSize)));
}

function findLayer(request: EncodeRequest, frameIndex: number, path: FilePath): FrameLayer | undefined {
  return request.frames[frameIndex].find((layer) => request.imagePaths[layer.imageIndex] === path);
}

function listLayers(request: EncodeRequest, path: FilePath): FrameLayer[] {
  const layers = request.frames.flat().filter((layer) => request.imagePaths[layer.imageIndex] === path);
  expect(layers).not.toHaveLength(0);
  return layers;
}

function listOpacities(request: EncodeRequest, path: FilePath, frameIndices: number[]): number[] {
  return frameIndices.map((frameIndex) => findLayer(request, frameIndex, path)?.opacity ?? 0);
}

function coversFrame({ x, y, width, height }: FrameLayer): boolean {
  return x <= 0 && y <= 0 && x + width >= 1080 && y + height >= 1920;
}

function isInsideFrame({ x, y, width, height }: FrameLayer): boolean {
  return x >= 0 && y >= 0 && x + width <= 1080 && y + height <= 1920;
}

describe('timing', () => {
  it('requests 1080×1920 at 30 frames a second', () => {
    expect(buildRepeatedRequest(PORTRAIT)).toMatchObject({ width: 1080, height: 1920, framesPerSecond: 30 });
  });

  it.each([
    [2, 150],
    [5, 375],
    [30, 2250],
  ])('gives %i slides %i frames', (slideCount, expectedFrameCount) => {
    expect(buildRepeatedRequest(PORTRAIT, slideCount).frames).toHaveLength(expectedFrameCount);
  });

  it.each([1, 31])('rejects a slide count of %i', (slideCount) => {
    expect(() => buildRepeatedRequest(PORTRAIT, slideCount)).toThrow('must be between 2 and 30');
  });
});

describe('geometry', () => {
  it.each([...FILLING_SIZES, ...CONTAINED_SIZES])('keeps the aspect ratio of a %s photo', (_name, size) => {
    for (const layer of listLayers(buildRepeatedRequest(size), 'data/a')) {
      expect(layer.width / layer.height).toBeCloseTo(size.width / size.height, 6);
    }
  });

  it.each(FILLING_SIZES)('covers every frame with a %s photo', (_name, size) => {
    expect(listLayers(buildRepeatedRequest(size), 'data/a').every(coversFrame)).toBe(true);
  });

  it.each(CONTAINED_SIZES)('never crops a %s photo', (_name, size) => {
    expect(listLayers(buildRepeatedRequest(size), 'data/a').every(isInsideFrame)).toBe(true);
  });

  it.each(CONTAINED_SIZES)('covers every frame with the backdrop of a %s photo', (_name, size) => {
    expect(listLayers(buildRepeatedRequest(size), 'temp/a-backdrop').every(coversFrame)).toBe(true);
  });

  it('alternates zooming in and out', () => {
    const request = buildRequest(buildSlide('a'), buildSlide('b'));

    expect(findLayer(request, 60, 'data/a')!.width).toBeGreaterThan(findLayer(request, 10, 'data/a')!.width);
    expect(findLayer(request, 140, 'data/b')!.width).toBeLessThan(findLayer(request, 90, 'data/b')!.width);
  });
});

describe('fades', () => {
  it('starts and ends on an opaque photo', () => {
    const request = buildRequest(buildSlide('a'), buildSlide('b'));

    expect(listOpacities(request, 'data/a', [0, 149])).toEqual([1, 0]);
    expect(listOpacities(request, 'data/b', [0, 149])).toEqual([0, 1]);
  });

  it('fades a photo in over the previous one, centred on 2.5 s', () => {
    const request = buildRequest(buildSlide('a'), buildSlide('b'));

    expect(listOpacities(request, 'data/a', [67, 75, 83])).toEqual([1, 1, 0]);
    expect(listOpacities(request, 'data/b', [67, 75, 83])).toEqual([0, 0.5, 1]);
  });

  it('fades a photo out under a translucent backdrop', () => {
    const request = buildRequest(buildSlide('a'), buildSlide('b', LANDSCAPE));

    expect(findLayer(request, 82, 'data/a')!.opacity).toBeLessThan(0.2);
  });

  it('shows the title over the first photo only', () => {
    const request = buildRequest(buildSlide('a'), buildSlide('b'));

    expect(listOpacities(request, 'temp/title', [0, 67, 71, 75])).toEqual([1, 1, 0.5, 0]);
  });

  it('fades one caption out before the next fades in', () => {
    const request = buildRequest(buildSlide('a', PORTRAIT, 'temp/first'), buildSlide('b', PORTRAIT, 'temp/second'));

    expect(listOpacities(request, 'temp/first', [0, 71, 75, 79, 149])).toEqual([1, 0.5, 0, 0, 0]);
    expect(listOpacities(request, 'temp/second', [0, 71, 75, 79, 149])).toEqual([0, 0, 0, 0.5, 1]);
  });

  it('keeps a caption opaque across the slides that share it', () => {
    const request = buildRequest(buildSlide('a', PORTRAIT, 'temp/shared'), buildSlide('b', PORTRAIT, 'temp/shared'));

    expect(listOpacities(request, 'temp/shared', [71, 75, 79])).toEqual([1, 1, 1]);
  });
});
