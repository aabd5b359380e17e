import { InsufficientStorageError, InvalidBackupError } from '@/domain/backup/backup-errors';
import { getTemporaryDirectory } from '@/services/directories';
import { createSampleContext, exportSample, readStoredState, restoreFile } from '@test/backup/backup-steps';
import { editBackup, unzipFiles, zipFiles } from '@test/backup/edit-archive';
import { buildCurrentSample, buildFullSample } from '@test/backup/sample-data';

import { pickBackupFile } from './pick-backup-file';
import { stageBackup } from './stage-backup';

const sample = buildFullSample();
let archive;

beforeAll(async () => {
  archive = await exportSample(sample);
});

async function flipByteOf(content) {
  const bytes = Buffer.from(await zipFiles(await unzipFiles(archive)));
  bytes[bytes.indexOf(content)] ^= 1;
  return new Uint8Array(bytes);
}

async function removeFile(path) {
  const { [path]: removedFile, ...files } = await unzipFiles(archive);
  return zipFiles(files);
}

async function addUnsafePath() {
  // zip.js refuses to write such a path, so a placeholder of equal length is replaced in the result.
  const bytes = await zipFiles({ ...(await unzipFiles(archive)), 'XX/outside.txt': 'text' });
  return new Uint8Array(
    Buffer.from(Buffer.from(bytes).toString('latin1').replaceAll('XX/outside', '../outside'), 'latin1'),
  );
}

async function pickFile(content) {
  const { platform } = await createSampleContext({});
  platform.documentPicker.setNextDocument('backup.zip', content);
  return { platform, file: await pickBackupFile(platform) };
}

describe.each([
  ['a text file', 'unreadable-archive', () => 'Milk, eggs, bread'],
  ['an empty file', 'empty-file', () => ''],
  ['a truncated file', 'unreadable-archive', () => archive.slice(0, archive.length / 2)],
  ['a flipped byte in a memo', 'damaged-content', () => flipByteOf('Round the lake')],
  ['a flipped byte in a photo', 'damaged-content', () => flipByteOf(sample.photos['scale.jpg'])],
  ["another app's zip", 'not-a-backup', () => zipFiles({ 'Habits.csv': 'Position,Name' })],
  ["another app's manifest", 'not-a-backup', () => zipFiles({ 'manifest.json': '{"formatVersion":7}' })],
  ['a missing data.json', 'damaged-content', () => removeFile('data.json')],
  ['a missing image', 'missing-image', () => removeFile('images/lake.jpg')],
  ['a path outside the archive', 'unsafe-path', addUnsafePath],
  [
    'a newer formatVersion',
    'newer-version',
    () => editBackup(archive, ({ manifest }) => (manifest.formatVersion = 2)),
  ],
  [
    'a wrong type count',
    'count-mismatch',
    () => editBackup(archive, ({ manifest }) => (manifest.counts.types = 2)),
  ],
  ['a lost entry', 'count-mismatch', () => editBackup(archive, ({ data }) => data.entries.pop())],
  [
    'a wrong image count',
    'count-mismatch',
    () => editBackup(archive, ({ manifest }) => (manifest.counts.images = 3)),
  ],
  [
    'a duplicate id',
    'duplicate-record',
    () => editBackup(archive, ({ data }) => (data.entries[0].id = data.entries[1].id)),
  ],
  [
    'a dangling reference',
    'dangling-reference',
    () => editBackup(archive, ({ data }) => (data.entries[0].typeId = 'unknown')),
  ],
  [
    'an impossible date',
    'invalid-value',
    () => editBackup(archive, ({ data }) => (data.entries[0].endDate = '2027-02-30')),
  ],
])('%s', (_, reason, createContent) => {
  it(`is refused as ${reason}`, async () => {
    const restoration = restoreFile(await createSampleContext({}), await createContent());

    await expect(restoration).rejects.toMatchObject({ name: 'InvalidBackupError', reason });
  });

  it('changes nothing and leaves no file', async () => {
    const context = await createSampleContext(buildCurrentSample());
    const { files } = context.platform;
    const expectedState = await readStoredState(context);

    await expect(restoreFile(context, await createContent())).rejects.toThrow(InvalidBackupError);

    expect(await readStoredState(context)).toEqual(expectedState);
    expect(await files.listNames(getTemporaryDirectory(files))).toEqual([]);
  });
});

it('never accepts changed data, whichever byte of the file is flipped', async () => {
  const { data: expectedData } = await pickFile(archive).then(({ platform, file }) =>
    stageBackup(platform, file),
  );

  for (let offset = 0; offset < archive.length; offset += 13) {
    const result = await pickFile(archive.with(offset, archive[offset] ^ 0x10))
      .then(({ platform, file }) => stageBackup(platform, file))
      .then(
        ({ data }) => data,
        (error) => error.name,
      );

    expect([expectedData, 'InvalidBackupError']).toContainEqual(result);
  }
});

it('resolves to no file when the picker is cancelled', async () => {
  const { platform } = await createSampleContext({});

  expect(await pickBackupFile(platform)).toBeNull();
});

describe('password', () => {
  it('is known to be needed before extraction', async () => {
    const { file } = await pickFile(await exportSample(sample, 'secret'));

    expect(file.isEncrypted).toBe(true);
  });

  it('is reported as wrong, not as an invalid file', async () => {
    const { platform, file } = await pickFile(await exportSample(sample, 'secret'));

    await expect(stageBackup(platform, file, { password: 'Secret' })).rejects.toMatchObject({
      reason: 'wrong-password',
    });
  });

  it('can be entered again', async () => {
    const { platform, file } = await pickFile(await exportSample(sample, 'secret'));
    await stageBackup(platform, file, { password: 'Secret' }).catch(() => undefined);

    const { manifest } = await stageBackup(platform, file, { password: 'secret' });

    expect(manifest.counts).toEqual({ types: 3, entries: 4, images: 2 });
  });

  it('matches when another keyboard composes its accents differently', async () => {
    const { platform, file } = await pickFile(await exportSample(sample, 'cafe\u0301'));

    const { manifest } = await stageBackup(platform, file, { password: 'caf\u00e9' });

    expect(manifest.counts.entries).toBe(4);
  });
});

describe('free space', () => {
  it('is checked before extraction', async () => {
    const { platform, file } = await pickFile(archive);
    platform.files.availableBytes = 1000;

    await expect(stageBackup(platform, file)).rejects.toThrow(InsufficientStorageError);

    expect(await platform.files.listNames(file.stagingDirectory)).toEqual(['backup.zip']);
  });

  it('is reported as the cause when the disk fills up and truncates a file', async () => {
    const { platform, file } = await pickFile(archive);
    const writeBytes = platform.files.writeBytes.bind(platform.files);
    platform.files.writeBytes = (uri, bytes) => {
      platform.files.availableBytes = 0;
      return writeBytes(uri, bytes.slice(0, 4));
    };

    await expect(stageBackup(platform, file)).rejects.toThrow(InsufficientStorageError);
  });
});
