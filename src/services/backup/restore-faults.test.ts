import { getSettings } from '@/database/settings-repository';
import { cleanUpStorage } from '@/services/clean-up-storage';
import { getTemporaryDirectory } from '@/services/directories';
import { openServiceContext } from '@/services/service-context';
import { createSampleContext, exportSample, readStoredState, restoreFile } from '@test/backup/backup-steps';
import { FaultInjector } from '@test/backup/fault-injector';
import { buildCurrentSample, buildFullSample } from '@test/backup/sample-data';

const newData = buildFullSample();

/** Runs a restore once per file and database operation, and fails that operation. */
async function* restoreWithEachFault(kind, oldData) {
  const archive = await exportSample(newData);
  for (let operationIndex = 0; ; operationIndex += 1) {
    const injector = new FaultInjector();
    const context = await createSampleContext(oldData, injector.platform);
    injector.scheduleFault(kind, operationIndex);
    const isRestored = await restoreFile(context, archive).then(
      () => true,
      () => false,
    );
    injector.clearFault();
    if (injector.failedOperation !== null) yield { injector, context, isRestored };
    await injector.endProcess();
    if (injector.failedOperation === null) return;
  }
}

async function relaunch(injector) {
  await injector.endProcess();
  const context = await openServiceContext(injector.platform);
  await cleanUpStorage(context);
  return context;
}

beforeEach(() => {
  // A failed cleanup is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe.each([
  ['over existing data', buildCurrentSample()],
  ['during first-launch setup', { settings: { onboarded: false } }],
])('a restore %s', (_, oldData) => {
  let oldState;
  let newState;

  beforeAll(async () => {
    oldState = await readStoredState(await createSampleContext(oldData));
    newState = await readStoredState(await createSampleContext(newData));
  });

  it('leaves all old data when it reports an error, and all new data otherwise', async () => {
    const failedOperations = [];

    for await (const { injector, context, isRestored } of restoreWithEachFault('error', oldData)) {
      const { failedOperation } = injector;
      expect([failedOperation, await readStoredState(context)]).toEqual([
        failedOperation,
        isRestored ? newState : oldState,
      ]);
      failedOperations.push(failedOperation);
    }

    expect(failedOperations).toEqual(expect.arrayContaining(['writeBytes', 'move', 'COMMIT', 'delete']));
  });

  it('leaves all old or all new data after a process death and a relaunch', async () => {
    const outcomes = new Set();

    for await (const { injector } of restoreWithEachFault('process death', oldData)) {
      const context = await relaunch(injector);
      const isCommitted = (await getSettings(context.database)).lastBackupAt !== null;
      const { failedOperation } = injector;
      expect([failedOperation, await readStoredState(context)]).toEqual([
        failedOperation,
        isCommitted ? newState : oldState,
      ]);
      outcomes.add(isCommitted ? 'new' : 'old');
    }

    expect([...outcomes]).toEqual(['old', 'new']);
  });

  it('leaves no staged file and no journal after a process death and a relaunch', async () => {
    for await (const { injector } of restoreWithEachFault('process death', oldData)) {
      const { files } = (await relaunch(injector)).platform;

      expect(await files.exists(getTemporaryDirectory(files))).toBe(false);
      expect(['SQLite', 'photos']).toEqual(
        expect.arrayContaining(await files.listNames(files.dataDirectory)),
      );
    }
  });
});
