import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/components/signIn/CodeScreen';
import { useCodeRoute } from '@/hooks/signIn/useCodeRoute';

export default function CodeRoute(): ReactNode {
  const route = useCodeRoute();
  return route ? <CodeScreen {...route} /> : <Redirect href="/sign-in" />;
}
