import { openRuntime } from '@/app/runtime';
import type { LocalDate } from '@/domain/dates/local-date';
import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { getToday } from '@/services/current-time';
import { getPhotoDirectory, getPhotoUri } from '@/services/directories';
import { buildEntry, buildRecordType } from '@test/builders';
import { generateLargeHistory } from '@test/data/large-history';
import { type SeedData, seedDatabase } from '@test/seed-database';

import type { PreviewPlatform } from '../create-preview-platform';
import type { PreviewOptions } from '../preview-options';
import { buildCrowdedScenario } from './crowded';
import { buildDemoScenario } from './demo';
import { drawPhoto } from './draw-photo';

function buildSingleEntryScenario(today: LocalDate): SeedData {
  const recordTypes = [
    buildRecordType({ name: 'Walk' }),
    buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg', color: TYPE_PALETTE.blue }),
  ];
  const entries = recordTypes.map((recordType) =>
    buildEntry(recordType, today, { time: '07:10', value: recordType.kind === 'number' ? 65 : null }),
  );
  return { recordTypes, entries };
}

const SCENARIO_BUILDERS: Record<string, (today: LocalDate) => SeedData> = {
  fresh: () => ({ settings: { onboarded: false } }),
  empty: () => ({}),
  single: buildSingleEntryScenario,
  demo: buildDemoScenario,
  crowded: buildCrowdedScenario,
  year: (today) => generateLargeHistory(10_000, today),
  large: (today) => generateLargeHistory(100_000, today),
};

async function seedScenario(platform: PreviewPlatform, scenario: string): Promise<void> {
  const data = SCENARIO_BUILDERS[scenario]?.(getToday(platform.clock));
  if (!data)
    throw new Error(`scenario "${scenario}" is not one of ${Object.keys(SCENARIO_BUILDERS).join(', ')}`);
  const { context } = await openRuntime(platform);
  await seedDatabase(context.database, data);

  const { files } = platform;
  const photoPaths = data.entries?.flatMap(({ photoPath }) => photoPath ?? []) ?? [];
  await files.createDirectory(getPhotoDirectory(files));
  for (const [index, photoPath] of photoPaths.entries())
    await files.writeBytes(getPhotoUri(files, photoPath), await drawPhoto(index));
}

/** Prepares the stored data and the database failures that `options` names. */
export async function loadScenario(
  platform: PreviewPlatform,
  { scenario, failures }: PreviewOptions,
): Promise<void> {
  const { sqlite } = platform;
  if (failures.includes('newer-database') && scenario) {
    sqlite.setupSql = 'PRAGMA user_version = 999';
  } else if (failures.includes('database')) {
    sqlite.failingStatements = /./;
    sqlite.errorMessage = 'file is not a database';
  } else {
    if (scenario) await seedScenario(platform, scenario);
    if (failures.includes('writes')) sqlite.failingStatements = /^(insert|update|delete)/i;
    if (failures.includes('reads')) sqlite.failingStatements = /^select .* from "?entries/is;
  }
}
