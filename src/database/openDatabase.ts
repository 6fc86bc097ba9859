import {UserError} from '../domain/UserError';
import type {Database} from '../platform/Database';
import {createAppDatabase, type AppDatabase} from './AppDatabase';
import {INITIAL_SCHEMA} from './migrations/001-initial-schema';

/** The migration at index `n` upgrades schema version `n` to `n + 1`. Released entries never change. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

/** The default of 2 MB makes a large cascade spill its changed pages before the commit. */
const PAGE_CACHE_KIBIBYTES = 32_000;

/** Opens and migrates the database. A database of a newer version is refused and left unchanged. */
export async function openDatabase(adapter: Database): Promise<AppDatabase> {
  const database = createAppDatabase(await adapter.open());
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);

  const [row] = await database.execute<{user_version: number}>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'Your questions were saved by a newer version of Redoleaf. Update the app to open them.',
    );
  }

  for (const [offset, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
  return database;
}
