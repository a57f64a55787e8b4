import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notebook } from '@/db/notebook';
import { buildActiveIdeas, buildCategory, buildIdea } from '@test/builders';
import { renderApp, resizeWindow } from '@test/renderApp';
import type { SeedRecords } from '@test/seedNotebook';
import {
  dismissSheet,
  fillField,
  pressButton,
  pressControl,
  saveAndClose,
  waitForEditorToClose,
} from '@test/userActions';

function listRecords<C extends 'ideas' | 'categories'>(notebook: Notebook, collection: C) {
  return notebook
    .listRows(collection)
    .map((row) => row.record)
    .filter((record) => !record.deleted);
}

async function openEditor(options: { records?: SeedRecords } = {}) {
  const app = await renderApp(options);
  await pressButton('New idea');
  return app;
}

describe('saving', () => {
  test('saves with the return key', async () => {
    await openEditor();
    await fillField('Title', 'Fix bike');

    await fireEvent(screen.getByLabelText('Title'), 'submitEditing');

    expect(await screen.findByRole('button', { name: 'Fix bike' })).toBeOnTheScreen();
  });

  test('saves once when submitted twice in a row', async () => {
    const app = await openEditor();
    await fillField('Title', 'Fix bike');
    const { onSubmitEditing: submit } = screen.getByLabelText('Title').props;

    await act(() => {
      submit();
      submit();
    });

    await waitForEditorToClose();
    expect(listRecords(app.getNotebook(), 'ideas')).toHaveLength(1);
  });

  test('starts in the filtered category', async () => {
    const home = buildCategory();
    const app = await renderApp({ records: { categories: [home], ideas: [buildIdea()] } });
    await pressControl('Home', 'checkbox');

    await pressButton('New idea');
    await fillField('Title', 'Paint the shed');
    await saveAndClose();

    expect(listRecords(app.getNotebook(), 'ideas').at(-1)?.categoryId).toBe(home.id);
  });

  test('clears filters that would hide the new idea', async () => {
    await renderApp({ records: { ideas: [buildIdea()] } });
    await pressButton('Urgency');
    await pressControl('Very urgent', 'checkbox');

    await pressButton('New idea');
    await fillField('Title', 'Paint the shed');
    await saveAndClose();

    expect(await screen.findByRole('button', { name: 'Paint the shed' })).toBeOnTheScreen();
  });

  test('edits an idea above the free limit', async () => {
    const ideas = buildActiveIdeas(7);
    await renderApp({ records: { ideas }, initialUrl: `/idea/${ideas[0]!.id}` });

    await pressButton('Edit idea');
    await fillField('Note', 'Ask for a quote');
    await saveAndClose();

    expect(await screen.findByText('Ask for a quote')).toBeOnTheScreen();
  });

  test('shows a storage failure and saves the same text on the next attempt', async () => {
    const app = await openEditor();
    await fillField('Title', 'Fix bike');
    app.services.storage.failWrites();

    await pressButton('Save');
    await screen.findByText(/Couldn’t save/);
    app.services.storage.stopFailing();
    await saveAndClose();

    expect(listRecords(app.getNotebook(), 'ideas')).toMatchObject([{ title: 'Fix bike' }]);
  });
});

describe('text limits', () => {
  test('refuses a blank title inline and keeps the note', async () => {
    await openEditor();
    await fillField('Title', '   ');
    await fillField('Note', 'Chain and brakes');

    await pressButton('Save');

    expect(await screen.findByText('Give your idea a title.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chain and brakes');
  });

  test('moves an emoji that crosses the title limit to the note', async () => {
    const app = await openEditor();
    await fillField('Title', `${'a'.repeat(119)}🚲`);

    await saveAndClose();

    const expectedIdea = { title: 'a'.repeat(119), note: '🚲' };
    expect(listRecords(app.getNotebook(), 'ideas')).toMatchObject([expectedIdea]);
  });

  test('moves the further lines of a paste from the title to the note', async () => {
    await openEditor();

    await fillField('Title', 'Shopping\neggs\nmilk');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shopping');
    expect(screen.getByLabelText('Note').props.value).toBe('eggs\nmilk');
  });

  test('refuses an over-long note inline without cutting it', async () => {
    const app = await openEditor();
    await fillField('Title', 'Fix bike');
    await fillField('Note', 'n'.repeat(10_001));

    await pressButton('Save');

    expect(await screen.findByText(/holds up to 10,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note').props.value).toHaveLength(10_001);
    expect(listRecords(app.getNotebook(), 'ideas')).toEqual([]);
  });

  test('lets an input method compose past the end of a category name', async () => {
    const app = await openEditor();
    await pressButton('New category');

    await fillField('Category name', `${'家'.repeat(39)}jia`);
    await screen.findByText('A name holds up to 40 characters.');
    expect(screen.getByLabelText('Category name')).not.toHaveProp('maxLength');
    await fillField('Category name', '家'.repeat(40));
    await pressButton('Add category');

    await waitFor(() =>
      expect(listRecords(app.getNotebook(), 'categories')).toMatchObject([
        { name: '家'.repeat(40) },
      ]),
    );
  });
});

describe('drafts', () => {
  test('keeps the text, urgency and category through a restart', async () => {
    const app = await openEditor({ records: { categories: [buildCategory()] } });
    await pressControl('Very urgent', 'radio');
    await pressControl('Home', 'checkbox');
    await fillField('Title', 'eggs');

    await app.unmount();
    await renderApp({ services: app.services });
    await pressButton('New idea');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('eggs');
    expect(screen.getByRole('radio', { name: 'Very urgent' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Home' })).toBeChecked();
  });

  test('keeps the text when the sheet is dismissed right after typing', async () => {
    await openEditor();
    await fillField('Title', 'eggs');

    await dismissSheet();
    await pressButton('New idea');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('eggs');
  });

  test('keeps the text when the window unfolds', async () => {
    await openEditor();
    await fillField('Title', 'eggs');

    await resizeWindow(800);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('eggs');
  });

  test('stays open when the user declines to discard', async () => {
    await openEditor();
    await fillField('Title', 'eggs');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('eggs');
  });

  test('starts empty after a draft is discarded', async () => {
    await openEditor();
    await fillField('Title', 'eggs');

    await pressButton('Cancel');
    await pressButton('Discard');
    await waitForEditorToClose();
    await pressButton('New idea');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('stores prefilled text as a draft without any typing', async () => {
    await renderApp({ initialUrl: '/idea-editor?text=Shared' });
    await screen.findByLabelText('Title');

    await dismissSheet();
    await pressButton('New idea');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Shared');
  });
});

describe('categories', () => {
  test('picks the existing category when a new name differs only in case and spaces', async () => {
    const app = await openEditor({ records: { categories: [buildCategory({ name: 'Home' })] } });
    await pressButton('New category');

    await fillField('Category name', 'home ');
    await pressButton('Add category');

    expect(await screen.findByRole('checkbox', { name: 'Home', checked: true })).toBeOnTheScreen();
    expect(listRecords(app.getNotebook(), 'categories')).toHaveLength(1);
  });

  test('keeps a colour that changed while a rename was a draft', async () => {
    const category = buildCategory({ name: 'House', color: 'green' });
    const app = await renderApp({ records: { categories: [category] }, initialUrl: '/categories' });
    await pressButton('House');
    await fillField('Category name', 'Flat');
    await app
      .getNotebook()
      .transact((transaction) =>
        transaction.updateRecord('categories', category.id, { color: 'red' }),
      );
    await app.unmount();
    const restartedApp = await renderApp({ services: app.services, initialUrl: '/categories' });

    await pressButton('House');
    await saveAndClose();

    expect(listRecords(restartedApp.getNotebook(), 'categories')).toMatchObject([
      { name: 'Flat', color: 'red' },
    ]);
  });

  test('merges a category that is renamed to the name of another', async () => {
    const categories = [buildCategory({ name: 'Home' }), buildCategory({ name: 'House' })];
    const ideas = categories.map(({ id }) => buildIdea({ categoryId: id }));
    await renderApp({ records: { categories, ideas }, initialUrl: '/categories' });

    await pressButton('House');
    await fillField('Category name', 'Home');
    await saveAndClose();

    expect(await screen.findByText('2 ideas')).toBeOnTheScreen();
    expect(screen.queryByText('House')).toBeNull();
  });

  test('creates a category in the chosen colour', async () => {
    const app = await renderApp({ initialUrl: '/categories' });

    await pressButton('Add a category');
    await fillField('Category name', 'Garden');
    await pressControl('Teal', 'radio');
    await saveAndClose();

    const expectedCategory = { name: 'Garden', color: 'teal' };
    expect(listRecords(app.getNotebook(), 'categories')).toMatchObject([expectedCategory]);
  });

  test('shows the ideas of a deleted category as Uncategorised', async () => {
    const home = buildCategory();
    const records = { categories: [home], ideas: [buildIdea({ categoryId: home.id })] };
    await renderApp({ records, initialUrl: `/category-editor?id=${home.id}` });

    await pressButton('Delete category');
    await pressButton('Delete');
    await waitForEditorToClose();

    expect(await screen.findByText('Uncategorised')).toBeOnTheScreen();
  });
});
