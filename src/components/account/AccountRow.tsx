import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { accountStrings } from '@/constants/strings/account';
import { syncStrings } from '@/constants/strings/sync';
import { useAccountEmail } from '@/hooks/account/useSession';
import { SYNC_SUMMARY_STYLES, useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useStrings } from '@/hooks/useStrings';

/** The first card of the More screen. */
export function AccountRow(): ReactNode {
  const strings = useStrings(accountStrings);
  const { summaries } = useStrings(syncStrings);
  const router = useRouter();
  const email = useAccountEmail();
  const summary = useSyncSummary();

  return (
    <SettingsGroup>
      {email === null ? (
        <SettingsRow
          icon="account-outline"
          label={strings.signIn}
          description={strings.signInBenefit}
          onPress={() => router.navigate('/sign-in')}
        />
      ) : (
        <SettingsRow
          {...SYNC_SUMMARY_STYLES[summary]}
          label={strings.title}
          description={`${email}\n${summaries[summary]}`}
          onPress={() => router.navigate('/account')}
        />
      )}
    </SettingsGroup>
  );
}
