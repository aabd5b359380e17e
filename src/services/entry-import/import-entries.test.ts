import { orderOldestFirst, selectEntries } from '@/database/entry-repository';
import { listRecordTypes } from '@/database/record-type-repository';
import { parseCsvImport } from '@/domain/csv/parse-csv-import';
import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { createCsvText } from '@/services/csv-export/export-csv';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { generateLargeHistory } from '@test/data/large-history';
import { joinLines } from '@test/import-support';

import { commitImport, previewImport } from './import-entries';

const parseRows = (...rows) => parseCsvImport(joinLines('type,date,value,unit,memo', ...rows));
const listEntries = ({ database }) => orderOldestFirst(selectEntries(database)).execute();

it('writes nothing for a preview', async () => {
  const context = await createTestContext();

  const plan = await previewImport(context, parseRows('Walk,2026-01-03'));

  expect(plan.newEntryCount).toBe(1);
  expect(await listRecordTypes(context.database)).toEqual([]);
});

it("previews the dates that the file's entries cover", async () => {
  const context = await createTestContext();

  const plan = await previewImport(
    context,
    parseRows('Walk,2026-03-01', 'Walk,2025-12-31', 'Yoga,2026-01-03'),
  );

  expect(plan.dateRange).toEqual({ startDate: '2025-12-31', endDate: '2026-03-01' });
});

it('creates types after the existing ones, with unused colours', async () => {
  const context = await createTestContext({
    recordTypes: [buildRecordType({ name: 'Walk', color: TYPE_PALETTE.green })],
  });

  await commitImport(context, parseRows('Yoga,2026-01-03', 'Weight,2026-01-03,65.5,kg'));

  expect(await listRecordTypes(context.database)).toMatchObject([
    { name: 'Walk' },
    { name: 'Yoga', kind: 'count', unit: null, color: TYPE_PALETTE.blue },
    { name: 'Weight', kind: 'number', unit: 'kg', color: TYPE_PALETTE.orange },
  ]);
});

describe('a name that exists', () => {
  const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

  it('merges when kind and unit match too', async () => {
    const context = await createTestContext({ recordTypes: [weight] });

    await commitImport(context, parseRows('WEIGHT,2026-01-03,65.5,kg'));

    expect(await listEntries(context)).toMatchObject([{ typeId: weight.id, value: 65.5 }]);
  });

  it.each([
    ['unit', 'Weight,2026-01-03,143,lb'],
    ['kind', 'Weight,2026-01-03'],
  ])('gets a distinct name when the %s differs', async (_field, row) => {
    const context = await createTestContext({ recordTypes: [weight] });

    await commitImport(context, parseRows(row));

    expect(await listRecordTypes(context.database)).toMatchObject([
      { name: 'Weight' },
      { name: 'Weight (2)' },
    ]);
  });

  it('does not take a name that the file uses', async () => {
    const context = await createTestContext({ recordTypes: [weight] });

    const plan = await previewImport(
      context,
      parseRows('Weight,2026-01-03,143,lb', 'Weight (2),2026-01-03,20,lb'),
    );

    expect(plan.types).toMatchObject([{ name: 'Weight (3)' }, { name: 'Weight (2)' }]);
  });

  it('finds its distinct name again in a second import', async () => {
    const context = await createTestContext({ recordTypes: [weight] });
    await commitImport(context, parseRows('Weight,2026-01-03,143,lb'));

    const plan = await previewImport(context, parseRows('Weight,2026-01-03,143,lb'));

    expect(plan).toMatchObject({ newEntryCount: 0, types: [{ existingType: { name: 'Weight (2)' } }] });
  });
});

describe('duplicates', () => {
  it('keeps two identical entries of one file', async () => {
    const context = await createTestContext();

    await commitImport(context, parseRows('Coffee,2026-01-03', 'Coffee,2026-01-03'));

    expect(await listEntries(context)).toHaveLength(2);
  });

  it('adds nothing when the same file is committed twice at once', async () => {
    const context = await createTestContext();
    const parsedImport = parseRows('Coffee,2026-01-03', 'Coffee,2026-01-03', 'Dose,2026-01-03,0.33333');

    const plans = await Promise.all([
      commitImport(context, parsedImport),
      commitImport(context, parsedImport),
    ]);

    expect(plans).toMatchObject([{ newEntryCount: 3 }, { newEntryCount: 0, duplicateCount: 3 }]);
    expect(await listEntries(context)).toHaveLength(3);
  });

  it('adds only the surplus over the stored identical entries', async () => {
    const coffee = buildRecordType({ name: 'Coffee' });
    const context = await createTestContext({
      recordTypes: [coffee],
      entries: [buildEntry(coffee, '2026-01-03')],
    });

    const plan = await previewImport(context, parseRows('Coffee,2026-01-03', 'Coffee,2026-01-03'));

    expect(plan).toMatchObject({ newEntryCount: 1, duplicateCount: 1 });
  });

  it.each([
    ['is a duplicate with other spacing and normalization', 'Cafe\u0301\u00a0noir ', 1],
    ['is no duplicate with another memo', 'Café crème', 0],
  ])('an entry %s', async (_description, memo, duplicateCount) => {
    const coffee = buildRecordType({ name: 'Coffee' });
    const entries = [buildEntry(coffee, '2026-01-03', { memo: 'Café noir' })];
    const context = await createTestContext({ recordTypes: [coffee], entries });

    expect(await previewImport(context, parseRows(`Coffee,2026-01-03,,,${memo}`))).toMatchObject({
      duplicateCount,
    });
  });

  it("finds nothing new in the app's own export", async () => {
    const history = generateLargeHistory(500, '2027-01-21');
    const context = await createTestContext(history);
    const text = await createCsvText(
      context,
      history.recordTypes.map(({ id }) => id),
    );

    expect(await previewImport(context, parseCsvImport(text))).toMatchObject({
      newEntryCount: 0,
      duplicateCount: 500,
    });
  });
});

it('stores nothing when it is aborted midway', async () => {
  const context = await createTestContext();
  const controller = new AbortController();

  const commit = commitImport(context, parseRows('Walk,2026-01-03', 'Yoga,2026-01-03'), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(commit).rejects.toThrow('aborted');
  expect(await listRecordTypes(context.database)).toEqual([]);
  expect(await listEntries(context)).toEqual([]);
});
