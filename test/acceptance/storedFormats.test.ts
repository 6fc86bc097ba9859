import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {SqlJsStatic} from 'sql.js';

import {createFakeDatabase} from '../../dev/fakes/createFakeDatabase';
import {selectBackupTables} from '../../src/database/backupRepository';
import {openDatabase} from '../../src/database/openDatabase';
import {readLibraryContent, restoreArchiveBytes} from '../support/backupBuilders';
import {createTestAdapters} from '../support/createTestAdapters';
import {createTestContext} from '../support/createTestContext';

// A global set by environment.js.
declare const sqlJs: SqlJsStatic;

const IMAGE_COLUMNS = ['imageUri', 'originalUri', 'thumbnailUri', 'maskUri'];

function readFixture(name: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/format-1', name)));
}

// The database and the backup hold the same library, so the backup's JSON is the expected value.
const archivedFiles = unzipSync(readFixture('backup.zip'));
const {format, formatVersion, createdAt, missingImages, ...expectedTables} = JSON.parse(
  strFromU8(archivedFiles['redoleaf-data.json']!),
);

function inlineImages(question: Record<string, string>) {
  const images = IMAGE_COLUMNS.filter(column => question[column] !== null).map(column => [
    column,
    Buffer.from(archivedFiles[question[column]!]!).toString('base64'),
  ]);
  return {...question, ...Object.fromEntries(images)};
}

test('a database of schema version 1 opens with all its rows', async () => {
  const adapter = createFakeDatabase(createTestAdapters().device, sqlJs, {
    initialBytes: readFixture('database.sqlite'),
    saveBytes: async () => {},
  });

  const tables = await selectBackupTables(await openDatabase(adapter));

  expect(tables).toMatchObject(expectedTables);
});

test('a backup of format version 1 restores with all its rows and images', async () => {
  const context = await createTestContext();

  await restoreArchiveBytes(context, readFixture('backup.zip'));

  expect(await readLibraryContent(context)).toMatchObject({
    ...expectedTables,
    questions: expectedTables.questions.map(inlineImages),
  });
});
