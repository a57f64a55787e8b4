import { createIdea } from '@/db/ideaRepository';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/store/createStores';
import { createFakeAccountServices } from '@dev/account/createFakeAccountServices';
import { FakeAccountServer } from '@dev/account/fakeAccountServer';
import { createFakeSyncServices } from '@dev/sync/createFakeSyncServices';
import { MemoryServer } from '@dev/sync/memoryServer';

import { createTestServices, type TestServices } from '../createTestServices';

export const EMAIL = 'ada@example.com';
export const OTHER_EMAIL = 'grace@example.com';
export const PASSWORD = 'correct horse';

/** Returns an in-memory backend with the accounts `EMAIL` and `OTHER_EMAIL`. */
export function createFakeBackend() {
  const accountServer = new FakeAccountServer();
  const recordServer = new MemoryServer(accountServer.deletedUids);
  accountServer.createAccount(EMAIL, PASSWORD);
  accountServer.createAccount(OTHER_EMAIL, PASSWORD);

  function createServices(): TestServices {
    const services = createTestServices();
    const accountServices = createFakeAccountServices(accountServer);
    const syncServices = createFakeSyncServices(accountServices, services.files, recordServer);
    return { ...services, ...accountServices, ...syncServices };
  }

  return { accountServer, createServices };
}

/** Gives tests short access to the stores of one app instance, rendered or not. */
export function wrapDevice<DeviceServices extends Services>(app: {
  services: DeviceServices;
  stores: Stores;
}) {
  const { notebookStore, sessionStore, syncStore } = app.stores;
  return {
    services: app.services,
    stores: app.stores,
    getNotebook: () => notebookStore.getState().notebook,
    getSession: sessionStore.getState,
    syncNow: () => syncStore.getState().syncNow(),
  };
}

export type Device<DeviceServices extends Services = TestServices> = ReturnType<
  typeof wrapDevice<DeviceServices>
>;

/** Starts an app instance without screens. Pass another one's `services` to simulate a restart. */
export async function launchDevice<DeviceServices extends Services>(services: DeviceServices) {
  const stores = createStores(services);
  await stores.notebookStore.getState().openLastNotebook();
  await stores.sessionStore.getState().checkSession();
  return wrapDevice({ services, stores });
}

export async function launchSignedInDevice(backend = createFakeBackend()): Promise<Device> {
  const device = await launchDevice(backend.createServices());
  await device.getSession().signInWithPassword(EMAIL, PASSWORD);
  await device.syncNow();
  return device;
}

export function addIdea(device: Pick<Device, 'getNotebook'>, title: string, note = '') {
  return device
    .getNotebook()
    .transact((transaction) =>
      createIdea(transaction, { title, note, categoryId: null, urgency: 'when_time' }),
    );
}

export function listIdeaTitles(device: Pick<Device, 'getNotebook'>): string[] {
  const records = device
    .getNotebook()
    .listRows('ideas')
    .map((row) => row.record);
  return records
    .filter((record) => !record.deleted)
    .map((record) => record.title)
    .sort();
}
