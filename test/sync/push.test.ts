import { deleteEntry, restoreEntries } from '@/db/entryRepository';
import { deleteIdea, setIdeaStatus } from '@/db/ideaRepository';
import { MAX_LENGTHS } from '@domain/limits';
import { FREE_LIMITS } from '@domain/usage';

import { buildEntry } from '../builders';
import {
  launchDevicesWithAttachment,
  launchSignedIn,
  launchTwoDevices,
  loseReply,
  syncInOrder,
  UID,
  type TestDevice,
} from './testDevice';

function importEntries(device: TestDevice, count: number, text = 'Imported') {
  const records = Array.from({ length: count }, () => buildEntry({ ownerId: UID, text }));
  return device.write((transaction) => {
    records.forEach((record) => transaction.putRow('entries', { record, isOnServer: false }));
    return records.map((record) => record.id);
  });
}

async function launchAtIdeaLimit() {
  const phone = await launchSignedIn();
  const ids = await phone.addIdeas(FREE_LIMITS.activeIdeaCount);
  await phone.sync();
  return { phone, server: phone.server, firstId: ids[0]! };
}

describe('free limits', () => {
  it('keeps and flags a sixth active idea', async () => {
    const { phone } = await launchAtIdeaLimit();
    const id = await phone.addIdea();

    await phone.sync();

    expect(phone.getIdeaRow(id)).toMatchObject({
      isOnServer: false,
      refusalReason: 'activeIdeaCount',
    });
  });

  it('pushes the rows behind a refused one', async () => {
    const { phone, server } = await launchAtIdeaLimit();
    await phone.addIdea();
    const entryId = await phone.addEntry();

    await phone.sync();

    expect(server.getDocument('entries', entryId)).not.toBeNull();
  });

  it('pushes a completion before the idea that takes its slot', async () => {
    const { phone, firstId } = await launchAtIdeaLimit();
    await phone.addIdea();
    await phone.write((transaction) => setIdeaStatus(transaction, firstId, 'completed'));

    await phone.sync();

    expect(phone.notebook.getPendingRowCount()).toBe(0);
  });

  it('clears the flag once a slot is free', async () => {
    const { phone, firstId } = await launchAtIdeaLimit();
    const id = await phone.addIdea();
    await phone.sync();

    await phone.write((transaction) => deleteIdea(transaction, firstId));
    await phone.sync();

    expect(phone.getIdeaRow(id)).toEqual({ record: phone.getIdea(id), isOnServer: true });
  });

  it('pushes the other edits of an idea whose reopening exceeds the limit', async () => {
    const { phone, server, firstId } = await launchAtIdeaLimit();
    await phone.write((transaction) => setIdeaStatus(transaction, firstId, 'completed'));
    await phone.addIdea();
    await phone.sync();

    await phone.write((transaction) => setIdeaStatus(transaction, firstId, 'active'));
    await phone.editIdea(firstId, { note: 'new note' });
    await phone.sync();

    expect(server.getDocument('ideas', firstId)).toMatchObject({
      status: 'completed',
      note: 'new note',
    });
    expect(phone.getIdeaRow(firstId)).toMatchObject({
      record: { status: 'active' },
      refusalReason: 'activeIdeaCount',
    });
  });

  it('holds back the restored attachment of an entry whose restoration is refused', async () => {
    const { phone, server, entryId, id } = await launchDevicesWithAttachment();
    await phone.write((transaction) => deleteEntry(transaction, entryId));
    await importEntries(phone, FREE_LIMITS.eventCount);
    await phone.sync();

    await phone.write((transaction) => restoreEntries(transaction, [entryId]));
    await phone.sync();

    expect(server.getDocument('attachments', id)).toMatchObject({ deleted: true });
  });

  it('retries only one of many rows that the same limit refuses', async () => {
    const phone = await launchSignedIn();
    const { remoteDatabase } = phone.services;
    await importEntries(phone, FREE_LIMITS.eventCount + 50);
    await phone.sync();
    const writeRecord = jest.spyOn(remoteDatabase, 'writeRecord');
    const createRecords = jest.spyOn(remoteDatabase, 'createRecords');

    await phone.sync();

    expect(writeRecord).toHaveBeenCalledTimes(1);
    expect(createRecords).not.toHaveBeenCalled();
  });

  it('uploads the flagged rows after an upgrade', async () => {
    const phone = await launchSignedIn();
    await importEntries(phone, FREE_LIMITS.eventCount + 50);
    await phone.sync();

    phone.server.premiumUids.add(UID);
    await phone.sync();

    expect(phone.notebook.getPendingRowCount()).toBe(0);
  });
});

describe('other refusals', () => {
  it('flags a row that the rules deny', async () => {
    const phone = await launchSignedIn();
    const id = await phone.addIdea({ title: 'a'.repeat(MAX_LENGTHS.title + 1) });

    await phone.sync();

    expect(phone.getIdeaRow(id).refusalReason).toBe('denied');
  });

  it('does not overwrite a server record that it cannot read', async () => {
    const phone = await launchSignedIn();
    const id = await phone.addIdea();
    await phone.sync();
    const newerRecord = { ...phone.getIdea(id), fieldOfNewerApp: 1 };
    phone.server.storeDocument('ideas', newerRecord);

    await phone.editIdea(id, { note: 'new note' });
    await phone.sync();

    expect(phone.server.getDocument('ideas', id)).toMatchObject(newerRecord);
    expect(phone.getIdeaRow(id)).toMatchObject({
      record: { note: 'new note' },
      refusalReason: 'denied',
    });
  });
});

describe('the bulk path', () => {
  async function launchPremiumDevices() {
    const devices = await launchTwoDevices();
    devices.server.premiumUids.add(UID);
    return devices;
  }

  it('sends 1,000 new rows in three calls', async () => {
    const { phone } = await launchPremiumDevices();
    const createRecords = jest.spyOn(phone.services.remoteDatabase, 'createRecords');
    await importEntries(phone, 1_000);

    await phone.sync();

    expect(createRecords.mock.calls.map(([{ records }]) => records.length)).toEqual([
      400, 400, 200,
    ]);
  });

  it('splits long multi-byte entries to stay within the size of a call', async () => {
    const { phone } = await launchPremiumDevices();
    await importEntries(phone, 200, '租'.repeat(MAX_LENGTHS.entryText));

    await phone.sync();

    expect(phone.notebook.getPendingRowCount()).toBe(0);
  });

  it('creates each record once after a lost reply', async () => {
    const { phone, server } = await launchPremiumDevices();
    await importEntries(phone, 30);
    await phone.sync(loseReply);

    await phone.sync();

    expect(server.getAccount(UID)).toMatchObject({ sequence: 30, usage: { eventCount: 30 } });
    expect(phone.notebook.getPendingRowCount()).toBe(0);
  });

  it('keeps an edit made while the call is in flight', async () => {
    const { phone, tablet } = await launchPremiumDevices();
    const [id] = await importEntries(phone, 30);

    await phone.sync(async (commit) => {
      await phone.write((transaction) =>
        transaction.updateRecord('entries', id!, { text: 'Edited' }),
      );
      commit();
    });
    await syncInOrder(phone, tablet);

    expect(tablet.notebook.getRow('entries', id!)!.record.text).toBe('Edited');
  });
});
