import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { syncStrings } from '@/constants/strings/sync';
import type { ConflictCopy } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { addConflictCopy, dismissConflictCopy, restoreConflictCopy } from '@/sync/conflictCopies';
import type { FieldOf } from '@/sync/fields';
import type { CollectionName } from '@domain/records';

import { Notice } from './Notice';

interface ConflictNoticeProps {
  collection: CollectionName;
  id: string;
  copy: ConflictCopy;
}

export function ConflictNotice({ collection, id, copy }: ConflictNoticeProps): ReactNode {
  const strings = useStrings(syncStrings);
  const { restore } = useStrings(commonStrings);
  const { notebookStore } = useStores();
  const runWrite = useRunWrite();
  const { showUndoToast } = useToast();
  const fieldLabels: Record<string, string> = strings.conflictFields;

  function applyToCopy(action: typeof dismissConflictCopy): Promise<boolean> {
    return runWrite(() =>
      notebookStore.getState().write((transaction) => action(transaction, collection, id, copy)),
    );
  }

  function undoDismissal(transaction: Transaction): void {
    const row = transaction.requireRow(collection, id);
    const field = copy.field as FieldOf<CollectionName>;
    transaction.putRow(collection, addConflictCopy(row, field, copy.text, copy.createdAt));
  }

  async function dismissCopy(): Promise<void> {
    if (await applyToCopy(dismissConflictCopy)) {
      showUndoToast({ message: strings.conflictDismissed, recordIds: [], undo: undoDismissal });
    }
  }

  return (
    <Notice
      icon="devices"
      title={strings.conflictTitle}
      actions={
        <>
          <Button variant="text" color="neutral" label={strings.dismiss} onPress={dismissCopy} />
          <Button
            variant="text"
            color="warning"
            label={restore}
            onPress={() => applyToCopy(restoreConflictCopy)}
          />
        </>
      }
    >
      <Card>
        <Text variant="captionMedium" color="textSecondary">
          {fieldLabels[copy.field]}
        </Text>
        <Text selectable>{copy.text}</Text>
      </Card>
    </Notice>
  );
}
