import type { ReactNode } from 'react';

import { useNotebook } from '@/hooks/useNotebook';
import {
  selectConflictCopies,
  selectRefusalReason,
  type NoteReference,
} from '@/store/sync/syncIssues';

import { ConflictNotice } from './ConflictNotice';
import { RefusalNotice } from './RefusalNotice';

/** Explains a record's refusal and offers its conflict copies. */
export function SyncNotices(reference: NoteReference): ReactNode {
  const refusalReason = useNotebook((notebook) => selectRefusalReason(notebook, reference));
  const copies = useNotebook((notebook) => selectConflictCopies(notebook, reference));

  return (
    <>
      {refusalReason && <RefusalNotice reason={refusalReason} />}
      {copies?.map((copy, index) => (
        <ConflictNotice key={index} {...reference} copy={copy} />
      ))}
    </>
  );
}
