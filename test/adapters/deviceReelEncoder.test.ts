import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import { reelEncoderModule } from '../../modules/reel-encoder';
import { createDeviceReelEncoder } from '../../src/adapters/deviceReelEncoder';
import { EncodeError, type EncodeRequest } from '../../src/types/adapters/reelEncoder';
import { mockAppState, setAppState } from '../support/appState';

jest.mock('../../modules/reel-encoder', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return { reelEncoderModule: Object.assign(new EventEmitter(), { encodeReel: jest.fn(), cancelEncoding: jest.fn() }) };
});

const nativeModule = jest.mocked(reelEncoderModule);

const REQUEST: EncodeRequest = {
  width: 1080,
  height: 1920,
  framesPerSecond: 30,
  imagePaths: ['data/photos/a.jpg', 'temp/caption.png'],
  frames: [[{ imageIndex: 1, x: -0.5, y: 2.25, width: 1081, height: 400, opacity: 0.75 }]],
  outputPath: 'temp/reel.mp4',
};

function createHarness() {
  const files = createFakeFileStore();
  const controller = new AbortController();
  const onProgress = jest.fn();
  const encoder = createDeviceReelEncoder(files);
  const encodeReel = () => encoder.encodeReel(REQUEST, { onProgress, signal: controller.signal });
  return { files, controller, onProgress, encodeReel };
}

function buildNativeError(code: string): Error {
  return Object.assign(new Error('Native call rejected'), { code });
}

function failOnceInBackground(nativeCode: string): void {
  nativeModule.encodeReel.mockImplementationOnce(async () => {
    setAppState('background');
    throw buildNativeError(nativeCode);
  });
}

function flushMicrotasks(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  nativeModule.encodeReel.mockReset();
  nativeModule.cancelEncoding.mockReset();
  mockAppState();
});

describe('encoding', () => {
  it('sends the frame list with file URIs and a bit rate', async () => {
    await createHarness().encodeReel();

    expect(JSON.parse(nativeModule.encodeReel.mock.calls[0]![0])).toEqual({
      width: 1080,
      height: 1920,
      framesPerSecond: 30,
      bitsPerSecond: 8_000_000,
      imageUris: ['file:///container/data/photos/a.jpg', 'file:///container/temp/caption.png'],
      frames: [[{ imageIndex: 1, x: -0.5, y: 2.25, width: 1081, height: 400, opacity: 0.75 }]],
      outputUri: 'file:///container/temp/reel.mp4',
    });
  });

  it('reports progress events only until the call settles', async () => {
    const { encodeReel, onProgress } = createHarness();
    nativeModule.encodeReel.mockImplementation(async () => nativeModule.emit('onProgress', { fraction: 0.4 }));

    await encodeReel();
    nativeModule.emit('onProgress', { fraction: 0.9 });

    expect(onProgress.mock.calls).toEqual([[0.4]]);
  });

  it.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_INSUFFICIENT_STORAGE', 'insufficientStorage'],
    ['ERR_UNREADABLE_IMAGE', 'unreadableImage'],
    ['ERR_ENCODING_FAILED', 'encodingFailed'],
    ['ERR_UNEXPECTED', 'encodingFailed'],
  ])('maps %s to an EncodeError with code %s', async (nativeCode, expectedCode) => {
    nativeModule.encodeReel.mockRejectedValue(buildNativeError(nativeCode));

    const result = createHarness().encodeReel();

    await expect(result).rejects.toBeInstanceOf(EncodeError);
    await expect(result).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('cancellation', () => {
  it('does not call the module when the signal is already aborted', async () => {
    const { encodeReel, controller } = createHarness();
    controller.abort();

    await expect(encodeReel()).rejects.toMatchObject({ code: 'cancelled' });
    expect(nativeModule.encodeReel).not.toHaveBeenCalled();
  });

  it('cancels the native call when the signal aborts', async () => {
    const { encodeReel, controller } = createHarness();
    nativeModule.encodeReel.mockImplementation(async () => {
      controller.abort();
      throw buildNativeError('ERR_CANCELLED');
    });

    await expect(encodeReel()).rejects.toMatchObject({ code: 'cancelled' });
    expect(nativeModule.cancelEncoding).toHaveBeenCalledTimes(1);
  });

  it('deletes a file that the module finished after the abort', async () => {
    const { encodeReel, controller, files } = createHarness();
    nativeModule.encodeReel.mockImplementation(async () => {
      controller.abort();
      await files.writeFile('temp/reel.mp4', 'video');
    });

    await expect(encodeReel()).rejects.toMatchObject({ code: 'cancelled' });
    expect(await files.listFiles('temp')).toEqual([]);
  });

  it('ignores an abort after the call has settled', async () => {
    const { encodeReel, controller } = createHarness();

    await encodeReel();
    controller.abort();

    expect(nativeModule.cancelEncoding).not.toHaveBeenCalled();
  });
});

describe('a failure in the background', () => {
  it('restarts once the app is active again', async () => {
    failOnceInBackground('ERR_ENCODING_FAILED');
    const result = createHarness().encodeReel();
    await flushMicrotasks();
    expect(nativeModule.encodeReel).toHaveBeenCalledTimes(1);

    setAppState('active');
    await result;

    expect(nativeModule.encodeReel).toHaveBeenCalledTimes(2);
  });

  it('rejects when the restart fails in the foreground', async () => {
    failOnceInBackground('ERR_ENCODING_FAILED');
    nativeModule.encodeReel.mockRejectedValueOnce(buildNativeError('ERR_ENCODING_FAILED'));
    const result = createHarness().encodeReel();
    await flushMicrotasks();

    setAppState('active');

    await expect(result).rejects.toMatchObject({ code: 'encodingFailed' });
  });

  it('can be cancelled before the restart', async () => {
    const { encodeReel, controller } = createHarness();
    failOnceInBackground('ERR_ENCODING_FAILED');
    const result = encodeReel();
    await flushMicrotasks();

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('does not restart when storage is full', async () => {
    failOnceInBackground('ERR_INSUFFICIENT_STORAGE');

    await expect(createHarness().encodeReel()).rejects.toMatchObject({ code: 'insufficientStorage' });
  });
});
