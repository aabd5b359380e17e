import { listRecordTypes } from '@/database/record-type-repository';
import { countMatchingEntries, listMatchingEntries } from '@/database/search-queries';
import type { Entry } from '@/domain/entries/entry';
import { createSearchKey } from '@/domain/text/search-key';
import type { ServiceContext } from '@/services/service-context';

export const SEARCH_PAGE_SIZE = 100;

export interface SearchPage {
  /** Newest first. */
  entries: Entry[];
  /** The number of matches on all pages. */
  matchCount: number;
  nextOffset: number | null;
}

/** One page of the entries that have each of `terms` in their memo or in their type's name. */
export async function searchEntries(
  { database }: ServiceContext,
  terms: readonly string[],
  offset = 0,
): Promise<SearchPage> {
  if (terms.length === 0) return { entries: [], matchCount: 0, nextOffset: null };

  const recordTypes = await listRecordTypes(database);
  const filters = terms.map((term) => ({
    term,
    typeIds: recordTypes.filter(({ name }) => createSearchKey(name).includes(term)).map(({ id }) => id),
  }));
  const matchCount = await countMatchingEntries(database, filters);
  // The exact limit ends the scan at the last match.
  const limit = Math.min(SEARCH_PAGE_SIZE, matchCount - offset);
  const entries = limit > 0 ? await listMatchingEntries(database, filters, { offset, limit }) : [];
  return { entries, matchCount, nextOffset: offset + limit < matchCount ? offset + limit : null };
}
