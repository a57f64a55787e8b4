import { expect, test } from './fixtures';

test('shows shared photos on their event after a reload', async ({ page, preview }) => {
  await preview.open({ hasDevMenu: true, isPremium: true, url: '/events' });
  await page.getByRole('button', { name: 'Open the dev menu' }).click();
  await page.getByRole('button', { name: 'Share three photos' }).click();
  await page.getByRole('button', { name: 'New event' }).click();
  await expect(page).toHaveURL(/entry-editor/);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL('/events');

  await page.reload();

  const photos = page.locator('img[src^="blob:"]');
  await expect(photos).toHaveCount(3);
  await expect(photos.first()).toHaveJSProperty('naturalWidth', 480);
});
