import { deleteIdea } from '@/db/ideaRepository';
import {
  subscribeSyncTriggers,
  SYNC_INTERVAL_MS,
  WRITE_SYNC_DELAY_MS,
} from '@/store/sync/syncTriggers';
import type { SyncProgress } from '@/sync/syncRun';
import { selectLastSyncedAt } from '@/sync/syncState';

import {
  launchDevicesWithIdea,
  launchGuest,
  launchSignedIn,
  START_TIME,
  UID,
  type TestDevice,
} from './testDevice';

function recordProgress(device: TestDevice) {
  const reports = new Set<SyncProgress | null>();
  device.stores.syncStore.subscribe(({ progress }) => reports.add(progress));
  return reports;
}

describe('status', () => {
  it('makes no request for a guest', async () => {
    const guest = await launchGuest();
    await guest.addIdea();

    expect(await guest.sync()).toBe('stopped');
    expect(guest.services.remoteDatabase.readCount).toBe(0);
  });

  it('makes no request while offline', async () => {
    const phone = await launchSignedIn();
    phone.services.network.setOnline(false);

    expect(await phone.sync()).toBe('offline');
    expect(phone.services.remoteDatabase.readCount).toBe(0);
  });

  it('keeps everything pending and unflagged while the server is unreachable', async () => {
    const phone = await launchSignedIn();
    const id = await phone.addIdea();
    phone.services.remoteDatabase.isReachable = false;

    expect(await phone.sync()).toBe('unreachable');
    expect(phone.getIdeaRow(id)).toEqual({ record: phone.getIdea(id), isOnServer: false });
  });

  it('reports a storage failure', async () => {
    const phone = await launchSignedIn();
    phone.services.storage.failWrites();

    expect(await phone.sync()).toBe('failed');
    expect(phone.services.logger.errors).toHaveLength(1);
  });

  it('syncs although the entitlement cannot be refreshed', async () => {
    const phone = await launchSignedIn();
    jest
      .spyOn(phone.services.entitlements, 'fetchEntitlement')
      .mockRejectedValue(new Error('Timeout'));

    expect(await phone.sync()).toBe('idle');
  });

  it('remembers the time of the last sync across a restart', async () => {
    const phone = await launchSignedIn();
    await phone.sync();

    await phone.launch();

    expect(selectLastSyncedAt(phone.notebook)).toBe(START_TIME);
  });

  it('reports the progress of a first upload', async () => {
    const guest = await launchGuest();
    await guest.addIdeas(2);
    await guest.addEntry();
    await guest.signIn();
    const reports = recordProgress(guest);

    await guest.sync();

    expect(reports).toContainEqual({ direction: 'upload', completedCount: 2, totalCount: 3 });
  });

  it('reports the progress of a first download', async () => {
    const tablet = await launchSignedIn((await launchDevicesWithIdea()).phone);
    const reports = recordProgress(tablet);

    await tablet.sync();

    expect(reports).toContainEqual({ direction: 'download', completedCount: 1, totalCount: null });
  });
});

describe('the refusal signal', () => {
  function recordRefusals(device: TestDevice) {
    const listener = jest.fn();
    device.syncState.subscribeToRefusals(listener);
    return listener;
  }

  it('fires when the account is deleted and the device has nothing to push', async () => {
    const { phone, server } = await launchDevicesWithIdea();
    const listener = recordRefusals(phone);
    server.deletedUids.add(UID);

    await phone.sync();

    expect(listener).toHaveBeenCalled();
  });

  it('fires when the session no longer belongs to the owner', async () => {
    const phone = await launchSignedIn();
    const listener = recordRefusals(phone);
    phone.uid = 'user-2';

    await phone.sync();

    expect(listener).toHaveBeenCalled();
  });

  it('does not fire for a free limit', async () => {
    const phone = await launchSignedIn();
    const listener = recordRefusals(phone);
    await phone.addIdeas(6);

    await phone.sync();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('runs', () => {
  it('queues one more run for any number of triggers during a run', async () => {
    const phone = await launchSignedIn();
    const { remoteDatabase } = phone.services;
    const fetchSequence = jest.spyOn(remoteDatabase, 'fetchSequence');
    const queuedRuns: Promise<void>[] = [];
    remoteDatabase.transport = (commit) => {
      queuedRuns.push(phone.syncState.syncNow(), phone.syncState.syncNow());
      commit();
    };
    await phone.addIdea();

    phone.syncState.start();
    await phone.syncState.syncNow();
    await Promise.all(queuedRuns);

    expect(fetchSequence).toHaveBeenCalledTimes(2);
  });

  it('sends no further request after stop', async () => {
    const phone = await launchSignedIn();
    await phone.addIdeas(3);

    await phone.sync((commit) => {
      void phone.syncState.stop();
      commit();
    });

    expect(phone.server.getAccount(UID).sequence).toBe(1);
  });
});

describe('triggers', () => {
  let unsubscribe: () => void;

  /** Returns a syncing phone, and the id of an idea that it has not pulled yet. */
  async function startTriggers() {
    const { phone, tablet, server, id } = await launchDevicesWithIdea();
    phone.syncState.start();
    await phone.syncState.syncNow();
    const newId = await tablet.addIdea();
    await tablet.sync();
    jest.useFakeTimers();
    unsubscribe = subscribeSyncTriggers(phone.services, phone.stores);
    const hasPulled = () => phone.notebook.getRow('ideas', newId) !== undefined;
    return { phone, server, id, hasPulled };
  }

  afterEach(() => {
    unsubscribe();
    jest.useRealTimers();
  });

  it('syncs every 60 seconds', async () => {
    const { hasPulled } = await startTriggers();

    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

    expect(hasPulled()).toBe(true);
  });

  it('does not sync in the background', async () => {
    const { phone, hasPulled } = await startTriggers();
    phone.services.appState.setInForeground(false);

    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

    expect(hasPulled()).toBe(false);
  });

  it('syncs on return to the foreground', async () => {
    const { phone, hasPulled } = await startTriggers();

    phone.services.appState.leaveAndReturn();
    await jest.advanceTimersByTimeAsync(0);

    expect(hasPulled()).toBe(true);
  });

  it('syncs on reconnection', async () => {
    const { phone, hasPulled } = await startTriggers();
    phone.services.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(0);

    phone.services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(hasPulled()).toBe(true);
  });

  it('syncs on a push message', async () => {
    const { phone, hasPulled } = await startTriggers();

    phone.services.pushGateway.sendMessage();
    await jest.advanceTimersByTimeAsync(0);

    expect(hasPulled()).toBe(true);
  });

  it('syncs shortly after a local write', async () => {
    const { phone, server, id } = await startTriggers();

    await phone.editIdea(id, { note: 'new note' });
    await jest.advanceTimersByTimeAsync(WRITE_SYNC_DELAY_MS);

    expect(server.getDocument('ideas', id)!.note).toBe('new note');
  });

  it('pushes a waiting change when the app moves to the background', async () => {
    const { phone, server, id } = await startTriggers();
    await phone.editIdea(id, { note: 'new note' });

    phone.services.appState.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getDocument('ideas', id)!.note).toBe('new note');
  });

  it('does not sync for a draft', async () => {
    const { phone, hasPulled } = await startTriggers();

    await phone.notebook.saveDraft<string>('draft/idea', 'eggs');
    await jest.advanceTimersByTimeAsync(WRITE_SYNC_DELAY_MS);

    expect(hasPulled()).toBe(false);
  });

  it('holds back a deletion until its Undo toast is hidden', async () => {
    const { phone, server, id } = await startTriggers();
    const { showToast, hideToast } = phone.stores.toastStore.getState();
    await phone.write((transaction) => deleteIdea(transaction, id));
    showToast({ message: 'Deleted', undo: { recordIds: [id], run() {} } });
    await jest.advanceTimersByTimeAsync(WRITE_SYNC_DELAY_MS);
    expect(server.getDocument('ideas', id)!.deleted).toBe(false);

    hideToast();
    await jest.advanceTimersByTimeAsync(WRITE_SYNC_DELAY_MS);

    expect(server.getDocument('ideas', id)!.deleted).toBe(true);
  });
});
