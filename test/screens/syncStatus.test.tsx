import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { deleteIdea } from '@/db/ideaRepository';
import type { CollectionName, RecordOf } from '@domain/records';
import { FREE_LIMITS } from '@domain/usage';
import { fillField, openTab, pressButton } from '@test/userActions';

import {
  addIdea,
  createFakeBackend,
  EMAIL,
  launchSignedInDevice,
  type Device,
} from '../account/devices';
import { renderSignedInApp } from '../account/renderSignedInApp';
import { buildAttachment, buildEntry } from '../builders';
import { renderApp } from '../renderApp';

function editRecord<C extends CollectionName>(
  device: Device,
  collection: C,
  id: string,
  changes: Partial<RecordOf<C>>,
) {
  return device
    .getNotebook()
    .transact((transaction) => transaction.updateRecord(collection, id, changes));
}

/** Returns a rendered phone and a tablet without screens, which both hold "Fix bike". */
async function arrangeTwoDevices(windowWidth?: number) {
  const backend = createFakeBackend();
  const tablet = await launchSignedInDevice(backend);
  const idea = await addIdea(tablet, 'Fix bike', 'Chain slips');
  await tablet.syncNow();
  const phone = await renderSignedInApp({ backend, windowWidth });
  return { phone, tablet, ideaId: idea.id };
}

/** The tablet's edit is the later one, and the phone merges it. */
async function arrangeNoteConflict() {
  const { phone, tablet, ideaId } = await arrangeTwoDevices();
  await editRecord(phone, 'ideas', ideaId, { note: 'Typed on the phone' });
  tablet.services.clock.advance(60_000);
  await editRecord(tablet, 'ideas', ideaId, { note: 'Typed on the tablet' });
  await tablet.syncNow();
  await act(phone.syncNow);
  await pressButton('Fix bike');
  return { getRow: () => phone.getNotebook().getRow('ideas', ideaId) };
}

describe('the sync banner', () => {
  test('is absent for a guest who is offline', async () => {
    const app = await renderApp();
    await addIdea(app, 'Fix bike');

    await act(() => app.services.network.setOnline(false));

    await screen.findByText('Fix bike');
    expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  });

  test('counts the pending changes when the server is unreachable', async () => {
    const app = await renderSignedInApp();
    app.services.remoteDatabase.isReachable = false;
    await addIdea(app, 'Fix bike');
    await addIdea(app, 'Pay rent');

    await act(app.syncNow);

    expect(
      screen.getByText('Can’t reach the server · 2 changes waiting to sync'),
    ).toBeOnTheScreen();
  });

  test('leads to sign-in, with the address filled in, after the session is revoked', async () => {
    const app = await renderSignedInApp();
    app.services.accountServer.revokeSessions(EMAIL);
    await act(app.getSession().checkSession);

    await pressButton('Sign in');

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test("shows progress while a guest's notes upload", async () => {
    const app = await renderApp({ records: { entries: range(30).map(() => buildEntry()) } });
    app.services.remoteDatabase.transport = () => new Promise(() => {});

    await act(app.stores.sessionStore.getState().signInWithGoogle);

    expect(await screen.findByText('Uploading your notes')).toBeOnTheScreen();
    expect(screen.getByText('0 of 30')).toBeOnTheScreen();
  });
});

describe('a refused record', () => {
  async function arrangeRefusedIdea() {
    const { phone, tablet } = await arrangeTwoDevices();
    for (const index of range(1, FREE_LIMITS.activeIdeaCount)) {
      await addIdea(tablet, `Idea ${index}`);
    }
    await tablet.syncNow();
    await addIdea(phone, 'Renew passport');
    await act(phone.syncNow);
  }

  test('is marked in the Ideas list', async () => {
    await arrangeRefusedIdea();

    expect(await screen.findByText('Not synced: free limit')).toBeOnTheScreen();
  });

  test('gives the reason in Idea detail', async () => {
    await arrangeRefusedIdea();

    await pressButton('Renew passport');

    expect(await screen.findByText(/as many active ideas as the free plan/)).toBeOnTheScreen();
  });

  test('marks the entry of a refused attachment on its timeline', async () => {
    const entry = buildEntry();
    const attachment = buildAttachment({ entryId: entry.id });
    const app = await renderApp({ records: { entries: [entry] } });
    await app.getNotebook().transact((transaction) => {
      transaction.putRow('attachments', {
        record: attachment,
        isOnServer: false,
        refusalReason: 'denied',
      });
    });

    await openTab('Events');

    expect(await screen.findByText('Not synced: refused')).toBeOnTheScreen();
  });
});

describe('a note edited on two devices', () => {
  test('shows the later text and offers the other', async () => {
    const { getRow } = await arrangeNoteConflict();

    expect(await screen.findByText('Also edited on another device')).toBeOnTheScreen();
    expect(screen.getByText('Typed on the phone')).toBeOnTheScreen();
    expect(getRow()?.record.note).toBe('Typed on the tablet');
  });

  test('Restore swaps the two texts', async () => {
    const { getRow } = await arrangeNoteConflict();

    await pressButton('Restore');

    await waitFor(() => expect(getRow()?.record.note).toBe('Typed on the phone'));
    expect(getRow()?.conflictCopies).toMatchObject([{ text: 'Typed on the tablet' }]);
  });

  test('Dismiss removes the notice', async () => {
    await arrangeNoteConflict();

    await pressButton('Dismiss');

    await screen.findByText('Other version dismissed');
    expect(screen.queryByText('Also edited on another device')).not.toBeOnTheScreen();
  });

  test('Undo brings a dismissed text back', async () => {
    await arrangeNoteConflict();
    await pressButton('Dismiss');

    await pressButton('Undo');

    expect(await screen.findByText('Typed on the phone')).toBeOnTheScreen();
  });
});

test("Entry detail restores an entry's other text", async () => {
  const entry = buildEntry();
  const app = await renderApp({ records: { entries: [entry] }, initialUrl: `/entry/${entry.id}` });
  await app.getNotebook().loadHistory();
  await app.getNotebook().transact((transaction) => {
    const conflictCopies = [{ field: 'text', text: 'Visited the shop', createdAt: 0 }];
    transaction.putRow('entries', { record: entry, isOnServer: true, conflictCopies });
  });

  await pressButton('Restore');

  await waitFor(() =>
    expect(app.getNotebook().getRow('entries', entry.id)?.record.text).toBe('Visited the shop'),
  );
});

test('the detail pane offers to restore an idea that another device deletes', async () => {
  const { phone, tablet, ideaId } = await arrangeTwoDevices(1024);
  await pressButton('Fix bike');
  await tablet.getNotebook().transact((transaction) => deleteIdea(transaction, ideaId));
  await tablet.syncNow();

  await act(phone.syncNow);

  expect(await screen.findByText('This idea was deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

describe('an editor that is open during a pull', () => {
  async function saveNoteAfterPull(pulledChanges: Partial<RecordOf<'ideas'>>) {
    const { phone, tablet, ideaId } = await arrangeTwoDevices();
    await pressButton('Fix bike');
    await pressButton('Edit idea');
    await fillField('Note', 'Typed on the phone');
    await editRecord(tablet, 'ideas', ideaId, pulledChanges);
    await tablet.syncNow();
    await act(phone.syncNow);
    await pressButton('Save');
    await waitFor(() => expect(phone.getPathname()).toBe(`/idea/${ideaId}`));
    return phone.getNotebook().getRow('ideas', ideaId);
  }

  test('keeps the pulled change to another field', async () => {
    const row = await saveNoteAfterPull({ urgency: 'very_urgent' });

    expect(row?.record).toMatchObject({ note: 'Typed on the phone', urgency: 'very_urgent' });
  });

  test('keeps the pulled text of the same field as a conflict copy', async () => {
    const row = await saveNoteAfterPull({ note: 'Typed on the tablet' });

    expect(row?.conflictCopies).toMatchObject([{ text: 'Typed on the tablet' }]);
  });
});
