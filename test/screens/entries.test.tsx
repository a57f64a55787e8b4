import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { deleteEntry } from '@/db/entryRepository';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';
import { buildAttachment, buildEntry, buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import {
  enterEntryText,
  openTab,
  pressButton,
  saveAndClose,
  waitForEditorToClose,
} from '@test/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NEW_EVENT_URL = '/entry-editor?kind=event';
const bike = buildIdea({ title: 'Fix bike' });
const boiler = buildIdea({ title: 'Repair the boiler' });
const event = buildEntry({ text: 'Called the shop', ideaId: bike.id });
const records = { ideas: [bike, boiler], entries: [event] };

function listEvents(app: App) {
  const rows = app.getNotebook().indexes.entries.get('event');
  return rows.map(({ record }) => record);
}

async function enterSearch(label: string, query: string) {
  await fireEvent.changeText(await screen.findByPlaceholderText(label), query);
}

describe('the entry editor', () => {
  it('refuses an entry without text or an attachment', async () => {
    const app = await renderApp({ initialUrl: NEW_EVENT_URL });

    await pressButton('Save');

    expect(await screen.findByText('Write something or add an attachment.')).toBeOnTheScreen();
    expect(listEvents(app)).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const app = await renderApp({ initialUrl: NEW_EVENT_URL });
    await enterEntryText('Called');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await waitForEditorToClose();

    expect(listEvents(app)).toHaveLength(1);
  });

  it('saves the chosen date and time', async () => {
    const app = await renderApp({ initialUrl: NEW_EVENT_URL });
    await enterEntryText('Called');

    await pressButton(/^Date,/);
    await fireEvent.changeText(screen.getByLabelText('Date'), '2026-03-05');
    await pressButton(/^Time,/);
    await fireEvent.changeText(screen.getByLabelText('Time'), '09:30');
    await saveAndClose();

    const occurredAt = new Date(listEvents(app)[0]!.occurredAt);
    expect(occurredAt.setSeconds(0, 0)).toBe(new Date(2026, 2, 5, 9, 30).getTime());
  });

  it('links the entry to an idea found by search', async () => {
    const app = await renderApp({ records: { ideas: [bike, boiler] }, initialUrl: NEW_EVENT_URL });
    await enterEntryText('No hot water');

    await pressButton('Link to an idea');
    await enterSearch('Search ideas', 'boiler');
    await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(1));
    await fireEvent.press(screen.getByRole('radio'));
    await saveAndClose();

    expect(listEvents(app)).toMatchObject([{ text: 'No hot water', ideaId: boiler.id }]);
  });

  it('offers a dismissed draft on its timeline', async () => {
    await renderApp({ initialUrl: '/events' });
    await pressButton('Add event');
    await enterEntryText('eggs');

    await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await pressButton('Continue draft');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('eggs');
  });

  it('opens the Paywall at the free limit and keeps the text', async () => {
    const entries = range(FREE_LIMITS.eventCount).map(() => buildEntry());
    const app = await renderApp({ records: { entries }, initialUrl: NEW_EVENT_URL });
    await enterEntryText('One more');

    await pressButton('Save');

    await waitFor(() => expect(app.getSearchParams()).toMatchObject({ reason: 'eventCount' }));
    await pressButton('Close');
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('One more');
  });

  it('can save again after a storage failure', async () => {
    const app = await renderApp({ initialUrl: NEW_EVENT_URL });
    await enterEntryText('Called');
    app.services.storage.failWrites();
    await pressButton('Save');
    await screen.findByText(/Couldn’t save/);

    app.services.storage.stopFailing();
    await saveAndClose();

    expect(listEvents(app)).toMatchObject([{ text: 'Called' }]);
  });
});

describe('a timeline', () => {
  it('shows one header for each day', async () => {
    const services = createTestServices();
    const noon = new Date(2027, 0, 6, 12).getTime();
    services.clock.freezeAt(noon);
    const entries = [noon, noon - 1, noon - DAY_MS].map((occurredAt) => buildEntry({ occurredAt }));

    await renderApp({ services, records: { entries }, initialUrl: '/events' });

    expect(await screen.findAllByText('Today')).toHaveLength(1);
    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
  });

  it('moves "Today" to "Yesterday" when the app returns on the next day', async () => {
    const entries = [buildEntry({ occurredAt: Date.now() })];
    const { services } = await renderApp({ records: { entries }, initialUrl: '/events' });
    await screen.findByText('Today');

    services.clock.advance(DAY_MS);
    await act(() => services.appState.leaveAndReturn());

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  it('renders only the visible part of 1,000 entries', async () => {
    const entries = range(1_000).map(() => buildEntry());

    await renderApp({ records: { entries }, initialUrl: '/events' });

    expect((await screen.findAllByText('Called the shop')).length).toBeLessThan(50);
  });

  it('loads again after a failed read', async () => {
    const services = createTestServices();
    services.storage.onRead = (_, keys) => {
      if (keys.some((key) => key.startsWith('entries/'))) {
        throw new Error('Simulated storage read failure');
      }
    };
    await renderApp({ services, records, initialUrl: '/events' });
    await screen.findByText('Couldn’t load your events and thoughts');

    services.storage.stopFailing();
    await pressButton('Try again');

    expect(await screen.findByText('Called the shop')).toBeOnTheScreen();
  });

  it('shows the entry beside the list from 600 dp', async () => {
    const app = await renderApp({ records, initialUrl: '/events', windowWidth: 600 });

    await pressButton('Called the shop');

    expect(await screen.findByRole('button', { name: 'Open idea' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/events');
  });
});

describe('Entry detail', () => {
  const initialUrl = `/entry/${event.id}`;

  it('shows the edited text', async () => {
    await renderApp({ records, initialUrl });

    await pressButton('Edit event');
    await enterEntryText('Called the shop twice');
    await saveAndClose();

    expect(await screen.findByText('Called the shop twice')).toBeOnTheScreen();
  });

  it('moves the entry to another idea', async () => {
    const app = await renderApp({ records, initialUrl });

    await pressButton('Change linked idea');
    await fireEvent.press(await screen.findByRole('radio', { name: boiler.title }));

    await waitFor(() => expect(listEvents(app)[0]?.ideaId).toBe(boiler.id));
  });

  it('removes the link', async () => {
    const app = await renderApp({ records, initialUrl });

    await pressButton('Change linked idea');
    await pressButton('Remove link');

    await waitFor(() => expect(listEvents(app)[0]?.ideaId).toBeNull());
  });

  it('goes back to the idea that it was opened from', async () => {
    const app = await renderApp({ records });
    await pressButton('Fix bike');
    await pressButton('Called the shop');

    await pressButton('Open idea');
    await pressButton('Back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('restores a deleted entry with Undo', async () => {
    await renderApp({ records, initialUrl: '/events' });
    await pressButton('Called the shop');
    await pressButton('Delete event');
    await screen.findByText('No events yet');

    await pressButton('Undo');

    expect(await screen.findByText('Called the shop')).toBeOnTheScreen();
  });

  it('offers to restore an entry that is deleted while it is open', async () => {
    const app = await renderApp({ records, initialUrl });
    await screen.findByText('Called the shop');

    await app.getNotebook().transact((transaction) => deleteEntry(transaction, event.id));
    await pressButton('Restore');

    expect(await screen.findByText('Called the shop')).toBeOnTheScreen();
  });

  it('says so when the entry does not exist', async () => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('This entry is no longer here')).toBeOnTheScreen();
  });

  it('turns a thought into an idea and opens it', async () => {
    const thought = buildEntry({ kind: 'thought', text: 'Get a cargo bike' });
    await renderApp({ records: { entries: [thought] }, initialUrl: `/entry/${thought.id}` });

    await pressButton('Turn into an idea');

    expect(await screen.findByRole('heading', { name: 'Get a cargo bike' })).toBeOnTheScreen();
  });
});

describe('search results', () => {
  it.each([
    ['file name', { fileName: 'Zeppelin.pdf' }, 'Zeppelin.pdf'],
    ['transcript', { type: 'audio', transcript: 'By zeppelin' }, 'By zeppelin'],
  ] as const)('show the matching %s of an entry', async (_, fields, expectedText) => {
    const attachments = [buildAttachment({ entryId: event.id, ...fields })];
    await renderApp({ records: { ...records, attachments } });

    await enterSearch('Search ideas, events and thoughts', 'zeppelin');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  const deletion = { deleted: true, deletedAt: Date.now() - 2 * DAY_MS };
  const deletedRecords = {
    ideas: [{ ...bike, ...deletion }],
    entries: [{ ...event, ...deletion }],
  };
  const initialUrl = '/recently-deleted';

  it('opens from More and shows the days left', async () => {
    await renderApp({ records: deletedRecords });

    await openTab('More');
    await pressButton('Recently deleted');

    expect(await screen.findByText('28 days left')).toBeOnTheScreen();
  });

  it('restores an idea with the entries that were deleted with it', async () => {
    const app = await renderApp({ records: deletedRecords, initialUrl });

    await pressButton('Restore Fix bike');

    await screen.findByText('Nothing deleted lately');
    expect(listEvents(app)).toMatchObject([{ id: event.id }]);
  });

  it('opens the Paywall instead of restoring a sixth active idea', async () => {
    const activeIdeas = range(FREE_LIMITS.activeIdeaCount).map(() => buildIdea({ title: 'Open' }));
    const ideas = [...activeIdeas, ...deletedRecords.ideas];
    const app = await renderApp({ records: { ideas }, initialUrl });

    await pressButton('Restore Fix bike');

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(app.getNotebook().getRow('ideas', bike.id)?.record.deleted).toBe(true);
  });

  it('erases the text of an idea and its entries for good', async () => {
    const app = await renderApp({ records: deletedRecords, initialUrl });

    await pressButton('Delete Fix bike for good');
    await pressButton('Delete for good');

    await screen.findByText('Deleted for good');
    const storedJson = [...app.services.storage.getContents('guest').values()].join();
    expect(storedJson).not.toMatch(/Fix bike|Called the shop/);
  });
});
