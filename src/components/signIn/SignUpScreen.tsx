import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { signInStrings } from '@/constants/strings/signIn';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useEmailCodeRequest } from '@/hooks/signIn/useEmailCodeRequest';
import { useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';

import { CredentialFields } from './CredentialFields';
import { signUpFormSchema } from './signInForms';
import { SignInStep } from './SignInStep';
import { SubmitButton } from './SubmitButton';

export function SignUpScreen(): ReactNode {
  const strings = useStrings(signInStrings);
  const { sessionStore } = useStores();
  const params = useLocalSearchParams<{ email?: string }>();
  const goBack = useGoBack();
  const { confirmIfUnverified } = useEmailCodeRequest();
  const form = useServerForm({
    schema: signUpFormSchema,
    initialValues: { email: params.email ?? '', password: '' },
    messages: { email: strings.emailInvalid, password: strings.passwordLength },
    send: async ({ email, password }) =>
      confirmIfUnverified(await sessionStore.getState().signUp(email, password)),
  });

  return (
    <SignInStep
      icon="account-plus-outline"
      title={strings.signUpTitle}
      message={strings.signUpIntroduction}
    >
      <CredentialFields
        form={form}
        passwordAutoComplete="new-password"
        passwordHint={strings.passwordHint}
      />
      <SubmitButton label={strings.signUp} request={form.request} onPress={form.submit} />
      <Button variant="text" label={strings.haveAccount} onPress={goBack} />
    </SignInStep>
  );
}
