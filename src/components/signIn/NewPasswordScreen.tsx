import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { signInStrings } from '@/constants/strings/signIn';
import { useServerForm } from '@/hooks/account/useServerForm';
import type { CodeRoute } from '@/hooks/signIn/useCodeRoute';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';

import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCode } from './ResendCode';
import { newPasswordFormSchema } from './signInForms';
import { SignInStep } from './SignInStep';
import { SubmitButton } from './SubmitButton';

export function NewPasswordScreen({ email, resendAt }: CodeRoute): ReactNode {
  const strings = useStrings(signInStrings);
  const { sessionStore } = useStores();
  const form = useServerForm({
    schema: newPasswordFormSchema,
    initialValues: { code: '', newPassword: '' },
    messages: { code: strings.codeIncomplete, newPassword: strings.passwordLength },
    send: (values) => sessionStore.getState().signInWithCode({ email, ...values }),
  });
  const codeProps = form.getFieldProps('code');

  return (
    <SignInStep icon="lock-reset" title={strings.resetTitle} message={strings.codeSent(email)}>
      <CodeField {...codeProps} />
      <PasswordField
        {...form.getFieldProps('newPassword')}
        label={strings.newPassword}
        hint={strings.passwordHint}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={strings.savePassword} request={form.request} onPress={form.submit} />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.resetNote}
      </Text>
      <ResendCode
        email={email}
        initialResendAt={resendAt}
        onResent={() => codeProps.onChangeText('')}
      />
    </SignInStep>
  );
}
