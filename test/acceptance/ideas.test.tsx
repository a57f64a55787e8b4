import { screen, within } from '@testing-library/react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { buildActiveIdeas, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { renderApp } from '@test/renderApp';
import {
  dismissSheet,
  enterQuery,
  fillField,
  pressButton,
  pressControl,
  saveAndClose,
  waitForTextRemoval,
} from '@test/userActions';

test('acceptance check 1: a guest adds an urgent idea in a new category', async () => {
  await renderApp();

  await pressButton('Add an idea');
  await fillField('Title', 'Fix bike');
  await pressControl('Urgent', 'radio');
  await pressButton('New category');
  await fillField('Category name', 'Home');
  await pressButton('Add category');
  await screen.findByRole('checkbox', { name: 'Home', checked: true });
  await saveAndClose();

  const row = await screen.findByRole('button', { name: 'Fix bike' });
  expect(within(row).getByText('Home')).toBeOnTheScreen();
  expect(screen.getByText('Urgent')).toHaveStyle({ color: LIGHT_THEME.colors.warning });
});

test('acceptance check 2: a sixth idea opens the Paywall and saves once a slot is free', async () => {
  const app = await renderApp({ records: { ideas: buildActiveIdeas(5) } });

  await pressButton('New idea');
  await fillField('Title', 'Renew passport');
  await pressButton('Save');
  expect(await screen.findByText(/5 active ideas.*“Renew passport” is kept/)).toBeOnTheScreen();

  await pressButton('Close');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Renew passport');
  await dismissSheet();
  await pressControl('Complete Idea 1', 'checkbox');
  await waitForTextRemoval('Idea 1');
  await pressButton('New idea');
  await saveAndClose();

  expect(await screen.findByRole('button', { name: 'Renew passport' })).toBeOnTheScreen();
  expect(app.getNotebook().getUsage().activeIdeaCount).toBe(5);
});

test('acceptance check 5: urgency and category filters combine and clear', async () => {
  const home = buildCategory({ name: 'Home' });
  const ideas = [
    buildIdea({ title: 'Paint the shed', urgency: 'not_urgent', categoryId: home.id }),
    buildIdea({ title: 'Fix bike', urgency: 'urgent', categoryId: home.id }),
    buildIdea({ title: 'Learn Italian', urgency: 'not_urgent' }),
  ];
  await renderApp({ records: { categories: [home], ideas } });

  await pressButton('Urgency');
  await pressControl('Not urgent', 'checkbox');
  await pressControl('Home', 'checkbox');
  expect(screen.getByText('Paint the shed')).toBeOnTheScreen();
  expect(screen.queryByText('Fix bike')).toBeNull();
  expect(screen.queryByText('Learn Italian')).toBeNull();

  await pressControl('All', 'checkbox');
  for (const { title } of ideas) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

test('acceptance check 6: search finds ideas by title and note, and entries by text', async () => {
  const ideas = [
    buildIdea({ title: 'Fix bike' }),
    buildIdea({ title: 'Clear the cellar', note: 'Sell the old BIKE' }),
    buildIdea({ title: 'Learn Italian' }),
  ];
  const entries = [
    buildEntry({ kind: 'event', text: 'Bike shop quoted 60' }),
    buildEntry({ kind: 'thought', text: 'Get a cargo bike' }),
    buildEntry({ kind: 'event', text: 'Went for a run' }),
  ];
  await renderApp({ records: { ideas, entries } });

  await enterQuery('bike');

  await waitForTextRemoval('Learn Italian');
  expect(screen.getByRole('button', { name: 'Fix bike' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear the cellar' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Bike shop quoted 60' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get a cargo bike' })).toBeOnTheScreen();
  expect(screen.queryByText('Went for a run')).not.toBeOnTheScreen();
});
