import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t`This couldn't be loaded`}
      description={t`Your entries are safe.`}
      action={{ label: t`Retry`, onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Shown while loading. It should have the size of the final layout. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error or loaded state. */
export function QueryView<Data>({ query, placeholder = null, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <LoadError onRetry={() => query.refetch()} />;
  return query.data === undefined ? placeholder : children(query.data);
}
