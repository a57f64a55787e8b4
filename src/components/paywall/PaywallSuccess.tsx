import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { SPACING } from '@/constants/theme';
import { useEntitlement } from '@/hooks/premium/useSubscription';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';

import { BenefitList } from './BenefitList';

interface PaywallSuccessProps {
  /** False if the user already had Premium when the Paywall opened. */
  isNewSubscriber: boolean;
  hasDraft: boolean;
}

export function PaywallSuccess({ isNewSubscriber, hasDraft }: PaywallSuccessProps): ReactNode {
  const strings = useStrings(subscriptionStrings);
  const { formatDate } = useFormatter();
  const goBack = useGoBack();
  const entitlement = useEntitlement();
  const trialEndsAt = entitlement?.source === 'trial' ? entitlement.expiresAt : null;
  const message = compact([
    strings.statusMessages.active,
    trialEndsAt !== null && strings.trialRunsUntil(formatDate(trialEndsAt)),
  ]).join(' ');

  return (
    <>
      <Header leading="close" />
      <ScrollContent style={styles.content}>
        <Hero
          icon="check-decagram"
          color="success"
          title={isNewSubscriber ? strings.welcomeTitle : strings.statusTitles.active}
          message={message}
        />
        <BenefitList />
      </ScrollContent>
      <ScreenFooter>
        <Button label={hasDraft ? strings.backToDraft : strings.continue} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl },
});
