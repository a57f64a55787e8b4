import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MetaText } from '@/components/ui/MetaText';
import { Touchable } from '@/components/ui/Touchable';
import { calendarStrings } from '@/constants/strings/calendar';
import { SIZES, SPACING } from '@/constants/theme';
import type { IdeaRow } from '@/db/rows';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';

/** The time of an idea's reminder, which opens the calendar sheet. Nothing without a reminder. */
export function ReminderLink({ row: { record, reminder } }: { row: IdeaRow }): ReactNode {
  const router = useRouter();
  const strings = useStrings(calendarStrings);
  const { formatWeekdayDateAndTime } = useFormatter();

  if (!reminder) {
    return null;
  }
  const text = strings.inCalendar(formatWeekdayDateAndTime(reminder.startsAt));
  return (
    <Touchable
      label={text}
      accessibilityHint={strings.changeReminder}
      onPress={() => router.navigate({ pathname: '/calendar', params: { ideaId: record.id } })}
      style={styles.link}
    >
      <MetaText icon="bell-outline" text={text} />
      <Icon name="chevron-right" size="xs" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without spreading the lines around it.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
  },
});
