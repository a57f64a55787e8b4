import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionOutline } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SIZES, SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import type { IdeaRow } from '@/db/rows';
import { useIdeaActions } from '@/hooks/ideas/useIdeaActions';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import { createSnippet, findMatchRanges } from '@/utils/search';

import { IdeaBadges, useIdeaBadges } from './IdeaBadges';
import { IdeaCheckbox } from './IdeaCheckbox';

/** Short enough that the match stays within the snippet's two lines at the largest text size. */
const SNIPPET_LEAD_LENGTH = 16;

interface IdeaListRowProps {
  row: IdeaRow;
  /** Empty outside a search. */
  query: string;
  isSelected: boolean;
  onOpen(id: string): void;
}

/** Memoised, because FlashList renders a cell again whenever its index changes. */
export const IdeaListRow = memo(function IdeaListRow({
  row,
  query,
  isSelected,
  onOpen,
}: IdeaListRowProps): ReactNode {
  const idea = row.record;
  const { colors } = useTheme();
  const strings = useStrings(ideaStrings);
  const common = useStrings(commonStrings);
  const { toggleCompleted, deleteIdea } = useIdeaActions();
  const badges = useIdeaBadges(row);
  const isCompleted = idea.status === 'completed';
  const edgeColor = isCompleted ? 'border' : URGENCY_STYLES[idea.urgency].color;
  const snippet = createSnippet(idea.note, query, SNIPPET_LEAD_LENGTH);

  return (
    <View style={styles.item}>
      <SwipeableRow
        recyclingKey={idea.id}
        swipeRight={{
          icon: isCompleted ? 'restore' : 'check',
          color: isCompleted ? 'primary' : 'success',
          onTrigger: () => toggleCompleted(idea),
        }}
        swipeLeft={{
          icon: 'trash-can-outline',
          color: 'danger',
          onTrigger: () => deleteIdea(idea),
        }}
      >
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={[styles.edge, { backgroundColor: colors[edgeColor] }]} />
          <IdeaCheckbox idea={idea} onPress={() => toggleCompleted(idea)} />
          <Touchable
            label={idea.title}
            accessibilityHint={badges.description}
            accessibilityActions={[
              { name: 'toggleCompleted', label: isCompleted ? strings.reopen : strings.complete },
              { name: 'delete', label: common.delete },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              void (nativeEvent.actionName === 'delete' ? deleteIdea(idea) : toggleCompleted(idea))
            }
            onPress={() => onOpen(idea.id)}
            style={styles.body}
          >
            <HighlightedText
              variant="bodyMedium"
              color={isCompleted ? 'textSecondary' : 'text'}
              text={idea.title}
              ranges={findMatchRanges(idea.title, query)}
              style={isCompleted && styles.completedTitle}
            />
            {snippet !== '' && (
              <HighlightedText
                variant="secondary"
                color="textSecondary"
                numberOfLines={query === '' ? 1 : 2}
                text={snippet}
                ranges={findMatchRanges(snippet, query)}
              />
            )}
            {/* Search results have no section header that names the urgency. */}
            <IdeaBadges badges={badges} urgency={query === '' ? undefined : idea.urgency} />
          </Touchable>
          {isSelected && <SelectionOutline />}
        </View>
      </SwipeableRow>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row' },
  edge: { width: SIZES.urgencyEdge },
  body: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.md },
  completedTitle: { textDecorationLine: 'line-through' },
});
