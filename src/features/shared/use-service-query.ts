import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { ServiceContext } from '@/services/service-context';

import { useServiceContext } from './app-state';

interface ServiceQueryOptions {
  /** Replaces the default, which loads only while the screen is focused. */
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
  /** Never starts from another component's result, which can predate a write. Needed for data that seeds a form. */
  isExclusive?: boolean;
}

/** Caches the result of `load` until the next write or the next change of date or time zone. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  load: (context: ServiceContext, signal: AbortSignal) => Promise<Data>,
  { enabled, keepsPreviousData, isExclusive }: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  const isFocused = useIsFocused();
  const componentId = useId();
  return useQuery({
    queryKey: isExclusive ? [...queryKey, componentId] : queryKey,
    queryFn: ({ signal }) => load(context, signal),
    enabled: enabled ?? isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
