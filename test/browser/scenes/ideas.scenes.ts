import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { buildCategory, buildIdea } from '@test/builders';

import { defineScene } from '../defineScene';

const BOILER_TITLE = 'Get the boiler repaired';

defineScene('ideas-first-launch', {}, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(ideaStrings);
  const common = preview.getStrings(commonStrings);
  const categories = preview.getStrings(categoryStrings);
  await page.getByRole('button', { name: strings.addFirstIdea }).click();
  await page.getByRole('button', { name: common.save }).click();
  await capture('idea-editor-empty-title');
  await page.getByRole('textbox', { name: strings.title }).fill('Fix bike');
  await page.getByRole('button', { name: categories.newCategory }).click();
  await page.getByRole('textbox', { name: categories.name }).fill('Home');
  await capture('idea-editor-new-category');
  await page.getByRole('button', { name: common.cancel }).click();
  await capture('idea-editor-discard');
  await page.getByRole('button', { name: common.discard }).click();
});

defineScene('ideas-undo', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(ideaStrings);
  await capture('ideas');
  await page.getByRole('button', { name: strings.urgency }).click();
  await capture('ideas-urgency-chips');
  await page.getByRole('checkbox', { name: 'Home', exact: true }).click();
  await page.getByRole('checkbox', { name: strings.showCompleted }).click();
  await capture('ideas-filtered-with-completed');
  await page.getByRole('checkbox', { name: strings.all, exact: true }).click();
  await page.getByRole('checkbox', { name: strings.completeIdea(BOILER_TITLE) }).click();
});

defineScene('ideas-no-results', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  const searchField = page.getByRole('searchbox');
  await searchField.fill('bike');
  await capture('ideas-search');
  await searchField.fill('tenants');
  await capture('ideas-search-in-note');
  await searchField.fill('book');
  await capture('ideas-search-hidden-matches');
  await searchField.fill('');
  await page.getByRole('button', { name: preview.getStrings(ideaStrings).urgency }).click();
  const { urgencies } = preview.getStrings(commonStrings);
  await page.getByRole('checkbox', { name: urgencies.not_urgent }).click();
  await capture('ideas-no-filter-results');
  await searchField.fill('zeppelin');
});

defineScene('ideas-all-done', {
  records: { ideas: [buildIdea({ status: 'completed', completedAt: 0 })] },
});

defineScene('idea-paywall', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(ideaStrings);
  await page.getByRole('button', { name: strings.newIdea }).click();
  await page.getByRole('textbox', { name: strings.title }).fill('Renew passport');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Home' }).click();
  await capture('idea-editor');
  await page.getByRole('button', { name: preview.getStrings(commonStrings).save }).click();
});

defineScene(
  'idea-delete-question',
  { sampleData: 'sample' },
  async ({ page, preview, capture }) => {
    await page.getByRole('button', { name: BOILER_TITLE }).click();
    await capture('idea-detail');
    await page.getByRole('button', { name: preview.getStrings(ideaStrings).deleteIdea }).click();
  },
);

const deletedIdea = buildIdea({ deleted: true, deletedAt: Date.now() });
defineScene('idea-deleted', { records: { ideas: [deletedIdea] }, url: `/idea/${deletedIdea.id}` });

defineScene('idea-not-found', { url: '/idea/unknown' });

const longCategory = buildCategory({ name: 'Correspondence with the tenants’ society' });
const longIdea = buildIdea({
  title:
    'Ask the housing association whether the service charge covers the repair of the shared boiler and the hallway radiators',
  note: 'See https://example.com/service-charge and write to repairs@example.com. '.repeat(8),
  categoryId: longCategory.id,
});
defineScene(
  'idea-editor-long-text',
  { records: { categories: [longCategory], ideas: [longIdea] } },
  async ({ page, preview, capture }) => {
    await capture('ideas-long-text');
    await page.getByRole('button', { name: longIdea.title }).click();
    await capture('idea-detail-long-text');
    await page.getByRole('button', { name: preview.getStrings(ideaStrings).editIdea }).click();
  },
);
