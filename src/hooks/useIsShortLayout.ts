import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

/** True on a phone in landscape, where bars and headers leave little height for content. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < SIZES.tallLayoutMinHeight;
}
