import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { selectLiveRecord } from '@/db/selectors';
import { useNotebook } from '@/hooks/useNotebook';

import { EntryLink } from './EntryLink';

/** The image viewer's footer. It closes the viewer, since iOS pushes a card behind a modal. */
export function PictureEntryLink({ entryId }: { entryId: string }): ReactNode {
  const router = useRouter();
  const entry = useNotebook((notebook) => selectLiveRecord(notebook, 'entries', entryId));

  return (
    entry && (
      <ScreenFooter>
        <EntryLink entry={entry} onPress={() => router.dismissTo(`/entry/${entry.id}`)} />
      </ScreenFooter>
    )
  );
}
