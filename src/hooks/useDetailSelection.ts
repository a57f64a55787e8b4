import { useIsFocused, usePathname, useRouter, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsWideLayout } from './useIsWideLayout';

interface DetailSelection {
  /** The record to show in the detail pane. Always null in a narrow layout. */
  selectedId: string | null;
  openDetail(id: string): void;
  clearSelection(): void;
}

/**
 * Opens a list's record in the detail pane, or in a narrow layout on the route that `getPath`
 * returns. When the window folds, unfolds or rotates, the record moves between the two.
 */
export function useDetailSelection(getPath: (id: string) => Href & string): DetailSelection {
  const router = useRouter();
  const pathname = usePathname();
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const location = useRef<'pane' | 'route' | null>(null);

  const moveSelection = useEffectEvent(() => {
    if (selectedId === null) {
      return;
    }
    const path = getPath(selectedId);
    if (!isFocused) {
      if (isWide && location.current === 'route' && pathname === path) {
        router.back();
      }
    } else if (isWide) {
      location.current = 'pane';
    } else if (location.current === 'pane') {
      location.current = 'route';
      router.push(path);
    } else {
      location.current = null;
    }
  });

  useEffect(() => moveSelection(), [isWide, isFocused]);

  return {
    selectedId: isWide ? selectedId : null,
    openDetail(id) {
      setSelectedId(id);
      location.current = isWide ? 'pane' : 'route';
      if (!isWide) {
        router.navigate(getPath(id));
      }
    },
    clearSelection: () => setSelectedId(null),
  };
}
