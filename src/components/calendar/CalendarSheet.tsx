import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { Sheet } from '@/components/ui/Sheet';
import { calendarStrings } from '@/constants/strings/calendar';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { ReminderSheet } from './ReminderSheet';

export function CalendarSheet({ ideaId }: { ideaId: string }): ReactNode {
  const row = useNotebook((notebook) => notebook.getRow('ideas', ideaId));
  const strings = useStrings(calendarStrings);

  if (!row || row.record.deleted) {
    return (
      <Sheet title={strings.addToCalendar}>
        <NotFoundState />
      </Sheet>
    );
  }
  return <ReminderSheet row={row} />;
}
