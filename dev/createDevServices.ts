import { Platform } from 'react-native';

import { createCoreServices } from '@/services/createCoreServices';
import { createHaptics } from '@/services/createHaptics';
import { createLocaleService } from '@/services/createLocaleService';
import { createSystemAppearance } from '@/services/createSystemAppearance';
import type { DeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { FakeBilling } from '@test/fakes/fakeBilling';
import { createFakeSubscriptionServices } from '@test/fakes/fakeSubscriptionServer';
import { FakeHaptics, FakeSystemAppearance } from '@test/fakes/interfaceServices';

import { createFakeAccountServices } from './account/createFakeAccountServices';
import { createEmulatorServices } from './account/createEmulatorServices';
import { addDeviceOverrides } from './device/deviceOverrides';
import { addPlanOverride } from './planOverride';
import { createFakeSyncServices } from './sync/createFakeSyncServices';

export interface DevServiceOptions {
  /** False selects in-memory fakes of the server, which screenshots use. */
  usesEmulators: boolean;
}

/** Builds the services of the dev entry around a phone's adapters or the preview's stand-ins. */
export function createDevServices(
  deviceServices: DeviceServices,
  { usesEmulators }: DevServiceOptions,
): Services {
  const coreServices = createCoreServices();
  const accountServices = createFakeAccountServices();
  const isPreview = Platform.OS === 'web';
  const fakeServerServices = {
    ...accountServices,
    ...createFakeSyncServices(accountServices, deviceServices.files),
  };
  const serverServices = {
    ...fakeServerServices,
    ...createFakeSubscriptionServices(fakeServerServices, coreServices.clock),
    ...(usesEmulators && createEmulatorServices(coreServices.storage)),
  };
  return {
    ...coreServices,
    ...addDeviceOverrides(deviceServices),
    ...serverServices,
    entitlements: addPlanOverride(serverServices.entitlements, coreServices.storage),
    haptics: isPreview ? new FakeHaptics() : createHaptics(),
    locale: createLocaleService(),
    systemAppearance: isPreview ? new FakeSystemAppearance() : createSystemAppearance(),
    billing: new FakeBilling(coreServices),
  };
}
