import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStrings } from '@/hooks/useStrings';
import type { SubscriptionStatus } from '@/store/premium/subscriptionStatus';
import { PREMIUM_GRACE_PERIOD_MS, type Entitlement } from '@domain/entitlement';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

interface SubscriptionDetailsProps {
  entitlement: Entitlement;
  status: SubscriptionStatus;
}

export function SubscriptionDetails({ entitlement, status }: SubscriptionDetailsProps): ReactNode {
  const { billing } = useServices();
  const strings = useStrings(subscriptionStrings);
  const { formatDate } = useFormatter();
  const openLink = useOpenLink();
  const { source, expiresAt } = entitlement;

  return (
    <SettingsGroup>
      <SettingsRow
        icon="star-four-points"
        color="premium"
        label={strings.plan}
        value={strings.sources[source]}
      />
      {expiresAt !== null && (
        <SettingsRow
          icon="calendar-outline"
          label={status === 'active' ? strings.endsOn : strings.endedOn}
          value={formatDate(expiresAt)}
        />
      )}
      {expiresAt !== null && status === 'gracePeriod' && (
        <SettingsRow
          icon="clock-outline"
          color="warning"
          label={strings.worksUntil}
          value={formatDate(expiresAt + PREMIUM_GRACE_PERIOD_MS)}
        />
      )}
      {billing && (
        <SettingsRow
          icon="open-in-new"
          color="neutral"
          label={strings.manage}
          description={strings.manageDescription}
          onPress={() => openLink(MANAGEMENT_URL)}
        />
      )}
    </SettingsGroup>
  );
}
