import * as fc from 'fast-check';

import { listReminders } from '@/database/reminder-repository';
import { getSettings } from '@/database/settings-repository';
import { getTemporaryDirectory } from '@/services/directories';
import { arbitrarySampleData } from '@test/backup/arbitrary-data';
import { createSampleContext, exportSample, readStoredState, restoreFile } from '@test/backup/backup-steps';
import { unzipFiles, zipFiles } from '@test/backup/edit-archive';
import { buildCurrentSample, buildFullSample } from '@test/backup/sample-data';
import { buildEntry, buildRecordType } from '@test/builders';

const sample = buildFullSample();

async function readStateOf(data) {
  return readStoredState(await createSampleContext(data));
}

describe('round trip', () => {
  it('returns any data, and every photo byte for byte', async () => {
    const password = fc.option(fc.string({ unit: 'grapheme', minLength: 1 }), { nil: undefined, freq: 2 });
    await fc.assert(
      fc.asyncProperty(
        arbitrarySampleData,
        arbitrarySampleData,
        password,
        async (data, currentData, password) => {
          const context = await createSampleContext(currentData);

          await restoreFile(context, await exportSample(data, password), { password });

          expect(await readStoredState(context)).toEqual(await readStateOf(data));
        },
      ),
      { numRuns: 50 },
    );
  });

  it('returns a backup with no types', async () => {
    const context = await createSampleContext(buildCurrentSample());

    await restoreFile(context, await exportSample({}));

    expect(await readStoredState(context)).toMatchObject({
      recordTypes: [],
      entries: [],
      orphanedPhotos: [],
    });
  });

  it('returns a memo of 2,000 joined emoji', async () => {
    const walk = buildRecordType();
    const memo = '👩🏽‍⚕️'.repeat(2000);
    const context = await createSampleContext({});

    await restoreFile(
      context,
      await exportSample({ recordTypes: [walk], entries: [buildEntry(walk, '2027-01-01', { memo })] }),
    );

    expect(await readStoredState(context)).toMatchObject({ entries: [{ memo }] });
  });

  it('returns thousands of photos', async () => {
    const walk = buildRecordType();
    const entries = Array.from({ length: 2001 }, (_, index) =>
      buildEntry(walk, '2027-01-01', { photoPath: `${index}.jpg` }),
    );
    const photos = Object.fromEntries(entries.map(({ photoPath }) => [photoPath, Buffer.from(photoPath)]));
    const data = { recordTypes: [walk], entries, photos };
    const context = await createSampleContext({});

    await restoreFile(context, await exportSample(data));

    expect(await readStoredState(context)).toEqual(await readStateOf(data));
  });
});

describe('a backup that was zipped again on a computer', () => {
  it.each([
    ['a wrapping directory', (path) => `backup/${path}`],
    ['two wrapping directories', (path) => `Downloads/backup/${path}`],
    ['a directory name that needs escaping', (path) => `Sicherung für 100% #2/${path}`],
    ['backslashes', (path) => `backup/${path}`.replaceAll('/', '\\')],
  ])('restores with %s', async (_, getNewPath) => {
    const files = Object.entries(await unzipFiles(await exportSample(sample)));
    const archive = await zipFiles(
      Object.fromEntries(files.map(([path, bytes]) => [getNewPath(path), bytes])),
    );
    const context = await createSampleContext({});

    await restoreFile(context, archive);

    expect(await readStoredState(context)).toEqual(await readStateOf(sample));
  });

  it('ignores the files that macOS and Windows add', async () => {
    const archive = await zipFiles({
      ...(await unzipFiles(await exportSample(sample))),
      '__MACOSX/._manifest.json': 'resource fork',
      '__MACOSX/images/._lake.jpg': 'resource fork',
      '.DS_Store': 'view options',
      'images/Thumbs.db': 'thumbnails',
    });
    const context = await createSampleContext({});

    await restoreFile(context, archive);

    expect(await readStoredState(context)).toEqual(await readStateOf(sample));
  });
});

describe('state of one phone', () => {
  it('clears notificationId', async () => {
    const context = await createSampleContext({});

    await restoreFile(context, await exportSample(sample));

    expect(await listReminders(context.database)).toEqual([{ ...sample.reminders[0], notificationId: null }]);
  });

  it.each([true, false])('keeps appLockEnabled %s', async (appLockEnabled) => {
    const context = await createSampleContext({ settings: { appLockEnabled } });

    await restoreFile(context, await exportSample({ settings: { appLockEnabled: !appLockEnabled } }));

    expect(await getSettings(context.database)).toMatchObject({ appLockEnabled });
  });

  it('clears the holiday cache, so that the restored country is synced', async () => {
    const context = await createSampleContext({
      settings: { holidayCountry: 'US', holidaysSyncedAt: '2027-01-20T00:00:00.000Z' },
      holidays: [{ date: '2027-07-04', name: 'Independence Day', country: 'US', region: null }],
    });

    await restoreFile(context, await exportSample(sample));

    expect(await getSettings(context.database)).toMatchObject({
      holidayCountry: 'DE',
      holidaysSyncedAt: null,
    });
    expect(await context.database.selectFrom('holidays').selectAll().execute()).toEqual([]);
  });

  it('completes first-launch setup', async () => {
    const context = await createSampleContext({ settings: { onboarded: false } });

    await restoreFile(context, await exportSample(sample));

    expect(await getSettings(context.database)).toMatchObject({ onboarded: true });
  });
});

it.each([
  ['asks for notification permission when a reminder is pending', sample.reminders, 1],
  [
    'does not ask for notification permission when no reminder is pending',
    [{ ...sample.reminders[0], repeat: 'none', state: 'fired' }],
    0,
  ],
])('%s', async (_, reminders, promptCount) => {
  const context = await createSampleContext({});

  await restoreFile(context, await exportSample({ ...sample, reminders }));

  expect(context.platform.notifications.promptCount).toBe(promptCount);
});

it('notifies the write listeners once', async () => {
  const context = await createSampleContext({});
  const listener = jest.fn();
  context.writeListeners.add(listener);

  await restoreFile(context, await exportSample(sample));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('deletes the picked copy and the extracted files', async () => {
  const context = await createSampleContext({});
  const { files } = context.platform;

  await restoreFile(context, await exportSample(sample));

  expect(await files.listNames(getTemporaryDirectory(files))).toEqual([]);
  expect(await files.listNames(`${files.cacheDirectory}/DocumentPicker`)).toEqual([]);
});

it('leaves all old or all new data when it is cancelled at any progress report', async () => {
  const archive = await exportSample(sample);
  const currentData = buildCurrentSample();
  const outcomes = [];

  for (let reportIndex = 0; outcomes.at(-1) !== 'new'; reportIndex += 1) {
    const context = await createSampleContext(currentData);
    const controller = new AbortController();
    let reportCount = 0;
    const onProgress = () => reportCount++ === reportIndex && controller.abort();

    const outcome = await restoreFile(context, archive, { signal: controller.signal, onProgress }).then(
      () => 'new',
      () => 'old',
    );

    expect(await readStoredState(context)).toEqual(
      await readStateOf(outcome === 'new' ? sample : currentData),
    );
    outcomes.push(outcome);
  }

  expect(outcomes.length).toBeGreaterThan(10);
});
