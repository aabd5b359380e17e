import { useLingui } from '@lingui/react/macro';
import { lazy, type ReactElement, Suspense } from 'react';

import { Screen } from '@/ui/screen';

// The screens import statistics libraries that launch does not need.
const AnalysisNavigator = lazy(async () => ({
  default: (await import('./analysis-navigator')).AnalysisNavigator,
}));

export function AnalysisTab(): ReactElement {
  const { t } = useLingui();
  return (
    <Suspense fallback={<Screen title={t`Analysis`} />}>
      <AnalysisNavigator />
    </Suspense>
  );
}
