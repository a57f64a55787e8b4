import { range } from 'es-toolkit/math';

import { createIdea, setIdeaStatus } from '@/db/ideaRepository';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { FreeLimitError } from '@/store/notebookStore';
import { PREMIUM_GRACE_PERIOD_MS } from '@domain/entitlement';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';

import { createEmulatorTestServices } from '../account/emulatorServices';
import { createTestAccount, setEntitlement } from '../backend/accounts';
import { buildIdea } from '../builders';
import type { FakeBilling } from '../fakes/fakeBilling';
import { launchSubscriber } from './subscriptionServices';

type Account = Awaited<ReturnType<typeof createTestAccount>>;
type App = Awaited<ReturnType<typeof launchApp>>;

const apps: App[] = [];

afterEach(() =>
  Promise.all(apps.splice(0).map(({ stores }) => stores.syncStore.getState().stop())),
);

/** Pass `billing` to use the store account of another device. */
async function launchApp({ email, password }: Account, billing?: FakeBilling) {
  const services = createEmulatorTestServices();
  await services.auth.signInWithPassword(email, password);
  return launchSubscriber({ ...services, billing: billing ?? services.billing });
}

async function launchDevice(account?: Account, billing?: FakeBilling) {
  const signedInAccount = account ?? (await createTestAccount());
  const app = await launchApp(signedInAccount, billing);
  apps.push(app);
  return { ...app, account: signedInAccount };
}

async function launchTrialDevice() {
  const app = await launchDevice();
  await app.purchase();
  return app;
}

async function addIdeas({ stores }: App, ideaCount: number) {
  await stores.notebookStore
    .getState()
    .write((transaction) => range(ideaCount).map(() => createIdea(transaction, buildIdea())));
  await stores.syncStore.getState().syncNow();
}

async function endSubscription({ account, services, stores }: App & { account: Account }) {
  const expiresAt = Date.now() - PREMIUM_GRACE_PERIOD_MS - DAY_MS;
  await services.billing.expire(expiresAt);
  await setEntitlement(account.uid, { source: 'trial', expiresAt });
  await stores.syncStore.getState().syncNow();
}

function fetchEntitlement({ services, notebook }: App) {
  return services.entitlements.fetchEntitlement(notebook.ownerId);
}

describe('trial', () => {
  it('is recorded by the server for one week', async () => {
    const app = await launchTrialDevice();

    const entitlement = await fetchEntitlement(app);

    expect(entitlement).toMatchObject({ plan: 'premium', source: 'trial' });
    expect((entitlement!.expiresAt! - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('lets the server accept ideas above the free limit', async () => {
    const app = await launchTrialDevice();

    await addIdeas(app, FREE_LIMITS.activeIdeaCount + 1);

    expect(app.notebook.getPendingRowCount()).toBe(0);
  });

  it('is not granted again through a new store account', async () => {
    const app = await launchTrialDevice();
    await endSubscription(app);
    const { billing } = app.services;
    await billing.switchAccount();
    await billing.purchase((await billing.getPlans())[0]!);

    expect(await app.restore()).toBe('trialUsed');
    expect(app.getStatus()).toBe('ended');
  });
});

describe('renewal', () => {
  it('turns the trial into a paid month', async () => {
    const app = await launchTrialDevice();
    const trial = await fetchEntitlement(app);
    await app.services.billing.renew();

    const receipt = await app.services.billing.restore();
    await app.stores.subscriptionStore.getState().applyRenewal(receipt!);

    expect(app.notebook.getValue(ENTITLEMENT_KEY)).toMatchObject({
      source: 'monthly',
      expiresAt: trial!.expiresAt! + 30 * DAY_MS,
    });
  });

  it('is found after Premium has ended', async () => {
    const app = await launchTrialDevice();
    await endSubscription(app);
    await app.services.billing.renew();

    await app.checkRenewal();

    expect(app.getStatus()).toBe('active');
  });
});

describe('lapse', () => {
  async function launchLapsedDevice() {
    const app = await launchTrialDevice();
    await addIdeas(app, 40);
    await endSubscription(app);
    return app;
  }

  it('blocks a new idea', async () => {
    await expect(addIdeas(await launchLapsedDevice(), 1)).rejects.toThrow(FreeLimitError);
  });

  it('still syncs an edit and a completion among 40 active ideas', async () => {
    const { account, notebook, stores } = await launchLapsedDevice();
    const [edited, completed] = notebook.listRows('ideas').map(({ record }) => record.id);

    await stores.notebookStore.getState().write((transaction) => {
      transaction.updateRecord('ideas', edited!, { note: 'Edited' });
      setIdeaStatus(transaction, completed!, 'completed');
    });
    await stores.syncStore.getState().syncNow();

    const other = await launchDevice(account);
    expect(other.notebook.getUsage().activeIdeaCount).toBe(39);
    expect(other.notebook.getRow('ideas', edited!)?.record.note).toBe('Edited');
  });
});

describe('restore', () => {
  it('activates a purchase that the server has never seen', async () => {
    const app = await launchDevice();
    const { billing } = app.services;
    await billing.purchase((await billing.getPlans())[0]!);

    expect(await app.restore()).toBe('activated');
    expect(app.getStatus()).toBe('active');
  });

  it('extends nothing when it repeats a receipt', async () => {
    const app = await launchTrialDevice();
    const entitlement = await fetchEntitlement(app);

    await app.restore();

    expect(await fetchEntitlement(app)).toEqual(entitlement);
  });

  it('refuses the receipt of another account', async () => {
    const owner = await launchTrialDevice();
    const other = await launchDevice(undefined, owner.services.billing);

    expect(await other.restore()).toBe('receiptForeign');
    expect(await fetchEntitlement(other)).toBeNull();
  });

  it('refuses an expired receipt', async () => {
    const app = await launchTrialDevice();
    await endSubscription(app);

    expect(await app.restore()).toBe('receiptExpired');
    expect(app.getStatus()).toBe('ended');
  });
});

it('refuses a forged receipt', async () => {
  const app = await launchDevice();
  app.services.billing.purchaseBehavior = 'forge';

  expect(await app.purchase()).toBe('receiptInvalid');
  expect(await fetchEntitlement(app)).toBeNull();
});
