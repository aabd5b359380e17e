import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Screen } from '@/ui/screen';

export function AnalysisTab(): ReactElement {
  const { t } = useLingui();
  return <Screen title={t`Analysis`} />;
}
