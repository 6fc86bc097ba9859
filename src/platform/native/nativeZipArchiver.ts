import {listContents, NO_COMPRESSION, unzip, zip} from 'react-native-zip-archive';
import type {ZipArchiver} from '../ZipArchiver';

export const nativeZipArchiver: ZipArchiver = {
  async createArchive(sourceDirectory, archivePath) {
    // The contents are almost entirely JPEG files, which do not compress.
    await zip(sourceDirectory, archivePath, NO_COMPRESSION);
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({path: entry.path, byteCount: entry.size}));
  },

  async extractArchive(archivePath, targetDirectory) {
    await unzip(archivePath, targetDirectory);
  },
};
