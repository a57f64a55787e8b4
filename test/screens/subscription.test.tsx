import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS } from '@domain/units';
import { buildIdea } from '@test/builders';
import { createTrialServices } from '@test/premium/subscriptionServices';
import { renderApp } from '@test/renderApp';
import { findButton, pressButton } from '@test/userActions';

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
    ['how many ideas to complete', /To make room, complete 36 ideas/],
  ])('states %s on the Paywall', async (_description, message) => {
    await renderLapsedApp('/idea-editor');

    await fireEvent.changeText(await screen.findByLabelText('Title'), 'One more');
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
