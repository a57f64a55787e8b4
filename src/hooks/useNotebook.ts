import { useStore } from 'zustand';

import type { Notebook } from '@/db/notebook';
import { selectIsPremium } from '@/db/selectors';

import { useServices, useStores } from './useAppContext';

/**
 * Reads from the open notebook and renders again when the result changes. `select` must return a
 * primitive, a row, a record or an index group; wrap it in `useShallow` if it builds an object or
 * array. It must not return the notebook itself, which is mutable.
 */
export function useNotebook<Result>(select: (notebook: Notebook) => Result): Result {
  return useStore(useStores().notebookStore, (state) => select(state.notebook));
}

export function useIsPremium(): boolean {
  const { clock } = useServices();
  return useNotebook((notebook) => selectIsPremium(notebook, clock.now()));
}
