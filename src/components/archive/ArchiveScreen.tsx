import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryGate } from '@/components/entries/HistoryGate';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { archiveStrings } from '@/constants/strings/archive';
import { SIZES, SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { ARCHIVE_TABS, type ArchiveTab } from '@/store/archive/archive';

import { ArchiveList } from './ArchiveList';

export function ArchiveScreen(): ReactNode {
  const strings = useStrings(archiveStrings);
  const [selectedTab, setSelectedTab] = useState<ArchiveTab>('photos');

  return (
    <Screen>
      <Header title={strings.title} />
      <PremiumGate feature="archive">
        <View style={styles.content}>
          <View style={styles.tabs}>
            <ChipRow>
              {ARCHIVE_TABS.map((tab) => (
                <Chip
                  key={tab}
                  label={strings[tab].name}
                  isSelected={tab === selectedTab}
                  onPress={() => setSelectedTab(tab)}
                />
              ))}
            </ChipRow>
          </View>
          <HistoryGate>
            <ArchiveList key={selectedTab} tab={selectedTab} />
          </HistoryGate>
        </View>
      </PremiumGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
