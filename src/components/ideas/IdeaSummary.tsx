import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderLink } from '@/components/calendar/ReminderLink';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { LinkedText } from '@/components/ui/LinkedText';
import { MetaText } from '@/components/ui/MetaText';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import type { IdeaRow } from '@/db/rows';
import { useCategory } from '@/hooks/categories/useCategories';
import { useIdeaActions } from '@/hooks/ideas/useIdeaActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStrings } from '@/hooks/useStrings';

/** The fields of an idea, above its history. */
export function IdeaSummary({ row }: { row: IdeaRow }): ReactNode {
  const idea = row.record;
  const strings = useStrings(ideaStrings);
  const { uncategorised, urgencies } = useStrings(commonStrings);
  const { formatDayAndTime } = useFormatter();
  const { toggleCompleted } = useIdeaActions();
  const category = useCategory(idea.categoryId);
  const StatusControl = useHasLargeText() ? IconButton : Chip;
  const isCompleted = idea.status === 'completed';

  return (
    <View style={styles.summary}>
      <View style={styles.statusRow}>
        <View style={styles.properties}>
          <Tag {...URGENCY_STYLES[idea.urgency]} label={urgencies[idea.urgency]} />
          <Tag label={category?.name ?? uncategorised} dotColor={category?.color} />
        </View>
        <StatusControl
          icon={isCompleted ? 'restore' : 'check-circle-outline'}
          label={isCompleted ? strings.reopen : strings.complete}
          onPress={() => toggleCompleted(idea)}
        />
      </View>
      <Text selectable role="heading" variant="heading">
        {idea.title}
      </Text>
      {idea.note !== '' && <LinkedText selectable color="textSecondary" text={idea.note} />}
      <ReminderLink row={row} />
      {idea.completedAt !== null && (
        <MetaText
          icon="check-circle"
          color="success"
          text={strings.completedAt(formatDayAndTime(idea.completedAt))}
        />
      )}
      <SyncNotices collection="ideas" id={idea.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  properties: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
