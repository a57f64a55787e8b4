import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';

import { Button } from './Button';
import { Hero } from './Hero';
import { Sheet } from './Sheet';

/** Replaces an editor whose record is deleted. */
export function NotFoundSheet({ title }: { title: string }): ReactNode {
  const strings = useStrings(commonStrings);
  const goBack = useGoBack();

  return (
    <Sheet
      title={title}
      footer={<Button variant="secondary" label={strings.close} onPress={goBack} />}
    >
      <Hero
        icon="file-question-outline"
        color="neutral"
        titleVariant="sheetTitle"
        title={strings.notFoundTitle}
        message={strings.notFoundMessage}
      />
    </Sheet>
  );
}
