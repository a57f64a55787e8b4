import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { exportStrings } from '@/constants/strings/export';
import { importStrings } from '@/constants/strings/import';
import { importErrorStrings } from '@/constants/strings/importErrors';
import type { ExportStage } from '@/store/export/exportStore';
import type { ImportStage } from '@/store/import/importStore';
import type { FakePickers } from '@dev/device/fakePickers';
import { createSamplePicture } from '@dev/device/sampleFiles';

import { buildKeepNote, buildTakeout } from '../../transfer/importFiles';
import { defineScene } from '../defineScene';
import type { Preview } from '../fixtures';

const TITLES = [
  'Book the dentist',
  'Birthday ideas for Mum',
  'Books to read this winter',
  'Fix the garden gate',
  'Questions for the landlord',
  'Weekend in the Lake District',
  'Sourdough timings',
  'Cancel the gym',
];

function createTakeout(): Uint8Array {
  const notes = [
    ...TITLES.map((title, index) =>
      buildKeepNote({ title, labels: [{ name: ['Health', 'Family', 'Home'][index % 3] }] }),
    ),
    buildKeepNote({ title: 'Old shopping list', isTrashed: true }),
    buildKeepNote({
      title: 'Paint colours',
      isArchived: true,
      attachments: [
        { filePath: 'paint.png', mimetype: 'image/png' },
        { filePath: 'Voice note.3gp', mimetype: 'audio/3gp' },
      ],
    }),
  ];
  return buildTakeout(notes, { 'paint.png': createSamplePicture(0).bytes });
}

async function pickFile(page: Page, preview: Preview, fileName: string, bytes: Uint8Array) {
  await preview.evaluate(
    ({ services }, file) =>
      (services.pickers as FakePickers).enqueue([
        { fileName: file.fileName, bytes: Uint8Array.from(file.bytes), mime: null },
      ]),
    { fileName, bytes: [...bytes] },
  );
  const { chooseFile, chooseAnotherFile } = preview.getStrings(importStrings);
  await page
    .getByRole('button', { name: new RegExp(`${chooseFile}|${chooseAnotherFile}`) })
    .click();
}

async function startImport(page: Page, preview: Preview) {
  const strings = preview.getStrings(importStrings);
  await page.getByRole('button', { name: new RegExp(`^${strings.describeImport('\\d')}`) }).click();
  await page.getByText(strings.summaryTitle).waitFor();
}

defineScene(
  'export',
  { url: '/export', sampleData: 'sample', isPremium: true },
  async ({ page, preview, capture }) => {
    const showStage = (stage: ExportStage) =>
      preview.evaluate(({ stores }, next) => stores.exportStore.setState({ stage: next }), stage);
    await page.getByText(preview.getStrings(exportStrings).heading).waitFor();
    await showStage({ name: 'writing', kind: 'backup', progress: 0.62 });
    await capture('export-progress');
    await showStage({ name: 'failed', kind: 'backup' });
    await capture('export-failed');
    await showStage({ name: 'tooLarge' });
    await capture('export-too-large');
    await showStage({ name: 'shared', missingFileCount: 2 });
    await capture('export-missing-files');
    await showStage({ name: 'idle' });
  },
);

defineScene('export-locked', { url: '/export', sampleData: 'sample' });

defineScene('export-empty', { url: '/export', isPremium: true });

defineScene('import-summary', { url: '/import' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(importStrings);
  await capture('import');
  await pickFile(page, preview, 'takeout-20270106T101500Z-001.zip', createTakeout());
  await page.getByText(strings.limitTitle).waitFor();
  await capture('import-preview-free');
  await page.getByRole('radio', { name: strings.leaveOut }).click();
  await page.getByText(strings.skipReasons.unsupportedFile).scrollIntoViewIfNeeded();
  await capture('import-preview-skipped');
  await startImport(page, preview);
});

defineScene(
  'import-nothing-new',
  { url: '/import', isPremium: true },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(importStrings);
    const csv = readFileSync('test/fixtures/import/ideas.csv', 'utf8');
    const bytes = Buffer.from(csv.replace('2027-01-02T09:00:00.000Z', '2/1/2027'));
    await pickFile(page, preview, 'ideas.csv', bytes);
    await page.getByText(strings.replacedValues).waitFor();
    await capture('import-preview');
    await startImport(page, preview);
    await pickFile(page, preview, 'ideas.csv', Buffer.from(csv));
    await page.getByText(strings.nothingNew).waitFor();
  },
);

defineScene('import-front-matter', { url: '/import' }, async ({ page, preview }) => {
  const markdown = '---\ntitle: Chores\ntags: [home]\n---\n- Fix the gate !\n- Book the dentist';
  await pickFile(page, preview, 'Chores.md', Buffer.from(markdown));
  await page
    .getByText(preview.getStrings(importStrings).skipReasons.frontMatter)
    .scrollIntoViewIfNeeded();
});

defineScene('import-failed', { url: '/import' }, async ({ page, preview, capture }) => {
  const showStage = (stage: ImportStage) =>
    preview.evaluate(
      ({ stores }, next) =>
        stores.importStore.setState({ stage: next, fileName: 'takeout.zip', progress: 0.38 }),
      stage,
    );
  await pickFile(page, preview, 'takeout.zip', createTakeout().slice(0, 900));
  await page.getByText(preview.getStrings(importErrorStrings).title).waitFor();
  await capture('import-damaged-file');
  await showStage({ name: 'reading' });
  await capture('import-reading');
  await showStage({ name: 'importing' });
  await capture('import-progress');
  await showStage({ name: 'interrupted', cause: 'stopped', choice: 'leaveOut' });
  await capture('import-stopped');
  await showStage({ name: 'interrupted', cause: 'failed', choice: 'leaveOut' });
});
