import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LinkedText } from '@/components/ui/LinkedText';
import { MetaText } from '@/components/ui/MetaText';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { ENTRY_KIND_ICONS, ENTRY_SIZES } from '@/constants/entries';
import { attachmentStrings } from '@/constants/strings/attachments';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import type { EntryRow } from '@/db/rows';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { EntryIdeaLink } from './EntryIdeaLink';

interface EntryContentProps {
  row: EntryRow;
  sourceIdeaId: string | undefined;
}

/** A live entry in full. Requires history. */
export function EntryContent({ row, sourceIdeaId }: EntryContentProps): ReactNode {
  const { mediaStore } = useServices();
  const strings = useStrings(entryStrings);
  const { keptOnDevice } = useStrings(attachmentStrings);
  const { formatDayHeading, formatTime } = useFormatter();
  const { id, kind, text, occurredAt } = row.record;
  const attachments = useNotebook((notebook) => notebook.indexes.attachmentsByEntry.get(id));
  const isKeptOnDevice = mediaStore === null && attachments.some(({ localUri }) => localUri);

  return (
    <ScrollContent>
      <View style={styles.heading}>
        <IconTile icon={ENTRY_KIND_ICONS[kind]} color={kind} />
        <View style={styles.headingLabels}>
          <Text role="heading" variant="sheetTitle">
            {formatDayHeading(occurredAt)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${strings[kind].name} · ${formatTime(occurredAt)}`}
          </Text>
        </View>
      </View>
      {text !== '' && (
        <Card style={styles.textCard}>
          <LinkedText selectable text={text} />
        </Card>
      )}
      <SyncNotices collection="entries" id={id} />
      {attachments.length > 0 && (
        <View>
          <SectionHeader title={strings.attachments} count={attachments.length} />
          <Card style={styles.attachments}>
            <AttachmentList
              rows={attachments}
              color={kind}
              thumbnailSize={ENTRY_SIZES.largeThumbnail}
              entryText={text}
            />
            {isKeptOnDevice && <MetaText icon="cellphone" text={keptOnDevice} />}
          </Card>
        </View>
      )}
      <EntryIdeaLink entry={row.record} sourceIdeaId={sourceIdeaId} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  headingLabels: { flex: 1 },
  textCard: { padding: SPACING.lg },
  attachments: { gap: SPACING.sm },
});
