import type { Transaction } from '@/db/transaction';

import { useStores } from './useAppContext';
import { useRunWrite } from './useRunWrite';

interface UndoToastOptions {
  message: string;
  recordIds: readonly string[];
  /** Reverses the action. It runs with the history loaded and without the free limits. */
  undo(transaction: Transaction): void;
  /** Called once the changes of `undo` are stored. */
  onUndone?(): void;
}

interface ToastActions {
  showToast(message: string): void;
  showUndoToast(options: UndoToastOptions): void;
}

export function useToast(): ToastActions {
  const { notebookStore, toastStore } = useStores();
  const runWrite = useRunWrite();

  function showUndoToast({ message, recordIds, undo, onUndone }: UndoToastOptions): void {
    const { notebook } = notebookStore.getState();
    const run = (): void =>
      void runWrite(async () => {
        await notebook.loadHistory();
        await notebook.transact(undo);
        onUndone?.();
      });
    toastStore.getState().showToast({ message, undo: { recordIds, run } });
  }

  return { showToast: (message) => toastStore.getState().showToast({ message }), showUndoToast };
}
