import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncMarks } from '@/components/sync/SyncMarks';
import { Icon } from '@/components/ui/Icon';
import { MetaText } from '@/components/ui/MetaText';
import { Tag } from '@/components/ui/Tag';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import type { IdeaRow } from '@/db/rows';
import { countIdeaAttachments } from '@/db/selectors';
import { useCategory } from '@/hooks/categories/useCategories';
import { useSyncMarks, type SyncMark } from '@/hooks/sync/useSyncMarks';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { CategoryColor, Urgency } from '@domain/records';

interface Badges {
  categoryName: string;
  categoryColor: CategoryColor | undefined;
  entryCount: number;
  fileCount: number;
  reminderTime: string | undefined;
  syncMarks: SyncMark[];
  /** The urgency and all badges in words, for screen readers. */
  description: string;
}

export function useIdeaBadges({ record, reminder }: IdeaRow): Badges {
  const strings = useStrings(ideaStrings);
  const { uncategorised, urgencies } = useStrings(commonStrings);
  const { formatUpcomingTime } = useFormatter();
  const category = useCategory(record.categoryId);
  const entryCount = useNotebook(({ indexes }) => indexes.entriesByIdea.getSize(record.id));
  const fileCount = useNotebook((notebook) => countIdeaAttachments(notebook, record.id));
  const syncMarks = useSyncMarks({ collection: 'ideas', id: record.id });
  const categoryName = category?.name ?? uncategorised;
  const reminderTime = reminder && formatUpcomingTime(reminder.startsAt);

  return {
    categoryName,
    categoryColor: category?.color,
    entryCount,
    fileCount,
    reminderTime,
    syncMarks,
    description: compact([
      urgencies[record.urgency],
      categoryName,
      entryCount > 0 && strings.entryCount(entryCount),
      fileCount > 0 && strings.fileCount(fileCount),
      reminderTime && strings.reminderAt(reminderTime),
      ...syncMarks.map((mark) => mark.label),
    ]).join(', '),
  };
}

export function IdeaBadges({ badges, urgency }: { badges: Badges; urgency?: Urgency }): ReactNode {
  const { formatNumber } = useFormatter();
  const { categoryName, categoryColor, entryCount, fileCount, reminderTime } = badges;

  return (
    <View style={styles.row}>
      <Tag label={categoryName} dotColor={categoryColor} />
      {urgency && (
        <Icon name={URGENCY_STYLES[urgency].icon} color={URGENCY_STYLES[urgency].color} size="sm" />
      )}
      {entryCount > 0 && <MetaText icon="history" text={formatNumber(entryCount)} />}
      {fileCount > 0 && <MetaText icon="paperclip" text={formatNumber(fileCount)} />}
      {reminderTime && <MetaText icon="bell-outline" text={reminderTime} />}
      <SyncMarks marks={badges.syncMarks} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
