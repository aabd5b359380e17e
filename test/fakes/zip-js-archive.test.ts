import { NodeFileSystem } from '@test/node/node-file-system';

import { ZipJsArchive } from './zip-js-archive';

async function createArchive(password) {
  const files = new NodeFileSystem();
  const archive = new ZipJsArchive(files);
  const archiveUri = `${files.cacheDirectory}/archive.zip`;
  await files.writeBytes(`${files.dataDirectory}/100%25%20sure/a.bin`, Uint8Array.of(1, 2, 3));
  await archive.create(files.dataDirectory, archiveUri, { password, isCompressed: true });
  return { files, archive, archiveUri };
}

it('lists the files of an encrypted archive without the password', async () => {
  const { archive, archiveUri } = await createArchive('secret');

  expect(await archive.listEntries(archiveUri)).toEqual([
    { path: '100% sure/a.bin', size: 3, isEncrypted: true },
  ]);
});

it('extracts the bytes that it archived', async () => {
  const { files, archive, archiveUri } = await createArchive('secret');

  await archive.extract(archiveUri, files.cacheDirectory, { password: 'secret' });

  const bytes = await files.readBytes(archive.getExtractedUri(files.cacheDirectory, '100% sure/a.bin'));
  expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
});

it('rejects a wrong password', async () => {
  const { files, archive, archiveUri } = await createArchive('secret');

  const extraction = archive.extract(archiveUri, files.cacheDirectory, { password: 'other' });

  await expect(extraction).rejects.toMatchObject({ reason: 'wrong-password' });
});
