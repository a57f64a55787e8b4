import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useAppContext';

import type { FakeSyncServices } from '../../sync/createFakeSyncServices';
import { DevButton, DevSection, DevSwitch } from '../controls';

export const sortOrder = 45;

export default function MediaSection(): ReactElement {
  const services = useServices();
  const mediaStore = services.mediaStore as FakeSyncServices['mediaStore'];
  const pushGateway = services.pushGateway as FakeSyncServices['pushGateway'];
  const [failsUploads, setFailsUploads] = useState(mediaStore.failsUploads);

  function changeFailsUploads(value: boolean): void {
    mediaStore.setFailsUploads(value);
    setFailsUploads(value);
  }

  return (
    <DevSection title="Media and push">
      <DevSwitch label="Fail uploads" value={failsUploads} onChange={changeFailsUploads} />
      <DevButton label="Send a push message" closesMenu onPress={() => pushGateway.sendMessage()} />
    </DevSection>
  );
}
