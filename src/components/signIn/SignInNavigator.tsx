import { Stack, useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { signInStrings } from '@/constants/strings/signIn';
import { useAccountEmail, useSessionStatus } from '@/hooks/account/useSession';
import { useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';

/** Holds the sign-in steps, and closes all of them once the account is open. */
export function SignInNavigator(): ReactNode {
  const { sessionStore } = useStores();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const email = useAccountEmail();
  const strings = useStrings(signInStrings);
  const { showToast } = useToast();
  const rootNavigation = useNavigation();
  const router = useRouter();
  const ownerId = useNotebook((notebook) => notebook.ownerId);
  const [initialOwnerId] = useState(ownerId);

  const finishSignIn = useEffectEvent(() => {
    showToast(strings.signedInAs(email ?? ''));
    if (initialOwnerId !== null && initialOwnerId !== ownerId) {
      // An editor below still holds the text of the account whose session had ended.
      router.dismissTo('/');
    } else if (rootNavigation.canGoBack()) {
      rootNavigation.goBack();
    } else {
      router.replace('/');
    }
  });

  useEffect(() => {
    if (isSignedIn) {
      finishSignIn();
    }
  }, [isSignedIn]);

  useEffect(() => () => void sessionStore.getState().discardUnverifiedSession(), [sessionStore]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
