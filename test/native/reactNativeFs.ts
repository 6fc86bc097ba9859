/** Stands in for @dr.pogodin/react-native-fs, on a temporary directory of the real file system. */
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const ROOT_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'redoleaf-'));

export const CachesDirectoryPath = join(ROOT_DIRECTORY, 'Caches');
export const DocumentDirectoryPath = join(ROOT_DIRECTORY, 'Documents');
export const LibraryDirectoryPath = join(ROOT_DIRECTORY, 'Library');

beforeEach(() => {
  for (const directory of [CachesDirectoryPath, DocumentDirectoryPath, LibraryDirectoryPath]) {
    fs.mkdirSync(directory, {recursive: true});
  }
});
afterEach(() => fs.rmSync(ROOT_DIRECTORY, {recursive: true}));

export const {copyFile, readFile, rename: moveFile, writeFile} = fs.promises;

export const pickFile = jest.fn();

export async function exists(path: string): Promise<boolean> {
  return fs.existsSync(path);
}

export async function mkdir(path: string): Promise<void> {
  await fs.promises.mkdir(path, {recursive: true});
}

/** Like the library's, it is recursive and rejects for a missing path. */
export function unlink(path: string): Promise<void> {
  return fs.promises.rm(path, {recursive: true});
}
