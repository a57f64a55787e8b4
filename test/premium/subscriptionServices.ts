import type { Billing, PlanId } from '@/services/billing';
import type { Services } from '@/services/services';
import { selectSubscriptionStatus } from '@/store/premium/subscriptionStatus';

import { createFakeBackend, EMAIL, launchDevice, PASSWORD } from '../account/devices';
import { createFakeSubscriptionServices } from '../fakes/fakeSubscriptionServer';
import { seedNotebook, type SeedRecords } from '../seedNotebook';

/** Returns a guest's fake services whose server verifies the receipts of `FakeBilling`. */
export function createSubscriptionServices() {
  const services = createFakeBackend().createServices();
  return { ...services, ...createFakeSubscriptionServices(services, services.clock) };
}

export async function createSignedInServices() {
  const services = createSubscriptionServices();
  await services.auth.signInWithPassword(EMAIL, PASSWORD);
  return services;
}

/** Like `launchDevice`, followed by one sync, with the subscription store's actions. */
export async function launchSubscriber<AppServices extends Services & { billing: Billing }>(
  services: AppServices,
) {
  const { billing, clock } = services;
  const { stores } = await launchDevice(services);
  await stores.syncStore.getState().syncNow();
  const subscription = stores.subscriptionStore.getState();
  const { notebook } = stores.notebookStore.getState();

  return {
    services,
    stores,
    notebook,
    getStatus: () => selectSubscriptionStatus(notebook, clock.now()),
    restore: () => subscription.restore(billing),
    resumePurchase: () => subscription.resumePurchase(billing),
    checkRenewal: () => subscription.checkRenewal(billing),
    async purchase(planId: PlanId = 'monthly') {
      const plans = await billing.getPlans();
      return subscription.purchase(
        billing,
        plans.find(({ id }) => id === planId)!,
      );
    },
  };
}

export const TRIAL_START_TIME = new Date(2027, 0, 6, 15, 30).getTime();

/** Returns the services of a signed-in device whose trial started at `TRIAL_START_TIME`. */
export async function createTrialServices(records: SeedRecords = {}) {
  const services = await createSignedInServices();
  services.clock.freezeAt(TRIAL_START_TIME);
  await seedNotebook(services, records);
  const { purchase, stores } = await launchSubscriber(services);
  await purchase('monthly');
  await stores.syncStore.getState().syncNow();
  await stores.syncStore.getState().stop();
  return services;
}
