import { selectPlural } from '@/constants/strings/catalog';
import { recordCountStrings } from '@/constants/strings/recordCounts';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { RECORD_KINDS, type RecordCounts } from '@/store/import/importPlan';

/** Returns a function that lists the counts above zero: "5 ideas, 1 event and 2 files". */
export function useCountText(): (counts: Partial<RecordCounts>) => string {
  const { nouns, and } = useStrings(recordCountStrings);
  const { formatNumber } = useFormatter();

  return (counts) => {
    const parts = RECORD_KINDS.flatMap((kind) => {
      const count = counts[kind] ?? 0;
      const noun = selectPlural(count, nouns[kind].one, nouns[kind].other);
      return count === 0 ? [] : `${formatNumber(count)}\u00a0${noun}`;
    });
    const lastPart = parts.pop() ?? '';
    return parts.length === 0 ? lastPart : `${parts.join(', ')} ${and} ${lastPart}`;
  };
}
