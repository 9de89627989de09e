/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: (string | number | null)[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string) => Promise<Row[]>;
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
  closeAsync: () => Promise<void>;
}
