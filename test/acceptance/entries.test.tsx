import { screen, waitFor } from '@testing-library/react-native';

import { buildIdea } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { addEntry, openTab, pressButton } from '@test/userActions';

test('acceptance check 3: an event and a thought join the history and their timelines', async () => {
  const idea = buildIdea({ title: 'Fix bike' });
  const app = await renderApp({ records: { ideas: [idea] } });

  await pressButton('Fix bike');
  await addEntry('Add event', 'Called the shop');
  await addEntry('Add thought', 'Maybe do it myself');

  expect(await screen.findByText('Called the shop')).toBeOnTheScreen();
  expect(await screen.findByText('Maybe do it myself')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Thoughts');

  expect(await screen.findByText('Maybe do it myself')).toBeOnTheScreen();
  expect(screen.queryByText('Called the shop')).not.toBeOnTheScreen();

  await openTab('Events');
  await pressButton('Called the shop');
  await pressButton('Open idea');

  await waitFor(() => expect(app.getPathname()).toBe(`/idea/${idea.id}`));
  expect(screen.getByRole('heading', { name: 'Fix bike' })).toBeOnTheScreen();
});

test('acceptance check 4: a thought without an idea has no "Open idea" link', async () => {
  await renderApp();

  await openTab('Thoughts');
  await addEntry('Add thought', 'Mornings are my best time');
  await pressButton('Mornings are my best time');

  expect(await screen.findByRole('button', { name: 'Link to an idea' })).toBeOnTheScreen();
  expect(screen.queryByText('Open idea')).not.toBeOnTheScreen();
});
