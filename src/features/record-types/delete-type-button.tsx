import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';

interface DeleteTypeButtonProps {
  typeName: string;
  entryCount: number;
  onDelete: () => void;
}

export function DeleteTypeButton({ typeName, entryCount, onDelete }: DeleteTypeButtonProps): ReactElement {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        label={t`Delete type`}
        onPress={entryCount > 0 ? () => setIsConfirming(true) : onDelete}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t`Delete ${typeName}?`}
          description={t`${plural(entryCount, {
            one: 'Its # entry will be deleted too. To keep your history, archive the type instead.',
            other: 'Its # entries will be deleted too. To keep your history, archive the type instead.',
          })}`}
          confirmLabel={t`Delete`}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
