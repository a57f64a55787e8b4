import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { importStrings } from '@/constants/strings/import';
import { useStrings } from '@/hooks/useStrings';
import type { ImportFormat } from '@/utils/import/importedRecords';

import { FORMAT_STYLES } from './formatStyles';

const FORMATS = Object.keys(FORMAT_STYLES) as ImportFormat[];

export function ImportStart({ onPickFile }: { onPickFile(): void }): ReactNode {
  const strings = useStrings(importStrings);

  return (
    <>
      <ScrollContent>
        <Hero
          icon="tray-arrow-down"
          color="success"
          title={strings.heading}
          message={strings.introduction}
        />
        <SettingsGroup title={strings.sourceSection}>
          {FORMATS.map((format) => (
            <SettingsRow
              key={format}
              {...FORMAT_STYLES[format]}
              label={strings.formats[format].name}
              description={strings.formats[format].hint}
              onPress={onPickFile}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button icon="folder-open-outline" label={strings.chooseFile} onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}
