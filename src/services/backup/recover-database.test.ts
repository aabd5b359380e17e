import { cleanUpStorage } from '@/services/clean-up-storage';
import { openServiceContext } from '@/services/service-context';
import { createSampleContext, exportSample, readStoredState } from '@test/backup/backup-steps';
import { FaultInjector } from '@test/backup/fault-injector';
import { buildCurrentSample, buildFullSample, writePhotos } from '@test/backup/sample-data';

import { pickBackupFile } from './pick-backup-file';
import { restoreOverUnreadableDatabase } from './recover-database';
import { stageBackup } from './stage-backup';

const DAMAGED_CONTENT = 'These bytes were once a database. '.repeat(20);
const newData = buildFullSample();

async function createDamagedPhone() {
  const injector = new FaultInjector();
  const { files } = injector.platform;
  await files.writeBytes(`${files.dataDirectory}/SQLite/app.db`, Buffer.from(DAMAGED_CONTENT));
  await writePhotos(injector.platform, buildCurrentSample());
  return injector;
}

async function stageNewData(platform) {
  platform.documentPicker.setNextDocument('backup.zip', await exportSample(newData));
  return stageBackup(platform, await pickBackupFile(platform));
}

/** The damaged file and the photo names in the directory that holds it, under its own name or another. */
async function readDamagedFiles({ files }) {
  const names = await files.listNames(files.dataDirectory);
  for (const name of names.filter((name) => name.startsWith('unreadable-'))) {
    const directory = `${files.dataDirectory}/${name}`;
    const content = await files.readText(`${directory}/app.db`);
    if (content === DAMAGED_CONTENT)
      return { content, photoNames: await files.listNames(`${directory}/photos`) };
  }
  return {
    content: await files.readText(`${files.dataDirectory}/SQLite/app.db`),
    photoNames: await files.listNames(`${files.dataDirectory}/photos`),
  };
}

const EXPECTED_DAMAGED_FILES = { content: DAMAGED_CONTENT, photoNames: ['lake.jpg'] };

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('restores the backup to a database that opens', async () => {
  const { platform } = await createDamagedPhone();

  await restoreOverUnreadableDatabase(platform, await stageNewData(platform));

  const expectedState = await readStoredState(await createSampleContext(newData));
  expect(await readStoredState(await openServiceContext(platform))).toEqual(expectedState);
});

it('keeps the damaged file and its photos after the next launch', async () => {
  const { platform } = await createDamagedPhone();

  await restoreOverUnreadableDatabase(platform, await stageNewData(platform));
  await cleanUpStorage(await openServiceContext(platform));

  expect(await readDamagedFiles(platform)).toEqual(EXPECTED_DAMAGED_FILES);
});

/** Fails each operation of a recovery in turn. */
async function* recoverWithEachFault(kind) {
  for (let operationIndex = 0; ; operationIndex += 1) {
    const injector = await createDamagedPhone();
    const backup = await stageNewData(injector.platform);
    injector.scheduleFault(kind, operationIndex);
    await restoreOverUnreadableDatabase(injector.platform, backup).catch(() => undefined);
    await injector.endProcess();
    if (injector.failedOperation === null) return;
    yield injector.platform;
  }
}

it('keeps the damaged file with its photos after a process death at any operation', async () => {
  for await (const platform of recoverWithEachFault('process death')) {
    await openServiceContext(platform).then(cleanUpStorage, () => undefined);

    expect(await readDamagedFiles(platform)).toEqual(EXPECTED_DAMAGED_FILES);
  }
});

it('succeeds on a second attempt after an error at any operation', async () => {
  const expectedState = await readStoredState(await createSampleContext(newData));

  for await (const platform of recoverWithEachFault('error')) {
    await restoreOverUnreadableDatabase(platform, await stageNewData(platform));

    expect(await readStoredState(await openServiceContext(platform))).toEqual(expectedState);
    expect(await readDamagedFiles(platform)).toEqual(EXPECTED_DAMAGED_FILES);
  }
});
