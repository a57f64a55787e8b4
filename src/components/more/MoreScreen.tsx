import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountRow } from '@/components/account/AccountRow';
import { PremiumFeatureRows } from '@/components/premium/PremiumFeatureRows';
import { TransferRows } from '@/components/transfer/TransferRows';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { TabHeader } from '@/components/ui/TabHeader';
import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { moreStrings } from '@/constants/strings/more';
import { trashStrings } from '@/constants/strings/trash';
import { useCategories } from '@/hooks/categories/useCategories';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/hooks/useSettings';
import { useStrings } from '@/hooks/useStrings';

import { PlanCard } from './PlanCard';

export function MoreScreen(): ReactNode {
  const router = useRouter();
  const strings = useStrings(moreStrings);
  const { tabs } = useStrings(commonStrings);
  const categoriesLabel = useStrings(categoryStrings).title;
  const trashLabel = useStrings(trashStrings).title;
  const { formatNumber } = useFormatter();
  const categoryCount = useCategories().length;
  const appearance = useSettings((settings) => settings.appearance);
  const language = useSettings((settings) => settings.language);

  return (
    <Screen isTab>
      <TabHeader title={tabs.more} />
      <ScrollContent>
        <AccountRow />
        <PlanCard />
        <SettingsGroup title={strings.yourNotes}>
          <SettingsRow
            icon="tag-outline"
            color="event"
            label={categoriesLabel}
            value={formatNumber(categoryCount)}
            onPress={() => router.navigate('/categories')}
          />
          <PremiumFeatureRows />
          <TransferRows />
          <SettingsRow
            icon="trash-can-outline"
            color="neutral"
            label={trashLabel}
            onPress={() => router.navigate('/recently-deleted')}
          />
        </SettingsGroup>
        <SettingsGroup title={strings.app}>
          <SettingsRow
            icon="theme-light-dark"
            label={strings.appearance}
            value={strings.appearances[appearance]}
            onPress={() => router.navigate('/appearance')}
          />
          <SettingsRow
            icon="translate"
            color="thought"
            label={strings.language}
            value={strings.languages[language]}
            onPress={() => router.navigate('/language')}
          />
          <SettingsRow
            icon="information-outline"
            color="neutral"
            label={strings.about}
            onPress={() => router.navigate('/about')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
