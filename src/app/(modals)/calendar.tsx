import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalendarSheet } from '@/components/calendar/CalendarSheet';

export default function CalendarRoute(): ReactNode {
  const { ideaId } = useLocalSearchParams<{ ideaId: string }>();
  return <CalendarSheet ideaId={ideaId} />;
}
