import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { moreStrings } from '@/constants/strings/more';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStrings } from '@/hooks/useStrings';
import { LEGAL_DOCUMENTS } from '@/services/legalUrls';

const PRIVACY_TOPICS = [
  { topic: 'guest', icon: 'cellphone', color: 'primary' },
  { topic: 'account', icon: 'shield-lock-outline', color: 'event' },
  { topic: 'advertising', icon: 'eye-off-outline', color: 'thought' },
  { topic: 'deletion', icon: 'trash-can-outline', color: 'neutral' },
] as const;

export function AboutScreen(): ReactNode {
  const { appVersion, legalUrls } = useServices();
  const strings = useStrings(moreStrings);
  const { appName, legalDocuments } = useStrings(commonStrings);
  const openLink = useOpenLink();

  return (
    <Screen>
      <Header title={strings.about} />
      <ScrollContent style={styles.content}>
        <Hero icon="lightbulb-on-outline" title={appName} message={strings.version(appVersion)} />
        <SettingsGroup title={strings.privacy}>
          {PRIVACY_TOPICS.map(({ topic, icon, color }) => (
            <View key={topic} style={styles.statement}>
              <IconTile icon={icon} color={color} />
              <View style={styles.text}>
                <Text variant="bodyMedium">{strings.privacyStatements[topic].label}</Text>
                <Text variant="secondary" color="textSecondary">
                  {strings.privacyStatements[topic].description}
                </Text>
              </View>
            </View>
          ))}
        </SettingsGroup>
        <SettingsGroup title={strings.legal}>
          {LEGAL_DOCUMENTS.map((name) => (
            <SettingsRow
              key={name}
              icon="open-in-new"
              color="neutral"
              label={legalDocuments[name]}
              onPress={() => openLink(legalUrls[name])}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  statement: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
