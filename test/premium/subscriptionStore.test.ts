import { ServerError } from '@/services/serverError';
import {
  EXPIRY_CHECK_INTERVAL_MS,
  watchSubscriptionExpiry,
} from '@/store/premium/subscriptionStatus';
import { PREMIUM_GRACE_PERIOD_MS, type Entitlement } from '@domain/entitlement';
import { DAY_MS } from '@domain/units';

import { createSignedInServices, launchSubscriber } from './subscriptionServices';

const TRIAL_MS = 7 * DAY_MS;
const UNREACHABLE = new ServerError({ reason: 'unreachable' });

async function launchFreeUser() {
  const services = await createSignedInServices();
  services.clock.freezeAt(Date.now());
  return launchSubscriber(services);
}

async function launchTrialUser() {
  const app = await launchFreeUser();
  await app.purchase();
  await app.stores.syncStore.getState().syncNow();
  return app;
}

describe('purchase', () => {
  it.each([
    ['succeed', 'activated', 'active'],
    ['cancel', 'cancelled', 'free'],
    ['fail', 'purchaseFailed', 'free'],
    ['forge', 'receiptInvalid', 'free'],
  ] as const)('with the store behaviour %s is %s', async (behavior, outcome, status) => {
    const app = await launchFreeUser();
    app.services.billing.purchaseBehavior = behavior;

    expect(await app.purchase()).toBe(outcome);
    expect(app.getStatus()).toBe(status);
  });

  it('charges nothing while the server is unreachable', async () => {
    const app = await launchFreeUser();
    app.services.accountServer.failure = UNREACHABLE;

    expect(await app.purchase()).toBe('serverUnreachable');
    expect(app.services.billing.purchaseCount).toBe(0);
  });

  it('charges nothing if the account already has Premium', async () => {
    const app = await launchTrialUser();

    expect(await app.purchase()).toBe('activated');
    expect(app.services.billing.purchaseCount).toBe(1);
  });

  it('starts a paid plan during the grace period of a trial', async () => {
    const app = await launchTrialUser();
    app.services.clock.advance(TRIAL_MS + DAY_MS);

    await app.purchase();

    expect(app.getStatus()).toBe('active');
  });

  it('charges nothing if the account has used the trial that the plan offers', async () => {
    const app = await launchTrialUser();
    app.services.clock.advance(30 * DAY_MS);
    await app.services.billing.switchAccount();

    expect(await app.purchase()).toBe('trialUsed');
    expect(app.services.billing.purchaseCount).toBe(1);
  });

  it('grants nothing until the server has verified the receipt', async () => {
    const app = await launchFreeUser();
    app.services.entitlements.verificationError = UNREACHABLE;

    expect(await app.purchase()).toBe('verificationPending');
    expect(app.getStatus()).toBe('free');
  });

  it('verifies an unverified receipt instead of charging again', async () => {
    const app = await launchFreeUser();
    app.services.entitlements.verificationError = UNREACHABLE;
    await app.purchase();
    app.services.entitlements.verificationError = null;

    expect(await app.purchase()).toBe('activated');
    expect(app.services.billing.purchaseCount).toBe(1);
  });

  it('is not undone by an entitlement request that started before it', async () => {
    const app = await launchFreeUser();
    const response = Promise.withResolvers<Entitlement | null>();
    jest.spyOn(app.services.entitlements, 'fetchEntitlement').mockReturnValueOnce(response.promise);
    const slowRefresh = app.stores.notebookStore.getState().refreshEntitlement();
    await app.purchase();
    await app.stores.syncStore.getState().stop();

    response.resolve(null);
    await slowRefresh;

    expect(app.getStatus()).toBe('active');
  });
});

describe('resumePurchase after a restart', () => {
  it('verifies the stored receipt without the store', async () => {
    const { services, purchase } = await launchFreeUser();
    services.entitlements.verificationError = UNREACHABLE;
    await purchase();
    services.entitlements.verificationError = null;
    services.billing.isReachable = false;
    const app = await launchSubscriber(services);

    expect(await app.resumePurchase()).toBe('activated');
    expect(app.getStatus()).toBe('active');
  });

  it('asks the store if the app was killed during the payment', async () => {
    const { services, purchase } = await launchFreeUser();
    const payment = Promise.withResolvers<unknown>();
    const chargeUser = services.billing.purchase.bind(services.billing);
    services.billing.purchase = (plan) => new Promise(() => payment.resolve(chargeUser(plan)));
    void purchase();
    await payment.promise;
    const app = await launchSubscriber(services);

    expect(await app.resumePurchase()).toBe('activated');
  });

  it.each(['succeed', 'cancel', 'fail', 'forge'] as const)(
    'has no outcome after a purchase with the store behaviour %s',
    async (behavior) => {
      const { services, purchase } = await launchFreeUser();
      services.billing.purchaseBehavior = behavior;
      await purchase();
      const app = await launchSubscriber(services);

      expect(await app.resumePurchase()).toBeNull();
    },
  );
});

describe('restore', () => {
  it('finds nothing in a new store account', async () => {
    expect(await (await launchFreeUser()).restore()).toBe('nothingToRestore');
  });

  it('fails while the store is unreachable', async () => {
    const app = await launchFreeUser();
    app.services.billing.isReachable = false;

    expect(await app.restore()).toBe('restoreFailed');
  });
});

describe('checkRenewal', () => {
  it('applies a renewal that happened while the app was closed', async () => {
    const app = await launchTrialUser();
    await app.services.billing.renew();
    app.services.clock.advance(20 * DAY_MS);

    await app.checkRenewal();

    expect(app.getStatus()).toBe('active');
  });

  it('sends no receipt before expiresAt', async () => {
    const app = await launchTrialUser();

    await app.checkRenewal();

    expect(app.services.entitlements.verificationCount).toBe(1);
  });

  it('sends the receipt of an ended subscription only once', async () => {
    const app = await launchTrialUser();
    app.services.clock.advance(20 * DAY_MS);

    await app.checkRenewal();
    await app.checkRenewal();

    expect(app.services.entitlements.verificationCount).toBe(2);
  });
});

describe('expiry', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    [TRIAL_MS, 'active'],
    [TRIAL_MS + 1, 'gracePeriod'],
    [TRIAL_MS + PREMIUM_GRACE_PERIOD_MS, 'gracePeriod'],
    [TRIAL_MS + PREMIUM_GRACE_PERIOD_MS + 1, 'ended'],
  ])('offline, %d ms after the start of a trial, the status is %s', async (elapsedMs, status) => {
    const { services } = await launchTrialUser();
    services.network.setOnline(false);
    services.clock.advance(elapsedMs);

    expect((await launchSubscriber(services)).getStatus()).toBe(status);
  });

  it('notifies the screens once when Premium ends while the app is open', async () => {
    const { services, stores } = await launchTrialUser();
    const listener = jest.fn();
    stores.notebookStore.subscribe(listener);
    jest.useFakeTimers();
    watchSubscriptionExpiry(services, stores.notebookStore);

    services.clock.advance(20 * DAY_MS);
    jest.advanceTimersByTime(3 * EXPIRY_CHECK_INTERVAL_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
