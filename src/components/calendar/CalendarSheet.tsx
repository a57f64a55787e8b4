import type { ReactNode } from 'react';

import { NotFoundSheet } from '@/components/ui/NotFoundSheet';
import { calendarStrings } from '@/constants/strings/calendar';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { ReminderSheet } from './ReminderSheet';

export function CalendarSheet({ ideaId }: { ideaId: string }): ReactNode {
  const row = useNotebook((notebook) => notebook.getRow('ideas', ideaId));
  const strings = useStrings(calendarStrings);

  if (!row || row.record.deleted) {
    return <NotFoundSheet title={strings.addToCalendar} />;
  }
  return <ReminderSheet row={row} />;
}
