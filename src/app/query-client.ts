import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data is local, and changes only through commitWrite. Each write also removes the unused queries.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reloads what is on screen. Hidden screens reload when they are focused. */
export async function invalidateAllQueries(queryClient: QueryClient): Promise<void> {
  // A form that opens later must not start from outdated data.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // invalidateQueries does not restart a first load, which may have read before the write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
