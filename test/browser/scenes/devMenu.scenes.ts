import { defineScene } from '../defineScene';

defineScene('dev-menu', { hasDevMenu: true }, async ({ page }) => {
  await page.getByRole('button', { name: 'Open the dev menu' }).click();
});
