import { createSearchKey } from '@/domain/text/search-key';

/** It bounds the number of terms, and so the size of the SQL statement. */
const MAX_QUERY_LENGTH = 100;

/** The distinct words of `query` as search keys. An entry matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  const terms = createSearchKey(query.slice(0, MAX_QUERY_LENGTH)).split(/\s+/);
  return [...new Set(terms)].filter((term) => term !== '');
}
