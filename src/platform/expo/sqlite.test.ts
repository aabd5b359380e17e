import { openDatabaseAsync } from 'expo-sqlite';

import { expoFileSystem } from './file-system';
import { expoSqliteStorage } from './sqlite';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app data/SQLite',
  openDatabaseAsync: jest.fn(async () => ({})),
}));

afterEach(() => jest.restoreAllMocks());

it('opens the file that every release uses, in the default directory', async () => {
  await expoSqliteStorage.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('pattern-calendar.db');
});

it('moves the whole database directory', async () => {
  jest.spyOn(expoFileSystem, 'exists').mockResolvedValue(true);
  const move = jest.spyOn(expoFileSystem, 'move').mockResolvedValue();

  await expoSqliteStorage.moveDatabaseFiles('file:///aside');

  expect(move).toHaveBeenCalledWith('file:///app%20data/SQLite', 'file:///aside');
});

it('moves nothing when there is no database', async () => {
  jest.spyOn(expoFileSystem, 'exists').mockResolvedValue(false);
  const move = jest.spyOn(expoFileSystem, 'move');

  await expoSqliteStorage.moveDatabaseFiles('file:///aside');

  expect(move).not.toHaveBeenCalled();
});
