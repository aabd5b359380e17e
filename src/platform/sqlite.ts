export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteStorage {
  /** Opens the app's database file, and creates it when it is missing. */
  openConnection(): Promise<SqliteConnection>;
  /**
   * Moves the closed database file and its journal, in one step, to the new directory `destinationDirectory`.
   * The next `openConnection` creates an empty database. It does nothing when there is no database.
   */
  moveDatabaseFiles(destinationDirectory: string): Promise<void>;
}
