import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import { deleteCategory, ensureCategory, updateCategory } from './categoryRepository';
import { deleteAttachment, deleteEntry, restoreEntries } from './entryRepository';
import { deleteIdea, deleteIdeaWithEntries, restoreIdea } from './ideaRepository';
import { selectCategory, selectIdea, selectLiveRecord } from './selectors';

let services: ReturnType<typeof createFakeCoreServices>;

beforeEach(() => {
  services = createFakeCoreServices();
});

describe('categories', () => {
  const home = buildCategory({ name: 'Home' });
  const house = buildCategory({ name: 'House' });

  it('reuses "Home" for the name "home "', async () => {
    const notebook = await seedNotebook(services, { categories: [home] });

    const category = await notebook.transact((transaction) => ensureCategory(transaction, 'home '));

    expect(category.id).toBe(home.id);
  });

  it('creates one category for a name used twice in one transaction', async () => {
    const notebook = await seedNotebook(services);

    await notebook.transact((transaction) =>
      ['Work', 'work'].map((name) => ensureCategory(transaction, name)),
    );

    expect(notebook.listRows('categories')).toHaveLength(1);
  });

  it('resolves both ids to one category after "House" is renamed to "Home"', async () => {
    const notebook = await seedNotebook(services, { categories: [home, house] });

    await notebook.transact((transaction) => updateCategory(transaction, house.id, home));

    expect(selectCategory(notebook, house.id)?.name).toBe('Home');
    expect(selectCategory(notebook, house.id)).toBe(selectCategory(notebook, home.id));
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('keeps the name and colour of category %s when %s is merged into it', async (id, otherId) => {
    const target = buildCategory({ id, name: 'Home', color: 'green' });
    const source = buildCategory({ id: otherId, name: 'House', color: 'red' });
    const notebook = await seedNotebook(services, { categories: [target, source] });

    await notebook.transact((transaction) =>
      updateCategory(transaction, source.id, { name: 'home', color: 'red' }),
    );

    expect(selectCategory(notebook, source.id)).toMatchObject({ name: 'Home', color: 'green' });
  });

  it('resolves a deleted category to null', async () => {
    const notebook = await seedNotebook(services, { categories: [home] });

    await notebook.transact((transaction) => deleteCategory(transaction, home.id));

    expect(selectCategory(notebook, home.id)).toBeNull();
  });
});

describe('deleting and restoring', () => {
  const idea = buildIdea();
  const entry = buildEntry({ ideaId: idea.id });
  const attachment = buildAttachment({ entryId: entry.id });
  const records = { ideas: [idea], entries: [entry], attachments: [attachment] };

  it('keeps the entries of a deleted idea, unlinked', async () => {
    const notebook = await seedNotebook(services, records);

    await notebook.transact((transaction) => deleteIdea(transaction, idea.id));

    expect(selectLiveRecord(notebook, 'entries', entry.id)).toEqual(entry);
    expect(selectIdea(notebook, entry.ideaId)).toBeNull();
  });

  it('counts nothing of an idea that was deleted with its entries', async () => {
    const notebook = await seedNotebook(services, records);

    await notebook.transact((transaction) => deleteIdeaWithEntries(transaction, idea.id));

    expect(Object.values(notebook.getUsage())).toEqual([0, 0, 0, 0]);
  });

  it('restores an idea with the entries and attachments that were deleted with it', async () => {
    const notebook = await seedNotebook(services, records);
    const usage = notebook.getUsage();
    await notebook.transact((transaction) => deleteIdeaWithEntries(transaction, idea.id));

    await notebook.transact((transaction) => restoreIdea(transaction, idea.id));

    expect(notebook.getUsage()).toEqual(usage);
  });

  it('does not restore an entry that was deleted before its idea', async () => {
    const notebook = await seedNotebook(services, records);
    await notebook.transact((transaction) => deleteEntry(transaction, entry.id));
    services.clock.advance(1000);
    await notebook.transact((transaction) => deleteIdeaWithEntries(transaction, idea.id));

    await notebook.transact((transaction) => restoreIdea(transaction, idea.id));

    expect(selectLiveRecord(notebook, 'entries', entry.id)).toBeNull();
  });

  it('does not restore an attachment that was removed before its entry', async () => {
    const notebook = await seedNotebook(services, records);
    await notebook.transact((transaction) => deleteAttachment(transaction, attachment.id));
    services.clock.advance(1000);
    await notebook.transact((transaction) => deleteEntry(transaction, entry.id));

    await notebook.transact((transaction) => restoreEntries(transaction, [entry.id]));

    expect(selectLiveRecord(notebook, 'attachments', attachment.id)).toBeNull();
  });
});
