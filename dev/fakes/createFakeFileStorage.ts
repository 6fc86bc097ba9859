import {strFromU8, strToU8} from 'fflate';

import type {FileStorage} from '../../src/platform/FileStorage';
import {decodeBase64, encodeBase64} from './base64';
import type {DeviceState} from './DeviceState';

export type StorageEntry = Uint8Array | 'directory';

export interface FilePersistence {
  initialEntries: [path: string, entry: StorageEntry][];
  saveEntry(path: string, entry: StorageEntry): Promise<void>;
  deleteEntries(paths: string[]): Promise<void>;
  /** `bytes` is undefined for a missing file. */
  createUri(bytes: Uint8Array | undefined): string;
}

export interface FakeFileStorage extends FileStorage {
  readBytes(path: string): Uint8Array;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  hasPath(path: string): boolean;
  /** Returns the sorted absolute paths of all files below `directory`, at any depth. */
  listFilePaths(directory: string): string[];
}

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A file system in memory that rejects whatever either Android or iOS rejects. */
export function createFakeFileStorage(
  device: DeviceState,
  persistence?: FilePersistence,
): FakeFileStorage {
  const entries = new Map<string, StorageEntry>([
    [DATA_DIRECTORY, 'directory'],
    [CACHE_DIRECTORY, 'directory'],
    ...(persistence?.initialEntries ?? []),
  ]);

  function findBytes(path: string) {
    const entry = entries.get(path);
    return entry === 'directory' ? undefined : entry;
  }

  function listDescendants(directory: string) {
    return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  function assertDirectory(path: string) {
    if (entries.get(path) !== 'directory') {
      throw new Error(`ENOENT: no such directory: ${path}`);
    }
  }

  function assertNewPath(path: string) {
    assertDirectory(getParentPath(path));
    if (entries.has(path)) {
      throw new Error(`EEXIST: path already exists: ${path}`);
    }
  }

  function readBytes(path: string) {
    const bytes = findBytes(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  async function storeEntry(path: string, entry: StorageEntry) {
    const byteCount = entry === 'directory' ? 0 : entry.length;
    device.freeByteCount -= byteCount - (findBytes(path)?.length ?? 0);
    entries.set(path, entry);
    await persistence?.saveEntry(path, entry);
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    assertDirectory(getParentPath(path));
    if (entries.get(path) === 'directory') {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    if (device.isDiskFull || bytes.length > device.freeByteCount) {
      throw new Error(`ENOSPC (No space left on device): ${path}`);
    }
    await storeEntry(path, bytes);
  }

  async function deletePath(path: string) {
    const paths = entries.get(path) === 'directory' ? [path, ...listDescendants(path)] : [path];
    for (const deletedPath of paths) {
      device.freeByteCount += findBytes(deletedPath)?.length ?? 0;
      entries.delete(deletedPath);
    }
    await persistence?.deleteEntries(paths);
  }

  async function createDirectory(path: string) {
    if (!path.startsWith(DATA_DIRECTORY) && !path.startsWith(CACHE_DIRECTORY)) {
      throw new Error(`EACCES: path is outside the app's directories: ${path}`);
    }
    if (entries.get(path) !== 'directory') {
      await createDirectory(getParentPath(path));
      if (findBytes(path)) {
        throw new Error(`EEXIST: path is a file: ${path}`);
      }
      await storeEntry(path, 'directory');
    }
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    readBytes,
    writeBytes,
    deletePath,
    createDirectory,
    hasPath: path => entries.has(path),
    listFilePaths: directory => listDescendants(directory).filter(findBytes).sort(),
    getFileUri: path => persistence?.createUri(findBytes(path)) ?? `file://${path}`,
    readBase64: async path => encodeBase64(readBytes(path)),
    writeBase64: async (path, base64) => writeBytes(path, decodeBase64(base64)),
    readText: async path => strFromU8(readBytes(path)),
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    async copyFile(sourcePath, targetPath) {
      assertNewPath(targetPath);
      await writeBytes(targetPath, readBytes(sourcePath));
    },
    async moveFile(sourcePath, targetPath) {
      assertNewPath(targetPath);
      await storeEntry(targetPath, readBytes(sourcePath));
      await deletePath(sourcePath);
    },
    async listDirectory(directory) {
      assertDirectory(directory);
      return [...entries.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },
    getFreeByteCount: async () => (device.isDiskFull ? 0 : device.freeByteCount),
  };
}

/** Writes `bytes` under a new name in the cache directory, as a native picker or printer does. */
export async function writeCacheFile(
  fileStorage: FakeFileStorage,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${fileStorage.cacheDirectory}/${Math.random().toString(36).slice(2)}.${extension}`;
  await fileStorage.writeBytes(path, bytes);
  return path;
}
