import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { selectIdea } from '@/db/selectors';
import { useNotebook } from '@/hooks/useNotebook';

/** Names an entry's idea. Renders nothing if there is none, or if it is deleted. */
export function IdeaTag({ ideaId }: { ideaId: string | null }): ReactNode {
  const title = useNotebook((notebook) => selectIdea(notebook, ideaId)?.title);
  return title === undefined ? null : <Tag icon="lightbulb-outline" label={title} />;
}
