import { useNotebookPreparation } from './useNotebookPreparation';

/** The app-wide effects. They mount once, when the notebook is open and navigation works. */
export function useAppEffects(): void {
  useNotebookPreparation();
}
