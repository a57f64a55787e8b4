import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { subscriptionStrings } from '@/constants/strings/subscription';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { writeFile } from '@/services/files';
import { ServerError } from '@/services/serverError';
import { findLatestNewIdeaDraft } from '@/store/ideas/ideaDrafts';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';
import { pressButton } from '@test/userActions';

import { buildAttachment, buildCategory, buildEntry, buildIdea } from '../builders';
import { createTestServices } from '../createTestServices';
import {
  createSignedInServices,
  createSubscriptionServices,
  launchSubscriber,
} from '../premium/subscriptionServices';
import { renderApp } from '../renderApp';
import { seedNotebook, type SeedRecords } from '../seedNotebook';

const { outcomes } = subscriptionStrings.en;
const NOW = new Date(2027, 0, 6, 15, 30).getTime();
const START_TRIAL = 'Start my free week';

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

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function waitForPathname(app: { getPathname(): string }, pathname: string) {
  return waitFor(() => expect(app.getPathname()).toBe(pathname));
}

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

/** Returns the services of a signed-in device whose trial started at `NOW`. */
async function createTrialServices(records: SeedRecords = {}) {
  const services = await createSignedInServices();
  services.clock.freezeAt(NOW);
  await seedNotebook(services, records);
  const { purchase, stores } = await launchSubscriber(services);
  await purchase('monthly');
  await stores.syncStore.getState().syncNow();
  await stores.syncStore.getState().stop();
  return services;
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

describe('the Paywall', () => {
  async function renderPaywall() {
    const app = await renderApp({
      services: await createSignedInServices(),
      initialUrl: '/paywall',
    });
    await screen.findByRole('radio', { name: 'Yearly' });
    await waitFor(() => expect(app.stores.sessionStore.getState().status).toBe('signedIn'));
    return app;
  }

  it('buys the selected plan at the store’s price', async () => {
    const { services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await userEvent.press(screen.getByRole('radio', { name: 'Monthly' }));
    expect(screen.getByText(/^Free for 7 days, then \$2\.99 a month/)).toBeOnTheScreen();
    await pressButton(START_TRIAL);

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
    expect(purchase.mock.calls).toMatchObject([[{ id: 'monthly' }]]);
  });

  it.each([
    ['cancel', outcomes.cancelled],
    ['fail', outcomes.purchaseFailed],
    ['forge', outcomes.receiptInvalid],
  ] as const)('explains the store behaviour %s', async (behavior, message) => {
    const { services } = await renderPaywall();
    services.billing.purchaseBehavior = behavior;

    await pressButton(START_TRIAL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says that there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(outcomes.nothingToRestore)).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    const { services } = await renderPaywall();
    await services.billing.purchase(services.billing.plans[0]!);

    await pressButton('Restore purchases');

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('disables the purchase while offline', async () => {
    const { services } = await renderPaywall();

    await act(() => services.network.setOnline(false));

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    expect(await findButton(START_TRIAL)).toBeDisabled();
  });

  it('loads the plans again after a failure', async () => {
    const services = createTestServices();
    services.billing.isReachable = false;
    await renderApp({ services, initialUrl: '/paywall' });
    await findButton('Try again');
    services.billing.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: 'Yearly' })).toBeOnTheScreen();
  });

  it('offers no purchase in a build without billing', async () => {
    await renderApp({ services: createTestServices({ billing: null }), initialUrl: '/paywall' });

    expect(await screen.findByText(/^Subscriptions aren’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  it('names the end of the trial after starting it', async () => {
    const { services } = await renderPaywall();
    services.clock.freezeAt(NOW);

    await pressButton(START_TRIAL);

    expect(await screen.findByText(/trial runs until 13 January 2027/)).toBeOnTheScreen();
  });

  it('offers no second trial', async () => {
    const services = await createTrialServices();
    services.clock.advance(11 * DAY_MS);
    await services.billing.switchAccount();

    await renderApp({ services, initialUrl: '/paywall' });

    expect(await screen.findByText(/^\$19\.99 a year\. Cancel/)).toBeOnTheScreen();
    expect(await findButton('Subscribe')).toBeEnabled();
  });

  it('completes an interrupted verification at the next launch', async () => {
    const { services, unmount } = await renderPaywall();
    services.entitlements.verificationError = new ServerError({ reason: 'unreachable' });
    await pressButton(START_TRIAL);
    await screen.findByText(outcomes.verificationPending);
    await unmount();
    services.entitlements.verificationError = null;

    const app = await renderApp({ services });

    expect(await screen.findByText(outcomes.activated)).toBeOnTheScreen();
    expect(app.getNotebook().getValue(ENTITLEMENT_KEY)).toMatchObject({ plan: 'premium' });
  });
});

describe('a guest at the idea limit', () => {
  async function saveSixthIdea() {
    const ideas = range(FREE_LIMITS.activeIdeaCount).map(() => buildIdea());
    const app = await renderApp({ services: createSubscriptionServices(), records: { ideas } });
    await pressButton('New idea');
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Renew passport');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Photos first');
    await pressButton('Save');
    await screen.findByRole('radio', { name: 'Yearly' });
    return app;
  }

  it('signs in, subscribes, and saves the draft', async () => {
    const app = await saveSixthIdea();

    await pressButton(START_TRIAL);
    await pressButton('Continue with Google');
    await pressButton('Back to my draft');
    expect(await screen.findByDisplayValue('Renew passport')).toBeOnTheScreen();
    await pressButton('Save');

    await waitFor(() => expect(app.getNotebook().getUsage().activeIdeaCount).toBe(6));
    expect(findLatestNewIdeaDraft(app.getNotebook())).toBeUndefined();
  });

  it('buys nothing after leaving the sign-in screen', async () => {
    const app = await saveSixthIdea();
    await pressButton(START_TRIAL);
    await waitForPathname(app, '/sign-in');

    await pressButton('Close');

    await waitForPathname(app, '/paywall');
    expect(app.services.billing.purchaseCount).toBe(0);
  });

  it('keeps the draft as a thought', async () => {
    const app = await saveSixthIdea();

    await pressButton('Keep it as a thought instead');

    await waitForPathname(app, '/thoughts');
    expect(await screen.findByText('Renew passport\nPhotos first')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a build without billing', () => {
  function renderWithoutBilling(initialUrl: string, records?: SeedRecords) {
    return renderApp({ services: createTestServices({ billing: null }), initialUrl, records });
  }

  it('leads from the Paywall back to the draft', async () => {
    const ideas = range(FREE_LIMITS.activeIdeaCount).map(() => buildIdea());
    const app = await renderWithoutBilling('/idea-editor', { ideas });
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Renew passport');
    await pressButton('Save');

    await pressButton('Back to my draft');

    await waitForPathname(app, '/idea-editor');
  });

  it('offers no plans on the Premium screen', async () => {
    await renderWithoutBilling('/premium');

    expect(await screen.findByText(/^Subscriptions aren’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  it('warns before the first attachment that Premium cannot be bought', async () => {
    await renderWithoutBilling('/entry-editor?kind=event');

    await pressButton('Photos');

    expect(await screen.findByText(/needs Premium\. Subscriptions aren’t/)).toBeOnTheScreen();
  });
});

describe('the Premium screen', () => {
  it('shows the plan and its end date', async () => {
    await renderApp({ services: await createTrialServices(), initialUrl: '/more' });

    await pressButton('Premium');

    expect(await screen.findByText('Free trial')).toBeOnTheScreen();
    expect(screen.getByText('13 January 2027')).toBeOnTheScreen();
  });

  it('is marked under More during the grace period', async () => {
    const services = await createTrialServices();
    services.clock.advance(8 * DAY_MS);

    await renderApp({ services, initialUrl: '/more' });

    expect(await screen.findByText('Ends soon')).toBeOnTheScreen();
  });

  it('offers the plans during the grace period', async () => {
    const services = await createTrialServices();
    services.clock.advance(8 * DAY_MS);
    await renderApp({ services, initialUrl: '/premium' });

    await pressButton('See plans');

    expect(await findButton('Subscribe')).toBeOnTheScreen();
  });

  it('shows a renewal that arrives while it is open', async () => {
    const services = await createTrialServices();
    const app = await renderApp({ services, initialUrl: '/premium' });
    await waitFor(() => expect(app.stores.sessionStore.getState().status).toBe('signedIn'));

    await act(() => services.billing.renew());

    expect(await screen.findByText('12 February 2027')).toBeOnTheScreen();
  });
});

describe('a trial that ends with 40 active ideas', () => {
  const ideas = range(40).map((index) => buildIdea({ title: `Idea ${index}` }));

  async function renderLapsedApp(initialUrl: string) {
    const services = await createTrialServices({ ideas });
    services.clock.advance(11 * DAY_MS);
    return renderApp({ services, initialUrl });
  }

  it('still saves an edit', async () => {
    await renderLapsedApp(`/idea/${ideas[39]!.id}`);

    await pressButton('Edit idea');
    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Edited');
    await pressButton('Save');

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  it('still completes an idea', async () => {
    const app = await renderLapsedApp(`/idea/${ideas[39]!.id}`);

    await pressButton('Complete');

    await waitFor(() => expect(app.getNotebook().getUsage().activeIdeaCount).toBe(39));
  });

  it.each([
    ['the end of the trial', /^Your free trial has ended/],
    ['the real count', /holds 5 active ideas, and you have 40/],
    ['how many ideas to complete', /complete 36 ideas to make room/],
  ])('states %s on the Paywall', async (_description, message) => {
    await renderLapsedApp('/idea-editor');

    await fireEvent.changeText(await screen.findByLabelText('Title'), 'One more');
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
