import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Entry } from '@/domain/entries/entry';
import { parseSearchTerms } from '@/domain/search/search-terms';
import { useServiceContext } from '@/features/shared/app-state';
import { searchEntries } from '@/services/search/search-entries';

const DEBOUNCE_MILLISECONDS = 150;

export interface SearchResults {
  /** The terms that these results belong to, which lag behind the typed ones. */
  terms: readonly string[];
  entries: Entry[];
  matchCount: number;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The previous results stay until those of `queryText` arrive. */
export function useSearch(queryText: string): UseInfiniteQueryResult<SearchResults> {
  const context = useServiceContext();
  const terms = parseSearchTerms(useDebouncedText(queryText));
  return useInfiniteQuery({
    queryKey: ['search', terms],
    queryFn: async ({ pageParam }) => ({ terms, ...(await searchEntries(context, terms, pageParam)) }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => ({
      terms: pages[0]?.terms ?? [],
      matchCount: pages[0]?.matchCount ?? 0,
      entries: pages.flatMap((page) => page.entries),
    }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
