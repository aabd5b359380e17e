export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteStorage {
  /** Opens the app's database file, and creates it when it is missing. */
  openConnection(): Promise<SqliteConnection>;
}
