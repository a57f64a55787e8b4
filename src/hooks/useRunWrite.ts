import { commonStrings } from '@/constants/strings/common';
import { useOpenPaywall } from '@/hooks/premium/usePremiumGate';
import { FreeLimitError } from '@/store/notebookStore';

import { useServices, useStores } from './useAppContext';
import { useStrings } from './useStrings';

type RunWrite = (
  write: () => Promise<unknown>,
  options?: { draftTitle?: string },
) => Promise<boolean>;

/**
 * Returns a function that runs `write` and resolves to whether it succeeded. A free limit opens
 * the Paywall, and any other failure is logged and shown, so callers handle only success.
 */
export function useRunWrite(): RunWrite {
  const { logger } = useServices();
  const { toastStore } = useStores();
  const strings = useStrings(commonStrings);
  const openPaywall = useOpenPaywall();

  return async (write, options) => {
    try {
      await write();
      return true;
    } catch (error) {
      if (error instanceof FreeLimitError) {
        openPaywall(error.counter, options?.draftTitle);
      } else {
        logger.logError('A write failed', error);
        toastStore.getState().showToast({ message: strings.saveFailed });
      }
      return false;
    }
  };
}
