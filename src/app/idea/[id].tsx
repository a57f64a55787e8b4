import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IdeaDetail } from '@/components/ideas/IdeaDetail';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

export default function IdeaRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();

  return (
    <Screen>
      <IdeaDetail ideaId={id} leading="back" onClose={goBack} />
    </Screen>
  );
}
