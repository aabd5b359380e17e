import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CANCELLED = { canceled: true, assets: null };

it('resolves to the cached copy and the original name', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1.zip', name: 'backup.zip', size: 10 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoDocumentPicker.pickDocument()).toEqual({ uri: asset.uri, name: 'backup.zip' });
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);

  expect(await expoDocumentPicker.pickDocument()).toBeNull();
});

it('offers files of every type', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);

  await expoDocumentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});
