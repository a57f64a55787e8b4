import { compact } from 'es-toolkit/array/compact';
import { useRouter } from 'expo-router';

import { brainDumpStrings, type DumpCounts } from '@/constants/strings/brainDump';
import { commonStrings } from '@/constants/strings/common';
import { useOpenPaywall } from '@/hooks/premium/usePremiumGate';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { selectDumpDraft } from '@/store/brainDump/dumpDrafts';
import { planDump, type DumpPlan, type ExcessDestination } from '@/store/brainDump/planDump';
import { saveDump, undoDump, type SavedDump } from '@/store/brainDump/saveDump';
import { FREE_LIMITS } from '@domain/usage';

type ExcessChoice = ExcessDestination | 'premium';

function countRows({ ideas, thoughts, remainingRows }: DumpPlan): DumpCounts {
  return {
    ideaCount: ideas.length,
    thoughtCount: thoughts.length,
    remainingCount: remainingRows.length,
  };
}

/**
 * Returns a function that saves the brain dump's stored draft, asking first if it exceeds the free
 * plan. It resolves to whether the sheet should close, and never rejects.
 */
export function useSaveDump(): () => Promise<boolean> {
  const router = useRouter();
  const { clock, haptics } = useServices();
  const { ideaFilterStore, notebookStore } = useStores();
  const strings = useStrings(brainDumpStrings);
  const { keepEditing } = useStrings(commonStrings);
  const { showDialog } = useDialog();
  const { showToast, showUndoToast } = useToast();
  const openPaywall = useOpenPaywall();
  const runWrite = useRunWrite();

  function askAboutExcess(counts: DumpCounts): Promise<ExcessChoice | null> {
    const { ideaCount, thoughtCount, remainingCount } = counts;
    const excessCount = thoughtCount + remainingCount;
    const thoughtLimitMessage =
      thoughtCount === 0 ? strings.thoughtsFull : strings.thoughtsNearlyFull(thoughtCount);
    return showDialog<ExcessChoice>({
      title: strings.limitTitle(ideaCount, ideaCount + excessCount),
      message: compact([
        strings.describeLimit(FREE_LIMITS.activeIdeaCount),
        ideaCount > 0 && strings.fittingIdeasSaved,
        strings.askAboutExcess(excessCount),
        remainingCount > 0 && thoughtLimitMessage,
      ]).join(' '),
      choices: compact([
        thoughtCount > 0 && { value: 'thoughts', label: strings.keepAsThoughts(thoughtCount) },
        { value: 'draft', label: strings.leaveInDraft },
        { value: 'premium', label: strings.goPremium },
      ]),
      cancelLabel: keepEditing,
    });
  }

  function showResult(savedDump: SavedDump): void {
    const message = strings.describeResult(countRows(savedDump.plan));
    if (savedDump.createdRecords.length === 0) {
      showToast(message);
      return;
    }
    haptics.playImpact();
    showUndoToast({
      message,
      recordIds: savedDump.createdRecords.map(({ id }) => id),
      undo: (transaction) => undoDump(transaction, savedDump),
      onUndone: () => router.navigate('/brain-dump'),
    });
  }

  async function saveStoredDraft(): Promise<boolean> {
    const { notebook, write } = notebookStore.getState();
    await notebook.loadHistory();
    const counts = countRows(
      planDump(notebook, selectDumpDraft(notebook), 'thoughts', clock.now()),
    );
    const hasExcess = counts.thoughtCount + counts.remainingCount > 0;
    if (counts.ideaCount === 0 && !hasExcess) {
      return false;
    }
    const choice = hasExcess ? await askAboutExcess(counts) : 'draft';
    if (choice === null) {
      return false;
    }
    const excessDestination = choice === 'premium' ? 'draft' : choice;
    const savedDump = await write((transaction) => saveDump(transaction, excessDestination));
    // The new ideas differ in urgency and category, so any filter can hide some of them.
    ideaFilterStore.getState().updateFilters({ query: '', categoryId: null, urgency: null });
    if (choice === 'premium') {
      openPaywall('activeIdeaCount');
      return false;
    }
    showResult(savedDump);
    return true;
  }

  return async () => {
    const outcome = { closesSheet: false };
    await runWrite(async () => {
      outcome.closesSheet = await saveStoredDraft();
    });
    return outcome.closesSheet;
  };
}
