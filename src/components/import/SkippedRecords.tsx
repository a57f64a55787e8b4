import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { importStrings } from '@/constants/strings/import';
import type { AccentColor } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import type { SkipGroup } from '@/store/import/importReport';
import type { SkipReason } from '@/utils/import/importedRecords';

/** A reason that means the user misses something has the warning colour. */
const REASON_STYLES: Record<SkipReason, { icon: IconName; color: AccentColor }> = {
  alreadyImported: { icon: 'check-all', color: 'neutral' },
  repeated: { icon: 'content-copy', color: 'neutral' },
  trashed: { icon: 'trash-can-outline', color: 'neutral' },
  empty: { icon: 'file-hidden', color: 'neutral' },
  emptyHeading: { icon: 'format-header-pound', color: 'neutral' },
  frontMatter: { icon: 'tag-outline', color: 'neutral' },
  invalidRecord: { icon: 'note-alert-outline', color: 'warning' },
  unreadableFile: { icon: 'file-alert-outline', color: 'warning' },
  missingFile: { icon: 'paperclip-off', color: 'warning' },
  unsupportedFile: { icon: 'file-cancel-outline', color: 'warning' },
  oversizedFile: { icon: 'weight', color: 'warning' },
};

function formatExamples({ examples, count }: SkipGroup): string | undefined {
  if (examples.length === 0) {
    return undefined;
  }
  return examples.join(', ') + (count > examples.length ? ', …' : '');
}

export function SkippedRecords({
  title,
  groups,
}: {
  title: string;
  groups: SkipGroup[];
}): ReactNode {
  const strings = useStrings(importStrings);
  const { formatNumber } = useFormatter();

  if (groups.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title={title}>
      {groups.map((group) => (
        <SettingsRow
          key={group.reason}
          {...REASON_STYLES[group.reason]}
          label={strings.skipReasons[group.reason]}
          description={formatExamples(group)}
          value={formatNumber(group.count)}
        />
      ))}
    </SettingsGroup>
  );
}
