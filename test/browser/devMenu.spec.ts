import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function openDevMenu(page: Page) {
  await page.getByRole('button', { name: 'Open the dev menu' }).click();
}

test('loads the sample notebook', async ({ page, preview }) => {
  await preview.open({ hasDevMenu: true });

  await openDevMenu(page);
  await page.getByRole('button', { name: 'Load the sample notebook' }).click();

  await expect(page.getByText('Get the boiler repaired')).toBeVisible();
});

test('clears the notebook', async ({ page, preview }) => {
  await preview.open({ hasDevMenu: true, sampleData: 'sample' });

  await openDevMenu(page);
  await page.getByRole('button', { name: 'Clear this notebook on the device' }).click();

  await expect(page.getByText('Nothing on your mind yet')).toBeVisible();
});

test('lifts the limit of five ideas with the premium override', async ({ page, preview }) => {
  await preview.open({ hasDevMenu: true, sampleData: 'sample' });
  await openDevMenu(page);
  await page.getByRole('radio', { name: 'premium' }).click();
  await expect(page.getByRole('radio', { name: 'premium' })).toBeChecked();
  await page.reload();

  await page.getByRole('button', { name: 'New idea' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sixth idea');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('checkbox', { name: 'Complete Sixth idea' })).toBeAttached();
});
