import type { FlashListRef } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import type { Notebook } from '@/db/notebook';

import { useStores } from './useAppContext';

/** Animates rows in and out whenever the result of `countRows`, a stable function, changes. */
export function useRowAnimation<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  countRows: (notebook: Notebook) => number,
): void {
  const { notebookStore } = useStores();
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    let rowCount = countRows(notebookStore.getState().notebook);
    // Store listeners run before React commits the change, which is when the animation is set up.
    return notebookStore.subscribe(({ notebook }) => {
      const previousRowCount = rowCount;
      rowCount = countRows(notebook);
      // The animation applies to the whole next commit, which could be the removal of a screen.
      if (rowCount !== previousRowCount && navigation.isFocused()) {
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(
          LayoutAnimation.create(ANIMATION_DURATION_MS, 'easeInEaseOut', 'opacity'),
        );
      }
    });
  }, [countRows, isMotionReduced, listRef, navigation, notebookStore]);
}
