import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteStorage } from '@/platform/sqlite';

import { expoFileSystem } from './file-system';

const DATABASE_NAME = 'pattern-calendar.db';

export const expoSqliteStorage: SqliteStorage = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  // The directory holds only this database. Moving it keeps the file and its write-ahead log together.
  moveDatabaseFiles: (destinationDirectory) =>
    expoFileSystem.move(`file://${encodeURI(defaultDatabaseDirectory)}`, destinationDirectory),
};
