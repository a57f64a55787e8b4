import type { IconName } from '@/components/ui/Icon';
import type { AccentColor } from '@/constants/theme';
import type { ImportFormat } from '@/utils/import/importedRecords';

/** In the order in which the Import screen lists the formats. */
export const FORMAT_STYLES: Record<ImportFormat, { icon: IconName; color: AccentColor }> = {
  brainDumpNotes: { icon: 'lightbulb-outline', color: 'primary' },
  googleKeep: { icon: 'note-outline', color: 'premium' },
  todoist: { icon: 'checkbox-marked-outline', color: 'danger' },
  simplenote: { icon: 'note-text-outline', color: 'thought' },
  textList: { icon: 'format-list-bulleted', color: 'event' },
};
