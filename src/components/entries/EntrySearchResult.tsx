import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { ATTACHMENT_TYPE_STYLES } from '@/constants/entries';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import type { EntryRow } from '@/db/rows';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { createSnippet, findMatchRanges } from '@/utils/search';

import { EntryCardFrame } from './EntryCardFrame';
import { IdeaTag } from './IdeaTag';

const SNIPPET_LINE_COUNT = 2;

interface EntrySearchResultProps {
  row: EntryRow;
  query: string;
  hasConnector: boolean;
  onOpen(entryId: string): void;
}

/** An entry with its matches highlighted, and its first matching transcript or file name. */
export function EntrySearchResult({
  row,
  query,
  onOpen,
  ...props
}: EntrySearchResultProps): ReactNode {
  const strings = useStrings(entryStrings);
  const { formatDayAndTime } = useFormatter();
  const { id, kind, ideaId, text, occurredAt } = row.record;
  const attachments = useNotebook((notebook) => notebook.indexes.attachmentsByEntry.get(id));
  const caption = `${strings[kind].name} · ${formatDayAndTime(occurredAt)}`;
  const snippet = createSnippet(text, query);
  const fileMatch = attachments
    .flatMap(({ record: { type, transcript, fileName } }) => [
      { type, text: transcript ?? '' },
      { type, text: fileName },
    ])
    .find((candidate) => findMatchRanges(candidate.text, query).length > 0);
  const fileSnippet = createSnippet(fileMatch?.text ?? '', query);

  const summary = (
    <>
      {snippet !== '' && (
        <HighlightedText
          text={snippet}
          ranges={findMatchRanges(snippet, query)}
          numberOfLines={SNIPPET_LINE_COUNT}
        />
      )}
      {fileMatch && (
        <View style={styles.fileMatch}>
          <Icon
            name={ATTACHMENT_TYPE_STYLES[fileMatch.type].icon}
            color={ATTACHMENT_TYPE_STYLES[fileMatch.type].color}
            size="md"
          />
          <HighlightedText
            text={fileSnippet}
            ranges={findMatchRanges(fileSnippet, query)}
            variant="secondary"
            color="textSecondary"
            numberOfLines={SNIPPET_LINE_COUNT}
            style={styles.fileSnippet}
          />
        </View>
      )}
    </>
  );

  return (
    <EntryCardFrame
      {...props}
      kind={kind}
      caption={caption}
      label={[snippet, fileSnippet].filter(Boolean).join(', ')}
      hint={caption}
      summary={summary}
      onPress={() => onOpen(id)}
    >
      <IdeaTag ideaId={ideaId} />
    </EntryCardFrame>
  );
}

const styles = StyleSheet.create({
  fileMatch: { flexDirection: 'row', gap: SPACING.xs },
  fileSnippet: { flex: 1 },
});
