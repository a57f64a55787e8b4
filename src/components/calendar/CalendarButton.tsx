import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { calendarStrings } from '@/constants/strings/calendar';
import type { IdeaRow } from '@/db/rows';
import { useStrings } from '@/hooks/useStrings';

export function CalendarButton({ row }: { row: IdeaRow }): ReactNode {
  const router = useRouter();
  const strings = useStrings(calendarStrings);

  return (
    <IconButton
      icon={row.reminder ? 'calendar-clock' : 'calendar-plus'}
      label={row.reminder ? strings.changeReminder : strings.addToCalendar}
      onPress={() => router.navigate({ pathname: '/calendar', params: { ideaId: row.record.id } })}
    />
  );
}
