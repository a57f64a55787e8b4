import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { signInStrings } from '@/constants/strings/signIn';
import { SIZES, SPACING } from '@/constants/theme';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useServerMutation } from '@/hooks/account/useServerMutation';
import { useAccountEmail, useSessionStatus } from '@/hooks/account/useSession';
import { useEmailCodeRequest } from '@/hooks/signIn/useEmailCodeRequest';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

import { EmailField } from './EmailField';
import { emailFormSchema } from './signInForms';
import { SignInStep } from './SignInStep';
import { SubmitButton } from './SubmitButton';

function Separator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.border }];

  return (
    <View style={styles.separator}>
      <View style={lineStyle} />
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const strings = useStrings(signInStrings);
  const { sessionStore } = useStores();
  const isExpired = useSessionStatus() === 'expired';
  const isOnline = useIsOnline();
  const router = useRouter();
  const { openCodeEntry, confirmIfUnverified } = useEmailCodeRequest();
  const googleRequest = useServerMutation(async () =>
    confirmIfUnverified(await sessionStore.getState().signInWithGoogle()),
  );
  const form = useServerForm({
    schema: emailFormSchema,
    initialValues: { email: useAccountEmail() ?? '' },
    messages: { email: strings.emailInvalid },
    send: ({ email }) => openCodeEntry(email, 'signIn'),
  });

  return (
    <SignInStep
      leading="close"
      icon="cloud-sync-outline"
      title={isExpired ? strings.expiredTitle : strings.title}
      message={isExpired ? strings.expiredIntroduction : strings.introduction}
    >
      <Button
        variant="secondary"
        icon="google"
        label={strings.continueWithGoogle}
        isLoading={googleRequest.isPending}
        disabled={!isOnline}
        onPress={googleRequest.run}
      />
      <FieldError message={googleRequest.errorMessage} />
      <Separator label={strings.or} />
      <EmailField
        {...form.getFieldProps('email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={strings.sendCode} request={form.request} onPress={form.submit} />
      <Button
        variant="text"
        label={strings.usePassword}
        onPress={() => router.navigate({ pathname: '/sign-in/password', params: form.values })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.privacyNote}
      </Text>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1, height: SIZES.border },
});
