import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { appStrings } from '@/constants/strings/app';
import { useStrings } from '@/hooks/useStrings';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  const strings = useStrings(appStrings);

  return (
    <Screen>
      <NotFoundState>
        <Button label={strings.goToIdeas} onPress={() => router.dismissTo('/')} />
      </NotFoundState>
    </Screen>
  );
}
