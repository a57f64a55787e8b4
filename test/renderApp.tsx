import { act, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';

import { AppProviders, createQueryClient } from '@/components/AppProviders';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import type { Services } from '@/services/services';
import { createStores } from '@/store/createStores';
import { DateTimePickerStandIn } from '@dev/device/DateTimePickerStandIn';

import { createTestServices, type TestServices } from './createTestServices';
import { FakeEntitlements, PERMANENT_PREMIUM } from './fakes/fakeEntitlements';
import { seedNotebook, type SeedRecords } from './seedNotebook';

const PHONE_WIDTH = 390;
const WINDOW_HEIGHT = 844;

interface RenderAppOptions<AppServices extends Services> {
  /** Stored in the guest's notebook before the app starts. */
  records?: SeedRecords;
  isPremium?: boolean;
  initialUrl?: string;
  windowWidth?: number;
  /** Pass the services of an unmounted app to simulate a restart. */
  services?: AppServices;
}

function setWindowWidth(width: number) {
  const metrics = { width, height: WINDOW_HEIGHT, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Simulates a fold, an unfold or a rotation. */
export async function resizeWindow(width: number) {
  await act(() => setWindowWidth(width));
}

async function grantPremium(services: Services) {
  if (services.entitlements instanceof FakeEntitlements) {
    services.entitlements.entitlement = PERMANENT_PREMIUM;
  }
  const notebook = await seedNotebook(services);
  await notebook.transact((transaction) =>
    transaction.setValue(ENTITLEMENT_KEY, PERMANENT_PREMIUM),
  );
}

/** Renders the real routes with real timers, and resolves once the notebook has loaded or failed. */
export async function renderApp<AppServices extends Services = TestServices>({
  records,
  isPremium = false,
  initialUrl = '/',
  windowWidth = PHONE_WIDTH,
  services = createTestServices() as Services as AppServices,
}: RenderAppOptions<AppServices> = {}) {
  if (records) {
    await seedNotebook(services, records);
  }
  if (isPremium) {
    await grantPremium(services);
  }
  setWindowWidth(windowWidth);
  services.DateTimePicker = DateTimePickerStandIn;

  const stores = createStores(services);
  const app = { services, stores };
  const queryClient = createQueryClient();
  // A finite gcTime starts timers that keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  function Wrapper({ children }: PropsWithChildren) {
    // renderRouter turns on fake timers, which would drop the timers of the first render.
    jest.useRealTimers();
    return (
      <AppProviders app={app} queryClient={queryClient}>
        {children}
      </AppProviders>
    );
  }

  const view = await renderRouter('src/app', { initialUrl, wrapper: Wrapper });
  await waitFor(() => expect(stores.notebookStore.getState().status).not.toBe('loading'));

  return {
    services,
    stores,
    getNotebook: () => stores.notebookStore.getState().notebook,
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    unmount: view.unmount,
  };
}
