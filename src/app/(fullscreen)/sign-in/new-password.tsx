import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPasswordScreen } from '@/components/signIn/NewPasswordScreen';
import { useCodeRoute } from '@/hooks/signIn/useCodeRoute';

export default function NewPasswordRoute(): ReactNode {
  const route = useCodeRoute();
  return route ? <NewPasswordScreen {...route} /> : <Redirect href="/sign-in" />;
}
