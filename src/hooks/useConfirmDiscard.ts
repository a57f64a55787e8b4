import { commonStrings } from '@/constants/strings/common';

import { useDialog } from './useDialog';
import { useStrings } from './useStrings';

/** Returns a function that asks whether to discard a changed draft. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { confirm } = useDialog();
  const strings = useStrings(commonStrings);

  return () =>
    confirm({
      title: strings.discardTitle,
      message: strings.discardMessage,
      confirmLabel: strings.discard,
      cancelLabel: strings.keepEditing,
      isDestructive: true,
    });
}
