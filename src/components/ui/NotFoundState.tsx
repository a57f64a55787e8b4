import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

import { EmptyState } from './EmptyState';
import type { HeroProps } from './Hero';

type NotFoundStateProps = Partial<Pick<HeroProps, 'title' | 'message' | 'children'>>;

export function NotFoundState({ title, message, children }: NotFoundStateProps): ReactNode {
  const strings = useStrings(commonStrings);

  return (
    <EmptyState
      icon="file-question-outline"
      color="neutral"
      title={title ?? strings.notFoundTitle}
      message={message ?? strings.notFoundMessage}
    >
      {children}
    </EmptyState>
  );
}
