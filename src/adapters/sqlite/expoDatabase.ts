import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';

export function openExpoDatabase(databaseName = 'daywave.db'): Promise<Database> {
  // A cached connection closes when any of its JavaScript wrappers is garbage-collected.
  return openDatabaseAsync(databaseName, { useNewConnection: true });
}
