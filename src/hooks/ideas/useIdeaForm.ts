import { categoryStrings } from '@/constants/strings/categories';
import { ideaStrings } from '@/constants/strings/ideas';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useStrings } from '@/hooks/useStrings';
import {
  saveIdeaForm,
  type IdeaEditorSession,
  type IdeaFormValues,
} from '@/store/ideas/ideaDrafts';
import { findFormErrors } from '@/utils/formErrors';
import { createIdeaFormSchema } from '@/utils/ideaSchemas';
import { moveTitleOverflowToNote } from '@/utils/textLimits';
import { MAX_LENGTHS } from '@domain/limits';

export function useIdeaForm(session: IdeaEditorSession): DraftForm<IdeaFormValues> {
  const { draftKey, initialValues } = session;
  const { clock } = useServices();
  const { ideaFilterStore, notebookStore } = useStores();
  const strings = useStrings(ideaStrings);
  const { formatNumber } = useFormatter();
  const runWrite = useRunWrite();
  const saveDraft = useSaveDraft();
  const schema = createIdeaFormSchema({
    ...useStrings(categoryStrings),
    titleRequired: strings.titleRequired,
    noteTooLong: strings.noteTooLong(formatNumber(MAX_LENGTHS.note)),
  });

  async function storeIdea(values: IdeaFormValues): Promise<void> {
    const { notebook, write } = notebookStore.getState();
    const idea = await write((transaction) => saveIdeaForm(transaction, session, values));
    if (session.ideaId === null) {
      ideaFilterStore.getState().revealIdea(notebook, idea.id);
    }
  }

  return useDraftForm({
    initialValues,
    values: session.values,
    validate: (values) => findFormErrors(schema, { ...values, ...moveTitleOverflowToNote(values) }),
    storeDraft: (values) =>
      saveDraft(draftKey, values && { initialValues, values, updatedAt: clock.now() }),
    save: (values) =>
      runWrite(() => storeIdea(values), { draftTitle: moveTitleOverflowToNote(values).title }),
  });
}
