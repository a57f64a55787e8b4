import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShareIdeaSheet } from '@/components/shareIdea/ShareIdeaSheet';

export default function ShareIdeaRoute(): ReactNode {
  const { ideaId } = useLocalSearchParams<{ ideaId?: string }>();
  return <ShareIdeaSheet ideaId={ideaId ?? null} />;
}
