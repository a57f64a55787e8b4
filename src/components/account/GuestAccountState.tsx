import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { accountStrings } from '@/constants/strings/account';
import { useStrings } from '@/hooks/useStrings';

export function GuestAccountState(): ReactNode {
  const strings = useStrings(accountStrings);
  const router = useRouter();

  return (
    <EmptyState icon="account-outline" title={strings.guestTitle} message={strings.guestMessage}>
      <Button icon="login" label={strings.signIn} onPress={() => router.navigate('/sign-in')} />
    </EmptyState>
  );
}
