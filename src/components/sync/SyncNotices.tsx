import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Notebook } from '@/db/notebook';
import { useNotebook } from '@/hooks/useNotebook';

import { ConflictNotice } from './ConflictNotice';
import { RefusalNotice } from './RefusalNotice';
import { selectRefusalReason, selectRowsWithFiles, type RecordReference } from './syncIssues';

/** Explains a record's refusal and offers its conflict copies, its attachments' included. */
export function SyncNotices(reference: RecordReference): ReactNode {
  const refusalReason = useNotebook((notebook) => selectRefusalReason(notebook, reference));
  const rows = useNotebook(
    useShallow((notebook: Notebook) => selectRowsWithFiles(notebook, reference)),
  );

  return (
    <>
      {refusalReason && <RefusalNotice reason={refusalReason} />}
      {rows.flatMap(({ record: { id }, conflictCopies = [] }) =>
        conflictCopies.map((copy, index) => (
          <ConflictNotice
            key={`${id}/${index}`}
            collection={id === reference.id ? reference.collection : 'attachments'}
            id={id}
            copy={copy}
          />
        )),
      )}
    </>
  );
}
