import { Notebook } from '@/db/notebook';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { countDeviceOnlyData, hasDeviceOnlyData, removeLocalData } from '@/sync/deviceOnlyData';
import { GUEST_MERGE_LIMITS } from '@domain/callables';
import { FREE_LIMITS } from '@domain/usage';

import { buildIdea } from '../builders';
import { PERMANENT_PREMIUM } from '../fakes/fakeEntitlements';
import {
  launchDevicesWithAttachment,
  launchDevicesWithIdea,
  launchGuest,
  launchSignedIn,
  syncInOrder,
  UID,
  type TestDevice,
} from './testDevice';

const DRAFT_KEY = 'draft/idea';
const UNREADABLE_JSON = '{"record":{"title":"Call the landl';

/** Returns to the guest's notebook and keeps the account's database. */
async function signOut(device: TestDevice) {
  const account = device.notebook;
  await device.stores.notebookStore
    .getState()
    .switchNotebook(await Notebook.open(null, device.services));
  await account.close();
}

async function mergeWithTwoDrafts() {
  const phone = await launchSignedIn();
  await phone.notebook.saveDraft<string>(DRAFT_KEY, 'account draft');
  await signOut(phone);
  await phone.notebook.saveDraft<string>(DRAFT_KEY, 'guest draft');
  await phone.signIn();
  return phone;
}

describe('the guest merge', () => {
  it('keeps both sets when the account already has data', async () => {
    const { phone } = await launchDevicesWithIdea();
    const guest = await launchGuest(phone);
    await guest.addIdeas(3);

    await guest.signIn();
    await syncInOrder(guest, phone);

    expect(guest.notebook.listRows('ideas')).toHaveLength(4);
    expect(phone.notebook.listRows('ideas')).toHaveLength(4);
  });

  it('clears the guest database', async () => {
    const guest = await launchGuest();
    await guest.addIdea();

    await guest.signIn();

    expect(guest.services.storage.getContents('guest').size).toBe(0);
  });

  it('uploads the files of the guest', async () => {
    const guest = await launchGuest();
    const id = await guest.addAttachment(await guest.addEntry());

    await guest.signIn();
    await guest.sync();

    expect(guest.getAttachmentRow(id).uploadState).toBe('uploaded');
  });

  it('takes the drafts but not the entitlement', async () => {
    const guest = await launchGuest();
    await guest.notebook.saveDraft<string>(DRAFT_KEY, 'eggs');
    await guest.write((transaction) => transaction.setValue(ENTITLEMENT_KEY, PERMANENT_PREMIUM));

    await guest.signIn();

    expect(guest.notebook.listValueKeys()).toEqual([DRAFT_KEY]);
  });

  it('offers the draft of the guest first, because its editor may still be open', async () => {
    const phone = await mergeWithTwoDrafts();

    expect(phone.notebook.getValue(DRAFT_KEY)).toBe('guest draft');
  });

  it('offers the draft of the account at the launch after the other one is removed', async () => {
    const phone = await mergeWithTwoDrafts();
    await phone.notebook.saveDraft(DRAFT_KEY, null);

    await phone.launch();
    await phone.sync();

    expect(phone.notebook.getValue(DRAFT_KEY)).toBe('account draft');
  });

  it.each(['ideas/damaged', 'entries/damaged', `values/${DRAFT_KEY}`])(
    'keeps and reports the unreadable value of %s',
    async (key) => {
      const guest = await launchGuest();
      guest.services.storage.getContents('guest').set(key, UNREADABLE_JSON);
      await guest.launch();

      await guest.signIn();
      await guest.launch();

      expect(guest.dumpStorage()).toContain(UNREADABLE_JSON);
      expect(guest.notebook.unreadableKeys.size).toBe(1);
    },
  );

  it('keeps what is typed during the merge', async () => {
    const guest = await launchGuest();
    const id = await guest.addIdea();
    const writes: Promise<unknown>[] = [];
    guest.services.storage.onWrite = (databaseName) => {
      if (databaseName === 'device') {
        writes.push(guest.editIdea(id, { note: 'typed late' }), guest.addIdea());
      }
    };

    await guest.signIn();
    await Promise.all(writes);

    expect(guest.getIdea(id).note).toBe('typed late');
    expect(guest.notebook.listRows('ideas')).toHaveLength(2);
  });

  it('keeps an edit made in the account before an interrupted merge resumes', async () => {
    const guest = await launchGuest();
    const id = await guest.addIdea();
    guest.services.storage.onWrite = (databaseName) => {
      if (databaseName === 'guest') {
        throw new Error('Simulated failure to clear the guest database');
      }
    };
    await expect(guest.signIn()).rejects.toThrow('Simulated failure');
    guest.services.storage.stopFailing();
    await guest.launch();

    await guest.editIdea(id, { note: 'typed after the restart' });
    await guest.sync();

    expect(guest.server.getDocument('ideas', id)!.note).toBe('typed after the restart');
  });

  it('never merges a row that another account owns', async () => {
    const guest = await launchGuest();
    const record = buildIdea({ ownerId: 'user-2' });
    await guest.write((transaction) => transaction.putRow('ideas', { record, isOnServer: false }));

    await guest.signIn();

    expect(guest.notebook.listRows('ideas')).toEqual([]);
  });

  it('keeps both texts when a phone backup restores a record that the account has', async () => {
    const { phone, id } = await launchDevicesWithIdea();
    const guest = await launchGuest(phone);
    const record = { ...phone.getIdea(id), ownerId: null };
    await guest.write((transaction) => transaction.putRow('ideas', { record, isOnServer: false }));
    await guest.editIdea(id, { note: 'edited after the restore' });

    await guest.signIn();
    await guest.sync();

    expect(guest.getIdea(id).note).toBe('edited after the restore');
    expect(guest.listConflictTexts(id)).toEqual(['original']);
  });

  it('stops repeated merges at the ceiling and flags the excess', async () => {
    const phone = await launchGuest();
    for (let mergeCount = 0; mergeCount < 3; mergeCount += 1) {
      await signOut(phone);
      await phone.addIdeas(FREE_LIMITS.activeIdeaCount);
      await phone.signIn();
      await phone.sync();
    }

    const flaggedRows = phone.notebook.listRows('ideas').filter((row) => row.refusalReason);
    expect(phone.server.getAccount(UID).usage.activeIdeaCount).toBe(
      GUEST_MERGE_LIMITS.activeIdeaCount,
    );
    expect(flaggedRows).toHaveLength(FREE_LIMITS.activeIdeaCount);
  });
});

describe('sign-out', () => {
  it('hides unsynced ideas from a second account and returns them to the first', async () => {
    const phone = await launchSignedIn();
    await phone.addIdeas(2);
    await signOut(phone);

    await phone.signIn('user-2');
    await phone.sync();
    expect(phone.notebook.listRows('ideas')).toEqual([]);

    await signOut(phone);
    await phone.signIn(UID);
    await phone.sync();
    expect(phone.server.getAccount(UID).usage.activeIdeaCount).toBe(2);
  });

  it('finds nothing that exists only on a fully synced device', async () => {
    const { phone } = await launchDevicesWithAttachment();

    expect(hasDeviceOnlyData(await countDeviceOnlyData(phone.notebook))).toBe(false);
  });

  it('counts unpushed changes, unuploaded files, drafts and conflict copies', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await tablet.editIdea(id, { note: 'from tablet' });
    await phone.editIdea(id, { note: 'from phone' });
    await syncInOrder(tablet, phone);
    await phone.addAttachment(await phone.addEntry());
    await phone.notebook.saveDraft<string>(DRAFT_KEY, 'eggs');

    const counts = await countDeviceOnlyData(phone.notebook);

    expect(counts).toEqual({ changeCount: 2, fileCount: 1, draftCount: 1, conflictCopyCount: 1 });
  });

  it('removes the database and the files of attachments and drafts', async () => {
    const { phone } = await launchDevicesWithAttachment();
    await phone.notebook.saveDraft<object>('draft/entry', { files: [await phone.storeFile()] });

    await removeLocalData(phone.notebook, phone.services.files);

    expect(phone.dumpStorage()).toBe('');
    expect(phone.services.files.listDocumentPaths()).toEqual([]);
  });
});
