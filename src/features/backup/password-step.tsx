import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { BackupFile } from '@/services/backup/pick-backup-file';
import { Card } from '@/ui/card';

import { FileHeading } from './file-heading';
import { PasswordField } from './password-field';
import { type StepProps, StepScreen } from './step-screen';

interface PasswordStepProps extends StepProps {
  file: BackupFile;
  rejectedPassword: string | null;
}

export function PasswordStep({ file, rejectedPassword, ...props }: PasswordStepProps): ReactElement {
  const { t } = useLingui();
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const emptyError = isSubmitted && password === '' ? t`Enter a password.` : null;
  const submitPassword = (): void => {
    setIsSubmitted(true);
    if (password !== '') props.flow.checkFile(file, password);
  };
  return (
    <StepScreen {...props} action={{ label: t`Open backup`, onPress: submitPassword }}>
      <Card>
        <FileHeading icon="lock-outline" title={t`This backup has a password`} fileName={file.name} />
        <PasswordField
          autoFocus
          label={t`Password`}
          autoComplete="current-password"
          value={password}
          error={password === rejectedPassword ? t`Wrong password. Try again.` : emptyError}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </Card>
    </StepScreen>
  );
}
