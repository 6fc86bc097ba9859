import {strToU8, zipSync} from 'fflate';

import {
  createArchiveBytes,
  createLibraryContext,
  editArchive,
  editArchiveData,
  readLibraryContent,
  restoreArchiveBytes,
  type ArchiveFiles,
} from '../../../test/support/backupBuilders';
import {createTestContext} from '../../../test/support/createTestContext';

function prefixPaths(files: ArchiveFiles, getPath: (path: string) => string): ArchiveFiles {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [getPath(path), bytes]));
}

const INVALID_ARCHIVES: [string, (bytes: Uint8Array) => Uint8Array, RegExp][] = [
  ['a truncated ZIP', bytes => bytes.slice(0, bytes.length - 100), /cut short/],
  ['a file that is no ZIP', () => strToU8('{"formatVersion": 1}'), /isn’t a complete ZIP/],
  ['another app’s ZIP', () => zipSync({'notes.txt': strToU8('x')}), /isn’t a Redoleaf backup/],
  [
    'another app’s data file',
    bytes => editArchiveData(bytes, () => ({books: []})),
    /isn’t a Redoleaf backup/,
  ],
  [
    'a data file that is not JSON',
    bytes => editArchive(bytes, files => ({...files, 'redoleaf-data.json': strToU8('{"a')})),
    /not valid JSON/,
  ],
  [
    'a newer format version',
    bytes => editArchiveData(bytes, ({format}) => ({format, formatVersion: 2})),
    /newer version/,
  ],
  [
    'an image missing from the archive',
    bytes =>
      editArchive(bytes, files =>
        Object.fromEntries(Object.entries(files).filter(([path]) => !path.endsWith('.png'))),
      ),
    /1 image is missing/,
  ],
  [
    'an image path outside the archive',
    bytes =>
      editArchiveData(bytes, backup => ({
        ...backup,
        questions: backup.questions.map(question => ({
          ...question,
          imageUri: 'images/../../a.jpg',
        })),
      })),
    /questions\[0\]\.imageUri .*outside/,
  ],
  [
    'an entry outside the archive',
    bytes => editArchive(bytes, files => ({...files, '../a.jpg': strToU8('x')})),
    /points outside/,
  ],
  [
    'two backups in one ZIP',
    bytes => editArchive(bytes, files => ({...files, ...prefixPaths(files, path => `b/${path}`)})),
    /several backups/,
  ],
  [
    'a note without its subject',
    bytes => editArchiveData(bytes, backup => ({...backup, subjects: []})),
    /a note has no subject/,
  ],
  [
    'a question without its note',
    bytes => editArchiveData(bytes, backup => ({...backup, notes: []})),
    /a question has no note/,
  ],
  [
    'a repeated id',
    bytes =>
      editArchiveData(bytes, backup => ({...backup, notes: [...backup.notes, ...backup.notes]})),
    /two of its notes have the same id/,
  ],
  [
    'a multiple-choice question without options',
    bytes => editArchiveData(bytes, backup => ({...backup, choiceOptions: []})),
    /questions\[1\]\.options/,
  ],
];

test.each(INVALID_ARCHIVES)(
  '%s is refused with its cause and changes nothing',
  async (_name, corruptArchive, expectedMessage) => {
    const bytes = corruptArchive(await createArchiveBytes(await createLibraryContext()));
    const context = await createLibraryContext();
    const expectedContent = await readLibraryContent(context);

    await expect(restoreArchiveBytes(context, bytes)).rejects.toThrow(expectedMessage);

    expect(await readLibraryContent(context)).toEqual(expectedContent);
  },
);

test('a backup larger than the free space is refused before it is extracted', async () => {
  const bytes = await createArchiveBytes(await createLibraryContext());
  const context = await createTestContext();
  jest.spyOn(context.fileStorage, 'getFreeByteCount').mockResolvedValue(100);
  const extractArchive = jest.spyOn(context.zipArchiver, 'extractArchive');

  await expect(restoreArchiveBytes(context, bytes)).rejects.toThrow(/needs 1 MB/);

  expect(extractArchive).not.toHaveBeenCalled();
});

const EQUIVALENT_ARCHIVES: [string, (files: ArchiveFiles) => ArchiveFiles][] = [
  [
    'that macOS zipped again',
    files => ({
      ...prefixPaths(files, path => `My backup/${path}`),
      'My backup/.DS_Store': strToU8('x'),
      '__MACOSX/My backup/._redoleaf-data.json': strToU8('x'),
    }),
  ],
  [
    'whose data file has a byte order mark',
    files => ({
      ...files,
      'redoleaf-data.json': Uint8Array.of(0xef, 0xbb, 0xbf, ...files['redoleaf-data.json']!),
    }),
  ],
];

test.each(EQUIVALENT_ARCHIVES)('a backup %s restores', async (_name, editFiles) => {
  const source = await createLibraryContext();
  const target = await createTestContext();

  await restoreArchiveBytes(target, editArchive(await createArchiveBytes(source), editFiles));

  expect(await readLibraryContent(target)).toEqual(await readLibraryContent(source));
});
