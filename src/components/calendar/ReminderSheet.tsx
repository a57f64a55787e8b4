import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PermissionExplanation } from '@/components/permissions/PermissionExplanation';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { calendarStrings } from '@/constants/strings/calendar';
import { SPACING } from '@/constants/theme';
import type { IdeaRow } from '@/db/rows';
import { useReminderForm } from '@/hooks/calendar/useReminderForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';

import { AlertOffsetField } from './AlertOffsetField';
import { ReminderTimeField } from './ReminderTimeField';

export function ReminderSheet({ row }: { row: IdeaRow }): ReactNode {
  const form = useReminderForm(row);
  const goBack = useGoBack();
  const strings = useStrings(calendarStrings);
  // Fixed at mount, so the sheet does not change while it closes after a save or a removal.
  const [isChange] = useState(row.reminder !== undefined);
  const title = isChange ? strings.changeReminder : strings.addToCalendar;

  if (form.isPermissionDenied) {
    return (
      <Sheet title={title}>
        <PermissionExplanation name="calendar" onDismiss={goBack} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <FieldError message={form.errorMessage} />
          <SheetActions
            confirmLabel={isChange ? undefined : strings.add}
            isLoading={form.isSaving}
            onCancel={goBack}
            onConfirm={form.save}
          />
        </>
      }
    >
      <View style={styles.idea}>
        <IconTile icon="lightbulb-outline" />
        <View style={styles.ideaText}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {row.record.title}
          </Text>
          {row.record.note !== '' && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {row.record.note}
            </Text>
          )}
        </View>
      </View>
      <ReminderTimeField
        value={form.schedule.startsAt}
        onChange={(startsAt) => form.changeSchedule({ startsAt })}
      />
      <AlertOffsetField
        value={form.schedule.alertOffsetMinutes}
        onChange={(alertOffsetMinutes) => form.changeSchedule({ alertOffsetMinutes })}
      />
      {isChange && (
        <Button
          variant="text"
          color="danger"
          icon="calendar-remove-outline"
          label={strings.removeFromCalendar}
          onPress={form.remove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  idea: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  ideaText: { flex: 1 },
});
