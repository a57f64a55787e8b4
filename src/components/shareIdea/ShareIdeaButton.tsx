import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useStrings } from '@/hooks/useStrings';

export function ShareIdeaButton({ ideaId }: { ideaId: string }): ReactNode {
  const router = useRouter();
  const strings = useStrings(shareIdeaStrings);
  const { isPremium, requirePremium } = usePremiumGate();

  function openShareSheet(): void {
    if (requirePremium('shareOut')) {
      router.navigate({ pathname: '/share-idea', params: { ideaId } });
    }
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={strings.shareIdea}
      isLocked={!isPremium}
      onPress={openShareSheet}
    />
  );
}
