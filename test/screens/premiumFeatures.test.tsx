import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { writeFile } from '@/services/files';
import { DAY_MS } from '@domain/units';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { createTrialServices } from '@test/premium/subscriptionServices';
import { renderApp } from '@test/renderApp';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';
import { findButton, pressButton, waitForPathname } from '@test/userActions';

const NOW = new Date(2027, 0, 6, 15, 30).getTime();

const HOME = buildCategory({ name: 'Home' });
const IDEA = buildIdea({ categoryId: HOME.id, urgency: 'urgent', createdAt: NOW });
const EVENT = buildEntry({ ideaId: IDEA.id });
const THOUGHT = buildEntry({ ideaId: IDEA.id, kind: 'thought', text: 'Too expensive' });
const PHOTO = buildAttachment({ entryId: EVENT.id, type: 'image', fileName: 'Brake.jpg' });
const DOCUMENT = buildAttachment({ entryId: EVENT.id, fileName: 'Quote.pdf' });
const AUDIO = buildAttachment({ entryId: THOUGHT.id, type: 'audio', fileName: 'Memo.m4a' });
const RECORDS = {
  categories: [HOME],
  ideas: [IDEA],
  entries: [EVENT, THOUGHT],
  attachments: [PHOTO, DOCUMENT, AUDIO],
};

const FEATURES = [
  { control: 'Archive', controlUrl: '/more', url: '/archive', reason: 'archive' },
  { control: 'Statistics', controlUrl: '/more', url: '/statistics', reason: 'statistics' },
  {
    control: 'Share idea',
    controlUrl: `/idea/${IDEA.id}`,
    url: `/share-idea?ideaId=${IDEA.id}`,
    reason: 'shareOut',
  },
];

/** Renders the app for a subscriber whose attachments all have a file on the device. */
async function renderPremiumApp(initialUrl: string, records: SeedRecords = RECORDS) {
  const services = createTestServices();
  services.clock.freezeAt(NOW);
  const notebook = await seedNotebook(services, records);
  for (const row of notebook.listRows('attachments')) {
    const localUri = `attachments/${row.record.fileName}`;
    await writeFile(services.files, localUri, Uint8Array.of(1));
    await notebook.transact((transaction) =>
      transaction.putRow('attachments', { ...row, localUri }),
    );
  }
  return renderApp({ services, initialUrl, isPremium: true });
}

describe.each(FEATURES)('$control', ({ control, controlUrl, url, reason }) => {
  it('shows a lock and opens the Paywall for a free user', async () => {
    const app = await renderApp({ records: RECORDS, initialUrl: controlUrl });
    expect(within(await findButton(control)).getByLabelText('Needs Premium')).toBeOnTheScreen();

    await pressButton(control);

    await waitForPathname(app, '/paywall');
    expect(app.getSearchParams()).toMatchObject({ reason });
  });

  it('is locked for a free user who follows a deep link', async () => {
    const app = await renderApp({ records: RECORDS, initialUrl: url });

    await pressButton('See Premium');

    await waitForPathname(app, '/paywall');
  });

  it('locks when Premium lapses while it is open', async () => {
    const services = await createTrialServices(RECORDS);
    await renderApp({ services, initialUrl: url });
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();

    services.clock.advance(11 * DAY_MS);
    await act(() => services.appState.leaveAndReturn());

    expect(await findButton('See Premium')).toBeOnTheScreen();
  });
});

describe('Statistics for a subscriber', () => {
  it('describes every figure to a screen reader', async () => {
    const createdAt = NOW - 7 * DAY_MS;
    const completedAt = createdAt + 3 * DAY_MS;
    const ideas = [IDEA, buildIdea({ status: 'completed', createdAt, completedAt })];
    await renderPremiumApp('/more', { categories: [HOME], ideas });

    await pressButton('Statistics');

    for (const label of [
      'Captured: 2',
      'Completed: 1',
      'Median time from capture to completion: 3 days',
      'Week of 28 December 2026: 1 captured, 1 completed',
      'Week of 4 January 2027: 1 captured, 0 completed',
      'Urgent: 1 idea',
      'Home: 1 idea',
      'Uncategorised: 1 idea',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('pages back to the week of the first idea', async () => {
    await renderPremiumApp('/statistics', { ideas: [buildIdea({ createdAt: NOW - 63 * DAY_MS })] });

    await pressButton('Earlier weeks');

    expect(screen.getByLabelText(/^Week of 2 November 2026: 1 captured/)).toBeOnTheScreen();
    expect(await findButton('Earlier weeks')).toBeDisabled();
  });

  it('offers to add an idea while there is none', async () => {
    const app = await renderPremiumApp('/statistics', {});

    await pressButton('Add an idea');

    await waitForPathname(app, '/idea-editor');
  });
});

describe('the Archive for a subscriber', () => {
  async function selectTab(name: string) {
    await userEvent.press(await screen.findByRole('checkbox', { name }));
  }

  it('opens a photo, and from there its entry', async () => {
    const app = await renderPremiumApp('/more');
    await pressButton('Archive');

    await pressButton('Open Brake.jpg');
    await waitForPathname(app, '/image-viewer');
    await pressButton('Open event');

    await waitForPathname(app, `/entry/${EVENT.id}`);
  });

  it('pages from a photo to the photo of an earlier entry', async () => {
    const earlierEvent = buildEntry({ occurredAt: EVENT.occurredAt - DAY_MS });
    const earlierPhoto = buildAttachment({
      entryId: earlierEvent.id,
      type: 'image',
      fileName: 'Chain.jpg',
    });
    await renderPremiumApp('/archive', {
      entries: [EVENT, earlierEvent],
      attachments: [PHOTO, earlierPhoto],
    });
    await pressButton('Open Brake.jpg');

    await pressButton('Next picture');

    expect(await screen.findByText('Chain.jpg')).toBeOnTheScreen();
  });

  it('opens a document in the system viewer', async () => {
    const { services } = await renderPremiumApp('/archive');
    await selectTab('Documents');

    await pressButton('Open Quote.pdf');

    await waitFor(() => expect(services.files.viewedLocations).toEqual(['attachments/Quote.pdf']));
  });

  it('plays audio', async () => {
    await renderPremiumApp('/archive');
    await selectTab('Audio');

    await pressButton('Play Memo.m4a');

    expect(await findButton('Pause Memo.m4a')).toBeOnTheScreen();
  });

  it('links a listed file to its entry', async () => {
    const app = await renderPremiumApp('/archive');
    await selectTab('Audio');

    await pressButton('Open thought');

    await waitForPathname(app, `/entry/${THOUGHT.id}`);
  });
});

describe('sharing an idea as a subscriber', () => {
  async function openShareSheet() {
    const app = await renderPremiumApp(`/idea/${IDEA.id}`);
    await pressButton('Share idea');
    return app;
  }

  async function sharePdf() {
    await userEvent.press(await screen.findByRole('radio', { name: 'PDF report' }));
    await pressButton('Share');
  }

  it('shares the events as text, without the thoughts', async () => {
    const app = await openShareSheet();

    await pressButton('Share');

    await waitForPathname(app, `/idea/${IDEA.id}`);
    const { text } = app.services.shareOut.sharedTexts[0]!;
    expect(text).toContain(EVENT.text);
    expect(text).not.toContain(THOUGHT.text);
  });

  it('shares the thoughts once they are included', async () => {
    const { services } = await openShareSheet();

    await fireEvent(await screen.findByLabelText('Include thoughts'), 'valueChange', true);
    await pressButton('Share');

    await waitFor(() => expect(services.shareOut.sharedTexts[0]?.text).toContain(THOUGHT.text));
  });

  it('shares a dated PDF', async () => {
    const { services } = await openShareSheet();

    await sharePdf();

    await waitFor(() =>
      expect(services.shareOut.sharedFiles).toMatchObject([
        { fileName: 'Fix bike 2027-01-06.pdf', mime: 'application/pdf' },
      ]),
    );
  });

  it('asks before it shares a PDF that lacks a photo', async () => {
    const { services } = await openShareSheet();
    await services.files.delete('attachments/Brake.jpg');

    await sharePdf();

    expect(await screen.findByText('1 photo isn’t in the report')).toBeOnTheScreen();
    expect(services.shareOut.sharedFiles).toEqual([]);
  });

  it('reports a printing failure', async () => {
    const { services } = await openShareSheet();
    jest.spyOn(services.pdfPrinter, 'printToFile').mockRejectedValue(new Error('Disk full'));

    await sharePdf();

    expect(await screen.findByText(/^Couldn’t share this idea/)).toBeOnTheScreen();
  });
});
