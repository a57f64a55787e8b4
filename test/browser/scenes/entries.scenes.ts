import type { Page } from '@playwright/test';

import { attachmentStrings } from '@/constants/strings/attachments';
import { commonStrings } from '@/constants/strings/common';
import { entryStrings } from '@/constants/strings/entries';
import { ideaStrings } from '@/constants/strings/ideas';
import { trashStrings } from '@/constants/strings/trash';
import type { FakeAudioRecorder } from '@dev/device/fakeAudioRecorder';
import type { FakePermissions } from '@dev/device/fakePermissions';
import type { FileContents } from '@dev/device/memoryFileSystem';
import { createSampleAudio, createSamplePdf, createSamplePicture } from '@dev/device/sampleFiles';
import { DAY_MS } from '@domain/units';
import { buildAttachment, buildEntry, buildIdea } from '@test/builders';

import { defineScene, SCENE_TIME } from '../defineScene';
import type { Preview } from '../fixtures';
import { pressButton } from '../pageActions';

const FREE_SAMPLE = { sampleData: 'sample' } as const;
const PREMIUM_SAMPLE = { sampleData: 'sample', isPremium: true } as const;

function openEntry(page: Page, textStart: string) {
  return page.getByRole('button', { name: textStart }).last().click();
}

async function pickFiles(page: Page, sourceLabel: string, files: FileContents[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceLabel, exact: true }).click();
  await (
    await chooser
  ).setFiles(
    files.map(({ fileName, mime, bytes }) => ({
      name: fileName!,
      mimeType: mime!,
      buffer: Buffer.from(bytes),
    })),
  );
}

function setHistoryStatus(preview: Preview, status: 'loading' | 'failed') {
  return preview.evaluate(async ({ stores: { notebookStore } }, historyStatus) => {
    const { notebook, revision } = notebookStore.getState();
    await notebook.loadHistory();
    notebook.historyStatus = historyStatus;
    notebookStore.setState({ revision: revision + 1 });
  }, status);
}

function buildDeletion(daysAgo: number) {
  return { deleted: true, deletedAt: SCENE_TIME - daysAgo * DAY_MS };
}

defineScene('image-viewer', { ...PREMIUM_SAMPLE, url: '/events' }, async (scene) => {
  const { page, preview, capture } = scene;
  await preview.evaluate(({ stores }) =>
    stores.notebookStore.getState().writeWithHistory((transaction) => {
      const rows = transaction.committed.indexes.attachments.get('live');
      const quote = rows.find(({ record }) => record.fileName === 'Quote.pdf')!;
      transaction.putRow('attachments', { ...quote, uploadState: 'failed' });
    }),
  );
  await capture('events');
  await openEntry(page, 'No hot water');
  await capture('event-detail');
  await pressButton(page, preview.getStrings(attachmentStrings).open('Gauge.png'));
  await capture('image-viewer-fitted');
  await page.getByRole('img', { name: 'Gauge.png' }).dblclick({ delay: 40 });
});

defineScene('thought-link', { ...PREMIUM_SAMPLE, url: '/thoughts' }, async (scene) => {
  const { page, preview, capture } = scene;
  await capture('thoughts');
  await openEntry(page, 'Can I ask');
  await page.getByRole('slider').last().click();
  await capture('thought-detail');
  await pressButton(page, preview.getStrings(entryStrings).changeLink);
});

defineScene('entry-deleted-undo', { ...FREE_SAMPLE, url: '/events' }, async (scene) => {
  const { page, preview, capture } = scene;
  await capture('events-free');
  await openEntry(page, 'No hot water');
  await capture('event-detail-free');
  await pressButton(page, preview.getStrings(entryStrings).event.delete);
});

defineScene('events-failed', { url: '/thoughts' }, async ({ page, preview, capture }) => {
  await capture('thoughts-empty');
  await page.getByRole('tab', { name: preview.getStrings(commonStrings).tabs.events }).click();
  await capture('events-empty');
  await setHistoryStatus(preview, 'loading');
  await capture('events-loading');
  await setHistoryStatus(preview, 'failed');
});

defineScene('entry-editor-recording', PREMIUM_SAMPLE, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(entryStrings);
  const { sources, stopRecording, remove } = preview.getStrings(attachmentStrings);
  await page.getByRole('button', { name: 'Get the boiler repaired', exact: true }).click();
  await capture('idea-history');
  await pressButton(page, strings.thought.add);
  await page
    .getByRole('textbox', { name: strings.textLabel })
    .fill('If it is not fixed by Friday I should write to the board and attach the photos.');
  await pickFiles(page, sources.photos, [createSamplePicture(2), createSamplePicture(3)]);
  await page.getByRole('button', { name: remove('Photo 4.png') }).waitFor();
  await pressButton(page, sources.record);
  await page.getByRole('button', { name: stopRecording }).waitFor();
  await preview.evaluate(({ services }) => {
    for (let tick = 0; tick < 120; tick += 1) {
      (services.audioRecorder as FakeAudioRecorder).advance(100);
    }
  });
});

defineScene('events-draft', { isPremium: true, url: '/events' }, async (scene) => {
  const { page, preview, capture } = scene;
  const strings = preview.getStrings(entryStrings);
  const { sources, remove, removeConfirm } = preview.getStrings(attachmentStrings);
  await pressButton(page, strings.event.add);
  await pressButton(page, preview.getStrings(commonStrings).save);
  await capture('entry-editor-empty-error');
  await page.getByRole('textbox', { name: strings.textLabel }).fill('The plumber came.');
  await pickFiles(page, sources.file, [
    createSamplePdf(),
    createSampleAudio(8_000),
    { fileName: 'Notes.zip', mime: 'application/zip', bytes: new Uint8Array(8) },
  ]);
  await capture('entry-editor-files');
  await pressButton(page, remove('Voicemail.wav'));
  await capture('entry-editor-removal');
  await pressButton(page, removeConfirm);
  await preview.evaluate(({ stores }) => stores.toastStore.getState().hideToast());
  await page.goBack();
});

defineScene(
  'entry-editor-microphone-denied',
  {
    url: '/entry-editor?kind=thought',
    beforeStart: (services) =>
      (services.permissions as FakePermissions).setStatus('microphone', 'denied'),
  },
  async ({ page, preview, capture }) => {
    const { sources, noticeConfirm } = preview.getStrings(attachmentStrings);
    await pressButton(page, sources.record);
    await capture('first-attachment-notice');
    await pressButton(page, noticeConfirm);
  },
);

defineScene('idea-history-empty', PREMIUM_SAMPLE, async ({ page, preview, capture }) => {
  const search = page.getByRole('searchbox', { name: preview.getStrings(ideaStrings).search });
  await search.fill('bike');
  await capture('search-entries');
  await search.fill('tenants');
  await capture('search-transcript');
  await search.fill('dentist');
  await page.getByRole('button', { name: 'Book a dentist check-up', exact: true }).click();
});

const longEntry = buildEntry({
  text: `Wrote to https://example.com/tenants-board about the boiler. ${'The landlord has not replied. '.repeat(8)}`,
});

defineScene('event-detail-remote-files', {
  isPremium: true,
  url: `/entry/${longEntry.id}`,
  records: {
    entries: [longEntry],
    attachments: [
      buildAttachment({
        entryId: longEntry.id,
        type: 'word',
        fileName: 'Letter to the tenants’ board about the boiler, final version.docx',
        remoteKey: 'owner/letter',
      }),
      buildAttachment({ entryId: longEntry.id, type: 'excel', fileName: 'Costs.xlsx' }),
    ],
  },
});

const deletedIdea = buildIdea({ title: 'Repaint the hallway', ...buildDeletion(1) });
const deletedEvent = buildEntry({ text: 'Picked up the parcel.', ...buildDeletion(6) });
const deletedRecords = {
  ideas: [deletedIdea],
  entries: [
    deletedEvent,
    buildEntry({ ideaId: deletedIdea.id, ...buildDeletion(1) }),
    buildEntry({ kind: 'thought', text: longEntry.text, ...buildDeletion(28) }),
    longEntry,
  ],
  attachments: [buildAttachment({ entryId: longEntry.id, ...buildDeletion(3) })],
};

defineScene('entry-deleted', { records: deletedRecords, url: `/entry/${deletedEvent.id}` });

defineScene('entry-not-found', { url: `/entry/${deletedEvent.id}` });

defineScene(
  'recently-deleted-empty',
  { records: deletedRecords, url: '/recently-deleted' },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(trashStrings);
    await capture('recently-deleted');
    await pressButton(page, strings.eraseAll);
    await capture('recently-deleted-confirmation');
    await pressButton(page, strings.erase);
  },
);
