import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { getEmulatorHost } from '../../account/createEmulatorServices';
import type { FakeNetwork } from '../../account/fakeNetwork';
import { getBackendAddresses } from '../../backend/addresses';
import { fetchEmails } from '../../backend/mailInbox';
import { TEST_LOGINS } from '../../backend/testLogins';
import { DevButton, DevSection, DevSwitch, DevText } from '../controls';

export const sortOrder = 25;

export default function AccountSection(): ReactElement {
  const network = useServices().network as FakeNetwork;
  const { sessionStore } = useStores();
  const isOnline = useIsOnline();
  const emailQuery = useQuery({
    queryKey: ['lastEmail'],
    enabled: false,
    async queryFn() {
      const [email] = await fetchEmails(getBackendAddresses(getEmulatorHost()).mailInboxUrl);
      return email ? `To ${email.to}: ${email.subject}\n\n${email.text}` : 'The inbox is empty.';
    },
  });

  return (
    <DevSection title="Account">
      <DevSwitch
        label="Go offline"
        value={!isOnline}
        onChange={(isOffline) => network.setOnline(!isOffline)}
      />
      {TEST_LOGINS.map(({ label, email, password }) => (
        <DevButton
          key={email}
          closesMenu
          label={`Sign in as the ${label} test user`}
          onPress={() => sessionStore.getState().signInWithPassword(email, password)}
        />
      ))}
      <DevButton
        label="Show the last e-mail"
        onPress={() => emailQuery.refetch({ throwOnError: true })}
      />
      {emailQuery.data !== undefined && <DevText>{emailQuery.data}</DevText>}
    </DevSection>
  );
}
