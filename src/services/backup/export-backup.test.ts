import { sql } from 'kysely';

import { getSettings } from '@/database/settings-repository';
import { InsufficientStorageError } from '@/domain/backup/backup-errors';
import { getPhotoUri, getTemporaryDirectory } from '@/services/directories';
import { logEntry } from '@/services/entries/log-entry';
import { createSampleContext, exportSample, readStoredState, restoreFile } from '@test/backup/backup-steps';
import { unzipFiles } from '@test/backup/edit-archive';
import { buildFullSample } from '@test/backup/sample-data';

import { createBackup, shareBackup } from './export-backup';

const sample = buildFullSample();

function listExports({ platform: { files } }) {
  return files.listNames(`${getTemporaryDirectory(files)}/backup-exports`);
}

it('writes the manifest, the data and the images', async () => {
  const files = await unzipFiles(await exportSample(sample));

  expect(Object.keys(files).sort()).toEqual([
    'data.json',
    'images/lake.jpg',
    'images/scale.jpg',
    'manifest.json',
  ]);
});

it('describes the backup in the manifest', async () => {
  const files = await unzipFiles(await exportSample(sample));

  expect(JSON.parse(files['manifest.json'])).toMatchObject({
    formatVersion: 1,
    exportedAt: '2027-01-21T23:30:00.000Z',
    appVersion: '1.0.0',
    counts: { types: 3, entries: 4, images: 2 },
  });
});

it('omits the state of this phone', async () => {
  const files = await unzipFiles(await exportSample({ ...sample, settings: { appLockEnabled: true } }));

  expect(String(files['data.json'])).not.toMatch(/appLock|notificationId/);
});

it('encrypts every file when there is a password', async () => {
  const context = await createSampleContext(sample);

  const { uri } = await createBackup(context, { password: 'secret' });

  const entries = await context.platform.archive.listEntries(uri);
  expect(entries.map((entry) => entry.isEncrypted)).toEqual([true, true, true, true]);
});

it('leaves no unencrypted copy beside the archive', async () => {
  const context = await createSampleContext(sample);

  const { uri, fileName } = await createBackup(context, { password: 'secret' });

  expect(await context.platform.files.listNames(uri.replace(`/${fileName}`, ''))).toEqual([fileName]);
});

it('excludes an entry that is logged during the export', async () => {
  const context = await createSampleContext(sample);
  const writes = [];
  context.platform.sqlite.beforeStatement = (statement) => {
    if (statement.includes('from "goals"'))
      writes.push(logEntry(context, { typeId: sample.recordTypes[0].id }));
  };

  const { manifest } = await createBackup(context);

  expect(await Promise.all(writes)).toHaveLength(1);
  expect(manifest.counts.entries).toBe(4);
});

describe('when a photo file is missing', () => {
  async function exportWithMissingPhoto() {
    const context = await createSampleContext(sample);
    const { files } = context.platform;
    await files.delete(getPhotoUri(files, 'lake.jpg'));
    const backup = await createBackup(context);
    return { backup, archive: await files.readBytes(backup.uri) };
  }

  it('reports it', async () => {
    const { backup } = await exportWithMissingPhoto();

    expect(backup).toMatchObject({ missingPhotoCount: 1, manifest: { counts: { entries: 4, images: 1 } } });
  });

  it('exports the entry with no photo', async () => {
    const { archive } = await exportWithMissingPhoto();
    const context = await createSampleContext({});

    await restoreFile(context, archive);

    expect((await readStoredState(context)).entries[2]).toMatchObject({
      memo: 'Round the lake',
      photo: null,
    });
  });
});

it('creates no backup that a restore would refuse', async () => {
  const context = await createSampleContext(sample);
  await sql`UPDATE entries SET createdAt = 'yesterday'`.execute(context.database);

  await expect(createBackup(context)).rejects.toMatchObject({ reason: 'invalid-value' });
});

it('fails when the archive library skips a file', async () => {
  const context = await createSampleContext(sample);
  const { archive, files } = context.platform;
  const create = archive.create.bind(archive);
  archive.create = async (directory, ...parameters) => {
    await files.delete(`${directory}/images/lake.jpg`);
    await create(directory, ...parameters);
  };

  await expect(createBackup(context)).rejects.toThrow('lacks images/lake.jpg');
});

it('fails early when the storage is too full', async () => {
  const context = await createSampleContext(sample);
  context.platform.files.availableBytes = 1000;

  await expect(createBackup(context)).rejects.toThrow(InsufficientStorageError);
});

it('reports rising progress that ends at 1', async () => {
  const fractions = [];

  await createBackup(await createSampleContext(sample), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

it('deletes its files when it is cancelled', async () => {
  const context = await createSampleContext(sample);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.6 && controller.abort();

  await expect(createBackup(context, { signal: controller.signal, onProgress })).rejects.toThrow('cancelled');

  expect(await listExports(context)).toEqual([]);
});

it('deletes the previous export', async () => {
  const context = await createSampleContext(sample);

  await createBackup(context);
  await createBackup(context);

  expect(await listExports(context)).toHaveLength(1);
});

describe('shareBackup', () => {
  it('shares a zip file that is named by its date', async () => {
    const context = await createSampleContext(sample);

    await shareBackup(context, await createBackup(context));

    expect(context.platform.shareSheet.getLastSharedFile()).toMatchObject({
      name: 'pattern-calendar-backup-2027-01-21.zip',
      mimeType: 'application/zip',
    });
  });

  it('records when the file was created', async () => {
    const context = await createSampleContext(sample);

    await shareBackup(context, await createBackup(context));

    expect((await getSettings(context.database)).lastBackupAt).toBe('2027-01-21T23:30:00.000Z');
  });

  it('records nothing when the share sheet does not open', async () => {
    const context = await createSampleContext(sample);
    context.platform.shareSheet.shareFile = () => Promise.reject(new Error('No activity'));

    await expect(shareBackup(context, await createBackup(context))).rejects.toThrow('No activity');

    expect((await getSettings(context.database)).lastBackupAt).toBeNull();
  });
});
