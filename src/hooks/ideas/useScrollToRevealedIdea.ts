import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { findIdeaIndex, type IdeaListItem } from '@/store/ideas/ideaList';

/** Scrolls to the idea passed to `revealIdea`, once, as soon as `items` contains it. */
export function useScrollToRevealedIdea(
  listRef: RefObject<FlashListRef<IdeaListItem> | null>,
  items: readonly IdeaListItem[],
): void {
  const { ideaFilterStore } = useStores();
  const revealedId = useStore(ideaFilterStore, (state) => state.revealedId);

  useEffect(() => {
    const index = revealedId === null ? -1 : findIdeaIndex(items, revealedId);
    if (index === -1) {
      return;
    }
    ideaFilterStore.getState().clearRevealedId();
    // A list that has only just mounted has no layout yet, and already shows its first row.
    if (index > 1) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }, [ideaFilterStore, items, listRef, revealedId]);
}
