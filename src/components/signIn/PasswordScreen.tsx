import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { signInStrings } from '@/constants/strings/signIn';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useServerMutation } from '@/hooks/account/useServerMutation';
import { useEmailCodeRequest } from '@/hooks/signIn/useEmailCodeRequest';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';
import { emailSchema } from '@domain/callables';

import { CredentialFields } from './CredentialFields';
import { passwordFormSchema } from './signInForms';
import { SignInStep } from './SignInStep';
import { SubmitButton } from './SubmitButton';

export function PasswordScreen(): ReactNode {
  const strings = useStrings(signInStrings);
  const { sessionStore } = useStores();
  const params = useLocalSearchParams<{ email?: string }>();
  const isOnline = useIsOnline();
  const router = useRouter();
  const { openCodeEntry, confirmIfUnverified } = useEmailCodeRequest();
  const resetRequest = useServerMutation((email: string) => openCodeEntry(email, 'reset'));
  const form = useServerForm({
    schema: passwordFormSchema,
    initialValues: { email: params.email ?? '', password: '' },
    messages: { email: strings.emailInvalid, password: strings.passwordMissing },
    send: async ({ email, password }) =>
      confirmIfUnverified(await sessionStore.getState().signInWithPassword(email, password)),
  });

  function startPasswordReset(): void {
    const email = emailSchema.safeParse(form.values.email).data;
    if (email === undefined) {
      form.showFieldError('email');
    } else {
      resetRequest.run(email);
    }
  }

  return (
    <SignInStep
      icon="key-outline"
      title={strings.passwordTitle}
      message={strings.passwordIntroduction}
    >
      <CredentialFields form={form} passwordAutoComplete="current-password" />
      <SubmitButton label={strings.signIn} request={form.request} onPress={form.submit} />
      <Button
        variant="secondary"
        label={strings.createAccount}
        onPress={() =>
          router.navigate({ pathname: '/sign-in/sign-up', params: { email: form.values.email } })
        }
      />
      <Button
        variant="text"
        label={strings.forgotPassword}
        isLoading={resetRequest.isPending}
        disabled={!isOnline}
        onPress={startPasswordReset}
      />
      <FieldError message={resetRequest.errorMessage} align="center" />
    </SignInStep>
  );
}
