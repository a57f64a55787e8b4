import type { Page } from '@playwright/test';

import { getBackendAddresses } from '@dev/backend/addresses';
import { fetchEmailCode } from '@dev/backend/mailInbox';

import { createTestAccount } from '../backend/accounts';
import { expect, Preview, test } from './fixtures';
import { pressButton } from './pageActions';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function addIdea(page: Page, title: string) {
  await pressButton(page, 'New idea');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: title, exact: true })).toBeVisible();
}

async function startSignIn(page: Page, email: string) {
  await openTab(page, 'More');
  await pressButton(page, 'Sign in');
  await page.getByLabel('E-mail address').fill(email);
}

async function finishSignIn(page: Page) {
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await openTab(page, 'Ideas');
}

test('two browser contexts sync through one account', async ({ page, preview, browser }) => {
  const { email, password } = await createTestAccount();
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();

  await test.step('a guest adds an idea and signs in with a code', async () => {
    await preview.open({ usesEmulators: true });
    await addIdea(page, 'Fix bike');
    await startSignIn(page, email);
    await pressButton(page, 'E-mail me a code');
    await expect(page.getByText('Check your e-mail')).toBeVisible();
    const code = await fetchEmailCode(getBackendAddresses().mailInboxUrl, email);
    await page.getByLabel('6-digit code').fill(code);
    await finishSignIn(page);
  });

  await test.step('the second context signs in with the password and gets the idea', async () => {
    await new Preview(secondPage, 'en').open({ usesEmulators: true });
    await startSignIn(secondPage, email);
    await pressButton(secondPage, 'Use a password instead');
    await secondPage.getByLabel('Password', { exact: true }).fill(password);
    await secondPage.keyboard.press('Enter');
    await finishSignIn(secondPage);
    await expect(secondPage.getByText('Fix bike')).toBeVisible();
  });

  await test.step('it adds an idea offline and reconnects', async () => {
    await secondContext.setOffline(true);
    await addIdea(secondPage, 'Pay rent');
    await expect(secondPage.getByText('Offline · 1 change waiting to sync')).toBeVisible();
    await secondContext.setOffline(false);
    await openTab(secondPage, 'More');
    await expect(secondPage.getByText('Everything is synced')).toBeVisible();
  });

  await test.step('the first context restarts, still signed in, and gets that idea', async () => {
    await page.reload();
    await expect(page.getByText('Pay rent')).toBeVisible();
  });

  await secondContext.close();
});
