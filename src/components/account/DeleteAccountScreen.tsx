import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Header } from '@/components/ui/Header';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { accountStrings } from '@/constants/strings/account';
import { SPACING } from '@/constants/theme';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useAccountEmail, useSessionStatus } from '@/hooks/account/useSession';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';

import { FormScreen } from './FormScreen';
import { GuestAccountState } from './GuestAccountState';

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.consequence}>
      <Icon name={icon} size="md" color="danger" />
      <Text variant="secondary" style={styles.consequenceText}>
        {text}
      </Text>
    </View>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const strings = useStrings(accountStrings);
  const { sessionStore } = useStores();
  const router = useRouter();
  const { showToast } = useToast();
  const email = useAccountEmail();
  const isOnline = useIsOnline();
  const isExpired = useSessionStatus() === 'expired';
  const form = useServerForm({
    schema: z.object({
      confirmation: z
        .string()
        .refine((text) => text.trim().toUpperCase() === strings.confirmationWord),
    }),
    initialValues: { confirmation: '' },
    messages: { confirmation: strings.confirmationMismatch },
    async send() {
      await sessionStore.getState().deleteAccount();
      showToast(strings.deleted);
      router.dismissTo('/');
    },
  });

  if (email === null) {
    return (
      <Screen>
        <Header />
        <GuestAccountState />
      </Screen>
    );
  }
  return (
    <FormScreen
      icon="account-remove-outline"
      color="danger"
      title={strings.deleteTitle}
      message={strings.deleteIntroduction(email)}
    >
      <Card style={styles.consequences}>
        <Consequence icon="delete-forever-outline" text={strings.deletesRecords} />
        <Consequence icon="devices" text={strings.deletesLocalData} />
        <Consequence icon="credit-card-outline" text={strings.subscriptionNote} />
      </Card>
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="warning" message={strings.deleteOffline} />
      )}
      {isExpired && (
        <Banner
          icon="account-alert-outline"
          color="warning"
          message={strings.deleteExpired}
          action={{ label: strings.signIn, onPress: () => router.navigate('/sign-in') }}
        />
      )}
      <TextField
        {...form.getFieldProps('confirmation')}
        label={strings.confirmationLabel}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldError message={form.request.errorMessage && strings.deleteFailed} />
      <Button
        variant="danger"
        label={strings.confirmDeletion}
        isLoading={form.request.isPending}
        disabled={!isOnline || isExpired}
        onPress={form.submit}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: SPACING.md },
  consequence: { flexDirection: 'row', gap: SPACING.md },
  consequenceText: { flex: 1 },
});
