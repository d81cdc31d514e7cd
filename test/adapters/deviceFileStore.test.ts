import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceDocumentPicker } from '../../src/adapters/deviceDocumentPicker';
import { createDeviceFileStore } from '../../src/adapters/deviceFileStore';
import { clearFileSystem, getInfoAsync, writeNativeFile } from './legacyFileSystemMock';

const mockExcludeDirectory = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => ({ BackupExclusion: { excludeDirectory: mockExcludeDirectory } })[name],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./legacyFileSystemMock'));

const files = createDeviceFileStore();

beforeEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
});

describe('file locations', () => {
  it.each([
    ['data/photos/a.jpg', 'file:///mock/document/data/photos/a.jpg'],
    ['temp/a.zip', 'file:///mock/cache/temp/a.zip'],
    ['temp/Zoë #1 100%.jpg', 'file:///mock/cache/temp/Zo%C3%AB%20%231%20100%25.jpg'],
  ] as const)('resolves %s to %s', (path, expectedUri) => {
    expect(files.getUri(path)).toBe(expectedUri);
  });

  it.each(['data/../a.txt', 'data/./a.txt', 'data/'] as const)('rejects a write to %s', async (path) => {
    await expect(files.writeFile(path, 'text')).rejects.toThrow('path must not contain');
  });

  it('excludes the data directory from backups on iOS only', async () => {
    await files.writeFile('data/photos/a.jpg', 'photo');

    expect(mockExcludeDirectory.mock.calls).toEqual(
      Platform.select({ ios: [['file:///mock/document/data']], android: [] }),
    );
  });

  it('excludes the data directory again after it was deleted', async () => {
    await files.writeFile('data/a.jpg', 'photo');
    await files.deleteDirectory('data');
    await files.writeFile('temp/b.jpg', 'photo');

    await files.moveFile('temp/b.jpg', 'data/b.jpg');

    expect(mockExcludeDirectory).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
  });
});

describe('writing', () => {
  it('creates missing parent directories', async () => {
    await files.writeFile('data/a/b/c.json', 'Łucja');

    expect(await files.readText('data/a/b/c.json')).toBe('Łucja');
  });

  it.each(['copyFile', 'moveFile'] as const)('%s replaces an existing target', async (methodName) => {
    await files.writeFile('temp/source', 'new');
    await files.writeFile('data/target', 'old');

    await files[methodName]('temp/source', 'data/target');

    expect(await files.readText('data/target')).toBe('new');
  });

  it.each([
    ['copyFile', 1],
    ['moveFile', 0],
  ] as const)('%s leaves %i source files', async (methodName, expectedCount) => {
    await files.writeFile('temp/source', 'text');

    await files[methodName]('temp/source', 'data/photos/target');

    expect(await files.listFiles('temp')).toHaveLength(expectedCount);
  });

  it('replaces a longer file with the chunks given to a writer', async () => {
    await files.writeFile('temp/a.zip', 'previous content');

    const writer = await files.openWriter('temp/a.zip');
    await writer.writeBytes(Uint8Array.of(97, 98));
    await writer.writeBytes(Uint8Array.of(99));
    await writer.close();

    expect(await files.readText('temp/a.zip')).toBe('abc');
  });
});

describe('reading', () => {
  it('reads ranges in any order, stopping at the end of the file', async () => {
    await files.writeFile('temp/a.zip', Uint8Array.of(10, 11, 12, 13));

    const reader = await files.openReader('temp/a.zip');

    expect(reader.byteCount).toBe(4);
    expect([...(await reader.readBytes(2, 100))]).toEqual([12, 13]);
    expect([...(await reader.readBytes(0, 1))]).toEqual([10]);
  });

  it('reports the size in bytes and the modification time in milliseconds', async () => {
    const nativeInfo = { exists: true, isDirectory: false, uri: '', size: 5, modificationTime: 1799496000.25 } as const;
    getInfoAsync.mockResolvedValueOnce(nativeInfo);

    expect(await files.getFileInfo('data/a')).toEqual({ path: 'data/a', byteCount: 5, modifiedAtMs: 1799496000250 });
  });

  it.each(['data/missing.jpg', 'data/photos'] as const)('has no file info for %s', async (path) => {
    await files.writeFile('data/photos/a.jpg', 'photo');

    expect(await files.getFileInfo(path)).toBeUndefined();
  });

  it('reports the available disk space', () => {
    expect(files.getAvailableByteCount()).toBe(500_000_000);
  });
});

describe('listing', () => {
  it('lists nested files by their paths', async () => {
    await files.writeFile('data/media/photos/a b.jpg', 'photo');
    await files.writeFile('data/snapshot.json', '{}');

    expect(await files.listFiles('data')).toMatchObject([
      { path: 'data/media/photos/a b.jpg', byteCount: 5 },
      { path: 'data/snapshot.json', byteCount: 2 },
    ]);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await files.listFiles('data/missing')).toEqual([]);
  });

  describe('a directory of 150 files', () => {
    beforeEach(() => Promise.all(Array.from({ length: 150 }, (_, index) => files.writeFile(`data/${index}.jpg`, ''))));

    it('lists every file', async () => {
      expect(await files.listFiles('data')).toHaveLength(150);
    });

    it('waits for the native module after 64 files', async () => {
      getInfoAsync.mockReturnValueOnce(new Promise(() => {}));

      void files.listFiles('data');
      await jest.advanceTimersByTimeAsync(0);

      expect(getInfoAsync).toHaveBeenCalledTimes(64);
    });
  });
});

describe('measuring a directory', () => {
  it('totals the files in it and in its subdirectories', async () => {
    await files.writeFile('data/media/a.jpg', new Uint8Array(5));
    await files.writeFile('data/media/thumbnails/a.jpg', new Uint8Array(20));
    await files.writeFile('data/snapshot.json', new Uint8Array(100));

    expect(await files.getDirectoryByteCount('data/media')).toBe(25);
  });

  it('reports 0 bytes for a missing directory', async () => {
    expect(await files.getDirectoryByteCount('data/missing')).toBe(0);
  });
});

describe('deleting', () => {
  it.each([
    ['deleteFile', 'data/photos/a.jpg', 0],
    ['deleteFile', 'data/photos', 1],
    ['deleteFile', 'data/missing', 1],
    ['deleteDirectory', 'data', 0],
    ['deleteDirectory', 'data/missing', 1],
  ] as const)('%s(%s) leaves %i files', async (methodName, path, expectedCount) => {
    await files.writeFile('data/photos/a.jpg', 'photo');

    await files[methodName](path as `data/${string}`);

    expect(await files.listFiles('data')).toHaveLength(expectedCount);
  });
});

describe('document picker', () => {
  const picker = createDeviceDocumentPicker(files);
  const documentUri = Platform.OS === 'ios' ? 'file:///tmp/Inbox/backup.zip' : 'content://downloads/document/msf%3A7';

  beforeEach(() => {
    const asset = { uri: writeNativeFile(documentUri, 'archive'), name: 'backup.zip', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  });

  it('returns a copy under temp', async () => {
    expect(await picker.pickDocument()).toBe('temp/picked/uuid');
    expect(await files.readText('temp/picked/uuid')).toBe('archive');
  });

  it("keeps the source only on Android, where it is the user's own file", async () => {
    await picker.pickDocument();

    expect(new File(documentUri).exists).toBe(Platform.select({ ios: false, android: true }));
  });

  it("disables the library's main-thread copy", async () => {
    await picker.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
  });

  it('deletes the partial copy when the disk fills up', async () => {
    jest.spyOn(File.prototype, Platform.OS === 'ios' ? 'move' : 'copy').mockImplementationOnce(async (target) => {
      writeNativeFile(target.uri, 'arch');
      throw new Error('ENOSPC');
    });

    await expect(picker.pickDocument()).rejects.toThrow('ENOSPC');
    expect(await files.listFiles('temp')).toEqual([]);
  });

  it('returns undefined when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickDocument()).toBeUndefined();
  });
});
