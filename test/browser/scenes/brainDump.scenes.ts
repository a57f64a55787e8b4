import type { Page } from '@playwright/test';

import { brainDumpStrings } from '@/constants/strings/brainDump';
import { commonStrings } from '@/constants/strings/common';
import { dictationStrings } from '@/constants/strings/dictation';
import { ideaStrings } from '@/constants/strings/ideas';
import type { FakePermissions } from '@dev/device/fakePermissions';
import type { FakeSpeechRecognizer } from '@dev/device/fakeSpeechRecognizer';
import { buildEntry, buildIdea } from '@test/builders';

import { defineScene } from '../defineScene';
import type { Preview } from '../fixtures';
import { pressButton } from '../pageActions';

const PREMIUM_SAMPLE = { sampleData: 'sample', isPremium: true } as const;
const LINES = [
  'call the vet !! #health',
  'return the drill #home',
  'podcast about night trains',
  'pay the gas bill !',
].join('\n');

function getField(page: Page, preview: Preview) {
  return page.getByLabel(preview.getStrings(brainDumpStrings).textLabel);
}

async function openBrainDump(page: Page, preview: Preview) {
  const name = preview.getStrings(ideaStrings).newIdea;
  await page.getByRole('button', { name }).last().click({ delay: 700 });
}

async function emitDictation(
  page: Page,
  preview: Preview,
  finalTexts: string[],
  interimText: string,
) {
  const strings = preview.getStrings(dictationStrings);
  await preview.evaluate(({ services }) => {
    (services.speechRecognizer as FakeSpeechRecognizer).script = [];
  });
  await pressButton(page, strings.dictate);
  await page.getByRole('button', { name: strings.stop }).waitFor();
  await preview.evaluate(
    ({ services }, results) => {
      const recognizer = services.speechRecognizer as FakeSpeechRecognizer;
      for (let tickIndex = 0; tickIndex < 60; tickIndex += 1) {
        recognizer.advance(100);
      }
      results.finalTexts.forEach((text) => recognizer.emitResult(text));
      recognizer.emitResult(results.interimText, false);
    },
    { finalTexts, interimText },
  );
}

defineScene('brain-dump-limit', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  const field = getField(page, preview);
  await openBrainDump(page, preview);
  await field.waitFor();
  await capture('brain-dump-empty');
  await field.fill(LINES);
  await capture('brain-dump');
  await field.pressSequentially(' #h');
  await capture('brain-dump-suggestions');
  await pressButton(page, preview.getStrings(brainDumpStrings).save(4));
});

defineScene('brain-dump-saved', PREMIUM_SAMPLE, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(brainDumpStrings);
  const field = getField(page, preview);
  await openBrainDump(page, preview);
  await field.fill(
    `plant tulips along the fence before the first frost #garden\n  two dozen bulbs\n  ask Sam\nessay !\n  ${'word '.repeat(2100)}`,
  );
  await capture('brain-dump-notes');
  await field.fill(Array.from({ length: 400 }, (_, index) => `Idea ${index + 1}`).join('\n'));
  await page.getByRole('button', { name: strings.showMore(375) }).scrollIntoViewIfNeeded();
  await capture('brain-dump-long');
  await field.fill(LINES);
  await pressButton(page, strings.save(4));
  await page.getByRole('button', { name: preview.getStrings(commonStrings).undo }).waitFor();
});

for (const [name, ideaCount, thoughtCount] of [
  ['brain-dump-thoughts-nearly-full', 3, 99],
  ['brain-dump-thoughts-full', 5, 100],
] as const) {
  const records = {
    ideas: Array.from({ length: ideaCount }, () => buildIdea()),
    entries: Array.from({ length: thoughtCount }, () => buildEntry({ kind: 'thought' })),
  };
  defineScene(name, { records, url: '/brain-dump' }, async ({ page, preview }) => {
    await getField(page, preview).fill(LINES);
    await pressButton(page, preview.getStrings(brainDumpStrings).save(4));
  });
}

defineScene('brain-dump-offer', { url: '/idea-editor' }, async ({ page, preview }) => {
  await page.getByLabel(preview.getStrings(ideaStrings).title).fill(LINES);
});

defineScene(
  'dictation-error',
  { ...PREMIUM_SAMPLE, url: '/brain-dump' },
  async ({ page, preview, capture }) => {
    await emitDictation(page, preview, ['Call the vet.', 'Return the drill.'], 'Podcast about');
    await capture('dictation-brain-dump');
    await preview.evaluate(({ services }) =>
      (services.speechRecognizer as FakeSpeechRecognizer).endSession('network'),
    );
  },
);

defineScene(
  'dictation-idea-editor',
  { ...PREMIUM_SAMPLE, url: '/idea-editor' },
  async ({ page, preview }) => {
    await emitDictation(page, preview, ['Renew passport.'], 'The photo booth at the station');
  },
);

defineScene(
  'dictation-voice-note',
  { ...PREMIUM_SAMPLE, url: '/entry-editor?kind=thought' },
  async ({ page, preview, capture }) => {
    const finalText = 'If it is not fixed by Friday I should write to the board';
    await emitDictation(page, preview, [finalText], 'and attach the photos from');
    await capture('dictation-entry-editor');
    await pressButton(page, preview.getStrings(dictationStrings).stop);
  },
);

defineScene(
  'dictation-denied',
  { ...PREMIUM_SAMPLE, url: '/brain-dump' },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(dictationStrings);
    await preview.evaluate(({ services }) => {
      (services.speechRecognizer as FakeSpeechRecognizer).support.isAvailable = false;
    });
    await pressButton(page, strings.dictate);
    await capture('dictation-unavailable');
    await preview.evaluate(({ services }) => {
      const { support } = services.speechRecognizer as FakeSpeechRecognizer;
      Object.assign(support, { isAvailable: true, isOnDevice: false });
      (services.permissions as FakePermissions).setStatus('speech', 'denied');
    });
    await pressButton(page, strings.dictate);
    await capture('dictation-consent');
    await pressButton(page, strings.consentAllow);
  },
);
