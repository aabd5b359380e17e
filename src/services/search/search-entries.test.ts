import { addDays } from '@/domain/dates/local-date';
import { parseSearchTerms } from '@/domain/search/search-terms';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { SEARCH_PAGE_SIZE, searchEntries } from './search-entries';

const walk = buildRecordType({ name: 'Walk' });
const migraine = buildRecordType({ name: 'Migräne', archivedAt: '2027-01-01T00:00:00.000Z' });
const recordTypes = [walk, migraine];

async function searchMemos(entries, query) {
  const context = await createTestContext({ recordTypes, entries });
  const page = await searchEntries(context, parseSearchTerms(query));
  return page.entries.map((entry) => entry.memo);
}

function buildWalks(...memos) {
  return memos.map((memo) => buildEntry(walk, '2027-01-05', { memo }));
}

it('finds a memo regardless of case and accents', async () => {
  expect(await searchMemos(buildWalks('At the Café', 'At home'), 'cafe')).toEqual(['At the Café']);
});

it('finds one character inside Chinese text', async () => {
  expect(await searchMemos(buildWalks('今天头痛', '今天很好'), '痛')).toEqual(['今天头痛']);
});

it('finds the entries of an archived type by its name', async () => {
  const entries = [buildEntry(migraine, '2027-01-05', { memo: 'Mild' }), ...buildWalks('Long')];

  expect(await searchMemos(entries, 'migrane')).toEqual(['Mild']);
});

it('requires every term, in the memo or the type name', async () => {
  const entries = [
    buildEntry(migraine, '2027-01-05', { memo: 'At the lake' }),
    ...buildWalks('Lake', 'Park'),
  ];

  expect(await searchMemos(entries, 'lake walk')).toEqual(['Lake']);
});

it('splits terms at an ideographic space', async () => {
  expect(await searchMemos(buildWalks('公園を散歩した'), '散歩\u3000公園')).toEqual(['公園を散歩した']);
});

it.each(['%', '_', "'", '\\', '*'])('treats %s as an ordinary character', async (character) => {
  expect(await searchMemos(buildWalks(`50${character}`, '500'), character)).toEqual([`50${character}`]);
});

it('finds nothing for a blank query', async () => {
  expect(await searchMemos(buildWalks('Round the lake'), '  ')).toEqual([]);
});

it('accepts a pasted query of thousands of words', async () => {
  const query = Array.from({ length: 5000 }, (_, index) => index).join(' ');

  expect(await searchMemos(buildWalks('Round the lake'), query)).toEqual([]);
});

it('returns each match once across pages, newest first', async () => {
  const entries = Array.from({ length: SEARCH_PAGE_SIZE + 5 }, (_, index) =>
    buildEntry(walk, addDays('2026-01-01', Math.floor(index / 7))),
  );
  const context = await createTestContext({ recordTypes, entries });

  const firstPage = await searchEntries(context, ['walk']);
  const lastPage = await searchEntries(context, ['walk'], firstPage.nextOffset);

  expect([...firstPage.entries, ...lastPage.entries]).toEqual([...entries].reverse());
  expect(lastPage).toMatchObject({ matchCount: entries.length, nextOffset: null });
});
