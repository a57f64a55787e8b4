import { useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';

import { signInStrings } from '@/constants/strings/signIn';
import type { FieldProps } from '@/hooks/account/useServerForm';
import { useStrings } from '@/hooks/useStrings';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialFieldsProps {
  form: { getFieldProps(name: 'email' | 'password'): FieldProps; submit(): void };
  passwordAutoComplete: 'current-password' | 'new-password';
  passwordHint?: string;
}

/** An address and a password. The first field that starts empty takes the focus. */
export function CredentialFields({
  form,
  passwordAutoComplete,
  passwordHint,
}: CredentialFieldsProps): ReactNode {
  const strings = useStrings(signInStrings);
  const passwordRef = useRef<TextInputInstance>(null);
  const emailProps = form.getFieldProps('email');
  const [hasInitialEmail] = useState(emailProps.value !== '');

  return (
    <>
      <EmailField
        {...emailProps}
        autoFocus={!hasInitialEmail}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordRef}
        label={strings.password}
        hint={passwordHint}
        autoFocus={hasInitialEmail}
        autoComplete={passwordAutoComplete}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
