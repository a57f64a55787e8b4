import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { subscriptionStrings } from '@/constants/strings/subscription';
import type { PurchaseFlow } from '@/hooks/paywall/usePurchaseFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';

export function RestoreButton({ flow }: { flow: PurchaseFlow }): ReactNode {
  const strings = useStrings(subscriptionStrings);
  const isOnline = useIsOnline();

  return (
    <Button
      variant="text"
      label={strings.restore}
      isLoading={flow.runningAction === 'restore'}
      disabled={!isOnline || flow.runningAction === 'purchase'}
      onPress={() => flow.start({ type: 'restore' })}
    />
  );
}
