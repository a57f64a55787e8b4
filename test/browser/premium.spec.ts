import type { Page } from '@playwright/test';
import { range } from 'es-toolkit/math';

import { getBackendAddresses } from '@dev/backend/addresses';
import { fetchEmailCode } from '@dev/backend/mailInbox';
import { FREE_LIMITS } from '@domain/usage';

import { createUniqueEmail } from '../backend/accounts';
import { buildIdea } from '../builders';
import { expect, test } from './fixtures';
import { fillField, pressButton } from './pageActions';

async function saveNewIdea(page: Page, title: string) {
  await pressButton(page, 'New idea');
  await fillField(page, 'Title', title);
  await pressButton(page, 'Save');
}

async function signInWithCode(page: Page, email: string) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const code = await fetchEmailCode(getBackendAddresses().mailInboxUrl, email);
  await fillField(page, '6-digit code', code);
}

async function pressDevMenuButton(page: Page, name: string) {
  await pressButton(page, 'Open the dev menu');
  await pressButton(page, name);
  await pressButton(page, 'Close');
}

test('a subscription runs from a guest’s trial to its end', async ({ page, preview }) => {
  const ideas = range(FREE_LIMITS.activeIdeaCount).map(() => buildIdea());
  await preview.open({
    usesEmulators: true,
    hasDevMenu: true,
    records: { ideas },
    // The server refuses the expired receipt that the check for a renewal sends.
    expectedError: /status of 400/,
  });

  await test.step('a guest at the limit signs in and starts the trial', async () => {
    await saveNewIdea(page, 'Renew passport');
    await pressButton(page, 'Start my free week');
    await signInWithCode(page, createUniqueEmail());
    await expect(page.getByText('Welcome to Premium')).toBeVisible();
  });

  await test.step('the draft is saved and synced', async () => {
    await pressButton(page, 'Back to my draft');
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: 'Renew passport', exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByText('Everything is synced')).toBeVisible();
  });

  await test.step('a renewal turns the trial into the yearly plan', async () => {
    await pressButton(page, 'Premium');
    await expect(page.getByText('Free trial', { exact: true })).toBeVisible();
    await pressDevMenuButton(page, 'Renew the subscription');
    await expect(page.getByText('Yearly', { exact: true })).toBeVisible();
  });

  await test.step('expiry starts the grace period', async () => {
    await pressDevMenuButton(page, 'Expire into the grace period');
    await expect(page.getByText('Works until')).toBeVisible();
  });

  await test.step('the end of Premium offers the plans without a trial', async () => {
    await pressDevMenuButton(page, 'End Premium now');
    await expect(page.getByText('Premium has ended', { exact: true })).toBeVisible();
    await pressButton(page, 'See plans');
    await pressButton(page, 'Subscribe');
    await expect(page.getByText('Welcome to Premium')).toBeVisible();
  });
});
