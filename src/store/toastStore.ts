import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  undo?: {
    /** The records that the action changed. Sync holds them back while the toast shows. */
    recordIds: readonly string[];
    run(): void;
  };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the toast that is showing. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

const NO_RECORD_IDS: readonly string[] = [];

export function selectUndoRecordIds({ toast }: ToastState): readonly string[] {
  return toast?.undo?.recordIds ?? NO_RECORD_IDS;
}

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
