import { calendarStrings } from '@/constants/strings/calendar';
import { commonStrings } from '@/constants/strings/common';
import { permissionStrings } from '@/constants/strings/permissions';
import type { IdeaRow } from '@/db/rows';
import { useOpenSettings } from '@/hooks/permissions/useOpenSettings';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { removeReminder } from '@/store/calendar/calendarReminders';

interface ReminderRemoval {
  /** Resolves to whether the reminder is removed. It explains a failure and never rejects. */
  removeFromCalendar(row: IdeaRow): Promise<boolean>;
  /** For a completed or deleted idea: asks whether to remove its reminder, if that is upcoming. */
  offerReminderRemoval(ideaId: string): Promise<void>;
}

export function useReminderRemoval(): ReminderRemoval {
  const { calendar, permissions, clock, logger } = useServices();
  const { notebookStore } = useStores();
  const { confirm, showAlert } = useDialog();
  const { formatWeekdayDateAndTime } = useFormatter();
  const openSettings = useOpenSettings();
  const strings = useStrings(calendarStrings);
  const common = useStrings(commonStrings);
  const deniedTitle = useStrings(permissionStrings).calendar.title;

  async function explainDenial(): Promise<void> {
    const opensSettings = await confirm({
      title: deniedTitle,
      message: strings.removalDenied,
      confirmLabel: common.openSettings,
      cancelLabel: common.notNow,
    });
    if (opensSettings) {
      openSettings();
    }
  }

  async function removeFromCalendar(row: IdeaRow): Promise<boolean> {
    try {
      if ((await permissions.request('calendar')) !== 'granted') {
        await explainDenial();
        return false;
      }
      await removeReminder(calendar, notebookStore.getState().notebook, row);
      return true;
    } catch (error) {
      logger.logError('Removing a calendar reminder failed', error);
      // A toast would replace the Undo of the completion or deletion.
      await showAlert({ title: common.errorTitle, message: strings.removalFailed });
      return false;
    }
  }

  async function offerReminderRemoval(ideaId: string): Promise<void> {
    const row = notebookStore.getState().notebook.getRow('ideas', ideaId);
    if (!row?.reminder || row.reminder.startsAt <= clock.now()) {
      return;
    }
    const time = formatWeekdayDateAndTime(row.reminder.startsAt);
    const isConfirmed = await confirm({
      title: strings.removalTitle,
      message: strings.removalMessage(row.record.title, time),
      confirmLabel: strings.remove,
      cancelLabel: strings.keep,
    });
    if (isConfirmed) {
      await removeFromCalendar(row);
    }
  }

  return { removeFromCalendar, offerReminderRemoval };
}
