import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceQuery } from '@/features/shared/use-service-query';
import type { ChartView } from '@/platform/chart-view';
import type { createChart } from '@/services/analysis/create-chart';

export interface ChartLibrary extends ChartView {
  createChart: typeof createChart;
}

/** Evaluates echarts on first use. */
export function useChartLibrary({ enabled }: { enabled: boolean }): UseQueryResult<ChartLibrary> {
  return useServiceQuery(
    ['chartLibrary'],
    async ({ platform }) => ({
      ...(await platform.loadChartView()),
      createChart: (await import('@/services/analysis/create-chart')).createChart,
    }),
    { enabled },
  );
}
