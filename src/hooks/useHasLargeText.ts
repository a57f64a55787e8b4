import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

/** The narrowest column, at a `fontScale` of 1, in which the labels of a row fit side by side. */
const MIN_ROW_WIDTH = 300;

/** True when the system's text size is too large for several labels in one phone-wide row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, SIZES.listPaneMaxWidth) < MIN_ROW_WIDTH * fontScale;
}
