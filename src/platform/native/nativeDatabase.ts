import {open} from '@op-engineering/op-sqlite';
import type {Database, SqlValue} from '../Database';
import {nativeFileStorage} from './nativeFileStorage';

export const nativeDatabase: Database = {
  async open() {
    // op-sqlite creates a missing `location`.
    const connection = open({name: 'redoleaf.sqlite', location: nativeFileStorage.dataDirectory});
    return {
      async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
        const {rows} = await connection.execute(sql, [...parameters]);
        return rows as Row[];
      },
    };
  },
};
