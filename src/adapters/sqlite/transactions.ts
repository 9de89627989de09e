import { createTaskQueue } from '@/lib/taskQueue';

import type { Database } from './database';
import { migrateDatabase } from './migrations';

type RunTransaction = <Value>(task: (database: Database) => Promise<Value>) => Promise<Value>;

async function openMigratedDatabase(openDatabase: () => Promise<Database>): Promise<Database> {
  const database = await openDatabase();
  try {
    await database.execAsync('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Opens one connection on first use. After a failed open, the next transaction tries again. */
export function createTransactionRunner(openDatabase: () => Promise<Database>): RunTransaction {
  // Overlapping `withTransactionAsync` calls on one connection roll each other back.
  const enqueueTask = createTaskQueue();
  let connection: Database | null = null;

  return <Value>(task: (database: Database) => Promise<Value>) =>
    enqueueTask(async () => {
      connection ??= await openMigratedDatabase(openDatabase);
      const database = connection;
      let result!: Value;
      await database.withTransactionAsync(async () => {
        result = await task(database);
      });
      return result;
    });
}
