import type { ComponentType, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DevButton, DevMenuCloseContext } from './controls';
import { DEV_MENU_COLORS } from './devMenuColors';

interface SectionModule {
  default: ComponentType;
  /** Sections are listed in ascending order. */
  sortOrder: number;
}

const sectionContext = require.context('./sections', false, /\.tsx$/);
const sections = sectionContext
  .keys()
  .map((path) => ({ path, ...sectionContext<SectionModule>(path) }))
  .sort((left, right) => left.sortOrder - right.sortOrder);

/** Lists every section in `./sections`. */
export function DevMenu({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Modal
      aria-label="Dev menu"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              Dev menu
            </Text>
            <DevButton label="Close" onPress={onClose} />
          </View>
          <DevMenuCloseContext value={onClose}>
            <ScrollView contentContainerStyle={styles.content}>
              {sections.map(({ path, default: Section }) => (
                <Section key={path} />
              ))}
            </ScrollView>
          </DevMenuCloseContext>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DEV_MENU_COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
  title: { color: DEV_MENU_COLORS.text, fontSize: 24, fontWeight: '700' },
  content: { gap: 24, padding: 16, paddingTop: 0 },
});
