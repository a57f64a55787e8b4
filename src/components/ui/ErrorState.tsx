import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const strings = useStrings(commonStrings);

  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={title ?? strings.errorTitle}
      message={message ?? strings.errorMessage}
    >
      <Button icon="refresh" label={strings.retry} onPress={onRetry} />
    </EmptyState>
  );
}
