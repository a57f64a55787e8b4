import { createStore, type StoreApi } from 'zustand/vanilla';

interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogRequest<Value extends string = string> {
  title: string;
  message?: string;
  /** In display order, the default first. */
  choices: DialogChoice<Value>[];
  /** The label of the last button, which resolves to null. Defaults to "Cancel". */
  cancelLabel?: string;
}

interface PendingDialog extends DialogRequest {
  resolve(value: string | null): void;
}

export interface DialogState {
  /** The first dialog is showing, and the others wait for it. */
  dialogs: PendingDialog[];
  /** Resolves to the chosen value, or to null if the user cancels. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  answerDialog(value: string | null): void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  return createStore<DialogState>((set, get) => ({
    dialogs: [],

    async showDialog(request) {
      const answer = await new Promise<string | null>((resolve) =>
        set({ dialogs: [...get().dialogs, { ...request, resolve }] }),
      );
      return request.choices.find((choice) => choice.value === answer)?.value ?? null;
    },

    answerDialog(value) {
      const [answeredDialog, ...dialogs] = get().dialogs;
      set({ dialogs });
      answeredDialog?.resolve(value);
    },
  }));
}
