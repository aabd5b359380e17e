import type { UseQueryResult } from '@tanstack/react-query';

import type { PatternReport } from '@/domain/patterns/pattern';
import { useServiceQuery } from '@/features/shared/use-service-query';

export function usePatternReport(): UseQueryResult<PatternReport> {
  return useServiceQuery(['patterns'], async (context, signal) => {
    // Launch evaluates this file through the root navigator, and must not evaluate the statistics.
    const { loadPatternReport } = await import('@/services/patterns/load-patterns');
    return loadPatternReport(context, signal);
  });
}
