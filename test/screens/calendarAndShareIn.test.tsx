import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { selectSharedFiles } from '@/store/shareIn/shareInStore';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { FREE_LIMITS } from '@domain/usage';
import { pressButton } from '@test/userActions';

import { buildAttachment, buildEntry, buildIdea } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { renderApp } from '../renderApp';

describe('the calendar', () => {
  const idea = buildIdea({ title: 'Fix bike' });

  async function openSheet() {
    const services = createTestServices();
    services.clock.freezeAt(new Date(2027, 0, 6, 15, 30).getTime());
    const app = await renderApp({
      services,
      records: { ideas: [idea] },
      initialUrl: `/idea/${idea.id}`,
    });
    await pressButton('Add to calendar');
    return { ...app, events: services.calendar.events };
  }

  async function addReminder() {
    const app = await openSheet();
    await pressButton('Add');
    await waitFor(() => expect(app.getPathname()).toBe(`/idea/${idea.id}`));
    return app;
  }

  async function chooseDate(date: string) {
    await pressButton(/^Date: /);
    await fireEvent.changeText(screen.getByLabelText('Choose a date'), date);
  }

  it('writes the chosen date, time and alert', async () => {
    const { events } = await openSheet();

    await chooseDate('2027-01-15');
    await pressButton(/^Time: /);
    await fireEvent.changeText(screen.getByLabelText('Choose a time'), '18:45');
    await userEvent.press(screen.getByLabelText('1 hour before'));
    await pressButton('Add');

    await screen.findByText('Added to your calendar');
    expect([...events.values()]).toMatchObject([
      { startsAt: new Date(2027, 0, 15, 18, 45).getTime(), alertOffsetMinutes: 60 },
    ]);
  });

  it('refuses a time in the past', async () => {
    const { events } = await openSheet();

    await chooseDate('2027-01-05');
    await pressButton('Add');

    expect(await screen.findByText(/^That time has passed/)).toBeOnTheScreen();
    expect(events.size).toBe(0);
  });

  it('explains a device without a writable calendar', async () => {
    const { services } = await openSheet();
    services.calendar.hasWritableCalendar = false;

    await pressButton('Add');

    expect(await screen.findByText(/no calendar that takes new events/)).toBeOnTheScreen();
  });

  it('changes the event from the reminder on the idea', async () => {
    const { events } = await addReminder();

    await pressButton(/^In your calendar: /);
    await chooseDate('2027-01-20');
    await pressButton('Save');

    await screen.findByText('Reminder changed');
    expect([...events.values()]).toMatchObject([{ startsAt: new Date(2027, 0, 20, 9).getTime() }]);
  });

  it('removes the event and the reminder on the idea', async () => {
    const { events } = await addReminder();

    await pressButton('Change reminder');
    await pressButton('Remove from calendar');

    expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
    expect(events.size).toBe(0);
  });

  it.each(['Complete', 'Delete idea'])('offers to remove the event after "%s"', async (action) => {
    const { events } = await addReminder();

    await pressButton(action);
    await pressButton('Remove');

    await waitFor(() => expect(events.size).toBe(0));
  });

  it('keeps the event when the offer is declined', async () => {
    const { events } = await addReminder();

    await pressButton('Complete');
    await pressButton('Keep it');

    expect(events.size).toBe(1);
  });

  it('explains a permission that was revoked before the removal', async () => {
    const { services } = await addReminder();
    services.permissions.setStatus('calendar', 'denied');

    await pressButton('Complete');
    await pressButton('Remove');

    expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  });
});

describe('share-in', () => {
  const invoice = createSamplePdf('Invoice.pdf');
  const video = { bytes: new Uint8Array(8), fileName: 'Leak.mov', mime: 'video/quicktime' };

  type App = Awaited<ReturnType<typeof renderApp<TestServices>>>;

  async function deliverShare(
    app: App,
    contents: Parameters<App['services']['shareIn']['simulateShare']>[0],
  ) {
    await act(() => app.services.shareIn.simulateShare(contents));
  }

  it('opens the share that launched the app', async () => {
    const services = createTestServices();
    services.shareIn.simulateShare({ files: [invoice] });

    await renderApp({ services });

    expect(await screen.findByText('Invoice.pdf')).toBeOnTheScreen();
  });

  it('opens the waiting files again after an app kill', async () => {
    const app = await renderApp();
    await deliverShare(app, { files: [invoice] });
    await screen.findByText('Invoice.pdf');
    await app.unmount();

    await renderApp({ services: app.services });

    expect(await screen.findByText('Invoice.pdf')).toBeOnTheScreen();
  });

  it('leads back to the files from a timeline after the sheet was dismissed', async () => {
    const app = await renderApp({ initialUrl: '/thoughts' });
    await deliverShare(app, { files: [invoice] });
    await screen.findByText('Invoice.pdf');
    await act(() => router.back());

    await pressButton('Save now');

    expect(await screen.findByText('Invoice.pdf')).toBeOnTheScreen();
  });

  it('saves the files with a new thought', async () => {
    const app = await renderApp({ isPremium: true });
    await deliverShare(app, { files: [invoice] });

    await pressButton('New thought');
    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.getNotebook().getUsage()).toMatchObject({ thoughtCount: 1, attachmentCount: 1 });
  });

  it('starts a new event with the text that came with the files', async () => {
    const app = await renderApp({ isPremium: true });
    await deliverShare(app, { files: [invoice], text: 'Your invoice' });

    await pressButton('New event');

    expect(await screen.findByDisplayValue('Your invoice')).toBeOnTheScreen();
  });

  it('offers the text as an idea when every file is refused', async () => {
    const app = await renderApp();
    await deliverShare(app, { files: [video], text: 'The leak' });

    await pressButton('Save the text as an idea');

    expect(await screen.findByDisplayValue('The leak')).toBeOnTheScreen();
  });

  it('returns to an open draft of the same kind, unchanged', async () => {
    const app = await renderApp({ isPremium: true, initialUrl: '/entry-editor?kind=event' });
    await fireEvent.changeText(await screen.findByLabelText('Text'), 'Half a line');

    await deliverShare(app, { files: [invoice] });
    await pressButton('New event');
    await pressButton('Save');

    expect(await screen.findByDisplayValue('Half a line')).toBeOnTheScreen();
    expect(app.getNotebook().indexes.entries.get('event')).toMatchObject([
      { record: { text: '' } },
    ]);
  });

  it('narrows the entries by a search', async () => {
    const entries = [buildEntry({ text: 'The plumber came' }), buildEntry({ text: 'First run' })];
    const app = await renderApp({ records: { entries } });
    await deliverShare(app, { files: [invoice] });

    await fireEvent.changeText(await screen.findByLabelText('Search events and thoughts'), 'plumb');

    expect(screen.getByRole('radio')).toHaveAccessibleName('The plumber came');
  });

  it('names the allowed types for a refused file and keeps the others', async () => {
    const app = await renderApp();

    await deliverShare(app, { files: [video, invoice] });

    expect(await screen.findByText(/“Leak\.mov”.*JPEG, PNG, HEIC, PDF/)).toBeOnTheScreen();
    expect(screen.getByText('Invoice.pdf')).toBeOnTheScreen();
  });

  it('says that there is nothing to save when every file is refused', async () => {
    const app = await renderApp();

    await deliverShare(app, { files: [video] });

    expect(await screen.findByText('Nothing to save')).toBeOnTheScreen();
  });

  it('deletes the copies when the share is discarded', async () => {
    const app = await renderApp();
    await deliverShare(app, { files: [invoice] });

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.services.files.listDocumentPaths()).toEqual([]);
  });

  it('opens the Paywall and keeps the files at the attachment limit', async () => {
    const entry = buildEntry();
    const attachments = Array.from({ length: FREE_LIMITS.attachmentCount }, () =>
      buildAttachment({ entryId: entry.id }),
    );
    const app = await renderApp({ records: { entries: [entry], attachments } });
    await deliverShare(app, { files: [invoice] });

    await userEvent.press(await screen.findByRole('radio'));
    await pressButton('Save');
    await pressButton('Attach anyway');

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(selectSharedFiles(app.getNotebook())).toHaveLength(1);
  });

  it('starts an idea from shared text, with every character intact', async () => {
    const app = await renderApp();
    const link = 'https://example.com/a%20b?c=1&d=100%25#e';

    await deliverShare(app, { text: `Trains: 50% off\n${link}` });
    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.getNotebook().listRows('ideas')).toMatchObject([
      { record: { title: 'Trains: 50% off', note: link } },
    ]);
  });

  it('keeps the percent escapes of a shared link', async () => {
    const app = await renderApp();
    const link = 'https://example.com/a%20b?c=1%262';

    await deliverShare(app, { text: link });

    expect(await screen.findByDisplayValue(link)).toBeOnTheScreen();
  });

  it('raises an open dialog above the sheet of a share on iOS', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    const app = await renderApp();
    const { showDialog } = app.stores.dialogStore.getState();
    await act(() => void showDialog({ title: 'Delete it?', choices: [] }));
    await deliverShare(app, { text: 'Call the vet' });
    const coveredTitle = screen.getByText('Delete it?');

    await fireEvent(screen.getByDisplayValue('Call the vet', { hidden: true }), 'appear');

    // The overlay becomes the window's top view when it is mounted again.
    expect(screen.getByText('Delete it?')).not.toBe(coveredTitle);
    platform.restore();
  });

  it('reports a share that the system failed to deliver', async () => {
    const app = await renderApp();

    await act(() => app.services.shareIn.simulateError());

    expect(await screen.findByText(/^Couldn’t receive what you shared/)).toBeOnTheScreen();
  });
});
