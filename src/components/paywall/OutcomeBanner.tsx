import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { subscriptionStrings } from '@/constants/strings/subscription';
import type { AccentColor } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import type { SubscriptionOutcome } from '@/store/premium/subscriptionStore';

interface BannerStyle {
  icon: IconName;
  color: AccentColor;
}

const INFORMATION: BannerStyle = { icon: 'information-outline', color: 'primary' };
const FAILURE: BannerStyle = { icon: 'alert-circle-outline', color: 'danger' };

const BANNER_STYLES: Record<SubscriptionOutcome, BannerStyle> = {
  activated: { icon: 'check-circle-outline', color: 'success' },
  verificationPending: { icon: 'clock-outline', color: 'warning' },
  cancelled: INFORMATION,
  nothingToRestore: INFORMATION,
  receiptExpired: INFORMATION,
  trialUsed: INFORMATION,
  purchaseFailed: FAILURE,
  restoreFailed: FAILURE,
  serverUnreachable: FAILURE,
  receiptInvalid: FAILURE,
  receiptForeign: FAILURE,
};

export function OutcomeBanner({ outcome }: { outcome: SubscriptionOutcome }): ReactNode {
  const { outcomes } = useStrings(subscriptionStrings);
  return <Banner {...BANNER_STYLES[outcome]} message={outcomes[outcome]} />;
}
