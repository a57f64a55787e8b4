import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { signInStrings } from '@/constants/strings/signIn';
import { SIZES } from '@/constants/theme';
import { useServerMutation } from '@/hooks/account/useServerMutation';
import { useEmailCodeRequest } from '@/hooks/signIn/useEmailCodeRequest';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';
import { SECOND_MS } from '@domain/units';

interface ResendCodeProps {
  email: string;
  initialResendAt: number;
  onResent(): void;
}

/** Counts down to the time from which the server sends another code, then offers to request it. */
export function ResendCode({ email, initialResendAt, onResent }: ResendCodeProps): ReactNode {
  const strings = useStrings(signInStrings);
  const { formatDuration } = useFormatter();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { requestCode } = useEmailCodeRequest();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const [now, setNow] = useState(() => clock.now());
  const request = useServerMutation(async () => {
    setResendAt(await requestCode(email));
    setNow(clock.now());
    onResent();
  });
  const remainingSeconds = Math.ceil((resendAt - now) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const interval = setInterval(() => setNow(clock.now()), SECOND_MS);
      return () => clearInterval(interval);
    }
  }, [clock, isWaiting]);

  if (isWaiting) {
    return (
      <View style={styles.countdown}>
        <Text variant="secondary" color="textSecondary" align="center" style={styles.digits}>
          {strings.resendIn(formatDuration(remainingSeconds * SECOND_MS))}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <Button
        variant="text"
        label={strings.resend}
        isLoading={request.isPending}
        disabled={!isOnline}
        onPress={request.run}
      />
      <FieldError message={request.errorMessage} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: SIZES.touchTarget },
  digits: { fontVariant: ['tabular-nums'] },
});
