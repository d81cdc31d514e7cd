import { findMomentPhotos } from '../../src/domain/reel/reelScopes';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { renderReel } from '../../src/services/reelRendering';
import { deleteReel, rebuildReel, saveReel } from '../../src/services/reels';
import type { RenderOptions } from '../../src/services/reelSlideshow';
import type { DirectoryPath } from '../../src/types/adapters/fileStore';
import type { ReelOverlay } from '../../src/types/reelOverlay';
import { createTestDependencies, readStoredJournal, type TestDependencies } from '../support/device';
import { buildReelContent } from '../support/reelContent';

let dependencies: TestDependencies;
let capturedOverlays: ReelOverlay[];

beforeEach(async () => {
  dependencies = await createTestDependencies(buildReelContent());
  capturedOverlays = [];
});

function buildOptions(overrides: Partial<RenderOptions> = {}): RenderOptions {
  return {
    formatter: createDateFormatter(dependencies.system.locale, 2027),
    signal: new AbortController().signal,
    onProgress: () => {},
    captureOverlay(overlay, targetPath) {
      capturedOverlays.push(overlay);
      return dependencies.files.writeFile(targetPath, 'png');
    },
    ...overrides,
  };
}

function renderPhotos({ photoIds = ['a', 'b', 'c', 'd', 'e'], showCaptions = true, options = buildOptions() } = {}) {
  const photos = findMomentPhotos(dependencies.journalStore.getState().journal.months, photoIds);
  return renderReel(dependencies, { title: 'With Sam', showCaptions, photos }, options);
}

async function renderAndSaveReel() {
  return saveReel(dependencies, await renderPhotos(), { scope: 'person', scopeRef: 'sam' });
}

async function listPaths(directoryPath: DirectoryPath) {
  return (await dependencies.files.listFiles(directoryPath)).map((file) => file.path);
}

describe('renderReel', () => {
  it('captures the title and one caption for each moment', async () => {
    await renderPhotos({ photoIds: ['a', 'b', 'c'] });

    expect(capturedOverlays).toEqual([
      { kind: 'title', title: 'With Sam', period: 'Dec 20 – Dec 28, 2026' },
      { kind: 'scrim' },
      { kind: 'caption', date: 'December 20, 2026', placeName: 'Cascais' },
      { kind: 'caption', date: 'December 28, 2026' },
    ]);
  });

  it('shows no date or place when captions are off', async () => {
    await renderPhotos({ showCaptions: false });

    expect(capturedOverlays).toEqual([{ kind: 'title', title: 'With Sam' }]);
  });

  it('leaves only the video under temp', async () => {
    const { path } = await renderPhotos();

    expect(await listPaths('temp')).toEqual([path]);
  });

  it('reports progress across preparation and encoding', async () => {
    const percentages: number[] = [];
    const options = buildOptions({ onProgress: (fraction) => percentages.push(Math.round(fraction * 100)) });

    await renderPhotos({ photoIds: ['a', 'b'], options });

    expect(percentages).toEqual([10, 20, 60, 100]);
  });

  it('rejects when only one photo has a file', async () => {
    await dependencies.files.deleteFile('data/media/photos/a.jpg');

    await expect(renderPhotos({ photoIds: ['a', 'b'] })).rejects.toMatchObject({ title: 'Not enough photos' });
  });

  it('rejects before encoding when storage is low', async () => {
    dependencies.files.availableByteCount = 2_500_000;

    await expect(renderPhotos()).rejects.toThrow('Free up about 30 MB on your phone, then try again.');
    expect(dependencies.reelEncoder.requests).toEqual([]);
  });

  it('reports storage that fills up during encoding', async () => {
    dependencies.reelEncoder.errorCode = 'insufficientStorage';

    await expect(renderPhotos()).rejects.toMatchObject({ title: 'Not enough space' });
  });

  it('reports a photo that cannot be decoded', async () => {
    jest.spyOn(dependencies.imageResizer, 'resizeToJpeg').mockRejectedValue(new Error('Decoding failed'));

    await expect(renderPhotos()).rejects.toThrow('One of the photos couldn’t be opened.');
  });

  it('leaves no file when the encoder fails', async () => {
    dependencies.reelEncoder.errorCode = 'encodingFailed';

    await expect(renderPhotos()).rejects.toMatchObject({ code: 'encodingFailed' });
    expect(await listPaths('temp')).toEqual([]);
  });

  it('does not start encoding after a cancellation', async () => {
    const controller = new AbortController();
    const options = buildOptions({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(renderPhotos({ options })).rejects.toMatchObject({ code: 'cancelled' });
    expect(dependencies.reelEncoder.requests).toEqual([]);
  });
});

describe('saveReel', () => {
  it('stores the record and the video', async () => {
    const { fileUri } = await renderAndSaveReel();

    expect((await readStoredJournal(dependencies)).reels).toMatchObject([
      { scope: 'person', scopeRef: 'sam', title: 'With Sam', photoIds: ['a', 'b', 'c', 'd', 'e'], durationSec: 12.5 },
    ]);
    expect(await dependencies.files.readText(`data/media/${fileUri}`)).toBe('mp4 with 375 frames');
  });

  it('leaves no video in app storage when the commit fails', async () => {
    jest.spyOn(dependencies.storage, 'multiSet').mockRejectedValue(new Error('Write failed'));

    await expect(renderAndSaveReel()).rejects.toThrow('Write failed');
    expect(await listPaths('data/media/reels')).toEqual([]);
  });
});

describe('rebuildReel', () => {
  it('replaces the record with one that omits a photo without a file', async () => {
    const reel = await renderAndSaveReel();
    await dependencies.files.deleteFile('data/media/photos/c.jpg');

    await rebuildReel(dependencies, reel, buildOptions());

    expect((await readStoredJournal(dependencies)).reels).toMatchObject([
      { id: reel.id, createdAt: reel.createdAt, title: 'With Sam', photoIds: ['a', 'b', 'd', 'e'], durationSec: 10 },
    ]);
  });
});

describe('deleteReel', () => {
  it('removes the record and its video', async () => {
    await deleteReel(dependencies, await renderAndSaveReel());

    expect((await readStoredJournal(dependencies)).reels).toEqual([]);
    expect(await listPaths('data/media/reels')).toEqual([]);
  });

  it('keeps the photos', async () => {
    await deleteReel(dependencies, await renderAndSaveReel());

    expect(await listPaths('data/media/photos')).toHaveLength(5);
  });
});
