import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

export default function IdeasRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={useStrings(commonStrings).tabs.ideas} />
    </Screen>
  );
}
