import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices, useStores } from '@/hooks/useAppContext';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import type { IdeaEditorSession, IdeaFormValues } from '@/store/ideas/ideaDrafts';
import { appendToIdea } from '@/utils/dictatedText';

import { useDictation, type Dictation } from './useDictation';

type FormAction = 'submit' | 'cancel';

/** Dictates into `form`, and returns its actions changed to wait for the last dictated words. */
export function useIdeaDictation(
  { draftKey, initialValues }: IdeaEditorSession,
  form: DraftForm<IdeaFormValues>,
): { dictation: Dictation } & Record<FormAction, () => void> {
  const { clock } = useServices();
  const { notebookStore } = useStores();
  const saveDraft = useSaveDraft();
  const pendingAction = useRef<FormAction | null>(null);

  const dictation = useDictation({
    onSegment(segment) {
      const { notebook } = notebookStore.getState();
      const currentValues = notebook.getValue(draftKey)?.values ?? initialValues;
      const changes = appendToIdea(currentValues, segment);
      const values = { ...currentValues, ...changes };
      saveDraft(draftKey, { initialValues, values, updatedAt: clock.now() });
      form.updateValues(changes);
    },
  });

  // The form acts on its rendered values, so the action waits for the render after the session.
  const runPendingAction = useEffectEvent(() => {
    const action = pendingAction.current;
    pendingAction.current = null;
    if (action) {
      void form[action]();
    }
  });
  useEffect(() => {
    if (!dictation.isActive) {
      runPendingAction();
    }
  }, [dictation.isActive]);

  function runAfterDictation(action: FormAction): void {
    if (dictation.isActive) {
      pendingAction.current = action;
      void dictation.stop();
    } else {
      void form[action]();
    }
  }

  return {
    dictation,
    submit: () => runAfterDictation('submit'),
    cancel: () => runAfterDictation('cancel'),
  };
}
