import { useState, type ReactNode, type Ref } from 'react';
import type { TextInputInstance } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { signInStrings } from '@/constants/strings/signIn';
import type { FieldProps } from '@/hooks/account/useServerForm';
import { useStrings } from '@/hooks/useStrings';

interface PasswordFieldProps extends FieldProps {
  label: string;
  hint?: string;
  /** Tells a password manager whether to fill in a password or to suggest one. */
  autoComplete: 'current-password' | 'new-password';
  autoFocus?: boolean;
  onSubmitEditing(): void;
  ref?: Ref<TextInputInstance>;
}

export function PasswordField(props: PasswordFieldProps): ReactNode {
  const strings = useStrings(signInStrings);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? strings.hidePassword : strings.showPassword}
          color="textSecondary"
          size="md"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
