import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

import { Icon } from './Icon';

/** `isBadge` selects the small, fixed size for the corner of another icon. */
export function LockMark({ isBadge = false }: { isBadge?: boolean }): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <View role="img" aria-label={strings.needsPremium}>
      <Icon name="lock" size={isBadge ? 'xs' : 'sm'} color="premium" allowFontScaling={!isBadge} />
    </View>
  );
}
