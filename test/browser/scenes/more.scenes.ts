import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { moreStrings } from '@/constants/strings/more';
import type { FakeBilling } from '@test/fakes/fakeBilling';

import { defineScene } from '../defineScene';

defineScene('about', { sampleData: 'sample', url: '/more' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(moreStrings);
  const { done } = preview.getStrings(commonStrings);
  await capture('more');
  await page.getByRole('button', { name: strings.appearance }).click();
  await capture('appearance');
  await page.getByRole('button', { name: done }).click();
  await page.getByRole('button', { name: strings.language }).click();
  await capture('language');
  await page.getByRole('button', { name: done }).click();
  await page.getByRole('button', { name: strings.about }).click();
});

defineScene(
  'category-delete-question',
  { sampleData: 'sample', url: '/categories' },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(categoryStrings);
    await capture('categories');
    await page.getByRole('button', { name: 'Work' }).click();
    await page.getByRole('textbox', { name: strings.name }).fill('Home');
    await capture('category-editor');
    await page.getByRole('button', { name: strings.deleteCategory }).click();
  },
);

defineScene('categories-empty', { url: '/categories' });

defineScene('paywall-plans-failed', {
  url: '/paywall?reason=statistics',
  beforeStart: (services) => ((services.billing as FakeBilling).isReachable = false),
});

defineScene('route-not-found', { url: '/unknown' });

defineScene('rendering-failure', {
  url: '/about',
  expectedError: /Cannot convert a Symbol|Rendering failed/,
  // About puts the version into a template literal, which throws for a symbol.
  beforeStart: (services) => Object.defineProperty(services, 'appVersion', { value: Symbol() }),
});

defineScene('notebook-load-failure', {
  expectedError: /failed/,
  beforeStart: ({ storage }) => {
    const { openDatabase } = storage;
    storage.openDatabase = (name) =>
      Object.assign(openDatabase(name), {
        getAllKeys: () => Promise.reject(new Error('Simulated storage read failure')),
      });
  },
});
