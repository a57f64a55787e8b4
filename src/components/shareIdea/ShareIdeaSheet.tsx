import type { ReactNode } from 'react';

import { HistoryGate } from '@/components/entries/HistoryGate';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { NotFoundSheet } from '@/components/ui/NotFoundSheet';
import { Sheet } from '@/components/ui/Sheet';
import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import { selectIdea } from '@/db/selectors';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { ShareIdeaForm } from './ShareIdeaForm';

export function ShareIdeaSheet({ ideaId }: { ideaId: string | null }): ReactNode {
  const strings = useStrings(shareIdeaStrings);
  const idea = useNotebook((notebook) => selectIdea(notebook, ideaId));

  if (!idea) {
    return <NotFoundSheet title={strings.shareIdea} />;
  }
  return (
    <Sheet title={strings.shareIdea}>
      <PremiumGate feature="shareOut">
        <HistoryGate>
          <ShareIdeaForm idea={idea} />
        </HistoryGate>
      </PremiumGate>
    </Sheet>
  );
}
