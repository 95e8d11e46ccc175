import { afterAll } from '@jest/globals';
import type { SQLiteDatabase } from 'expo-sqlite';
import { Database, type BindValues } from 'node-sqlite3-wasm';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FAULTS = {
  'disk-full': { sqlPattern: /^(CREATE|INSERT|VACUUM)/, message: 'database or disk is full' },
  'read-error': { sqlPattern: /^SELECT/, message: 'disk I/O error' },
};

export type StorageFault = keyof typeof FAULTS;
export type SqliteFile = ReturnType<typeof createSqliteFile>;

const directory = mkdtempSync(join(tmpdir(), 'where-to-ski-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** A real SQLite database in a temporary file, behind the methods of expo-sqlite that the app uses. */
export function createSqliteFile() {
  const path = join(directory, `${randomUUID()}.db`);
  let database = new Database(path);
  let fault: StorageFault | null = null;

  function throwOnFault(sql: string) {
    if (fault && FAULTS[fault].sqlPattern.test(sql)) throw new Error(FAULTS[fault].message);
  }

  return {
    /** Closes the previous connection, as the end of its process would. */
    openConnection() {
      database.close();
      const connection = new Database(path);
      // No test cuts the power, so waiting for fsync would only cost time.
      connection.exec('PRAGMA synchronous = OFF');
      database = connection;
      return {
        async getAllAsync(sql: string, parameters?: BindValues) {
          throwOnFault(sql);
          return connection.all(sql, parameters);
        },
        async execAsync(sql: string) {
          throwOnFault(sql);
          connection.exec(sql);
        },
      } as SQLiteDatabase;
    },

    /** The fault lasts until it is set to `null`. */
    setFault(newFault: StorageFault | null) {
      fault = newFault;
    },

    executeSql: (sql: string) => database.exec(sql),

    /** The statements that recreate the tables, each of which holds one TinyBase store. */
    dumpSql() {
      const tables = database.all(
        `SELECT name, sql FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
      );
      const statements = tables.flatMap(({ name, sql }) => [
        `${sql};\n`,
        ...database
          .all(`SELECT quote(_id) AS id, quote(store) AS store FROM "${name}"`)
          .map(({ id, store }) => `INSERT INTO "${name}" VALUES (${id}, ${store});\n`),
      ]);
      return statements.join('');
    },

    /** Searches the raw bytes, which include the free pages that SQL cannot reach. */
    containsText: (text: string) => readFileSync(path).includes(text),
  };
}
