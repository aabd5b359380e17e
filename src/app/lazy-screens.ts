// These screens bring in the statistics library, which launch does not need. A synchronous require shows
// a screen in the same frame, while React.lazy would hold its Suspense fallback for 300 ms.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { ComponentType } from 'react';

import type { RootScreenProps } from '@/features/shared/routes';

export function getAnalysisNavigator(): ComponentType {
  return (
    require('@/features/analysis/analysis-navigator') as typeof import('@/features/analysis/analysis-navigator')
  ).AnalysisNavigator;
}

export function getReportScreen(): ComponentType<RootScreenProps<'Report'>> {
  return (require('@/features/report/report-screen') as typeof import('@/features/report/report-screen'))
    .ReportScreen;
}
