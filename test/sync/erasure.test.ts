import { deleteEntry } from '@/db/entryRepository';
import { deleteIdea, deleteIdeaWithEntries, restoreIdea } from '@/db/ideaRepository';
import { keepPulledText } from '@/sync/conflictCopies';
import { TRASH_RETENTION_MS } from '@domain/limits';
import { DAY_MS } from '@domain/units';

import {
  launchDevicesWithAttachment,
  launchDevicesWithIdea,
  launchGuest,
  loseReply,
  syncInOrder,
  type TestDevice,
} from './testDevice';

async function deleteIdeaForGood(device: TestDevice, id: string) {
  await device.write((transaction) => deleteIdeaWithEntries(transaction, id));
  await device.syncState.eraseRecords([{ collection: 'ideas', id }]);
}

async function deleteEntryForGood(device: TestDevice, id: string) {
  await device.write((transaction) => deleteEntry(transaction, id));
  await device.syncState.eraseRecords([{ collection: 'entries', id }]);
}

async function launchWithClockAhead(device: TestDevice, skewMs: number) {
  device.services.clock.advance(skewMs);
  await device.launch();
  await device.syncState.eraseExpiredGuestRecords();
}

async function launchAfter(device: TestDevice, durationMs: number) {
  const now = device.services.clock.now() + durationMs;
  device.server.clock = { now: () => now };
  await launchWithClockAhead(device, durationMs);
}

describe('erasure for a guest', () => {
  it('removes the text and files of an idea and its children', async () => {
    const phone = await launchGuest();
    const id = await phone.addIdea({ title: 'secret title' });
    await phone.editIdea(id, { title: 'secret edit' });
    await phone.addAttachment(await phone.addEntry({ ideaId: id, text: 'secret entry' }));

    await deleteIdeaForGood(phone, id);

    expect(phone.dumpStorage()).not.toMatch(/secret|Quote/);
    expect(phone.services.files.listDocumentPaths()).toEqual([]);
  });

  it('keeps an entry that was deleted separately from its idea', async () => {
    const phone = await launchGuest();
    const id = await phone.addIdea();
    const entryId = await phone.addEntry({ ideaId: id });
    await phone.write((transaction) => deleteEntry(transaction, entryId));
    phone.services.clock.advance(DAY_MS);

    await deleteIdeaForGood(phone, id);

    expect(phone.notebook.getRow('entries', entryId)!.record.erased).toBe(false);
  });

  it('ignores a live record', async () => {
    const phone = await launchGuest();
    const id = await phone.addIdea();

    await phone.syncState.eraseRecords([{ collection: 'ideas', id }]);

    expect(phone.getIdea(id).erased).toBe(false);
  });

  it.each([
    { ageMs: TRASH_RETENTION_MS - 1, erased: false },
    { ageMs: TRASH_RETENTION_MS, erased: true },
  ])(
    'leaves erased $erased at a launch $ageMs ms after the deletion',
    async ({ ageMs, erased }) => {
      const phone = await launchGuest();
      const id = await phone.addIdea();
      await phone.write((transaction) => deleteIdea(transaction, id));

      await launchAfter(phone, ageMs);

      expect(phone.getIdea(id).erased).toBe(erased);
    },
  );
});

describe('erasure in an account', () => {
  it('leaves no text in conflict copies, sync state or on the server', async () => {
    const { phone, tablet, server, id } = await launchDevicesWithIdea({ title: 'secret title' });
    await phone.editIdea(id, { note: 'secret from phone' });
    await tablet.editIdea(id, { note: 'secret from tablet' });
    await syncInOrder(tablet, phone);
    await phone.editIdea(id, { note: 'secret sent' });
    await phone.sync(loseReply);

    await deleteIdeaForGood(phone, id);
    await syncInOrder(phone, tablet);

    const serverJson = JSON.stringify(server.getDocument('ideas', id));
    expect(phone.dumpStorage() + tablet.dumpStorage() + serverJson).not.toContain('secret');
  });

  it('takes the record out of Recently deleted before the server confirms', async () => {
    const { phone, id } = await launchDevicesWithIdea();

    await deleteIdeaForGood(phone, id);

    expect(phone.notebook.indexes.ideas.get('deleted')).toEqual([]);
  });

  it('keeps the file until the server confirms', async () => {
    const { phone, entryId } = await launchDevicesWithAttachment();
    await deleteEntryForGood(phone, entryId);
    phone.services.remoteDatabase.isReachable = false;

    await phone.sync();

    expect(phone.services.files.listDocumentPaths()).toHaveLength(1);
  });

  it('removes the uploaded file when a device without a copy erases it', async () => {
    const { tablet, entryId } = await launchDevicesWithAttachment();

    await deleteEntryForGood(tablet, entryId);
    await tablet.sync();

    expect(tablet.mediaFiles.listDocumentPaths()).toEqual([]);
  });

  it('removes the file from the other devices', async () => {
    const { phone, tablet, entryId } = await launchDevicesWithAttachment();

    await deleteEntryForGood(tablet, entryId);
    await syncInOrder(tablet, phone);

    expect(phone.services.files.listDocumentPaths()).toEqual([]);
  });

  it('retries a failed removal from the media store', async () => {
    const { phone, entryId } = await launchDevicesWithAttachment();
    jest.spyOn(phone.services.mediaStore, 'remove').mockRejectedValueOnce(new Error('Unreachable'));
    await deleteEntryForGood(phone, entryId);
    await phone.sync();

    await phone.sync();

    expect(phone.mediaFiles.listDocumentPaths()).toEqual([]);
  });

  it('erases an expired entry and its file in one sync', async () => {
    const { phone, server, entryId } = await launchDevicesWithAttachment();
    await phone.write((transaction) => deleteEntry(transaction, entryId));
    await phone.sync();

    await launchAfter(phone, TRASH_RETENTION_MS);
    await phone.sync();

    expect(server.getDocument('entries', entryId)!.erased).toBe(true);
    expect(phone.services.files.listDocumentPaths()).toEqual([]);
  });

  it('erases nothing early for a device whose clock is a year ahead', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await syncInOrder(phone, tablet);

    await launchWithClockAhead(tablet, 365 * DAY_MS);
    await syncInOrder(tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ erased: false, note: 'original' });
  });

  it('removes a deleted idea from a device that was offline for 60 days', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await phone.sync();
    await launchAfter(phone, 31 * DAY_MS);
    await phone.sync();

    await launchAfter(tablet, 60 * DAY_MS);
    await syncInOrder(tablet, phone);

    expect([phone.getIdea(id).erased, tablet.getIdea(id).erased]).toEqual([true, true]);
  });

  it('keeps a restored idea whole when a device that was offline for 40 days erases it', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await syncInOrder(phone, tablet);
    await phone.write((transaction) => restoreIdea(transaction, id));
    await phone.sync();

    await launchAfter(tablet, 40 * DAY_MS);
    await tablet.syncState.eraseRecords([{ collection: 'ideas', id }]);
    await syncInOrder(tablet, phone);

    expect(tablet.getIdea(id)).toMatchObject({
      deleted: false,
      title: 'Fix bike',
      note: 'original',
    });
    expect(phone.getIdea(id)).toEqual(tablet.getIdea(id));
  });

  it('returns a record to Recently deleted if its text changed unseen', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await tablet.editIdea(id, { note: 'unseen' });
    await tablet.sync();

    await deleteIdeaForGood(phone, id);
    await phone.sync();

    expect(phone.getIdea(id)).toMatchObject({ deleted: true, erased: false, note: 'unseen' });
  });
});

describe('a change to a record that another device has erased', () => {
  it('returns an edited record, whole, to Recently deleted', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await deleteIdeaForGood(phone, id);
    await tablet.editIdea(id, { note: 'unpushed' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({
      deleted: true,
      erased: false,
      title: 'Fix bike',
      note: 'unpushed',
    });
  });

  it('keeps a restored record live', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await syncInOrder(phone, tablet);
    await tablet.write((transaction) => restoreIdea(transaction, id));
    await phone.syncState.eraseRecords([{ collection: 'ideas', id }]);

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ deleted: false, note: 'original' });
  });

  it('does not return a record that was only deleted', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await deleteIdeaForGood(phone, id);
    await tablet.write((transaction) => deleteIdea(transaction, id));

    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id).erased).toBe(true);
  });

  it('returns an entry that was given an attachment', async () => {
    const { phone, tablet, entryId } = await launchDevicesWithAttachment();
    await deleteEntryForGood(phone, entryId);
    const id = await tablet.addAttachment(entryId);

    await syncInOrder(phone, tablet, phone);

    const { record: entry } = phone.notebook.getRow('entries', entryId)!;
    expect(entry).toMatchObject({ deleted: true, erased: false });
    expect(phone.getAttachmentRow(id).record).toMatchObject({
      deletedAt: entry.deletedAt,
      erased: false,
    });
  });

  it('returns a record that is saved from an editor that was open during the erasure', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    const initialValues = tablet.getIdea(id);
    await deleteIdeaForGood(phone, id);
    await syncInOrder(phone, tablet);

    await tablet.write((transaction) => {
      keepPulledText(transaction, 'ideas', id, initialValues, { note: 'typed' });
      transaction.updateRecord('ideas', id, { note: 'typed' });
    });
    await syncInOrder(tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ deleted: true, title: 'Fix bike', note: 'typed' });
  });

  it('restarts the retention period when an edit reaches an expired record', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await phone.sync();
    await tablet.editIdea(id, { note: 'unpushed' });
    await launchAfter(tablet, 40 * DAY_MS);
    await tablet.sync();

    await launchAfter(tablet, DAY_MS);
    await tablet.sync();

    expect(tablet.getIdea(id)).toMatchObject({ deleted: true, note: 'unpushed' });
  });
});
