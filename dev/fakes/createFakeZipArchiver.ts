import {unzipSync, zipSync} from 'fflate';

import type {ZipArchiver, ZipEntry} from '../../src/platform/ZipArchiver';
import {getParentPath, type FakeFileStorage} from './createFakeFileStorage';

function isFileEntry({name}: {name: string}): boolean {
  return !name.endsWith('/');
}

export function createFakeZipArchiver(fileStorage: FakeFileStorage): ZipArchiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      if (fileStorage.hasPath(archivePath)) {
        throw new Error(`EEXIST: archivePath already exists: ${archivePath}`);
      }
      const files = fileStorage
        .listFilePaths(sourceDirectory)
        .map(path => [path.slice(sourceDirectory.length + 1), fileStorage.readBytes(path)]);
      await fileStorage.writeBytes(archivePath, zipSync(Object.fromEntries(files), {level: 0}));
    },

    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(fileStorage.readBytes(archivePath), {
        filter(entry) {
          if (isFileEntry(entry)) {
            entries.push({path: entry.name, byteCount: entry.originalSize});
          }
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, targetDirectory) {
      const files = unzipSync(fileStorage.readBytes(archivePath), {filter: isFileEntry});
      for (const [entryPath, bytes] of Object.entries(files)) {
        if (entryPath.split('/').includes('..')) {
          throw new Error(`ZIP entry is outside targetDirectory: ${entryPath}`);
        }
        const path = `${targetDirectory}/${entryPath}`;
        await fileStorage.createDirectory(getParentPath(path));
        await fileStorage.writeBytes(path, bytes);
      }
    },
  };
}
