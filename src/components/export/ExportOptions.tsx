import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountTiles } from '@/components/transfer/CountTiles';
import { Hero } from '@/components/ui/Hero';
import type { IconName } from '@/components/ui/Icon';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { exportStrings } from '@/constants/strings/export';
import { SPACING, type AccentColor } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { DOCUMENT_NAMES, type DocumentName } from '@/store/export/exportDocuments';
import { selectAttachmentBytes } from '@/store/export/exportTotals';
import type { ExportKind } from '@/store/export/writeExport';
import type { RecordCounts } from '@/store/import/importPlan';

const DOCUMENT_STYLES: Record<DocumentName, { icon: IconName; color: AccentColor }> = {
  'ideas.csv': { icon: 'lightbulb-outline', color: 'primary' },
  'entries.csv': { icon: 'calendar-check-outline', color: 'event' },
  'categories.csv': { icon: 'tag-outline', color: 'thought' },
  'brain-dump-notes.json': { icon: 'code-json', color: 'neutral' },
};

interface ExportOptionsProps {
  counts: RecordCounts;
  isLocked: boolean;
  onExport(kind: ExportKind): void;
}

export function ExportOptions({ counts, isLocked, onExport }: ExportOptionsProps): ReactNode {
  const strings = useStrings(exportStrings);
  const { formatFileSize } = useFormatter();
  const attachmentBytes = useNotebook(selectAttachmentBytes);

  return (
    <ScrollContent>
      <View style={styles.hero}>
        <Hero
          icon="tray-arrow-up"
          color="warning"
          title={strings.heading}
          message={strings.introduction}
        />
      </View>
      {/* Only the backup has the files, so its row shows their size instead. */}
      <CountTiles counts={{ ...counts, file: 0 }} />
      <SettingsGroup title={strings.backupSection}>
        <SettingsRow
          icon="package-variant-closed"
          color="success"
          label={strings.backup}
          description={strings.backupDescription}
          value={attachmentBytes > 0 ? formatFileSize(attachmentBytes) : undefined}
          isLocked={isLocked}
          onPress={() => onExport('backup')}
        />
      </SettingsGroup>
      <SettingsGroup title={strings.singleFileSection}>
        {DOCUMENT_NAMES.map((name) => (
          <SettingsRow
            key={name}
            {...DOCUMENT_STYLES[name]}
            label={strings.documents[name]}
            description={name}
            isLocked={isLocked}
            onPress={() => onExport(name)}
          />
        ))}
      </SettingsGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACING.sm },
});
