import type { ReactNode } from 'react';

import { TimelineScreen } from '@/components/entries/TimelineScreen';

export default function EventsRoute(): ReactNode {
  return <TimelineScreen kind="event" />;
}
