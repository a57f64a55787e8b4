import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

const LIST_PANE_WIDTH_RATIO = 0.4;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
}

/** Returns the width of the list in a wide layout. */
export function useListPaneWidth(): number {
  const { width } = useWindowDimensions();
  return clamp(width * LIST_PANE_WIDTH_RATIO, SIZES.listPaneMinWidth, SIZES.listPaneMaxWidth);
}
