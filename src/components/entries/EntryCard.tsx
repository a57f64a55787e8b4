import { memo, type ReactNode } from 'react';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { SyncMarks } from '@/components/sync/SyncMarks';
import { MetaText } from '@/components/ui/MetaText';
import { Text } from '@/components/ui/Text';
import { ENTRY_SIZES } from '@/constants/entries';
import { attachmentStrings } from '@/constants/strings/attachments';
import { entryStrings } from '@/constants/strings/entries';
import type { EntryRow } from '@/db/rows';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { splitAtLength } from '@/utils/textLimits';

import { EntryCardFrame } from './EntryCardFrame';
import { IdeaTag } from './IdeaTag';

const MAX_ATTACHMENT_COUNT = 3;
const PREVIEW_LINE_COUNT = 4;
/** More than `PREVIEW_LINE_COUNT` lines can show. Laying out 10,000 characters drops frames. */
const MAX_PREVIEW_LENGTH = 500;

export function createTextPreview(text: string): string {
  return splitAtLength(text, MAX_PREVIEW_LENGTH)[0];
}

interface EntryCardProps {
  row: EntryRow;
  /** A timeline implies the kind and the day, and an idea's history implies the idea. */
  list: 'timeline' | 'history';
  hasConnector: boolean;
  isSelected?: boolean;
  onOpen(entryId: string): void;
}

/** Memoised, because FlashList renders a cell again whenever its index changes. */
export const EntryCard = memo(function EntryCard({
  row,
  list,
  onOpen,
  ...props
}: EntryCardProps): ReactNode {
  const strings = useStrings(entryStrings);
  const { countMore } = useStrings(attachmentStrings);
  const { formatTime, formatDayAndTime } = useFormatter();
  const { id, kind, ideaId, text, occurredAt } = row.record;
  const attachments = useNotebook((notebook) => notebook.indexes.attachmentsByEntry.get(id));
  const syncMarks = useSyncMarks({ collection: 'entries', id });
  const description = `${strings[kind].name} · ${formatDayAndTime(occurredAt)}`;
  const preview = createTextPreview(text);
  const hiddenCount = attachments.length - MAX_ATTACHMENT_COUNT;

  return (
    <EntryCardFrame
      {...props}
      kind={kind}
      caption={list === 'timeline' ? formatTime(occurredAt) : description}
      label={preview || strings.countAttachments(attachments.length)}
      hint={description}
      summary={preview !== '' && <Text numberOfLines={PREVIEW_LINE_COUNT}>{preview}</Text>}
      onPress={() => onOpen(id)}
    >
      <AttachmentList
        rows={attachments.slice(0, MAX_ATTACHMENT_COUNT)}
        color={kind}
        thumbnailSize={ENTRY_SIZES.thumbnail}
      />
      {hiddenCount > 0 && <MetaText icon="paperclip" text={countMore(hiddenCount)} />}
      {list === 'timeline' && <IdeaTag ideaId={ideaId} />}
      <SyncMarks marks={syncMarks} />
    </EntryCardFrame>
  );
});
