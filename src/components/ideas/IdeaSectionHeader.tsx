import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useStrings } from '@/hooks/useStrings';
import type { SectionHeader as SectionHeaderItem } from '@/store/ideas/ideaList';

const SECTION_STYLES = {
  ...URGENCY_STYLES,
  completed: { icon: 'check-circle-outline', color: 'success' },
  ideas: {},
  entries: {},
} as const;

export function IdeaSectionHeader({ header }: { header: SectionHeaderItem }): ReactNode {
  const { urgencies } = useStrings(commonStrings);
  const { sections } = useStrings(ideaStrings);
  const title = { ...urgencies, ...sections }[header.section];

  return (
    <SectionHeader {...SECTION_STYLES[header.section]} title={title} count={header.rowCount} />
  );
}
