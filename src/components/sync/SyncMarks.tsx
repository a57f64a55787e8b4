import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { SyncMark } from '@/hooks/sync/useSyncMarks';

export function SyncMarks({ marks }: { marks: SyncMark[] }): ReactNode {
  return marks.map((mark) => <Tag key={mark.label} color="warning" {...mark} />);
}
