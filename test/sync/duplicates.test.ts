import { ensureCategory, updateCategory } from '@/db/categoryRepository';
import { deleteEntry } from '@/db/entryRepository';
import { deleteIdea, setIdeaReminder } from '@/db/ideaRepository';
import { selectCategory } from '@/db/selectors';
import { applyDraftValues, createEntryDraft, saveEntryDraft } from '@/store/entries/entryDrafts';
import { saveIdeaForm, startIdeaEdit } from '@/store/ideas/ideaDrafts';
import { MINUTE_MS } from '@domain/units';

import { buildKeepNote, buildTakeout } from '../transfer/importFiles';
import { TransferDevice } from '../transfer/transferDevice';
import { FILE_BYTES, loseReply, syncInOrder, UID } from './testDevice';

async function launchDevice(otherDevice: TransferDevice) {
  const device = new TransferDevice(otherDevice.server, otherDevice.mediaFiles);
  await device.launch();
  return device;
}

/** Returns a synced Premium device whose idea has a category, an entry and a file. */
async function launchOldPhone() {
  const oldPhone = await TransferDevice.create();
  await oldPhone.signIn();
  await oldPhone.subscribe();
  const { id: categoryId } = await oldPhone.write((transaction) =>
    ensureCategory(transaction, 'Home'),
  );
  const ideaId = await oldPhone.addIdea({ note: 'original', categoryId });
  const entryId = await oldPhone.addEntry({ ideaId });
  const attachmentId = await oldPhone.addAttachment(entryId);
  await oldPhone.sync();
  return { oldPhone, categoryId, ideaId, entryId, attachmentId };
}

/** A guest imports the backup of `oldPhone`. The guest's later edits are the latest. */
async function importAsGuest(oldPhone: TransferDevice, choice?: 'keepAsThoughts') {
  const guest = await launchDevice(oldPhone);
  await guest.importFile(await oldPhone.exportFile('backup'), choice);
  oldPhone.services.clock.advance(MINUTE_MS);
  guest.services.clock.advance(2 * MINUTE_MS);
  return guest;
}

async function arrangeRestore() {
  const account = await launchOldPhone();
  const guest = await importAsGuest(account.oldPhone);
  return {
    ...account,
    guest,
    guestCategoryId: guest.listLiveRecords('categories')[0]!.id,
    guestIdeaId: guest.listLiveRecords('ideas')[0]!.id,
    guestEntryId: guest.listLiveRecords('entries')[0]!.id,
  };
}

async function signInAndSync(guest: TransferDevice, oldPhone: TransferDevice) {
  await guest.signIn();
  await syncInOrder(oldPhone, guest, oldPhone);
}

function countLiveRecords(device: TransferDevice) {
  return {
    categories: device.listLiveRecords('categories').length,
    ideas: device.listLiveRecords('ideas').length,
    entries: device.listLiveRecords('entries').length,
    attachments: device.listLiveRecords('attachments').length,
  };
}

function getCategoryName(device: TransferDevice, ideaId: string) {
  return selectCategory(device.notebook, device.getIdea(ideaId).categoryId)?.name;
}

const ONE_OF_EACH = { categories: 1, ideas: 1, entries: 1, attachments: 1 };

describe('a guest who imports a backup and then signs in to its account', () => {
  it('has one copy of each record on every device', async () => {
    const { guest, oldPhone } = await arrangeRestore();

    await signInAndSync(guest, oldPhone);

    expect([guest, oldPhone].map(countLiveRecords)).toEqual([ONE_OF_EACH, ONE_OF_EACH]);
    expect(guest.notebook.getPendingRowCount()).toBe(0);
  });

  it('uploads no duplicate', async () => {
    const { guest, oldPhone, guestIdeaId } = await arrangeRestore();

    await signInAndSync(guest, oldPhone);

    expect(guest.server.getDocument('ideas', guestIdeaId)).toBeNull();
  });

  it("has the backup's file on the account's attachment", async () => {
    const { guest, oldPhone, attachmentId } = await arrangeRestore();

    await signInAndSync(guest, oldPhone);

    const { localUri } = guest.getAttachmentRow(attachmentId);
    expect(await guest.services.files.readBytes(localUri!)).toEqual(FILE_BYTES);
  });

  it('combines edits of different fields without a conflict', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    await oldPhone.editIdea(ideaId, { note: 'from the account' });
    await guest.editIdea(guestIdeaId, { title: 'From the guest', urgency: 'urgent' });

    await signInAndSync(guest, oldPhone);

    expect(oldPhone.getIdea(ideaId)).toMatchObject({
      title: 'From the guest',
      note: 'from the account',
      urgency: 'urgent',
    });
    expect(guest.listConflictTexts(ideaId)).toEqual([]);
  });

  it('keeps both texts when both edited the note', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    await oldPhone.editIdea(ideaId, { note: 'from the account' });
    await guest.editIdea(guestIdeaId, { note: 'from the guest' });

    await signInAndSync(guest, oldPhone);

    expect(guest.getIdea(ideaId).note).toBe('from the guest');
    expect(guest.listConflictTexts(ideaId)).toEqual(['from the account']);
  });

  it('keeps an edit made between the sign-in and the first sync', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    await guest.editIdea(guestIdeaId, { note: 'as a guest' });
    await guest.signIn();
    await guest.editIdea(guestIdeaId, { note: 'signed in' });

    await syncInOrder(guest, oldPhone);

    expect(oldPhone.getIdea(ideaId).note).toBe('signed in');
    expect(guest.listConflictTexts(ideaId)).toEqual([]);
  });

  it('keeps text of the backup that never reached the account', async () => {
    const { oldPhone, ideaId } = await launchOldPhone();
    await oldPhone.editIdea(ideaId, { note: 'never pushed' });
    const guest = await importAsGuest(oldPhone);

    await guest.signIn();
    await guest.sync();

    expect(guest.getIdea(ideaId).note).toBe('never pushed');
  });

  it("links an added entry to the account's idea", async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    const id = await guest.addEntry({ ideaId: guestIdeaId, text: 'Added' });

    await signInAndSync(guest, oldPhone);

    expect(oldPhone.notebook.getRow('entries', id)?.record.ideaId).toBe(ideaId);
  });

  it("attaches an added file to the account's entry", async () => {
    const { guest, oldPhone, entryId, guestEntryId } = await arrangeRestore();
    const id = await guest.addAttachment(guestEntryId);

    await signInAndSync(guest, oldPhone);

    expect(oldPhone.getAttachmentRow(id).record).toMatchObject({ entryId, deleted: false });
  });

  it('links an entry that an open editor saves after the merge', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    await signInAndSync(guest, oldPhone);
    const id = await guest.addEntry({ ideaId: guestIdeaId });

    await guest.sync();

    expect(guest.server.getDocument('entries', id)!.ideaId).toBe(ideaId);
  });

  it("resumes a draft on the account's idea", async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    const { draftKey, initialValues, values } = startIdeaEdit(guest.notebook, guestIdeaId)!;
    const draft = { initialValues, values: { ...values, note: 'unsaved' }, updatedAt: 0 };
    await guest.notebook.saveDraft(draftKey, draft);

    await signInAndSync(guest, oldPhone);

    const session = startIdeaEdit(guest.notebook, ideaId)!;
    await guest.write((transaction) => saveIdeaForm(transaction, session, session.values));
    expect(guest.getIdea(ideaId).note).toBe('unsaved');
    expect(guest.notebook.listValueKeys('draft/')).toEqual([]);
  });

  it("saves an idea editor that was open during the merge to the account's idea", async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    const session = startIdeaEdit(guest.notebook, guestIdeaId)!;
    await signInAndSync(guest, oldPhone);

    await guest.write((transaction) =>
      saveIdeaForm(transaction, session, { ...session.values, note: 'typed' }),
    );

    expect(guest.listLiveRecords('ideas')).toMatchObject([{ id: ideaId, note: 'typed' }]);
  });

  it("saves an entry editor that was open during the merge to the account's entry", async () => {
    const { guest, oldPhone, entryId, guestEntryId } = await arrangeRestore();
    const emptyDraft = createEntryDraft({ kind: 'event', entryId: guestEntryId }, 0);
    const draft = applyDraftValues(guest.notebook, emptyDraft, { text: 'typed' });
    await signInAndSync(guest, oldPhone);

    await guest.write((transaction) => saveEntryDraft(transaction, draft));

    expect(guest.listLiveRecords('entries')).toMatchObject([{ id: entryId, text: 'typed' }]);
  });

  it('keeps the text of a record from a phone backup, although the pull comes first', async () => {
    const { guest, oldPhone } = await arrangeRestore();
    const id = await oldPhone.addIdea({ note: 'from the account' });
    const record = { ...oldPhone.getIdea(id), ownerId: null, note: 'from the phone backup' };
    await guest.write((transaction) => transaction.putRow('ideas', { record, isOnServer: false }));

    await signInAndSync(guest, oldPhone);

    expect(guest.listConflictTexts(id)).toEqual(['from the phone backup']);
  });

  it('keeps a calendar reminder', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    const reminder = { calendarEventId: '42', startsAt: 0, alertOffsetMinutes: null };
    await guest.write((transaction) => setIdeaReminder(transaction, guestIdeaId, reminder));

    await signInAndSync(guest, oldPhone);

    expect(guest.getIdeaRow(ideaId).reminder).toEqual(reminder);
  });

  it.each(['oldPhone', 'guest'] as const)('has one category after %s renamed it', async (name) => {
    const restore = await arrangeRestore();
    const { guest, oldPhone, ideaId } = restore;
    const id = name === 'guest' ? restore.guestCategoryId : restore.categoryId;
    await restore[name].write((transaction) =>
      updateCategory(transaction, id, { name: 'House', color: 'red' }),
    );

    await signInAndSync(guest, oldPhone);

    expect(oldPhone.listLiveRecords('categories')).toMatchObject([{ name: 'House', color: 'red' }]);
    expect(getCategoryName(oldPhone, ideaId)).toBe('House');
  });

  it("keeps the guest's choice of category after a later edit of another field", async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    const category = await guest.write((transaction) => ensureCategory(transaction, 'Work'));
    await guest.editIdea(guestIdeaId, { categoryId: category.id });
    oldPhone.services.clock.advance(5 * MINUTE_MS);
    await oldPhone.editIdea(ideaId, { note: 'later' });

    await signInAndSync(guest, oldPhone);

    expect(getCategoryName(oldPhone, ideaId)).toBe('Work');
  });

  it('restores what the account has deleted since, as an import does', async () => {
    const { guest, oldPhone, ideaId, entryId } = await arrangeRestore();
    await oldPhone.write((transaction) => {
      deleteIdea(transaction, ideaId);
      deleteEntry(transaction, entryId);
    });

    await signInAndSync(guest, oldPhone);

    expect(countLiveRecords(oldPhone)).toEqual(ONE_OF_EACH);
    expect(oldPhone.getIdea(ideaId).deleted).toBe(false);
  });

  it('uploads a record that the account has erased since', async () => {
    const { guest, oldPhone, ideaId, guestIdeaId } = await arrangeRestore();
    await oldPhone.write((transaction) => deleteIdea(transaction, ideaId));
    await oldPhone.syncState.eraseRecords([{ collection: 'ideas', id: ideaId }]);

    await signInAndSync(guest, oldPhone);

    expect(oldPhone.listLiveRecords('ideas')).toMatchObject([{ id: guestIdeaId }]);
  });

  it("deletes none of the account's records", async () => {
    const { guest, oldPhone, guestIdeaId, guestEntryId } = await arrangeRestore();
    await guest.write((transaction) => {
      deleteIdea(transaction, guestIdeaId);
      deleteEntry(transaction, guestEntryId);
    });

    await signInAndSync(guest, oldPhone);

    expect(countLiveRecords(oldPhone)).toEqual(ONE_OF_EACH);
  });

  it('keeps only the edited ones of the thoughts that replaced ideas', async () => {
    const { oldPhone } = await launchOldPhone();
    await oldPhone.addIdeas(7);
    await oldPhone.sync();
    const guest = await importAsGuest(oldPhone, 'keepAsThoughts');
    const { id } = guest.notebook.indexes.entries.get('thought')[0]!.record;
    await guest.write((transaction) => transaction.updateRecord('entries', id, { text: 'Edited' }));

    await signInAndSync(guest, oldPhone);

    const thoughts = oldPhone.notebook.indexes.entries.get('thought');
    expect(thoughts.map(({ record }) => record.text)).toEqual(['Edited']);
    expect(countLiveRecords(oldPhone).ideas).toBe(8);
  });

  it('loses and duplicates nothing when storage fails at any write', async () => {
    async function runWithFailure(failureIndex: number) {
      const { guest, oldPhone, ideaId, guestIdeaId, guestEntryId } = await arrangeRestore();
      await oldPhone.editIdea(ideaId, { note: 'from the account' });
      await oldPhone.sync();
      await guest.editIdea(guestIdeaId, { note: 'from the guest' });
      await guest.addEntry({ ideaId: guestIdeaId, text: 'Added' });
      await guest.addAttachment(guestEntryId);
      await guest.notebook.saveDraft<string>(`draft/idea/${guestIdeaId}`, 'unsaved');
      let writeCount = 0;
      guest.services.storage.onWrite = () => {
        writeCount += 1;
        if (writeCount > failureIndex) {
          throw new Error(`Simulated failure of write ${failureIndex}`);
        }
      };
      await Promise.allSettled([guest.signIn().then(() => guest.sync())]);
      guest.services.storage.stopFailing();
      await guest.launch();
      await signInAndSync(guest, oldPhone);
      const outcome = {
        counts: countLiveRecords(oldPhone),
        linkedEntryCount: oldPhone.notebook.indexes.entriesByIdea.get(ideaId).length,
        texts: [oldPhone.getIdea(ideaId).note, ...guest.listConflictTexts(ideaId)],
        draft: guest.notebook.getValue(`draft/idea/${ideaId}`),
        fileCount: guest.services.files.listDocumentPaths().length,
      };
      return { writeCount, outcome };
    }
    const { writeCount } = await runWithFailure(Infinity);

    for (let failureIndex = 0; failureIndex <= writeCount; failureIndex += 1) {
      const { outcome } = await runWithFailure(failureIndex);

      expect({ failureIndex, ...outcome }).toEqual({
        failureIndex,
        counts: { categories: 1, ideas: 1, entries: 2, attachments: 2 },
        linkedEntryCount: 2,
        texts: ['from the guest', 'from the account'],
        draft: 'unsaved',
        fileCount: 2,
      });
    }
  });
});

describe('a guest who imports a backup and then signs in to another account', () => {
  it('uploads every record, and changes nothing in the first account', async () => {
    const { guest } = await arrangeRestore();
    const firstAccount = guest.server.getAccount(UID);

    await guest.signIn('user-2');
    await guest.sync();

    expect(countLiveRecords(guest)).toEqual(ONE_OF_EACH);
    expect(guest.notebook.getPendingRowCount()).toBe(0);
    expect(guest.server.getAccount(UID)).toEqual(firstAccount);
  });
});

describe('one file imported on two devices before they sync', () => {
  async function importOnTwoDevices() {
    const phone = await TransferDevice.create();
    const tablet = await launchDevice(phone);
    const note = buildKeepNote({ attachments: [{ filePath: 'photo.png', mimetype: 'image/png' }] });
    const bytes = buildTakeout([note], { 'photo.png': Uint8Array.of(1) });
    for (const device of [phone, tablet]) {
      await device.signIn();
      await device.importFile({ fileName: 'takeout.zip', bytes });
    }
    return { phone, tablet };
  }

  it('leaves one copy of each record', async () => {
    const { phone, tablet } = await importOnTwoDevices();

    await syncInOrder(phone, tablet, phone);

    expect(countLiveRecords(phone)).toEqual({ ...ONE_OF_EACH, categories: 0 });
  });

  it('does not mistake a record with a lost acknowledgement for a duplicate', async () => {
    const { phone, tablet } = await importOnTwoDevices();
    await phone.sync(loseReply);

    await syncInOrder(tablet, phone, tablet);

    expect(countLiveRecords(tablet)).toEqual({ ...ONE_OF_EACH, categories: 0 });
  });
});
