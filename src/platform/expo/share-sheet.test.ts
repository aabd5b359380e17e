import { shareAsync } from 'expo-sharing';

import { expoShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

it.each([
  ['application/zip', 'public.zip-archive'],
  ['application/pdf', 'com.adobe.pdf'],
  ['text/csv', 'public.comma-separated-values-text'],
])('describes %s to both platforms', async (mimeType, UTI) => {
  await expoShareSheet.shareFile('file:///cache/file', mimeType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/file', { mimeType, UTI });
});
