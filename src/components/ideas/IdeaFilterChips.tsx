import { partition } from 'es-toolkit/array/partition';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useCategories } from '@/hooks/categories/useCategories';
import { useIdeaFilters } from '@/hooks/ideas/useIdeaFilters';
import { useStrings } from '@/hooks/useStrings';
import type { IdeaFilters } from '@/store/ideas/ideaList';
import { URGENCIES } from '@domain/records';

/** Active filters move to the start of the row, so they are visible without scrolling. */
export function IdeaFilterChips(): ReactNode {
  const strings = useStrings(ideaStrings);
  const { urgencies } = useStrings(commonStrings);
  const { filters, updateFilters } = useIdeaFilters();
  const { categoryId, urgency } = filters;
  const categories = partition(useCategories(), ({ id }) => id === categoryId).flat();
  const [isUrgencyExpanded, setIsUrgencyExpanded] = useState(false);
  const rowRef = useRef<ScrollViewInstance>(null);

  function applyFilters(changes: Partial<IdeaFilters>): void {
    updateFilters(changes);
    setIsUrgencyExpanded(false);
    rowRef.current?.scrollTo({ x: 0 });
  }

  return (
    <ChipRow ref={rowRef}>
      {urgency === null ? (
        <Chip
          label={strings.urgency}
          trailingIcon={isUrgencyExpanded ? 'chevron-left' : 'chevron-down'}
          onPress={() => setIsUrgencyExpanded(!isUrgencyExpanded)}
        />
      ) : (
        <Chip
          label={urgencies[urgency]}
          trailingIcon="close"
          isSelected
          onPress={() => applyFilters({ urgency: null })}
        />
      )}
      {isUrgencyExpanded &&
        URGENCIES.map((option) => (
          <Chip
            key={option}
            {...URGENCY_STYLES[option]}
            label={urgencies[option]}
            isSelected={false}
            onPress={() => applyFilters({ urgency: option })}
          />
        ))}
      <Chip
        label={strings.all}
        isSelected={categoryId === null && urgency === null}
        onPress={() => applyFilters({ categoryId: null, urgency: null })}
      />
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === categoryId}
          onPress={() => applyFilters({ categoryId: id === categoryId ? null : id })}
        />
      ))}
    </ChipRow>
  );
}
