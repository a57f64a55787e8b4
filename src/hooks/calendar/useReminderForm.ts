import { useEffect, useEffectEvent, useState } from 'react';

import { calendarStrings } from '@/constants/strings/calendar';
import type { IdeaRow } from '@/db/rows';
import { usePermission } from '@/hooks/permissions/usePermission';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { NoWritableCalendarError } from '@/services/calendar';
import {
  createDefaultSchedule,
  saveReminder,
  validateSchedule,
  type ReminderSchedule,
} from '@/store/calendar/calendarReminders';

import { useReminderRemoval } from './useReminderRemoval';

interface ReminderForm {
  schedule: ReminderSchedule;
  errorMessage: string | undefined;
  isPermissionDenied: boolean;
  isSaving: boolean;
  changeSchedule(changes: Partial<ReminderSchedule>): void;
  save(): void;
  remove(): Promise<void>;
}

/** The calendar sheet's state for the idea in `row`. It asks for the permission on mount. */
export function useReminderForm(row: IdeaRow): ReminderForm {
  const { calendar, clock, haptics, logger } = useServices();
  const { notebookStore } = useStores();
  const permission = usePermission('calendar');
  const { removeFromCalendar } = useReminderRemoval();
  const { showToast } = useToast();
  const goBack = useGoBack();
  const strings = useStrings(calendarStrings);
  const [schedule, setSchedule] = useState<ReminderSchedule>(
    () => row.reminder ?? createDefaultSchedule(clock.now()),
  );
  const [error, setError] = useState<keyof typeof strings.errors | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const requestPermission = useEffectEvent(permission.request);
  useEffect(() => void requestPermission(), []);

  async function writeReminder(): Promise<void> {
    if (await permission.request()) {
      await saveReminder(calendar, notebookStore.getState().notebook, row, schedule);
      haptics.playImpact();
      showToast(row.reminder ? strings.changed : strings.added);
      goBack();
    }
  }

  function handleSaveError(saveError: unknown): void {
    if (saveError instanceof NoWritableCalendarError) {
      setError('noCalendar');
    } else {
      logger.logError('Saving a calendar reminder failed', saveError);
      setError('saveFailed');
    }
  }

  return {
    schedule,
    errorMessage: error ? strings.errors[error] : undefined,
    isPermissionDenied: permission.isDenied,
    isSaving,

    changeSchedule(changes) {
      setSchedule({ ...schedule, ...changes });
      setError(null);
    },

    save() {
      const scheduleError = validateSchedule(schedule, clock.now());
      setError(scheduleError);
      if (!scheduleError) {
        setIsSaving(true);
        writeReminder()
          .catch(handleSaveError)
          .finally(() => setIsSaving(false));
      }
    },

    async remove() {
      if (await removeFromCalendar(row)) {
        showToast(strings.removed);
        goBack();
      }
    },
  };
}
