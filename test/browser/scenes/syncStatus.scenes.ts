import { commonStrings } from '@/constants/strings/common';
import type { FakeSyncServices } from '@dev/sync/createFakeSyncServices';

import { buildEntry, buildIdea } from '../../builders';
import { defineScene } from '../defineScene';
import { addIdeas, setOnline, signIn } from './accountActions';

const refusedIdea = buildIdea({ title: 'Renew passport', urgency: 'urgent' });
const editedIdea = buildIdea({ note: 'The chain slips in third gear.', urgency: 'very_urgent' });
const entry = buildEntry({ text: 'Bike shop quoted 60 for a new chain.' });

defineScene('more-signed-in', { sampleData: 'sample' }, async ({ page, preview, capture }) => {
  await signIn(preview);
  await preview.evaluate(({ stores }) =>
    stores.syncStore.setState({
      progress: { direction: 'upload', completedCount: 1600, totalCount: 6000 },
    }),
  );
  await capture('sync-progress');
  await preview.evaluate(({ services }) => {
    (services as unknown as FakeSyncServices).remoteDatabase.isReachable = false;
  });
  await addIdeas(preview, ['Return library books', 'Call the bank', 'Water the plants']);
  await preview.evaluate(({ stores }) => stores.syncStore.getState().syncNow());
  await capture('sync-unreachable');
  await setOnline(preview, false);
  await capture('sync-offline');
  await page.getByRole('tab', { name: preview.getStrings(commonStrings).tabs.more }).click();
});

defineScene('sync-expired', { sampleData: 'sample' }, async ({ preview }) => {
  await signIn(preview);
  await preview.evaluate(({ services }) => services.auth.signOut());
});

defineScene(
  'sync-entry-notices',
  { records: { ideas: [refusedIdea, editedIdea], entries: [entry] } },
  async ({ page, preview, capture }) => {
    await preview.evaluate(
      async ({ stores }, ids) => {
        const { notebook } = stores.notebookStore.getState();
        await notebook.loadHistory();
        await notebook.transact((transaction) => {
          transaction.putRow('ideas', {
            ...transaction.requireRow('ideas', ids.refusedIdea),
            refusalReason: 'activeIdeaCount',
          });
          transaction.putRow('ideas', {
            ...transaction.requireRow('ideas', ids.editedIdea),
            conflictCopies: [
              { field: 'note', text: 'Chain slips, and the back brake squeals.', createdAt: 0 },
            ],
          });
          transaction.putRow('entries', {
            ...transaction.requireRow('entries', ids.entry),
            refusalReason: 'denied',
            conflictCopies: [{ field: 'text', text: 'Quoted 60, or 85 fitted.', createdAt: 0 }],
          });
        });
      },
      { refusedIdea: refusedIdea.id, editedIdea: editedIdea.id, entry: entry.id },
    );
    await capture('sync-idea-marks');
    await page.goto(`/idea/${refusedIdea.id}`);
    await page.getByRole('heading', { name: refusedIdea.title }).waitFor();
    await capture('sync-idea-refused');
    await page.goto(`/idea/${editedIdea.id}`);
    await page.getByRole('heading', { name: editedIdea.title }).waitFor();
    await capture('sync-idea-conflict');
    await page.goto('/events');
    await page.getByText(entry.text).waitFor();
    await capture('sync-entry-marks');
    await page.getByText(entry.text).click();
  },
);
