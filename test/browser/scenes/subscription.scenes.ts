import { range } from 'es-toolkit/math';

import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { signInStrings } from '@/constants/strings/signIn';
import { subscriptionStrings } from '@/constants/strings/subscription';
import type { Entitlement } from '@domain/entitlement';
import { DAY_MS } from '@domain/units';
import { buildIdea } from '@test/builders';
import type { FakeBilling, PurchaseBehavior } from '@test/fakes/fakeBilling';

import { defineScene, SCENE_TIME } from '../defineScene';
import type { Preview } from '../fixtures';
import { pressButton } from '../pageActions';
import { setOnline, signIn } from './accountActions';

function setPurchaseBehavior(preview: Preview, behavior: PurchaseBehavior) {
  return preview.evaluate(
    ({ services }, purchaseBehavior) =>
      (services.billing as FakeBilling).configure({ purchaseBehavior }),
    behavior,
  );
}

function storeEntitlement(preview: Preview, source: Entitlement['source'], expiresAt: number) {
  return preview.evaluate(
    ({ stores }, entitlement) =>
      stores.notebookStore
        .getState()
        .notebook.transact((transaction) =>
          transaction.setValue<Entitlement>('entitlement', entitlement),
        ),
    { userId: 'user', plan: 'premium' as const, source, expiresAt, verifiedAt: 0 },
  );
}

defineScene('paywall-success', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(subscriptionStrings);
  const { newIdea, title } = preview.getStrings(ideaStrings);
  await pressButton(page, newIdea);
  await page.getByRole('textbox', { name: title }).fill('Renew passport');
  await pressButton(page, preview.getStrings(commonStrings).save);
  await capture('paywall');
  await pressButton(page, strings.startTrial(7));
  await pressButton(page, preview.getStrings(signInStrings).continueWithGoogle);
  await page.getByText(strings.welcomeTitle).waitFor();
});

defineScene(
  'paywall-purchasing',
  { url: '/paywall', expectedError: /subscription operation failed/ },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(subscriptionStrings);
    await signIn(preview);
    await setOnline(preview, false);
    await capture('paywall-offline');
    await setOnline(preview, true);
    await pressButton(page, strings.restore);
    await capture('paywall-nothing-to-restore');
    const screenshotNames = { cancel: 'cancelled', fail: 'failed', forge: 'refused' };
    for (const [behavior, name] of Object.entries(screenshotNames)) {
      await setPurchaseBehavior(preview, behavior as PurchaseBehavior);
      await pressButton(page, strings.startTrial(7));
      await capture(`paywall-${name}`);
    }
    await setPurchaseBehavior(preview, 'interrupt');
    await pressButton(page, strings.startTrial(7));
  },
);

defineScene(
  'paywall-verification-pending',
  { url: '/paywall', expectedError: /Verifying a receipt failed/ },
  async ({ page, preview }) => {
    const strings = preview.getStrings(subscriptionStrings);
    await signIn(preview);
    await preview.evaluate(({ services }) => {
      services.accountApi.verifyReceipt = () => Promise.reject(new Error('Simulated failure'));
    });
    await pressButton(page, strings.startTrial(7));
    await page.getByText(strings.outcomes.verificationPending).waitFor();
  },
);

defineScene('paywall-loading', {
  url: '/paywall?reason=archive',
  beforeStart: (services) => (services.billing!.getPlans = () => new Promise(() => {})),
});

defineScene('paywall-unavailable-at-limit', {
  url: '/paywall?reason=activeIdeaCount&draftTitle=Renew%20passport',
  sampleData: 'sample',
  beforeStart: (services) => (services.billing = null),
});

defineScene(
  'paywall-trial-ended',
  {
    url: '/paywall?reason=activeIdeaCount&draftTitle=Renew%20passport',
    records: { ideas: range(40).map(() => buildIdea()) },
  },
  ({ preview }) => storeEntitlement(preview, 'trial', SCENE_TIME - 4 * DAY_MS),
);

defineScene('paywall-unavailable', {
  url: '/paywall?reason=shareOut',
  beforeStart: (services) => (services.billing = null),
});

defineScene('paywall-after-trial', { url: '/premium' }, async ({ page, preview, capture }) => {
  await capture('premium-free');
  await storeEntitlement(preview, 'trial', SCENE_TIME + 7 * DAY_MS);
  await capture('premium-trial');
  await storeEntitlement(preview, 'yearly', SCENE_TIME + 300 * DAY_MS);
  await capture('premium');
  await storeEntitlement(preview, 'monthly', SCENE_TIME - DAY_MS);
  await capture('premium-grace-period');
  await storeEntitlement(preview, 'trial', SCENE_TIME - 10 * DAY_MS);
  await capture('premium-ended');
  await pressButton(page, preview.getStrings(subscriptionStrings).seePlans);
});
