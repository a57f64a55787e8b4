import { buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import { createIdea } from './ideaRepository';
import { migrateDatabase, UnsupportedFormatError } from './migrations';
import { Notebook, NotebookClosedError } from './notebook';
import type { ValueKey } from './storageKeys';

const DRAFT_KEY: ValueKey<string> = 'draft/test';

let services: ReturnType<typeof createFakeCoreServices>;

beforeEach(() => {
  services = createFakeCoreServices();
});

function reopenNotebook() {
  return Notebook.open(null, services);
}

describe('writing', () => {
  it('has a created idea after a restart', async () => {
    const notebook = await seedNotebook(services);

    const idea = await notebook.transact((transaction) => createIdea(transaction, buildIdea()));

    expect((await reopenNotebook()).getRow('ideas', idea.id)?.record).toEqual(idea);
  });

  it('writes only the changed row', async () => {
    const idea = buildIdea();
    const notebook = await seedNotebook(services, { ideas: [idea, buildIdea()] });
    const writtenKeys: string[] = [];
    services.storage.onWrite = (_, keys) => writtenKeys.push(...keys);

    await notebook.transact((transaction) =>
      transaction.updateRecord('ideas', idea.id, { note: 'New' }),
    );

    expect(writtenKeys).toEqual([`ideas/${idea.id}`]);
  });

  it('shows nothing of a write that failed', async () => {
    const notebook = await seedNotebook(services);
    services.storage.failWrites();

    const write = notebook.transact((transaction) => createIdea(transaction, buildIdea()));

    await expect(write).rejects.toThrow('write failure');
    expect(notebook.listRows('ideas')).toEqual([]);
  });

  it('keeps the value before the first unpushed edit as the base', async () => {
    const idea = buildIdea({ note: 'First' });
    const notebook = await seedNotebook(services, { ideas: [idea] });

    for (const note of ['Second', 'Third']) {
      await notebook.transact((transaction) =>
        transaction.updateRecord('ideas', idea.id, { note }),
      );
    }

    expect(notebook.getRow('ideas', idea.id)?.baseValues).toEqual({ note: 'First' });
  });

  it('increases updatedAt when the clock is behind the record', async () => {
    const idea = buildIdea();
    const notebook = await seedNotebook(services, { ideas: [idea] });
    services.clock.freezeAt(idea.updatedAt - 1000);

    await notebook.transact((transaction) =>
      transaction.updateRecord('ideas', idea.id, { note: 'New' }),
    );

    expect(notebook.getRow('ideas', idea.id)?.record.updatedAt).toBe(idea.updatedAt + 1);
  });

  it('rejects a write after it is closed', async () => {
    const notebook = await seedNotebook(services);

    await notebook.close();

    await expect(notebook.transact(() => {})).rejects.toThrow(NotebookClosedError);
  });
});

describe('drafts', () => {
  it('has a draft after a restart', async () => {
    await (await seedNotebook(services)).saveDraft(DRAFT_KEY, 'eggs');

    expect((await reopenNotebook()).getValue(DRAFT_KEY)).toBe('eggs');
  });

  it('keeps a draft in memory when storing it fails', async () => {
    const notebook = await seedNotebook(services);
    services.storage.failWrites();

    await expect(notebook.saveDraft(DRAFT_KEY, 'eggs')).rejects.toThrow('write failure');

    expect(notebook.getValue(DRAFT_KEY)).toBe('eggs');
  });

  it('has no draft after a restart once a transaction removed it', async () => {
    const notebook = await seedNotebook(services);
    await notebook.saveDraft(DRAFT_KEY, 'eggs');

    await notebook.transact((transaction) => transaction.setValue(DRAFT_KEY, null));

    expect((await reopenNotebook()).getValue(DRAFT_KEY)).toBeUndefined();
  });
});

describe('loading', () => {
  it('reads no entry before the history is requested', async () => {
    await seedNotebook(services, { ideas: [buildIdea()], entries: [buildEntry()] });
    const readKeys: string[] = [];
    services.storage.onRead = (_, keys) => readKeys.push(...keys);

    await reopenNotebook();

    expect(readKeys.filter((key) => key.startsWith('entries/'))).toEqual([]);
  });

  it.each([
    [700, 10_000],
    [2_000, 10],
  ])('loads all of %d entries of %d characters', async (entryCount, textLength) => {
    const text = 'a'.repeat(textLength);
    await seedNotebook(services, {
      entries: Array.from({ length: entryCount }, () => buildEntry({ text })),
    });
    const notebook = await reopenNotebook();

    await notebook.loadHistory();

    expect(notebook.listRows('entries')).toHaveLength(entryCount);
  });

  it('rejects instead of opening an empty notebook when a read fails', async () => {
    await seedNotebook(services, { ideas: [buildIdea()] });
    services.storage.failReads();

    await expect(reopenNotebook()).rejects.toThrow('read failure');
  });

  it('loads the history on a second attempt after a failure', async () => {
    await seedNotebook(services, { entries: [buildEntry()] });
    const notebook = await reopenNotebook();
    services.storage.failReads();
    await expect(notebook.loadHistory()).rejects.toThrow('read failure');
    services.storage.stopFailing();

    await notebook.loadHistory();

    expect(notebook.getUsage().eventCount).toBe(1);
  });

  it.each(['{"record":', 'null', '{}', '{"record":{}}'])(
    'reports and keeps the unreadable row %s and loads the rest',
    async (json) => {
      await seedNotebook(services, { ideas: [buildIdea()] });
      services.storage.getContents('guest').set('ideas/damaged', json);

      const notebook = await reopenNotebook();

      expect([...notebook.unreadableKeys]).toEqual(['ideas/damaged']);
      expect(notebook.listRows('ideas')).toHaveLength(1);
      expect(services.storage.getContents('guest').get('ideas/damaged')).toBe(json);
    },
  );
});

describe('format versions', () => {
  it('refuses a database from a later release', async () => {
    services.storage.getContents('guest').set('formatVersion', '99');

    await expect(reopenNotebook()).rejects.toThrow(UnsupportedFormatError);
  });

  it('runs only the migrations after the stored version', async () => {
    services.storage.getContents('guest').set('formatVersion', '2');
    const migrations = [jest.fn(), jest.fn()];

    await migrateDatabase(services.storage.openDatabase('guest'), migrations);

    expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
    expect(services.storage.getContents('guest').get('formatVersion')).toBe('3');
  });
});
