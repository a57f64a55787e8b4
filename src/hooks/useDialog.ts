import { commonStrings } from '@/constants/strings/common';
import type { DialogRequest, DialogState } from '@/store/dialogStore';

import { useStores } from './useAppContext';
import { useStrings } from './useStrings';

interface ConfirmOptions extends Omit<DialogRequest, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogActions {
  showDialog: DialogState['showDialog'];
  confirm(options: ConfirmOptions): Promise<boolean>;
  showAlert(options: Pick<DialogRequest, 'title' | 'message'>): Promise<void>;
}

export function useDialog(): DialogActions {
  const { showDialog } = useStores().dialogStore.getState();
  const strings = useStrings(commonStrings);

  return {
    showDialog,

    async confirm({ confirmLabel, isDestructive, ...request }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const answer = await showDialog({
        ...request,
        choices: [{ value: 'confirm', label: confirmLabel, variant }],
      });
      return answer !== null;
    },

    async showAlert(request) {
      await showDialog({ ...request, choices: [], cancelLabel: strings.ok });
    },
  };
}
