import type { Services } from '@/services/services';
import { createFakeAccountServices } from '@dev/account/createFakeAccountServices';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';
import { EXAMPLE_LEGAL_URLS } from '@dev/exampleLegalUrls';
import { createFakeSyncServices } from '@dev/sync/createFakeSyncServices';

import { createFakeCoreServices } from './fakes/coreServices';
import { FakeBilling } from './fakes/fakeBilling';
import { FakeEntitlements } from './fakes/fakeEntitlements';
import { FakeHaptics, FakeLocale, FakeSystemAppearance } from './fakes/interfaceServices';

function createFakeServices() {
  const coreServices = createFakeCoreServices();
  const deviceServices = createDeviceStandIns();
  const accountServices = createFakeAccountServices();
  return {
    ...coreServices,
    ...deviceServices,
    ...accountServices,
    ...createFakeSyncServices(accountServices, deviceServices.files),
    entitlements: new FakeEntitlements(),
    haptics: new FakeHaptics(),
    legalUrls: EXAMPLE_LEGAL_URLS,
    locale: new FakeLocale(),
    systemAppearance: new FakeSystemAppearance(),
    billing: new FakeBilling(coreServices),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createFakeServices>;

/** Returns the fake services of one device, with `overrides` in place of the same keys. */
export function createTestServices<Overrides extends Partial<Services> = Record<never, never>>(
  overrides = {} as Overrides,
) {
  const services: Omit<TestServices, keyof Overrides> = createFakeServices();
  return { ...services, ...overrides };
}
