import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isStorageFullError } from '@/services/storage-errors';
import { Notice } from '@/ui/notice';

export function WriteErrorNotice({
  error,
  onDismiss,
}: {
  error: Error | null;
  onDismiss?: () => void;
}): ReactElement | null {
  const { t } = useLingui();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      action={onDismiss && { label: t`Close`, onPress: onDismiss }}
      title={t`Couldn't save`}
      description={
        isStorageFullError(error)
          ? t`Your phone's storage is full. Free some space and try again.`
          : t`Nothing was changed. Please try again.`
      }
    />
  );
}
