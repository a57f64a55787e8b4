import { compact } from 'es-toolkit/array/compact';

import type { IconName } from '@/components/ui/Icon';
import { syncStrings } from '@/constants/strings/sync';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import {
  selectConflictCopies,
  selectRefusalReason,
  type NoteReference,
} from '@/store/sync/syncIssues';

export interface SyncMark {
  icon: IconName;
  label: string;
}

/** Returns what a list row says about a record that was refused or has a conflict copy. */
export function useSyncMarks(reference: NoteReference): SyncMark[] {
  const strings = useStrings(syncStrings);
  const refusalReason = useNotebook((notebook) => selectRefusalReason(notebook, reference));
  const copies = useNotebook((notebook) => selectConflictCopies(notebook, reference));

  return compact<SyncMark | undefined>([
    refusalReason && {
      icon: 'cloud-alert-outline',
      label: strings.refusalMarks[refusalReason === 'denied' ? 'denied' : 'limit'],
    },
    copies && { icon: 'devices', label: strings.conflictMark },
  ]);
}
