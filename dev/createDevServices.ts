import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/deviceServices';
import { createCoreServices } from '@/services/native/createCoreServices';
import { createHaptics } from '@/services/native/createHaptics';
import { createLocaleService } from '@/services/native/createLocaleService';
import { createSystemAppearance } from '@/services/native/createSystemAppearance';
import type { Services } from '@/services/services';
import { FakeBilling } from '@test/fakes/fakeBilling';
import { createFakeSubscriptionServices } from '@test/fakes/fakeSubscriptionServer';
import { FakeHaptics, FakeSystemAppearance } from '@test/fakes/interfaceServices';

import { createEmulatorServices } from './account/createEmulatorServices';
import { createFakeAccountServices } from './account/createFakeAccountServices';
import { addDeviceOverrides } from './device/deviceOverrides';
import { EXAMPLE_LEGAL_URLS } from './exampleLegalUrls';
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
    legalUrls: EXAMPLE_LEGAL_URLS,
    locale: createLocaleService(),
    systemAppearance: isPreview ? new FakeSystemAppearance() : createSystemAppearance(),
    billing: new FakeBilling(coreServices),
  };
}
