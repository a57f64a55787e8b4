import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { importStrings } from '@/constants/strings/import';
import { importErrorStrings } from '@/constants/strings/importErrors';
import { useStrings } from '@/hooks/useStrings';
import type { ImportError } from '@/utils/import/importError';

interface ImportFailureProps {
  /** Null if the device failed to deliver the file. */
  error: ImportError | null;
  onPickFile(): void;
}

export function ImportFailure({ error, onPickFile }: ImportFailureProps): ReactNode {
  const strings = useStrings(importErrorStrings);
  const { chooseAnotherFile } = useStrings(importStrings);
  const sentences = compact([
    error ? strings.causes[error.code] : strings.unreadable,
    error?.rowNumber && strings.describeRow(error.rowNumber),
    strings.unchanged,
  ]);

  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        color="danger"
        title={strings.title}
        message={sentences.join(' ')}
      />
      <ScreenFooter>
        <Button icon="folder-open-outline" label={chooseAnotherFile} onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}
