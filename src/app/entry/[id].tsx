import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryDetail } from '@/components/entries/EntryDetail';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

export default function EntryRoute(): ReactNode {
  const { id, sourceIdeaId } = useLocalSearchParams<{ id: string; sourceIdeaId?: string }>();
  const goBack = useGoBack();
  return (
    <Screen>
      <EntryDetail entryId={id} leading="back" sourceIdeaId={sourceIdeaId} onDeleted={goBack} />
    </Screen>
  );
}
