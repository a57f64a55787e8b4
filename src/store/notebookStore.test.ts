import { createEntry } from '@/db/entryRepository';
import { createIdea, setIdeaStatus } from '@/db/ideaRepository';
import { Notebook } from '@/db/notebook';
import type { Entitlement } from '@domain/entitlement';
import { DAY_MS } from '@domain/units';
import { buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { FakeEntitlements, PERMANENT_PREMIUM } from '@test/fakes/fakeEntitlements';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { createNotebookStore, FreeLimitError } from './notebookStore';

const buildIdeas = (length: number) => Array.from({ length }, () => buildIdea());

async function openStore(records: SeedRecords, entitlement: Entitlement | null = null) {
  const services = { ...createFakeCoreServices(), entitlements: new FakeEntitlements(entitlement) };
  await seedNotebook(services, records);
  const store = createNotebookStore(services);
  await store.getState().openLastNotebook();
  await store.getState().refreshEntitlement();
  return { ...store.getState(), services };
}

it('blocks a sixth active idea on the free plan', async () => {
  const { write } = await openStore({ ideas: buildIdeas(5) });

  await expect(write((transaction) => createIdea(transaction, buildIdea()))).rejects.toThrow(
    FreeLimitError,
  );
});

it('blocks the second of two simultaneous saves for the last slot', async () => {
  const { write } = await openStore({ ideas: buildIdeas(4) });

  const results = await Promise.allSettled(
    buildIdeas(2).map((idea) => write((transaction) => createIdea(transaction, idea))),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('blocks reopening an idea at the limit', async () => {
  const completedIdea = buildIdea({ status: 'completed', completedAt: 1 });
  const { write } = await openStore({ ideas: [completedIdea, ...buildIdeas(5)] });

  await expect(
    write((transaction) => setIdeaStatus(transaction, completedIdea.id, 'active')),
  ).rejects.toThrow(FreeLimitError);
});

it('counts entries that are not loaded yet against their limit', async () => {
  const { writeWithHistory } = await openStore({
    entries: Array.from({ length: 100 }, () => buildEntry()),
  });

  await expect(
    writeWithHistory((transaction) => createEntry(transaction, buildEntry())),
  ).rejects.toMatchObject({ counter: 'eventCount' });
});

it('allows completing an idea above the limit', async () => {
  const ideas = buildIdeas(40);
  const { write, notebook } = await openStore({ ideas });

  await write((transaction) => setIdeaStatus(transaction, ideas[0]!.id, 'completed'));

  expect(notebook.getUsage().activeIdeaCount).toBe(39);
});

it.each([
  [2, 'fulfilled'],
  [4, 'rejected'],
])('%d days after Premium expired, a sixth idea is %s', async (dayCount, expectedStatus) => {
  const entitlement = { ...PERMANENT_PREMIUM, expiresAt: Date.now() - dayCount * DAY_MS };
  const { write } = await openStore({ ideas: buildIdeas(5) }, entitlement);

  const [result] = await Promise.allSettled([
    write((transaction) => createIdea(transaction, buildIdea())),
  ]);

  expect(result.status).toBe(expectedStatus);
});

it('opens the notebook that was open last after a restart', async () => {
  const { switchNotebook, services } = await openStore({});
  await switchNotebook(await Notebook.open('user-1', services));
  const restartedStore = createNotebookStore(services);

  await restartedStore.getState().openLastNotebook();

  expect(restartedStore.getState().notebook.ownerId).toBe('user-1');
});
