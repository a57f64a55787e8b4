import { commonStrings } from '@/constants/strings/common';

import { useServices } from './useAppContext';
import { useStrings } from './useStrings';
import { useToast } from './useToast';

/** Returns a function that opens `url` in another app, and shows a toast if none accepts it. */
export function useOpenLink(): (url: string) => void {
  const { openUrl } = useServices();
  const { linkFailed } = useStrings(commonStrings);
  const { showToast } = useToast();

  // The error is not logged, because its message contains `url`, which can be the user's text.
  return (url) => void openUrl(url).catch(() => showToast(linkFailed));
}
