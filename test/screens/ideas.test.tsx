import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { deleteIdea } from '@/db/ideaRepository';
import { selectUndoRecordIds } from '@/store/toastStore';
import * as search from '@/utils/search';
import { buildActiveIdeas, buildEntry, buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp, resizeWindow } from '@test/renderApp';
import { seedNotebook } from '@test/seedNotebook';
import {
  enterQuery,
  pressButton,
  pressControl,
  triggerRowAction,
  waitForTextRemoval,
} from '@test/userActions';

const idea = buildIdea({ title: 'Fix bike' });
const completedIdea = buildIdea({ title: 'Pay rent', status: 'completed', completedAt: 1 });

describe('completing', () => {
  test('shows that everything is done after the last idea is completed', async () => {
    await renderApp({ records: { ideas: [idea] } });

    await triggerRowAction('Fix bike', 'toggleCompleted');

    expect(await screen.findByText('Everything’s done')).toBeOnTheScreen();
  });

  test('undoes a completion even above the free limit', async () => {
    const app = await renderApp({ records: { ideas: buildActiveIdeas(7) } });
    await pressControl('Complete Idea 1', 'checkbox');

    await pressButton('Undo');

    await waitFor(() => expect(app.getNotebook().getUsage().activeIdeaCount).toBe(7));
  });

  test('hides the toast when its message is pressed, and keeps the completion', async () => {
    const app = await renderApp({ records: { ideas: [idea] } });
    await pressControl('Complete Fix bike', 'checkbox');

    await fireEvent.press(await screen.findByText('Idea completed'));

    expect(screen.queryByText('Idea completed')).toBeNull();
    expect(app.getNotebook().getUsage().activeIdeaCount).toBe(0);
  });

  test('opens the Paywall with the real count instead of reopening above the limit', async () => {
    const ideas = [completedIdea, ...buildActiveIdeas(40)];
    await renderApp({ records: { ideas }, initialUrl: `/idea/${completedIdea.id}` });

    await pressButton('Reopen');

    expect(await screen.findByText(/holds 5 active ideas, and you have 40/)).toBeOnTheScreen();
  });

  test('keeps the idea active when storage fails', async () => {
    const app = await renderApp({ records: { ideas: [idea] } });
    app.services.storage.failWrites();

    await pressControl('Complete Fix bike', 'checkbox');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Complete Fix bike' })).not.toBeChecked();
  });

  test('renders only the changed row again', async () => {
    const ideas = [...buildActiveIdeas(3), { ...idea, urgency: 'urgent' as const }];
    const app = await renderApp({ records: { ideas } });
    await screen.findByText('Fix bike');
    const findMatchRanges = jest.spyOn(search, 'findMatchRanges');

    await act(() =>
      app
        .getNotebook()
        .transact((transaction) => transaction.updateRecord('ideas', idea.id, { title: 'Oil it' })),
    );

    const renderedTitles = new Set(findMatchRanges.mock.calls.map(([text]) => text));
    findMatchRanges.mockRestore();
    expect([...renderedTitles].filter(Boolean)).toEqual(['Oil it']);
  });
});

describe('deleting', () => {
  const entry = buildEntry({ ideaId: idea.id });

  test('restores a deleted idea with Undo', async () => {
    await renderApp({ records: { ideas: [idea] } });
    await triggerRowAction('Fix bike', 'delete');
    await waitForTextRemoval('Fix bike');

    await pressButton('Undo');

    expect(await screen.findByText('Fix bike')).toBeOnTheScreen();
  });

  test.each([
    ['Delete idea, keep entries', 1],
    ['Delete idea and entries', 0],
  ])('"%s" leaves %d events', async (choice, expectedEventCount) => {
    const app = await renderApp({ records: { ideas: [idea], entries: [entry] } });

    await triggerRowAction('Fix bike', 'delete');
    await pressButton(choice);

    await waitForTextRemoval('Fix bike');
    expect(app.getNotebook().getUsage().eventCount).toBe(expectedEventCount);
  });

  test('tells sync about every record that the Undo covers', async () => {
    const app = await renderApp({ records: { ideas: [idea], entries: [entry] } });

    await triggerRowAction('Fix bike', 'delete');
    await pressButton('Delete idea and entries');

    await screen.findByText('Idea deleted');
    expect(selectUndoRecordIds(app.stores.toastStore.getState())).toEqual([entry.id, idea.id]);
  });

  test('returns to the list after deleting from the detail', async () => {
    const app = await renderApp({ records: { ideas: [idea] } });
    await pressButton('Fix bike');

    await pressButton('Delete idea');

    await screen.findByText('Nothing on your mind yet');
    expect(app.getPathname()).toBe('/');
  });

  test('offers to restore the idea in the detail pane when another device deletes it', async () => {
    const app = await renderApp({ records: { ideas: [idea] }, windowWidth: 800 });
    await pressButton('Fix bike');

    await act(() => app.getNotebook().transact((transaction) => deleteIdea(transaction, idea.id)));
    await pressButton('Restore');

    expect(await screen.findByRole('heading', { name: 'Fix bike' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['İade formu', 'iade', 'İade'],
    ['Réserver le café', 'cafe', 'café'],
    ['Große Kiste', 'grosse', 'Große'],
    ['明天交房租', '租', '租'],
    ['rent +5%', '%', '%'],
  ])('finds "%s" by "%s" and highlights "%s"', async (title, query, expectedHighlight) => {
    await renderApp({ records: { ideas: [buildIdea({ title })] } });

    await enterQuery(query);

    expect(await screen.findByText(expectedHighlight)).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.highlight,
    });
  });

  test('offers to show a match that is completed', async () => {
    await renderApp({ records: { ideas: [idea, completedIdea] } });
    await enterQuery('rent');

    await pressButton('Show all');

    expect(await screen.findByRole('button', { name: 'Pay rent' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('opens a link in the note', async () => {
    const ideas = [{ ...idea, note: 'See example.com/chains' }];
    const app = await renderApp({ records: { ideas }, initialUrl: `/idea/${idea.id}` });

    await fireEvent.press(await screen.findByRole('link'));

    expect(app.services.openedUrls).toEqual(['https://example.com/chains']);
  });

  test('moves the selection to its own screen when the window folds', async () => {
    const app = await renderApp({ records: { ideas: [idea] }, windowWidth: 800 });
    await pressButton('Fix bike');

    await resizeWindow(390);

    await waitFor(() => expect(app.getPathname()).toBe(`/idea/${idea.id}`));
  });

  test('moves the open idea beside the list when the window unfolds', async () => {
    const app = await renderApp({ records: { ideas: [idea] } });
    await pressButton('Fix bike');
    await screen.findByRole('heading', { name: 'Fix bike' });

    await resizeWindow(800);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await screen.findByRole('heading', { name: 'Fix bike' })).toBeOnTheScreen();
  });
});

describe('start-up', () => {
  test('offers a retry instead of an empty notebook when storage is unreadable', async () => {
    const services = createTestServices();
    await seedNotebook(services, { ideas: [idea] });
    services.storage.failReads();
    await renderApp({ services });
    await screen.findByText('Couldn’t open your notes');

    services.storage.stopFailing();
    await pressButton('Try again');

    expect(await screen.findByText('Fix bike')).toBeOnTheScreen();
  });

  test('reports an unreadable row and loads the others', async () => {
    const services = createTestServices();
    await seedNotebook(services, { ideas: [idea] });
    services.storage.getContents('guest').set('ideas/damaged', '{"record":');

    await renderApp({ services });
    await screen.findByText('1 item couldn’t be read');
    await pressButton('OK');

    expect(await screen.findByText('Fix bike')).toBeOnTheScreen();
  });

  test('recovers to the Ideas list from a screen that cannot render', async () => {
    const app = await renderApp({ records: { ideas: [idea] } });
    Object.defineProperty(app.services, 'appVersion', {
      get() {
        throw new Error('Simulated rendering error');
      },
    });
    // React reports the caught error, which the harness would count as a failure.
    jest.spyOn(console, 'error').mockImplementation(() => {});

    await act(() => router.push('/about'));
    await pressButton('Try again');

    expect(await screen.findByText('Fix bike')).toBeOnTheScreen();
  });

  test('leads from an unknown link to the Ideas list', async () => {
    await renderApp({ initialUrl: '/unknown' });

    await pressButton('Go to Ideas');

    expect(await screen.findByText('Nothing on your mind yet')).toBeOnTheScreen();
  });
});

describe('More', () => {
  test('shows usage against the free limits', async () => {
    await renderApp({ records: { ideas: buildActiveIdeas(3) }, initialUrl: '/more' });

    expect(await screen.findByText('3 / 5')).toBeOnTheScreen();
  });

  test('keeps the dark appearance through a restart', async () => {
    const app = await renderApp({ initialUrl: '/appearance' });
    await pressControl('Dark', 'radio');

    await app.unmount();
    await renderApp({ services: app.services });

    const title = await screen.findByText('Nothing on your mind yet');
    expect(title).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  test('switches to German at once', async () => {
    await renderApp({ initialUrl: '/language' });

    await pressControl('Deutsch', 'radio');

    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test('lists the plans after a failed request is retried', async () => {
    const services = createTestServices();
    services.billing.isReachable = false;
    await renderApp({ services, initialUrl: '/paywall' });
    await screen.findByText(/Couldn’t load the plans/);

    services.billing.isReachable = true;
    await pressButton('Try again');

    expect(await screen.findByText('$19.99 a year')).toBeOnTheScreen();
    expect(screen.getByText('$2.99 a month')).toBeOnTheScreen();
  });

  test('says that subscriptions are unavailable without a billing vendor', async () => {
    await renderApp({ services: createTestServices({ billing: null }), initialUrl: '/paywall' });

    expect(await screen.findByText(/Subscriptions aren’t available/)).toBeOnTheScreen();
  });
});
