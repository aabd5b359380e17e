import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadEntryCounts } from '@/services/record-types/load-record-types';

export function useEntryCounts(): UseQueryResult<Record<string, number>> {
  return useServiceQuery(['entryCounts'], loadEntryCounts);
}
