import type { Locator, Page } from '@playwright/test';

import { buildIdea } from '@test/builders';

import { expect, test } from './fixtures';

async function dragBy(page: Page, element: Locator, distance: { x: number; y: number }) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance.x, y + height / 2 + distance.y, { steps: 10 });
  await page.mouse.up();
}

for (const [x, expectedMessage] of [
  [150, 'Idea completed'],
  [-150, 'Idea deleted'],
] as const) {
  test(`a swipe of ${x} px shows "${expectedMessage}"`, async ({ page, preview }) => {
    await preview.open({ records: { ideas: [buildIdea({ title: 'Fix bike' })] } });

    await dragBy(page, page.getByRole('button', { name: 'Fix bike' }), { x, y: 0 });

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}

test('dragging the editor down closes it', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('button', { name: 'New idea' }).click();

  await dragBy(page, page.getByRole('heading', { name: 'New idea' }), { x: 0, y: 150 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
