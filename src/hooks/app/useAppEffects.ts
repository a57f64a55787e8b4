import { useSessionEffects } from '@/hooks/account/useSessionEffects';
import { useSubscriptionEffects } from '@/hooks/premium/useSubscriptionEffects';
import { useIncomingShares } from '@/hooks/shareIn/useIncomingShares';
import { useSyncTriggers } from '@/hooks/sync/useSyncTriggers';

import { useDayChange } from './useDayChange';
import { useNotebookPreparation } from './useNotebookPreparation';

/** The app-wide effects. They mount once, when the notebook is open and navigation works. */
export function useAppEffects(): void {
  useNotebookPreparation();
  useSessionEffects();
  useSubscriptionEffects();
  useSyncTriggers();
  useIncomingShares();
  useDayChange();
}
