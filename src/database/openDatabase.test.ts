import {createTestAdapters} from '../../test/support/createTestAdapters';
import {openDatabase} from './openDatabase';

// A change to this snapshot needs a new migration: phones keep the schema that they were given.
test('a new database has the pinned schema', async () => {
  const database = await openDatabase(createTestAdapters().database);
  const rows = await database.execute<{sql: string}>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  expect(rows.map(row => row.sql).join(';\n')).toMatchSnapshot();
});

test('foreign keys are enforced', async () => {
  const database = await openDatabase(createTestAdapters().database);
  await expect(
    database.execute("INSERT INTO notes VALUES ('note', 'missing subject', 'Midterm', 0, 0)"),
  ).rejects.toThrow('FOREIGN KEY');
});

test('a database of a newer version is refused and left unchanged', async () => {
  const adapter = createTestAdapters().database;
  const connection = await adapter.open();
  await connection.execute('PRAGMA user_version = 99');

  await expect(openDatabase(adapter)).rejects.toThrow('saved by a newer version of Redoleaf');

  expect(await connection.execute('PRAGMA user_version')).toEqual([{user_version: 99}]);
  expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a migration that fails is rolled back whole', async () => {
  const adapter = createTestAdapters().database;
  const connection = await adapter.open();
  await connection.execute('CREATE TABLE settings (id)');

  await expect(openDatabase(adapter)).rejects.toThrow('already exists');

  expect(await connection.execute('PRAGMA user_version')).toEqual([{user_version: 0}]);
  expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([{name: 'settings'}]);
});
