import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { subscriptionStrings } from '@/constants/strings/subscription';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { ServerError } from '@/services/serverError';
import { findLatestNewIdeaDraft } from '@/store/ideas/ideaDrafts';
import { EXAMPLE_LEGAL_URLS } from '@dev/exampleLegalUrls';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';
import { buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import {
  createSignedInServices,
  createSubscriptionServices,
  createTrialServices,
  TRIAL_START_TIME,
} from '@test/premium/subscriptionServices';
import { renderApp } from '@test/renderApp';
import type { SeedRecords } from '@test/seedNotebook';
import { findButton, pressButton, pressControl, waitForPathname } from '@test/userActions';

const { outcomes } = subscriptionStrings.en;
const START_TRIAL = 'Start my free week';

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

  it('quotes only the start of a long draft title', async () => {
    const draftTitle = encodeURIComponent(
      'Ask the housing association whether the boiler is insured',
    );

    await renderApp({ initialUrl: `/paywall?reason=activeIdeaCount&draftTitle=${draftTitle}` });

    expect(await screen.findByText(/“Ask the housing association…” is kept/)).toBeOnTheScreen();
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
    services.clock.freezeAt(TRIAL_START_TIME);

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

describe.each([
  { initialUrl: '/paywall', role: 'link' },
  { initialUrl: '/about', role: 'button' },
] as const)('the legal links on $initialUrl', ({ initialUrl, role }) => {
  it.each([
    ['Terms of use', EXAMPLE_LEGAL_URLS.termsOfUse],
    ['Privacy policy', EXAMPLE_LEGAL_URLS.privacyPolicy],
  ])('open %s at its configured URL', async (name, expectedUrl) => {
    const { services } = await renderApp({ initialUrl });

    await pressControl(name, role);

    expect(services.openedUrls).toEqual([expectedUrl]);
  });

  it('report a URL that no app opens', async () => {
    const openUrl = () => Promise.reject(new Error('No activity found'));
    await renderApp({ initialUrl, services: createTestServices({ openUrl }) });

    await pressControl('Terms of use', role);

    expect(await screen.findByText(/^No app on this device can open/)).toBeOnTheScreen();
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
