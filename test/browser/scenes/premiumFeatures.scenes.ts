import { range } from 'es-toolkit/math';

import { archiveStrings } from '@/constants/strings/archive';
import { commonStrings } from '@/constants/strings/common';
import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import { statisticsStrings } from '@/constants/strings/statistics';
import type { FakePdfPrinter } from '@dev/device/fakePdfPrinter';
import { createSamplePicture } from '@dev/device/sampleFiles';
import { URGENCIES } from '@domain/records';
import { DAY_MS } from '@domain/units';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';

import { defineScene, SCENE_TIME } from '../defineScene';
import type { Preview } from '../fixtures';
import { pressButton } from '../pageActions';

const CATEGORIES = [
  buildCategory({ name: 'Home', color: 'green' }),
  buildCategory({ name: 'Work', color: 'blue' }),
  buildCategory({ name: 'Writing', color: 'purple' }),
  buildCategory({ name: 'Health', color: 'pink' }),
];

const STATISTICS_IDEAS = range(110).map((index) => {
  const createdAt = SCENE_TIME - ((index * index * 7) % 71) * DAY_MS;
  const completedAt = createdAt + (index % 7) * DAY_MS;
  const isCompleted = index % 4 !== 0 && completedAt <= SCENE_TIME;
  return buildIdea({
    createdAt,
    urgency: URGENCIES[[2, 1, 2, 3, 2, 0, 1][index % 7]!],
    categoryId: CATEGORIES[[0, 1, 0, 2, 1, 0, 3, 1, 0, 2, 4][index % 11]!]?.id ?? null,
    ...(isCompleted && { status: 'completed', completedAt }),
  });
});

const PHOTO_ENTRIES = range(12).map((index) =>
  buildEntry({
    text: 'Walk along the ridge',
    occurredAt: SCENE_TIME - (index + 1) * 0.9 * DAY_MS,
  }),
);
const PHOTOS = PHOTO_ENTRIES.map(({ id }, index) =>
  buildAttachment({ entryId: id, type: 'image', fileName: `Walk ${index + 1}.png` }),
);

/** Gives every photo but the last a file, so the last shows as not downloaded. */
async function storePhotoFiles(preview: Preview) {
  const files = PHOTOS.slice(0, -1).map(({ id }, index) => ({
    id,
    bytes: createSamplePicture(index + 2).bytes,
  }));
  await preview.evaluate(async ({ services, stores }, photoFiles) => {
    const { notebook } = stores.notebookStore.getState();
    await notebook.loadHistory();
    for (const { id, bytes } of photoFiles) {
      const localUri = services.files.generatePath('png');
      const writer = await services.files.openWriter(localUri);
      await writer.write(bytes);
      await writer.close();
      await notebook.transact((transaction) =>
        transaction.putRow('attachments', {
          ...transaction.requireRow('attachments', id),
          localUri,
        }),
      );
    }
  }, files);
}

defineScene(
  'statistics-earlier',
  {
    url: '/statistics',
    isPremium: true,
    records: { categories: CATEGORIES, ideas: STATISTICS_IDEAS },
  },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(statisticsStrings);
    await capture('statistics');
    await page.getByText(strings.byCategory).scrollIntoViewIfNeeded();
    await capture('statistics-totals');
    const button = page.getByRole('button', {
      name: strings.earlierWeeks,
    });
    // A wide window shows all the weeks at once.
    if (await button.isVisible()) {
      await button.click();
    }
  },
);

defineScene('statistics-first-idea', {
  url: '/statistics',
  isPremium: true,
  records: { ideas: [buildIdea()] },
});

defineScene('statistics-empty', { url: '/statistics', isPremium: true });

defineScene('statistics-locked', { url: '/statistics' });

defineScene(
  'archive-photo',
  {
    url: '/archive',
    isPremium: true,
    sampleData: 'sample',
    records: { entries: PHOTO_ENTRIES, attachments: PHOTOS },
  },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(archiveStrings);
    await storePhotoFiles(preview);
    await capture('archive');
    await page.getByRole('checkbox', { name: strings.documents.name }).click();
    await capture('archive-documents');
    await page.getByRole('checkbox', { name: strings.audio.name }).click();
    await capture('archive-audio');
    await page.getByRole('checkbox', { name: strings.photos.name }).click();
    await page.getByRole('button', { name: /Gauge\.png/ }).click();
  },
);

defineScene('archive-empty', { url: '/archive', isPremium: true });

defineScene('archive-locked', { url: '/archive' });

defineScene(
  'share-idea-preparing',
  { isPremium: true, sampleData: 'sample', expectedError: /Sharing an idea failed/ },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(shareIdeaStrings);
    await page.getByText('Get the boiler repaired').click();
    await pressButton(page, strings.shareIdea);
    await capture('share-idea');
    await page.getByRole('radio', { name: strings.formats.pdf.name }).click();
    await page.getByRole('switch', { name: strings.includeThoughts }).click();
    await preview.evaluate(({ services }) => {
      services.pdfPrinter.printToFile = () => Promise.reject(new Error('Simulated print failure'));
    });
    await pressButton(page, strings.share);
    await page.getByText(strings.failed).waitFor();
    await capture('share-idea-failed');
    await preview.evaluate(({ services }) => {
      services.pdfPrinter.printToFile = () => new Promise(() => {});
    });
    await pressButton(page, strings.share);
  },
);

const SHARED_IDEA = buildIdea();
const SHARED_EVENT = buildEntry({ ideaId: SHARED_IDEA.id });
const SHARE_URL = `/share-idea?ideaId=${SHARED_IDEA.id}`;

defineScene(
  'share-idea-missing-photo',
  {
    url: SHARE_URL,
    isPremium: true,
    records: {
      ideas: [SHARED_IDEA],
      entries: [SHARED_EVENT],
      attachments: [buildAttachment({ entryId: SHARED_EVENT.id, type: 'image' })],
    },
  },
  async ({ page, preview }) => {
    const strings = preview.getStrings(shareIdeaStrings);
    await page.getByRole('radio', { name: strings.formats.pdf.name }).click();
    await pressButton(page, strings.share);
    await page.getByText(strings.omittedPhotosTitle(1)).waitFor();
  },
);

defineScene('share-idea-locked', { url: SHARE_URL, records: { ideas: [SHARED_IDEA] } });

defineScene('share-idea-not-found', { url: SHARE_URL, isPremium: true }, ({ page, preview }) =>
  page.getByText(preview.getStrings(commonStrings).notFoundTitle).waitFor(),
);

defineScene('idea-report', { isPremium: true, sampleData: 'sample' }, async ({ page, preview }) => {
  const strings = preview.getStrings(shareIdeaStrings);
  await page.getByText('Get the boiler repaired').click();
  await pressButton(page, strings.shareIdea);
  await page.getByRole('radio', { name: strings.formats.pdf.name }).click();
  await page.getByRole('switch', { name: strings.includeThoughts }).click();
  await pressButton(page, strings.share);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const html = await preview.evaluate(
    ({ services }) => (services.pdfPrinter as FakePdfPrinter).printedHtml[0]!,
  );
  // In the dark colour scheme, about:blank has a dark canvas, which a printed page does not.
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('about:blank');
  await page.setContent(html);
  await page.pdf({ path: 'screenshots/idea-report.pdf', format: 'A4' });
});
