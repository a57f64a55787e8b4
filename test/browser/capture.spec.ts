import { expect, test } from './fixtures';
import { fillField, pressButton } from './pageActions';

test('finds a captured idea after a reload', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('button', { name: 'New idea' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fix bike');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL('/');

  await page.reload();
  await page.getByLabel('Search ideas, events and thoughts').fill('bike');

  // The matching part of a title is highlighted in an element of its own.
  await expect(page.getByText('bike', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Complete Fix bike' })).toBeVisible();
});

test('continues typing after the title that moved to the brain dump', async ({ page, preview }) => {
  await preview.open();
  await pressButton(page, 'New idea');
  await fillField(page, 'Title', 'Fix bike');
  await pressButton(page, 'Brain dump');
  const field = page.getByRole('dialog', { name: 'Brain dump' }).getByRole('textbox');
  await expect(field).toBeFocused();

  await page.keyboard.type('\nPay rent');

  await expect(field).toHaveValue('Fix bike\nPay rent');
});
