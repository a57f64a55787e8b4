import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { CalendarButton } from '@/components/calendar/CalendarButton';
import { IdeaHistory } from '@/components/entries/IdeaHistory';
import { ShareIdeaButton } from '@/components/shareIdea/ShareIdeaButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ideaStrings } from '@/constants/strings/ideas';
import { useIdeaActions } from '@/hooks/ideas/useIdeaActions';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { DeletedIdeaState } from './DeletedIdeaState';
import { IdeaSummary } from './IdeaSummary';

interface IdeaDetailProps {
  ideaId: string;
  /** `back` on its own route, `none` in the detail pane. */
  leading: 'back' | 'none';
  /** Called after the user deletes the idea here. */
  onClose(): void;
}

export function IdeaDetail({ ideaId, leading, onClose }: IdeaDetailProps): ReactNode {
  const router = useRouter();
  const strings = useStrings(ideaStrings);
  const { deleteIdea } = useIdeaActions();
  const row = useNotebook((notebook) => notebook.getRow('ideas', ideaId));

  if (!row || row.record.deleted) {
    return (
      <>
        <Header leading={leading} />
        <DeletedIdeaState idea={row?.record} />
      </>
    );
  }

  const idea = row.record;

  async function deleteAndClose(): Promise<void> {
    if (await deleteIdea(idea)) {
      onClose();
    }
  }

  return (
    <>
      <Header leading={leading}>
        <CalendarButton row={row} />
        <ShareIdeaButton ideaId={ideaId} />
        <IconButton
          icon="pencil-outline"
          label={strings.editIdea}
          onPress={() => router.navigate({ pathname: '/idea-editor', params: { id: ideaId } })}
        />
        <IconButton icon="trash-can-outline" label={strings.deleteIdea} onPress={deleteAndClose} />
      </Header>
      <IdeaHistory ideaId={ideaId}>
        <IdeaSummary row={row} />
      </IdeaHistory>
    </>
  );
}
