import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/ui/button';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      action={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t`Hide password` : t`Show password`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
