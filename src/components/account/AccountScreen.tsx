import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { accountStrings } from '@/constants/strings/account';
import { SPACING } from '@/constants/theme';
import { useAccountEmail } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useIsPremium } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { GuestAccountState } from './GuestAccountState';
import { SyncSection } from './SyncSection';

function AccountDetails({ email }: { email: string }): ReactNode {
  const strings = useStrings(accountStrings);
  const router = useRouter();
  const isPremium = useIsPremium();
  const { signOut, isPending } = useSignOut(email);

  return (
    <ScrollContent>
      <Hero
        icon="account-outline"
        title={email}
        titleVariant="sheetTitle"
        message={isPremium ? strings.premiumPlan : strings.freePlan}
      />
      <SyncSection />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="logout"
          label={strings.signOut}
          isLoading={isPending}
          onPress={signOut}
        />
        <Button
          variant="text"
          color="danger"
          label={strings.deleteAccount}
          onPress={() => router.navigate('/delete-account')}
        />
      </View>
    </ScrollContent>
  );
}

export function AccountScreen(): ReactNode {
  const strings = useStrings(accountStrings);
  const email = useAccountEmail();

  return (
    <Screen>
      <Header title={strings.title} />
      {email === null ? <GuestAccountState /> : <AccountDetails email={email} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
