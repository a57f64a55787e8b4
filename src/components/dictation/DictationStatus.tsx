import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RecordingBar } from '@/components/attachments/RecordingBar';
import { Banner } from '@/components/ui/Banner';
import { dictationStrings } from '@/constants/strings/dictation';
import type { Dictation } from '@/hooks/dictation/useDictation';
import { useStrings } from '@/hooks/useStrings';
import { MAX_DICTATION_MINUTES } from '@/store/dictation/dictationStore';

/** The level meter of a running dictation, or why the last one ended early. */
export function DictationStatus({ dictation }: { dictation: Dictation }): ReactNode {
  const strings = useStrings(dictationStrings);
  const { status, durationMs, meterLevels, problem, stop } = useStore(dictation.store);

  if (status === 'listening') {
    return <RecordingBar durationMs={durationMs} levels={meterLevels} onStop={stop} />;
  }
  if (problem === null) {
    return null;
  }
  const message =
    problem === 'durationLimit'
      ? strings.describeDurationLimit(MAX_DICTATION_MINUTES)
      : strings.problems[problem];
  return <Banner icon="microphone-off" color="warning" message={message} />;
}
