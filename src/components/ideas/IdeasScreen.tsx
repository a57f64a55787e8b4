import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { ideaStrings } from '@/constants/strings/ideas';
import type { Notebook } from '@/db/notebook';
import { useIdeaFilters } from '@/hooks/ideas/useIdeaFilters';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { IdeaDetail } from './IdeaDetail';
import { IdeaList } from './IdeaList';
import { IdeaListHeader } from './IdeaListHeader';

function getIdeaPath(id: string): `/idea/${string}` {
  return `/idea/${id}`;
}

function selectHasIdeas(notebook: Notebook): boolean {
  return notebook.getUsage().activeIdeaCount > 0 || notebook.indexes.ideas.getSize('completed') > 0;
}

function selectHasNotes(notebook: Notebook): boolean {
  return selectHasIdeas(notebook) || Object.values(notebook.getUsage()).some((count) => count > 0);
}

export function IdeasScreen(): ReactNode {
  const router = useRouter();
  const strings = useStrings(ideaStrings);
  const dumpStrings = useStrings(brainDumpStrings);
  const { filters } = useIdeaFilters();
  const { selectedId, openDetail, clearSelection } = useDetailSelection(getIdeaPath);
  const hasIdeas = useNotebook(selectHasIdeas);
  const hasNotes = useNotebook(selectHasNotes);

  function openEditor(): void {
    const { categoryId } = filters;
    router.navigate({ pathname: '/idea-editor', params: categoryId ? { categoryId } : {} });
  }

  const list = (
    <>
      <IdeaListHeader hasNotes={hasNotes} />
      <IdeaList
        hasNotes={hasNotes}
        selectedId={selectedId}
        onOpenIdea={openDetail}
        onAddIdea={openEditor}
      />
      <AddButton
        label={strings.newIdea}
        onPress={openEditor}
        longPressLabel={dumpStrings.title}
        onLongPress={() => router.navigate('/brain-dump')}
      />
    </>
  );

  const selectionPrompt = hasIdeas ? (
    <EmptyState
      icon="lightbulb-outline"
      color="neutral"
      title={strings.selectTitle}
      message={strings.selectMessage}
    />
  ) : null;
  const detail =
    selectedId === null ? (
      selectionPrompt
    ) : (
      <IdeaDetail key={selectedId} ideaId={selectedId} leading="none" onClose={clearSelection} />
    );

  return (
    <Screen isTab>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}
