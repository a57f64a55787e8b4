import { useDayChange } from './useDayChange';
import { useIncomingShares } from './useIncomingShares';
import { useNotebookPreparation } from './useNotebookPreparation';
import { useSessionEffects } from './useSessionEffects';
import { useSubscriptionEffects } from './useSubscriptionEffects';
import { useSyncTriggers } from './useSyncTriggers';

/** The app-wide effects. They mount once, when the notebook is open and navigation works. */
export function useAppEffects(): void {
  useNotebookPreparation();
  useSessionEffects();
  useSubscriptionEffects();
  useSyncTriggers();
  useIncomingShares();
  useDayChange();
}
