import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteStorage } from '@/platform/sqlite';

import { expoFileSystem } from './file-system';

const DATABASE_NAME = 'pattern-calendar.db';

export const expoSqliteStorage: SqliteStorage = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),

  async moveDatabaseFiles(destinationDirectory) {
    // The directory holds only this database. Moving it keeps the file and its write-ahead log together.
    const directory = `file://${encodeURI(defaultDatabaseDirectory)}`;
    if (await expoFileSystem.exists(directory)) await expoFileSystem.move(directory, destinationDirectory);
  },
};
