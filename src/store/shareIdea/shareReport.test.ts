import { range } from 'es-toolkit/math';

import { writeFile } from '@/services/files';
import { FileNotUploadedError } from '@/sync/media';
import { createFormatter } from '@/utils/formatter';
import { createReportFileName } from '@/utils/ideaReport/ideaReport';
import { Task, TaskCancelledError } from '@/utils/task';
import type { Idea } from '@domain/records';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { buildIdeaReport } from './buildIdeaReport';
import {
  createReportPdf,
  MAX_REPORT_PHOTO_COUNT,
  MAX_SHARED_TEXT_LENGTH,
  shareReportText,
} from './shareReport';

const NOW = new Date(2027, 0, 6, 15, 30).getTime();
const PHOTO_PATH = 'attachments/photo.jpg';
const IDEA = buildIdea({ note: 'Rear brake', createdAt: new Date(2027, 0, 2, 12).getTime() });
const EVENT = buildEntry({ ideaId: IDEA.id, occurredAt: new Date(2027, 0, 5, 14, 2).getTime() });
const THOUGHT = buildEntry({ ideaId: IDEA.id, kind: 'thought', text: 'Too expensive' });

const formatter = createFormatter({
  localeTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
  dayNames: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
  getCurrentTime: () => NOW,
});

function buildPhoto(entryId = EVENT.id) {
  return buildAttachment({ entryId, type: 'image', fileName: 'Brake.jpg', mime: 'image/jpeg' });
}

async function arrangeReport(
  records: SeedRecords,
  { idea = IDEA, includesThoughts = false }: { idea?: Idea; includesThoughts?: boolean } = {},
) {
  const services = { ...createTestServices(), downloadAttachment: async () => PHOTO_PATH };
  services.clock.freezeAt(NOW);
  await writeFile(services.files, PHOTO_PATH, Uint8Array.of(1, 2, 3));
  const notebook = await seedNotebook(services, records);
  const options = { includesThoughts, language: 'en', formatter, now: NOW } as const;
  return { services, report: buildIdeaReport(notebook, idea, options) };
}

async function printReport(...parameters: Parameters<typeof arrangeReport>) {
  const { services, report } = await arrangeReport(...parameters);
  const result = await createReportPdf(services, report, new Task());
  return { ...result, html: services.pdfPrinter.printedHtml[0]! };
}

describe('shareReportText', () => {
  it('shares the idea with its events, oldest first, and without its thoughts', async () => {
    const occurredAt = new Date(2027, 0, 3, 10, 15).getTime();
    const earlierEvent = buildEntry({ ideaId: IDEA.id, text: 'Chain broke', occurredAt });
    const { services, report } = await arrangeReport({
      entries: [EVENT, THOUGHT, earlierEvent, buildEntry({ text: 'Unrelated' })],
      attachments: [buildAttachment({ entryId: EVENT.id })],
    });

    await shareReportText(services, report);

    expect(services.shareOut.sharedTexts[0]!.text.split('\n\n')).toEqual([
      'Fix bike',
      'Rear brake',
      'Urgency: When you have time\nCaptured: 2 January 2027',
      '3 January 2027, 10:15 · Event\nChain broke',
      '5 January 2027, 14:02 · Event\nCalled the shop\nAttachment: Quote.pdf',
    ]);
  });

  it('shares the thoughts if includesThoughts is true', async () => {
    const { services, report } = await arrangeReport(
      { entries: [THOUGHT] },
      { includesThoughts: true },
    );

    await shareReportText(services, report);

    expect(services.shareOut.sharedTexts[0]!.text).toContain('Thought\nToo expensive');
  });

  it.each([
    ['leaves out a transcript that the text contains', EVENT.text, 'Attachment: Memo.wav'],
    ['keeps a transcript that the text lacks', 'Ring them', 'Attachment: Memo.wav\nRing them'],
  ])('%s', async (_description, transcript, expectedLines) => {
    const voiceNote = buildAttachment({
      entryId: EVENT.id,
      type: 'audio',
      fileName: 'Memo.wav',
      transcript,
    });
    const { services, report } = await arrangeReport({
      entries: [EVENT],
      attachments: [voiceNote],
    });

    await shareReportText(services, report);

    expect(services.shareOut.sharedTexts[0]!.text.split(`${EVENT.text}\n`)[1]).toBe(expectedLines);
  });

  it('shares a text above the length limit as a file', async () => {
    const entries = range(11).map(() => buildEntry({ ideaId: IDEA.id, text: 'a'.repeat(10_000) }));
    const { services, report } = await arrangeReport({ entries });

    await shareReportText(services, report);

    const [file] = services.shareOut.sharedFiles;
    expect(file!.fileName).toBe('Fix bike 2027-01-06.txt');
    expect(file!.bytes.length).toBeGreaterThan(MAX_SHARED_TEXT_LENGTH);
  });
});

describe('createReportPdf', () => {
  it('dates the report', async () => {
    expect((await printReport({})).html).toContain('Report of 6 January 2027');
  });

  it('embeds a photo as a data URI', async () => {
    const { html } = await printReport({ entries: [EVENT], attachments: [buildPhoto()] });

    expect(html).toContain('<img src="data:image/jpeg;base64,AQID"');
  });

  it('leaves out the text and the photos of thoughts', async () => {
    const { html } = await printReport({
      entries: [THOUGHT],
      attachments: [buildPhoto(THOUGHT.id)],
    });

    expect(html).not.toMatch(/Too expensive|Brake\.jpg|<img/);
  });

  it('escapes every text that a user wrote', async () => {
    const text = '<b id="x">&';
    const category = buildCategory({ name: text });
    const { html } = await printReport(
      {
        categories: [category],
        entries: [{ ...EVENT, text }],
        attachments: [
          { ...buildPhoto(), fileName: text },
          buildAttachment({
            entryId: EVENT.id,
            type: 'audio',
            fileName: text,
            transcript: `Spoken ${text}`,
          }),
        ],
      },
      { idea: { ...IDEA, title: text, note: text, categoryId: category.id } },
    );

    expect(html).not.toContain('<b id');
    expect(html.match(/&lt;b id=&quot;x&quot;&gt;&amp;/g)).toHaveLength(8);
  });

  it('lists a photo by name if its file is on another device', async () => {
    const photo = buildPhoto();
    const { services, report } = await arrangeReport({ entries: [EVENT], attachments: [photo] });
    services.downloadAttachment = () => Promise.reject(new FileNotUploadedError(photo.id));

    const { omittedPhotoCount } = await createReportPdf(services, report, new Task());

    expect(omittedPhotoCount).toBe(1);
    expect(services.pdfPrinter.printedHtml[0]).toContain('Attachment: Brake.jpg');
  });

  it('omits the photos above the count limit', async () => {
    const attachments = range(MAX_REPORT_PHOTO_COUNT + 2).map(() => buildPhoto());

    expect((await printReport({ entries: [EVENT], attachments })).omittedPhotoCount).toBe(2);
  });

  it('prints nothing after a cancellation', async () => {
    const { services, report } = await arrangeReport({
      entries: [EVENT],
      attachments: [buildPhoto()],
    });
    const task = new Task();
    task.cancel();

    await expect(createReportPdf(services, report, task)).rejects.toThrow(TaskCancelledError);
    expect(services.pdfPrinter.printedHtml).toEqual([]);
  });
});

describe('createReportFileName', () => {
  it.each([
    ['Küche 修理 🔧', 'Küche 修理 2027-01-06.pdf'],
    ['../../rent/2027: 5% #1?', 'rent 2027 5 1 2027-01-06.pdf'],
    ['invoice\u202efdp.exe', 'invoice fdp exe 2027-01-06.pdf'],
    ['🚲', '2027-01-06.pdf'],
    ['修'.repeat(120), `${'修'.repeat(60)} 2027-01-06.pdf`],
  ])('names the report of %j', (title, expectedName) => {
    expect(createReportFileName(title, NOW, 'pdf')).toBe(expectedName);
  });
});
