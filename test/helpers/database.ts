import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import type { Database } from '@/adapters/sqlite/database';

/** Real in-memory SQLite behind expo-sqlite's asynchronous API. The data survives `closeAsync`. */
export function createTestDatabase(): Database {
  const database = new WasmDatabase();
  // expo-sqlite opens each connection with foreign keys off.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string) => database.all(sql) as Row[],
    closeAsync: async () => {},
    withTransactionAsync: async (task) => {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
