import type { Services } from '@/services/services';

import { createNotebookStore, type NotebookStore } from './notebookStore';

export interface Stores {
  notebookStore: NotebookStore;
}

/** Creates the state of one app instance. Tests create several to simulate several devices. */
export function createStores(services: Services): Stores {
  const notebookStore = createNotebookStore(services);
  return { notebookStore };
}
