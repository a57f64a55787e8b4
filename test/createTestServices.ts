import type { Services } from '@/services/services';
import { createFakeAccountServices } from '@dev/account/createFakeAccountServices';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';

import { createFakeCoreServices } from './fakes/coreServices';
import { FakeEntitlements } from './fakes/fakeEntitlements';

function createFakeServices() {
  return {
    ...createFakeCoreServices(),
    ...createDeviceStandIns(),
    ...createFakeAccountServices(),
    entitlements: new FakeEntitlements(),
    billing: null,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createFakeServices>;

/** Returns the fake services of one device, with `overrides` in place of the same keys. */
export function createTestServices<Overrides extends Partial<Services> = Record<never, never>>(
  overrides?: Overrides,
) {
  return { ...createFakeServices(), ...overrides } as Omit<TestServices, keyof Overrides> &
    Overrides;
}
