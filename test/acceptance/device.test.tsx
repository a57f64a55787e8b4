import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSamplePdf } from '@dev/device/sampleFiles';
import { pressButton } from '@test/userActions';

import { buildEntry, buildIdea } from '../builders';
import { renderApp } from '../renderApp';

it('acceptance check 7: a shared PDF is filed under an existing event', async () => {
  const event = buildEntry({ kind: 'event', text: 'The plumber came' });
  const app = await renderApp({ records: { entries: [event] }, initialUrl: '/events' });

  await act(() => app.services.shareIn.simulateShare({ files: [createSamplePdf('Invoice.pdf')] }));
  await userEvent.press(await screen.findByRole('radio', { name: 'The plumber came' }));
  await pressButton('Save');
  await pressButton('Attach anyway');
  await waitFor(() => expect(app.getPathname()).toBe('/events'));
  await userEvent.press(screen.getByText('The plumber came'));

  await waitFor(() => expect(app.getPathname()).toBe(`/entry/${event.id}`));
  expect(await screen.findByRole('button', { name: /Open Invoice\.pdf/ })).toBeOnTheScreen();
});

it('acceptance check 8: a denied calendar permission is explained, and granting it adds the event', async () => {
  const idea = buildIdea({ title: 'Fix bike', note: 'The chain slips' });
  const { services } = await renderApp({
    records: { ideas: [idea] },
    initialUrl: `/idea/${idea.id}`,
  });
  services.permissions.setStatus('calendar', 'denied');

  await pressButton('Add to calendar');
  expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(services.permissions.settingsOpenCount).toBe(1);

  services.permissions.setStatus('calendar', 'granted');
  await act(() => services.appState.leaveAndReturn());
  await pressButton('Add');

  expect(await screen.findByText(/^In your calendar: /)).toBeOnTheScreen();
  expect([...services.calendar.events.values()]).toMatchObject([
    { title: 'Fix bike', notes: 'The chain slips' },
  ]);
});
