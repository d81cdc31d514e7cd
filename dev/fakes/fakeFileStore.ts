import { sumByteCounts } from '../../src/domain/byteCounts';
import type { DirectoryPath, FileInfo, FilePath, FileStore } from '../../src/types/adapters/fileStore';

interface FakeFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

export interface FakeFileStore extends FileStore {
  entries: Map<FilePath, FakeFile>;
  containerUri: string;
  availableByteCount: number;
}

export function createFakeFileStore(): FakeFileStore {
  const entries = new Map<FilePath, FakeFile>();

  function requireFile(path: FilePath): FakeFile {
    const file = entries.get(path);
    if (!file) {
      throw new Error(`No file exists at path ${path}`);
    }
    return file;
  }

  function storeBytes(path: FilePath, bytes: Uint8Array): void {
    entries.set(path, { bytes, modifiedAtMs: Date.now() });
  }

  function appendBytes(path: FilePath, bytes: Uint8Array): void {
    const existingBytes = requireFile(path).bytes;
    const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    combinedBytes.set(existingBytes);
    combinedBytes.set(bytes, existingBytes.length);
    storeBytes(path, combinedBytes);
  }

  function describeFile(path: FilePath): FileInfo {
    const { bytes, modifiedAtMs } = requireFile(path);
    return { path, byteCount: bytes.length, modifiedAtMs };
  }

  function listPaths(directoryPath: DirectoryPath): FilePath[] {
    return [...entries.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const files: FakeFileStore = {
    entries,
    containerUri: 'file:///container',
    availableByteCount: 64_000_000_000,
    getUri: (path) => `${files.containerUri}/${path}`,
    getAvailableByteCount: () => files.availableByteCount,
    getFileInfo: async (path) => (entries.has(path) ? describeFile(path) : undefined),
    listFiles: async (directoryPath) => listPaths(directoryPath).map(describeFile),
    getDirectoryByteCount: async (directoryPath) => sumByteCounts(listPaths(directoryPath).map(describeFile)),
    readText: async (path) => new TextDecoder().decode(requireFile(path).bytes),
    writeFile: async (path, content) =>
      storeBytes(path, typeof content === 'string' ? new TextEncoder().encode(content) : content),
    copyFile: async (sourcePath, targetPath) => storeBytes(targetPath, requireFile(sourcePath).bytes),
    async moveFile(sourcePath, targetPath) {
      entries.set(targetPath, requireFile(sourcePath));
      entries.delete(sourcePath);
    },
    async deleteFile(path) {
      entries.delete(path);
    },
    async deleteDirectory(directoryPath) {
      listPaths(directoryPath).forEach((path) => entries.delete(path));
    },
    async openReader(path) {
      const { bytes } = requireFile(path);
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(path) {
      storeBytes(path, new Uint8Array());
      return { writeBytes: async (bytes) => appendBytes(path, bytes), close: async () => {} };
    },
  };
  return files;
}
