import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { paywallStrings } from '@/constants/strings/paywall';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { FREE_LIMITS, type UsageCounter } from '@domain/usage';

/** Says how many records to complete or delete so that the free plan allows one more. */
export function FreeAlternative({ counter }: { counter: UsageCounter }): ReactNode {
  const { freeAlternatives } = useStrings(paywallStrings);
  const count = useNotebook((notebook) => notebook.getUsage()[counter]);
  const excessCount = count + 1 - FREE_LIMITS[counter];

  return (
    excessCount > 0 && (
      <Banner
        icon="lightbulb-outline"
        color="neutral"
        message={freeAlternatives[counter](excessCount)}
      />
    )
  );
}
