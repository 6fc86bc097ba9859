import type {Database as SqlJsDatabase, SqlJsStatic} from 'sql.js';

import type {Database, SqlExecutor, SqlValue} from '../../src/platform/Database';
import type {DeviceState} from './DeviceState';

export interface DatabasePersistence {
  initialBytes: Uint8Array | undefined;
  saveBytes(bytes: Uint8Array): Promise<void>;
}

interface OpenTransaction {
  owner: SqlExecutor;
  initialChangeCount: number;
  completion: Promise<void>;
  complete(): void;
}

function runStatement<Row>(
  sqlite: SqlJsDatabase,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Row[] {
  const statement = sqlite.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function selectNumber(sqlite: SqlJsDatabase, sql: string): number {
  return Number(sqlite.exec(sql)[0]?.values[0]?.[0]);
}

/** sql.js reopens the database in `export()`, which resets `foreign_keys`. */
function exportDatabase(sqlite: SqlJsDatabase): Uint8Array {
  const foreignKeys = selectNumber(sqlite, 'PRAGMA foreign_keys');
  const bytes = sqlite.export();
  sqlite.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/**
 * Real SQLite in memory. Every `open()` connects to the same data, and a connection waits while
 * another one has a transaction open.
 */
export function createFakeDatabase(
  device: DeviceState,
  sqlJs: SqlJsStatic,
  persistence?: DatabasePersistence,
): Database {
  const sqlite = new sqlJs.Database(persistence?.initialBytes);
  const countChanges = () => selectNumber(sqlite, 'SELECT total_changes()');
  let transaction: OpenTransaction | null = null;

  function beginTransaction(owner: SqlExecutor, sql: string) {
    sqlite.run(sql);
    let complete = () => {};
    const completion = new Promise<void>(resolve => (complete = resolve));
    transaction = {owner, initialChangeCount: countChanges(), completion, complete};
  }

  function endTransaction(sql: 'COMMIT' | 'ROLLBACK') {
    transaction?.complete();
    transaction = null;
    sqlite.run(sql);
  }

  async function commitTransaction() {
    if (device.isDiskFull && countChanges() !== transaction?.initialChangeCount) {
      endTransaction('ROLLBACK');
      throw new Error('database or disk is full');
    }
    endTransaction('COMMIT');
    await persistence?.saveBytes(exportDatabase(sqlite));
  }

  function createConnection(): SqlExecutor {
    const connection: SqlExecutor = {
      async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
        while (transaction && transaction.owner !== connection) {
          await transaction.completion;
        }
        if (sql.startsWith('BEGIN')) {
          beginTransaction(connection, sql);
        } else if (sql === 'COMMIT') {
          await commitTransaction();
        } else if (sql === 'ROLLBACK') {
          endTransaction(sql);
        } else {
          return runStatement<Row>(sqlite, sql, parameters);
        }
        return [];
      },
    };
    return connection;
  }

  return {open: async () => createConnection()};
}
