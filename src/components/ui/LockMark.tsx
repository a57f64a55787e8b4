import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

import { Icon } from './Icon';

export function LockMark({ size = 'sm' }: { size?: 'xs' | 'sm' }): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <View role="img" aria-label={strings.needsPremium}>
      <Icon name="lock" size={size} color="premium" />
    </View>
  );
}
