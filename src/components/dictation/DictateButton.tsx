import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { dictationStrings } from '@/constants/strings/dictation';
import type { Dictation } from '@/hooks/dictation/useDictation';
import { useStrings } from '@/hooks/useStrings';

interface DictateButtonProps {
  dictation: Dictation;
  disabled?: boolean;
}

export function DictateButton({ dictation, disabled }: DictateButtonProps): ReactNode {
  const strings = useStrings(dictationStrings);
  const { isListening, isLocked, start, stop } = dictation;

  if (isListening) {
    return <IconButton icon="microphone" color="danger" label={strings.stop} onPress={stop} />;
  }
  return (
    <IconButton
      icon="microphone-outline"
      label={isLocked ? strings.dictateLocked : strings.dictate}
      isLocked={isLocked}
      disabled={disabled}
      onPress={start}
    />
  );
}
