import type { ReactNode } from 'react';

import { TimelineScreen } from '@/components/entries/TimelineScreen';

export default function ThoughtsRoute(): ReactNode {
  return <TimelineScreen kind="thought" />;
}
