import { getTemporaryDirectory } from '@/services/directories';
import { createTestContext } from '@test/create-test-context';
import { createZipBytes, LOOP_EXPORT_FILES } from '@test/import-support';

import { parseImportContent, readImportFile } from './read-import-file';

async function pickFile(content) {
  const context = await createTestContext();
  context.platform.documentPicker.setNextDocument('export', content);
  const { uri } = await context.platform.documentPicker.pickDocument();
  return { context, uri };
}

async function parseFile(content) {
  const { context, uri } = await pickFile(content);
  return parseImportContent(await readImportFile(context, uri));
}

it('recognises a CSV file from its content', async () => {
  expect(await parseFile('\ufefftype,date\n散歩,2026-01-03')).toMatchObject({
    format: 'pattern-calendar',
    entries: [{ typeName: '散歩' }],
  });
});

it('recognises a Loop archive from its content', async () => {
  const { format, entries } = await parseFile(await createZipBytes(LOOP_EXPORT_FILES));

  expect(format).toBe('loop');
  expect(entries).toHaveLength(3);
});

it('leaves no copy of the file behind', async () => {
  const { context, uri } = await pickFile(await createZipBytes(LOOP_EXPORT_FILES));
  const { files } = context.platform;

  await readImportFile(context, uri);

  expect(await files.exists(uri)).toBe(false);
  expect(await files.listNames(getTemporaryDirectory(files))).toEqual([]);
});

it.each([
  ['Windows-1252 text', 'not-utf-8', () => Buffer.from('type,date\nCafé,2026-01-03', 'latin1')],
  ['UTF-16 text', 'not-utf-8', () => Buffer.from('\ufefftype,date\nWalk,2026-01-03', 'utf16le')],
  ['a file past the size limit', 'file-too-large', () => new Uint8Array(25 * 1024 * 1024 + 1)],
  [
    'an archive that expands past the size limit',
    'file-too-large',
    () => createZipBytes({ 'Habits.csv': ' '.repeat(25 * 1024 * 1024 + 1) }),
  ],
  ['a workbook', 'unknown-format', () => createZipBytes({ 'xl/workbook.xml': '<workbook/>' })],
  [
    'a truncated archive',
    'damaged-archive',
    async () => (await createZipBytes(LOOP_EXPORT_FILES)).slice(0, 300),
  ],
])('refuses %s with %s', async (_description, code, createContent) => {
  await expect(parseFile(await createContent())).rejects.toMatchObject({ problem: { code } });
});
