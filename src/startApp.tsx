import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { AppProviders, createQueryClient } from '@/components/AppProviders';
import type { Services } from '@/services/services';
import { createStores } from '@/store/createStores';

const routeContext = require.context('./app');

/**
 * Registers the app's root component. `Wrapper` renders around the routes, with access to the
 * services and stores, so an entry point can add views of its own.
 */
export function startApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const app = { services, stores: createStores(services) };
  const queryClient = createQueryClient();

  function Root(): ReactElement {
    return (
      <AppProviders app={app} queryClient={queryClient}>
        <ExpoRoot context={routeContext} wrapper={Wrapper} />
      </AppProviders>
    );
  }

  registerRootComponent(Root);
}
