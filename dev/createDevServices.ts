import { createCoreServices } from '@/services/createCoreServices';
import type { DeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { createFakeAccountServices } from './account/createFakeAccountServices';
import { addPlanOverride } from './planOverride';

export interface DevServiceOptions {
  /** False selects in-memory fakes of the server, which screenshots use. */
  usesEmulators: boolean;
}

/** Builds the services of the dev entry around a phone's adapters or the preview's stand-ins. */
export function createDevServices(
  deviceServices: DeviceServices,
  _options: DevServiceOptions,
): Services {
  const coreServices = createCoreServices();
  const entitlements = { fetchEntitlement: async (): Promise<null> => null };
  return {
    ...coreServices,
    ...deviceServices,
    ...createFakeAccountServices(),
    entitlements: addPlanOverride(entitlements, coreServices.storage),
    billing: null,
  };
}
