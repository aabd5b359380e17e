import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { expoArchive } from './archive';

// Only the native module is replaced, so the library's own JavaScript runs.
const native = {
  zipFiles: jest.fn(),
  zipFilesWithPassword: jest.fn(),
  unzip: jest.fn(),
  unzipWithPassword: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(async () => undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = native;

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}

describe('create', () => {
  it('passes percent-decoded paths', async () => {
    await expoArchive.create('file:///My%20App/content', 'file:///My%20App/a.zip', { isCompressed: true });

    expect(native.zipFiles).toHaveBeenLastCalledWith(['/My App/content'], '/My App/a.zip', -1);
  });

  it('asks for AES-256, because the default encryption is weak', async () => {
    await expoArchive.create('file:///content', 'file:///a.zip', { password: 'secret', isCompressed: false });

    expect(native.zipFilesWithPassword).toHaveBeenLastCalledWith(
      ['/content'],
      '/a.zip',
      'secret',
      'AES-256',
      0,
    );
  });
});

describe('listEntries', () => {
  it('omits directories', async () => {
    native.listContents.mockResolvedValue([
      { path: 'images/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
      { path: 'images/a.jpg', size: 9, compressedSize: 7, isDirectory: false, isEncrypted: true },
    ]);

    expect(await expoArchive.listEntries('file:///a.zip')).toEqual([
      { path: 'images/a.jpg', size: 9, isEncrypted: true },
    ]);
  });

  it.each([
    ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    ['ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file'],
  ])('reports %s as a corrupt archive', async (code, message) => {
    native.listContents.mockRejectedValue(createNativeError(code, message));

    await expect(expoArchive.listEntries('file:///a.txt')).rejects.toMatchObject({ reason: 'corrupt' });
  });
});

describe('extract', () => {
  it('reports progress only while it runs', async () => {
    native.unzip.mockImplementation(async () => emitProgress(0.5));
    const onProgress = jest.fn();

    await expoArchive.extract('file:///a.zip', 'file:///output', { onProgress });
    emitProgress(1);

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('cancels the native operation when it is aborted', async () => {
    native.unzip.mockImplementation(() => new Promise(() => undefined));
    const controller = new AbortController();

    const extraction = expoArchive.extract('file:///a.zip', 'file:///output', { signal: controller.signal });
    controller.abort();

    await expect(extraction).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
    expect(native.cancel).toHaveBeenCalled();
  });

  it.each([
    ['ERR_WRONG_PASSWORD', 'Wrong Password', 'wrong-password'],
    ['ERR_WRONG_PASSWORD', 'wrong password or failed to open encrypted zip entry', 'wrong-password'],
    ['ERR_WRONG_PASSWORD', 'failed to extract zip entry (wrong password or corrupt archive)', 'corrupt'],
    ['ERR_UNZIP', 'Reached end of entry, but crc verification failed for data.json', 'corrupt'],
    ['ERR_UNSAFE_PATH', 'Found Zip Path Traversal Vulnerability with ../a', 'corrupt'],
  ])('reports %s "%s" as %s', async (code, message, reason) => {
    native.unzipWithPassword.mockRejectedValue(createNativeError(code, message));

    const extraction = expoArchive.extract('file:///a.zip', 'file:///output', { password: 'secret' });

    await expect(extraction).rejects.toMatchObject({ name: 'ArchiveError', reason });
  });

  it.each(['write failed: ENOSPC (No space left on device)', 'failed to write extracted file'])(
    'does not blame the archive for "%s"',
    async (message) => {
      const error = createNativeError('ERR_UNZIP', message);
      native.unzip.mockRejectedValue(error);

      await expect(expoArchive.extract('file:///a.zip', 'file:///output')).rejects.toBe(error);
    },
  );
});

describe('getExtractedUri', () => {
  it('escapes each name', () => {
    expect(expoArchive.getExtractedUri('file:///output', '100% #2/a.jpg')).toBe(
      'file:///output/100%25%20%232/a.jpg',
    );
  });

  it('treats a backslash as the platform does', () => {
    const expectedUri = Platform.select({
      android: 'file:///output/images/a.jpg',
      ios: 'file:///output/images%5Ca.jpg',
    });

    expect(expoArchive.getExtractedUri('file:///output', 'images\\a.jpg')).toBe(expectedUri);
  });
});
