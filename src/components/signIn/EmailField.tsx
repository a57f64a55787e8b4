import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { signInStrings } from '@/constants/strings/signIn';
import type { FieldProps } from '@/hooks/account/useServerForm';
import { useStrings } from '@/hooks/useStrings';

export function EmailField(props: TextInputProps & FieldProps): ReactNode {
  const strings = useStrings(signInStrings);

  return (
    <TextField
      label={strings.email}
      placeholder={strings.emailPlaceholder}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
