import { createCoreServices } from './createCoreServices';
import type { Services } from './services';

export function createReleaseServices(): Services {
  return {
    ...createCoreServices(),
    entitlements: { fetchEntitlement: async () => null },
    billing: null,
  };
}
