import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Notice } from '@/ui/notice';

/** Stands in for one card that failed to load, while the rest of the screen stays usable. */
export function LoadErrorNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Notice tone="error" title={t`This couldn't be loaded`} action={{ label: t`Retry`, onPress: onRetry }} />
  );
}
