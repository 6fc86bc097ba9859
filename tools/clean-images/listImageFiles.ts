import {readdirSync} from 'node:fs';
import path from 'node:path';

export const LABELS_SUFFIX = '.labels.png';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp|gif|bmp|hei[cf])$/i;

/** Returns the sorted paths, relative to `directory`, of all images under it but label files. */
export function listImageFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(filePath => IMAGE_EXTENSION.test(filePath) && !filePath.endsWith(LABELS_SUFFIX))
    .sort();
}

export function replaceExtension(filePath: string, suffix: string): string {
  return filePath.slice(0, -path.extname(filePath).length) + suffix;
}
