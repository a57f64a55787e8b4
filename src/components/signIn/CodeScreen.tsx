import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/constants/strings/common';
import { signInStrings } from '@/constants/strings/signIn';
import { useServerMutation } from '@/hooks/account/useServerMutation';
import type { CodeRoute } from '@/hooks/signIn/useCodeRoute';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { emailCodeSchema } from '@domain/callables';

import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { SignInStep } from './SignInStep';

/** Signs in as soon as the code is complete. */
export function CodeScreen({ email, resendAt, purpose }: CodeRoute): ReactNode {
  const strings = useStrings(signInStrings);
  const { retry } = useStrings(commonStrings);
  const { sessionStore } = useStores();
  const router = useRouter();
  const [code, setCode] = useState('');
  const request = useServerMutation((completeCode: string) =>
    sessionStore.getState().signInWithCode({ email, code: completeCode }),
  );

  function changeCode(newCode: string): void {
    if (request.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    request.clearError();
    if (emailCodeSchema.safeParse(newCode).success) {
      request.run(newCode);
    }
  }

  return (
    <SignInStep
      icon="email-outline"
      title={purpose === 'confirm' ? strings.confirmTitle : strings.codeTitle}
      message={strings.codeSent(email)}
    >
      <CodeField value={code} error={request.errorMessage} onChangeText={changeCode} />
      {(request.isPending || request.errorReason === 'unreachable') && (
        <Button
          variant="tinted"
          label={request.isPending ? strings.checkingCode : retry}
          isLoading={request.isPending}
          onPress={() => request.run(code)}
        />
      )}
      <View>
        <ResendCode email={email} initialResendAt={resendAt} onResent={() => changeCode('')} />
        {purpose === 'signIn' && (
          <Button
            variant="text"
            label={strings.usePassword}
            onPress={() => router.navigate({ pathname: '/sign-in/password', params: { email } })}
          />
        )}
      </View>
    </SignInStep>
  );
}
