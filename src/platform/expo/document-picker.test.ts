import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { NodeFileSystem } from '@test/node/node-file-system';

import { createExpoDocumentPicker } from './document-picker';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let files;
let documentPicker;
let originalUri;

// As in the library, the asset is the user's own file unless copyToCacheDirectory is set.
beforeEach(async () => {
  files = new NodeFileSystem();
  documentPicker = createExpoDocumentPicker(files);
  originalUri = `${files.dataDirectory}/original.zip`;
  await files.writeText(originalUri, 'content');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory ? `${files.cacheDirectory}/library-copy.zip` : originalUri;
    if (copyToCacheDirectory) await files.copy(originalUri, uri);
    return { canceled: false, assets: [{ uri, name: 'backup.zip' }] };
  });
});

it('resolves to the content and the original name', async () => {
  const { uri, name } = await documentPicker.pickDocument();

  expect([await files.readText(uri), name]).toEqual(['content', 'backup.zip']);
});

it('keeps the original when the caller deletes the picked document', async () => {
  const { uri } = await documentPicker.pickDocument();

  await files.delete(uri);

  expect(await files.exists(originalUri)).toBe(true);
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('offers files of every type', async () => {
  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

if (Platform.OS === 'android') {
  it('does not let the library copy on the main thread', async () => {
    await documentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
  });

  it('deletes a partial copy', async () => {
    jest.spyOn(files, 'copy').mockImplementation(async (_, destinationUri) => {
      await files.writeText(destinationUri, 'cont');
      throw new Error('ENOSPC');
    });

    await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
    expect(await files.listNames(files.cacheDirectory)).toEqual([]);
  });
}
