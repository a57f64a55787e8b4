import type { Locator } from '@playwright/test';

import { buildCategory, buildIdea } from '@test/builders';

import { expect, test } from './fixtures';
import { fillField, pressButton } from './pageActions';
import { VARIANTS } from './variants';

async function getBounds(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { left: x, right: x + width, top: y, bottom: y + height };
}

test('the Complete chip stays beside the urgency and a long category', async ({
  page,
  preview,
}) => {
  const category = buildCategory({ name: 'Correspondence with the tenants’ society' });
  const idea = buildIdea({ urgency: 'when_time', categoryId: category.id });
  await preview.open({
    records: { categories: [category], ideas: [idea] },
    url: `/idea/${idea.id}`,
  });

  // The list below the detail has a section of the same name.
  const urgency = await getBounds(page.getByText('When you have time').last());
  const chip = await getBounds(page.getByRole('button', { name: 'Complete' }));

  expect(chip.left).toBeGreaterThan(urgency.right);
});

test('the Paywall shows both plans and the legal links without scrolling', async ({
  page,
  preview,
}) => {
  await preview.open({ sampleData: 'sample', url: '/idea-editor' });

  await fillField(page, 'Title', 'Renew passport');
  await pressButton(page, 'Save');

  await expect(page.getByRole('radio', { name: 'Monthly' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeInViewport({ ratio: 1 });
});

test.describe('on a tablet', () => {
  const { viewport, insets } = VARIANTS.tablet!;
  test.use({ viewport, insets });

  for (const [url, title] of [
    ['/', 'Nothing on your mind yet'],
    ['/events', 'No events yet'],
  ] as const) {
    test(`the empty list at ${url} is centred in the window`, async ({ page, preview }) => {
      await preview.open({ url });

      const { left, right } = await getBounds(page.getByRole('heading', { name: title }));

      expect(left).toBeCloseTo(viewport.width - right, 0);
    });
  }
});

test.describe('on a phone in landscape', () => {
  const { viewport, insets } = VARIANTS.landscape!;
  test.use({ viewport, insets });

  test('a toast stays above the rows', async ({ page, preview }) => {
    const ideas = [buildIdea({ title: 'Fix bike' }), buildIdea({ title: 'Pay rent' })];
    await preview.open({ records: { ideas } });

    await page.getByRole('checkbox', { name: 'Complete Fix bike' }).click();

    const toast = await getBounds(page.getByText('Idea completed'));
    const row = await getBounds(page.getByRole('button', { name: 'Pay rent' }));
    expect(toast.bottom).toBeLessThan(row.top);
  });
});

test.describe('at 200% text size', () => {
  test.use({ fontScale: 2 });

  test('the icon of a button is larger', async ({ page, preview }) => {
    await preview.open();

    const icon = page.getByRole('button', { name: 'Add an idea' }).locator('[aria-hidden]');

    await expect(icon).toHaveCSS('font-size', '30px');
  });

  test('a toast extends over the width of the + button', async ({ page, preview }) => {
    await preview.open({ records: { ideas: [buildIdea({ title: 'Fix bike' })] } });

    await page.getByRole('checkbox', { name: 'Complete Fix bike' }).click();

    const undoButton = await getBounds(page.getByRole('button', { name: 'Undo' }));
    const addButton = await getBounds(page.getByRole('button', { name: 'New idea' }));
    expect(undoButton.right).toBe(addButton.right);
  });
});
