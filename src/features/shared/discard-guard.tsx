import { useLingui } from '@lingui/react/macro';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set once the form is saved or its subject deleted. The screen then closes without a question. */
  isFinished: boolean;
}

/** Asks before a form with unsaved changes closes, whether by its button, a swipe, Android's back or a link. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    pendingAction && (
      <ConfirmDialog
        title={t`Discard your changes?`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={() => navigation.dispatch(pendingAction)}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
