import type { Database } from './database';

/** The entry at index n migrates schema version n to n + 1. Released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE profiles (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     birthDate TEXT NOT NULL,
     birthTime TEXT,
     color TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   ) STRICT;
   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     json TEXT NOT NULL
   ) STRICT;
   CREATE TABLE widgetConfigs (
     widgetId INTEGER PRIMARY KEY,
     profileId TEXT REFERENCES profiles (id) ON DELETE SET NULL,
     theme TEXT NOT NULL
   ) STRICT;`,
];

export async function migrateDatabase(database: Database): Promise<void> {
  await database.withTransactionAsync(async () => {
    const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version === MIGRATIONS.length) return;
    if (version > MIGRATIONS.length) {
      throw new Error(`user_version ${version} exceeds the supported version ${MIGRATIONS.length}`);
    }
    for (const migration of MIGRATIONS.slice(version)) {
      await database.execAsync(migration);
    }
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
