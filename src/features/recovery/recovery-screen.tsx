import type { ReactElement } from 'react';

import { LoadError } from '@/features/shared/query-view';
import type { Platform } from '@/platform/platform';

export function RecoveryScreen({
  onRetry,
}: {
  platform: Platform;
  error: Error;
  onRetry: () => void;
}): ReactElement {
  return <LoadError onRetry={onRetry} />;
}
