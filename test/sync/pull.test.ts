import { ensureCategory } from '@/db/categoryRepository';
import { deleteEntry, restoreEntries } from '@/db/entryRepository';
import { setIdeaReminder } from '@/db/ideaRepository';
import { selectCategory } from '@/db/selectors';
import { PULL_PAGE_SIZE } from '@/sync/pull';

import { buildIdea } from '../builders';
import {
  launchDevicesWithAttachment,
  launchDevicesWithIdea,
  launchSignedIn,
  launchTwoDevices,
  syncInOrder,
  UID,
} from './testDevice';

describe('pull', () => {
  it('pages through more records than one page holds', async () => {
    const phone = await launchSignedIn();
    for (let index = 0; index <= 2 * PULL_PAGE_SIZE; index += 1) {
      phone.server.storeDocument('ideas', buildIdea({ ownerId: UID }));
    }

    await phone.sync();

    expect(phone.notebook.listRows('ideas')).toHaveLength(2 * PULL_PAGE_SIZE + 1);
  });

  it('reads only the usage document when nothing has changed', async () => {
    const { tablet } = await launchDevicesWithIdea();
    tablet.services.remoteDatabase.readCount = 0;

    await tablet.sync();

    expect(tablet.services.remoteDatabase.readCount).toBe(1);
  });

  it('does not download the records that this device has just pushed', async () => {
    const phone = await launchSignedIn();
    const fetchChanges = jest.spyOn(phone.services.remoteDatabase, 'fetchChanges');
    await phone.addIdeas(3);

    await phone.sync();

    expect(fetchChanges).not.toHaveBeenCalled();
  });

  it('keeps the device-only fields of a row', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    const reminder = { calendarEventId: '42', startsAt: 1, alertOffsetMinutes: null };
    await phone.write((transaction) => setIdeaReminder(transaction, id, reminder));
    await tablet.editIdea(id, { note: 'new note' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdeaRow(id)).toMatchObject({ record: { note: 'new note' }, reminder });
    expect(tablet.getIdeaRow(id).reminder).toBeUndefined();
  });

  it('merges into a row whose own edit is held back', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { urgency: 'urgent' });
    phone.stores.toastStore
      .getState()
      .showToast({ message: 'Changed', undo: { recordIds: [id], run() {} } });
    await tablet.editIdea(id, { note: 'new note' });

    await syncInOrder(tablet, phone);

    expect(phone.getIdeaRow(id)).toMatchObject({
      record: { note: 'new note', urgency: 'urgent' },
      baseValues: { urgency: 'when_time' },
    });
  });

  it('merges categories with equal names from two devices', async () => {
    const { phone, tablet } = await launchTwoDevices();
    const home = await phone.write((transaction) => ensureCategory(transaction, 'Home'));
    const otherHome = await tablet.write((transaction) => ensureCategory(transaction, 'home '));

    await syncInOrder(phone, tablet, phone);

    expect(phone.notebook.indexes.categories.get('live')).toHaveLength(1);
    expect(selectCategory(phone.notebook, home.id)).toEqual(
      selectCategory(tablet.notebook, otherHome.id),
    );
  });
});

describe('a malformed server record', () => {
  async function skipMalformedRecord() {
    const phone = await launchSignedIn();
    const validIdea = buildIdea({ ownerId: UID });
    phone.server.storeDocument('ideas', buildIdea({ ownerId: UID, title: '' }));
    phone.server.storeDocument('ideas', validIdea);
    await phone.sync();
    return {
      phone,
      validIdea,
      fetchChanges: jest.spyOn(phone.services.remoteDatabase, 'fetchChanges'),
    };
  }

  it('is reported and skipped, and the records after it arrive', async () => {
    const { phone, validIdea } = await skipMalformedRecord();

    expect(phone.notebook.listRows('ideas').map((row) => row.record)).toEqual([validIdea]);
    expect(phone.services.logger.errors).toHaveLength(1);
  });

  it('is not downloaded again by the same app version', async () => {
    const { phone, fetchChanges } = await skipMalformedRecord();

    await phone.sync();

    expect(fetchChanges).not.toHaveBeenCalled();
  });

  it('makes the next app version pull from zero', async () => {
    const { phone, fetchChanges } = await skipMalformedRecord();
    phone.services.appVersion = 'next';

    await phone.sync();

    expect(fetchChanges).toHaveBeenCalledWith(expect.objectContaining({ afterSequence: 0 }));
  });
});

describe('an attachment added while another device deletes its entry', () => {
  async function addToDeletedEntry() {
    const { phone, tablet, server, entryId } = await launchDevicesWithAttachment();
    await phone.write((transaction) => deleteEntry(transaction, entryId));
    const id = await tablet.addAttachment(entryId);
    await syncInOrder(phone, tablet, phone);
    return { phone, server, entryId, id };
  }

  it('counts against no limit', async () => {
    const { phone, server } = await addToDeletedEntry();

    expect(phone.notebook.getUsage().attachmentCount).toBe(0);
    expect(server.getAccount(UID).usage.attachmentCount).toBe(0);
  });

  it('is restored with the entry', async () => {
    const { phone, entryId, id } = await addToDeletedEntry();

    await phone.write((transaction) => restoreEntries(transaction, [entryId]));

    expect(phone.getAttachmentRow(id).record.deleted).toBe(false);
  });

  it('is not confused with a restoration that happens during a pull', async () => {
    const { phone, tablet, entryId, id } = await launchDevicesWithAttachment();
    await phone.write((transaction) => deleteEntry(transaction, entryId));
    await phone.sync();
    await phone.write((transaction) => restoreEntries(transaction, [entryId]));
    const { remoteDatabase } = tablet.services;
    const fetchChanges = remoteDatabase.fetchChanges.bind(remoteDatabase);
    jest.spyOn(remoteDatabase, 'fetchChanges').mockImplementation(async (query) => {
      if (query.collection === 'attachments') {
        await phone.sync();
      }
      return fetchChanges(query);
    });

    await syncInOrder(tablet, tablet);

    expect(tablet.getAttachmentRow(id).record.deleted).toBe(false);
  });
});
