import type { ReactNode } from 'react';

import { FormScreen, type FormScreenProps } from '@/components/account/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { signInStrings } from '@/constants/strings/signIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';

export function SignInStep({ children, ...props }: FormScreenProps): ReactNode {
  const strings = useStrings(signInStrings);
  const isOnline = useIsOnline();

  return (
    <FormScreen {...props}>
      {!isOnline && <Banner icon="cloud-off-outline" color="warning" message={strings.offline} />}
      {children}
    </FormScreen>
  );
}
