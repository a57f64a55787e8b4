import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { PAYWALL_REASONS } from '@/constants/paywall';

export default function PaywallRoute(): ReactNode {
  const params = useLocalSearchParams<{ reason?: string; draftTitle?: string }>();
  const reason = PAYWALL_REASONS.find((candidate) => candidate === params.reason) ?? 'upgrade';
  return <PaywallScreen reason={reason} draftTitle={params.draftTitle} />;
}
