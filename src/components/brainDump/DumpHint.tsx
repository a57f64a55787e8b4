import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { useCategories } from '@/hooks/categories/useCategories';
import { useStrings } from '@/hooks/useStrings';
import { completeMarker, suggestCategories } from '@/utils/brainDump/categoryMarkers';

interface DumpHintProps {
  text: string;
  cursorIndex: number;
  isListening: boolean;
  onComplete(text: string): void;
}

/** The categories that complete the `#word` at the cursor, or else how the brain dump works. */
export function DumpHint({ text, cursorIndex, isListening, onComplete }: DumpHintProps): ReactNode {
  const strings = useStrings(brainDumpStrings);
  const suggestions = suggestCategories(useCategories(), text, cursorIndex);

  if (isListening || suggestions.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {isListening ? strings.dictationHint : strings.hint}
      </Text>
    );
  }
  return (
    <ChipRow>
      {suggestions.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          onPress={() => onComplete(completeMarker(text, cursorIndex, name))}
        />
      ))}
    </ChipRow>
  );
}
