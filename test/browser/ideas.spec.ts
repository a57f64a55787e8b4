import type { Locator, Page } from '@playwright/test';

import { buildIdea } from '@test/builders';

import { expect, test } from './fixtures';
import { fillField, pressButton } from './pageActions';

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

    await dragBy(page, page.getByRole('button', { name: 'Fix bike', exact: true }), { x, y: 0 });

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}

test('scrolls to a new idea that is saved below the visible rows', async ({ page, preview }) => {
  const ideas = Array.from({ length: 40 }, () => buildIdea({ urgency: 'urgent' }));
  await preview.open({ records: { ideas }, isPremium: true });

  await pressButton(page, 'New idea');
  await fillField(page, 'Title', 'Buy eggs');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Buy eggs' })).toBeInViewport({ ratio: 1 });
});

test('dragging the editor down closes it', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('button', { name: 'New idea' }).click();

  await dragBy(page, page.getByRole('heading', { name: 'New idea' }), { x: 0, y: 150 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
