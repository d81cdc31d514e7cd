/** `data` is the lasting directory, excluded from system backups. `temp` is a cache that the system may purge. */
export type RootDirectory = 'data' | 'temp';

/** A path under a root directory. Absolute URIs are never stored, because iOS moves the container on update. */
export type FilePath = `${RootDirectory}/${string}`;

export type DirectoryPath = RootDirectory | FilePath;

export interface FileInfo {
  path: FilePath;
  byteCount: number;
  modifiedAtMs: number;
}

export interface RandomAccessReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SequentialWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Every write creates missing parent directories and replaces an existing target. No write is atomic. */
export interface FileStore {
  /** Returns the URI from which image and video components load `path`. The file need not exist. */
  getUri(path: FilePath): string;
  /** Returns `undefined` when no file exists at `path`. */
  getFileInfo(path: FilePath): Promise<FileInfo | undefined>;
  /** Lists files recursively. A missing directory has none. */
  listFiles(directoryPath: DirectoryPath): Promise<FileInfo[]>;
  /** Totals the files recursively, much faster than `listFiles`. A missing directory has 0 bytes. */
  getDirectoryByteCount(directoryPath: DirectoryPath): Promise<number>;
  getAvailableByteCount(): number;
  readText(path: FilePath): Promise<string>;
  /** Writes a string as UTF-8. */
  writeFile(path: FilePath, content: string | Uint8Array): Promise<void>;
  copyFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is missing. */
  deleteDirectory(directoryPath: DirectoryPath): Promise<void>;
  openReader(path: FilePath): Promise<RandomAccessReader>;
  openWriter(path: FilePath): Promise<SequentialWriter>;
}
