import { getAnalysisRange, type RangeKind } from '@/domain/analysis/analysis-range';
import type { YearMonth } from '@/domain/dates/year-month';
import { useToday, useWeekStart } from '@/features/shared/app-state';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadRangeStatistics, type RangeStatistics } from '@/services/analysis/load-range-statistics';
import { loadTypeHistory, type TypeHistory } from '@/services/analysis/load-type-history';
import { loadTypeMonth, type TypeMonth } from '@/services/analysis/load-type-month';

/** It names its range, because it stays on screen while the next range loads. */
export interface LoadedRange extends RangeStatistics {
  rangeKind: RangeKind;
  month: YearMonth;
}

interface TypeDetailQuery {
  data: { history: TypeHistory | null; typeMonth: TypeMonth; rangeStatistics: LoadedRange } | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Three queries, so that a change of month or range does not read the whole history again. */
export function useTypeDetailQuery(typeId: string, month: YearMonth, rangeKind: RangeKind): TypeDetailQuery {
  const today = useToday();
  const weekStart = useWeekStart();
  const monthRequest = { typeId, month, today, weekStart };
  const rangeRequest = { typeId, range: getAnalysisRange(rangeKind, month), today, weekStart };
  const options = { keepsPreviousData: true };

  const history = useServiceQuery(
    ['typeHistory', typeId, today],
    (context) => loadTypeHistory(context, { typeId, today }),
    options,
  );
  const typeMonth = useServiceQuery(
    ['typeMonth', monthRequest],
    (context) => loadTypeMonth(context, monthRequest),
    options,
  );
  const rangeStatistics = useServiceQuery(
    ['rangeStatistics', rangeRequest],
    async (context) => ({ ...(await loadRangeStatistics(context, rangeRequest)), rangeKind, month }),
    options,
  );

  const queries = [history, typeMonth, rangeStatistics];
  return {
    data:
      history.data !== undefined && typeMonth.data && rangeStatistics.data
        ? { history: history.data, typeMonth: typeMonth.data, rangeStatistics: rangeStatistics.data }
        : undefined,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
