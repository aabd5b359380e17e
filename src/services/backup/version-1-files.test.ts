// The fixtures were written by the first release, and stand for the files that its users hold. Never regenerate them.
import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { sql } from 'kysely';

import { openServiceContext } from '@/services/service-context';
import { readStoredState, restoreFile } from '@test/backup/backup-steps';
import { createTestContext } from '@test/create-test-context';
import { createTestPlatform } from '@test/create-test-platform';
import expectedState from '@test/fixtures/version-1/expected-state.json';
import { NodeSqliteStorage } from '@test/node/node-sqlite-storage';

const FIXTURE_DIRECTORY = 'test/fixtures/version-1';

function openVersion1Database() {
  const platform = createTestPlatform();
  const dataPath = fileURLToPath(platform.files.dataDirectory);
  cpSync(FIXTURE_DIRECTORY, dataPath, { recursive: true });
  return openServiceContext({
    ...platform,
    sqlite: new NodeSqliteStorage(`${dataPath}/pattern-calendar.db`),
  });
}

async function readSchema({ database }) {
  return (await sql`SELECT name, sql FROM sqlite_schema ORDER BY name`.execute(database)).rows;
}

it.each([
  ['backup.zip', undefined],
  ['backup-encrypted.zip', 'correct horse'],
])('restores all of the version 1 %s', async (fileName, password) => {
  const context = await createTestContext();

  await restoreFile(context, new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`)), { password });

  expect(await readStoredState(context)).toMatchObject(expectedState);
});

it('opens all of the version 1 database', async () => {
  expect(await readStoredState(await openVersion1Database())).toMatchObject(expectedState);
});

it('migrates the version 1 database to the schema of a new one', async () => {
  expect(await readSchema(await openVersion1Database())).toEqual(await readSchema(await createTestContext()));
});
