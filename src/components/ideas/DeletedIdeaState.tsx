import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { useIdeaActions } from '@/hooks/ideas/useIdeaActions';
import { useStrings } from '@/hooks/useStrings';
import type { Idea } from '@domain/records';

/** Offers to restore a deleted idea. An erased or unknown one cannot be restored. */
export function DeletedIdeaState({ idea }: { idea: Idea | undefined }): ReactNode {
  const strings = useStrings(ideaStrings);
  const common = useStrings(commonStrings);
  const { restoreIdea } = useIdeaActions();

  if (!idea || idea.erased) {
    return <NotFoundState title={strings.notFoundTitle} />;
  }
  return (
    <EmptyState
      icon="trash-can-outline"
      color="neutral"
      title={strings.deletedTitle}
      message={strings.deletedMessage(idea.title)}
    >
      <Button icon="restore" label={common.restore} onPress={() => restoreIdea(idea)} />
    </EmptyState>
  );
}
