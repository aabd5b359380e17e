import { Platform } from 'react-native';

import { excludeDataFromCloudBackup } from './cloud-backup';

const mockExcludedDirectories = [];

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/container/Documents/SQLite' }));
jest.mock('../../../modules/backup-exclusion', () => ({
  BackupExclusion:
    jest.requireActual('react-native').Platform.OS === 'ios'
      ? { excludeDirectory: async (directory) => mockExcludedDirectories.push(directory) }
      : null,
}));

it('excludes the database and data directories where the native module exists', async () => {
  await excludeDataFromCloudBackup({ dataDirectory: 'file:///container/Documents/data' });

  expect(mockExcludedDirectories).toEqual(
    Platform.select({
      ios: ['/container/Documents/SQLite', 'file:///container/Documents/data'],
      android: [],
    }),
  );
});
