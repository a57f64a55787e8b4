import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import type { ServerMutation } from '@/hooks/account/useServerMutation';
import { useIsOnline } from '@/hooks/useIsOnline';

interface SubmitButtonProps {
  label: string;
  request: Pick<ServerMutation<never>, 'isPending' | 'errorMessage'>;
  onPress(): void;
}

/** A form's main button, below the failure of its last request. It is disabled offline. */
export function SubmitButton({ label, request, onPress }: SubmitButtonProps): ReactNode {
  const isOnline = useIsOnline();

  return (
    <>
      <FieldError message={request.errorMessage} />
      <Button label={label} isLoading={request.isPending} disabled={!isOnline} onPress={onPress} />
    </>
  );
}
