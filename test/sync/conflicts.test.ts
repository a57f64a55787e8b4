import { deleteIdea, setIdeaStatus } from '@/db/ideaRepository';
import { RemoteError } from '@/services/remoteDatabase';
import { dismissConflictCopy, keepPulledText, restoreConflictCopy } from '@/sync/conflictCopies';
import { DAY_MS, MINUTE_MS } from '@domain/units';

import { launchDevicesWithIdea, launchTwoDevices, loseReply, syncInOrder } from './testDevice';

/** The tablet's note is the later one, and the phone pushes last. */
async function createNoteConflict() {
  const { phone, tablet, id } = await launchDevicesWithIdea();
  await phone.editIdea(id, { note: 'from phone' });
  tablet.services.clock.advance(MINUTE_MS);
  await tablet.editIdea(id, { note: 'from tablet' });
  await syncInOrder(tablet, phone, tablet);
  return { phone, tablet, id };
}

describe('edits on two devices', () => {
  it('delivers an offline edit to a device that synced after the edit was made', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'edited at 9:00' });
    tablet.services.clock.advance(30 * MINUTE_MS);
    await tablet.addIdea();
    await tablet.sync();
    phone.services.clock.advance(60 * MINUTE_MS);

    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id).note).toBe('edited at 9:00');
  });

  it('lets an edit replace one that it saw, from a clock that is a year ahead', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    phone.services.clock.advance(365 * DAY_MS);
    await phone.editIdea(id, { title: 'Rent' });
    await syncInOrder(phone, tablet);

    await tablet.editIdea(id, { title: 'Rent is paid' });
    await syncInOrder(tablet, phone);

    expect(phone.getIdea(id).title).toBe('Rent is paid');
  });

  it('delivers later records after an edit from a clock that is a year ahead', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    phone.services.clock.advance(365 * DAY_MS);
    await phone.editIdea(id, { title: 'Rent' });
    await syncInOrder(phone, tablet);

    const laterId = await tablet.addIdea({ title: 'Water plants' });
    await syncInOrder(tablet, phone);

    expect(phone.getIdea(laterId).title).toBe('Water plants');
  });

  it('keeps the note from one device and the urgency from the other', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'new note' });
    await tablet.editIdea(id, { urgency: 'urgent' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ note: 'new note', urgency: 'urgent' });
    expect(tablet.getIdea(id)).toEqual(phone.getIdea(id));
  });

  it('merges status and completedAt as one field', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => setIdeaStatus(transaction, id, 'completed'));
    tablet.services.clock.advance(MINUTE_MS);
    await tablet.write((transaction) => setIdeaStatus(transaction, id, 'completed'));
    await tablet.write((transaction) => setIdeaStatus(transaction, id, 'active'));

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ status: 'active', completedAt: null });
  });

  it('keeps the text of an idea that another device deleted, so that it can be restored', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.write((transaction) => deleteIdea(transaction, id));
    await tablet.editIdea(id, { note: 'new note' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id)).toMatchObject({ deleted: true, note: 'new note' });
  });
});

describe('both devices edit the note', () => {
  it('shows the later note and keeps the earlier one, when the earlier is pushed last', async () => {
    const { phone, tablet, id } = await createNoteConflict();

    expect([phone.getIdea(id).note, tablet.getIdea(id).note]).toEqual([
      'from tablet',
      'from tablet',
    ]);
    expect(phone.listConflictTexts(id)).toEqual(['from phone']);
  });

  it('shows the later note and keeps the earlier one, when the later is pushed last', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'from phone' });
    tablet.services.clock.advance(MINUTE_MS);
    await tablet.editIdea(id, { note: 'from tablet' });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getIdea(id).note).toBe('from tablet');
    expect(tablet.listConflictTexts(id)).toEqual(['from phone']);
  });

  it('stores the overwritten note before the commit that overwrites it', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'from phone' });
    await phone.sync();
    tablet.services.clock.advance(MINUTE_MS);
    await tablet.editIdea(id, { note: 'from tablet' });

    await tablet.sync(loseReply);
    await tablet.launch();

    expect(tablet.listConflictTexts(id)).toEqual(['from phone']);
  });

  it('keeps no copy when both typed the same text', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'same' });
    await tablet.editIdea(id, { note: 'same' });

    await syncInOrder(phone, tablet);

    expect(tablet.listConflictTexts(id)).toEqual([]);
  });

  it('syncs a restored copy and keeps the text that it replaced', async () => {
    const { phone, tablet, id } = await createNoteConflict();
    const [copy] = phone.getIdeaRow(id).conflictCopies!;

    await phone.write((transaction) => restoreConflictCopy(transaction, 'ideas', id, copy!));
    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id).note).toBe('from phone');
    expect(phone.listConflictTexts(id)).toEqual(['from tablet']);
  });

  it('removes a dismissed copy without changing the record', async () => {
    const { phone, id } = await createNoteConflict();
    const { record, conflictCopies } = phone.getIdeaRow(id);

    await phone.write((transaction) =>
      dismissConflictCopy(transaction, 'ideas', id, conflictCopies![0]!),
    );

    expect(phone.getIdeaRow(id)).toEqual({ record, isOnServer: true });
  });
});

describe('an editor is open during a pull', () => {
  async function pullThenSaveNote(pulledChanges: { title?: string; note?: string }) {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    const initialValues = phone.getIdea(id);
    await tablet.editIdea(id, pulledChanges);
    await syncInOrder(tablet, phone);
    await phone.write((transaction) => {
      keepPulledText(transaction, 'ideas', id, initialValues, { note: 'typed' });
      transaction.updateRecord('ideas', id, { note: 'typed' });
    });
    return { phone, id };
  }

  it('keeps a pulled change to another field', async () => {
    const { phone, id } = await pullThenSaveNote({ title: 'Pulled title' });

    expect(phone.getIdea(id)).toMatchObject({ title: 'Pulled title', note: 'typed' });
    expect(phone.listConflictTexts(id)).toEqual([]);
  });

  it('keeps a pulled change to the same field as a conflict copy', async () => {
    const { phone, id } = await pullThenSaveNote({ note: 'pulled' });

    expect(phone.listConflictTexts(id)).toEqual(['pulled']);
  });
});

describe('a push with an unknown outcome', () => {
  it('syncs text typed after a lost reply without a conflict', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'eggs' });
    await phone.sync(loseReply);

    await phone.editIdea(id, { note: 'eggs and milk' });
    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id).note).toBe('eggs and milk');
    expect(phone.listConflictTexts(id)).toEqual([]);
  });

  it('counts a new idea once after a lost reply', async () => {
    const { phone, server } = await launchTwoDevices();
    await phone.addIdea();
    await phone.sync(loseReply);

    await phone.sync();

    expect(server.getAccount(phone.uid).usage.activeIdeaCount).toBe(1);
    expect(phone.notebook.getPendingRowCount()).toBe(0);
  });

  it('refuses a timed-out write that arrives after its edit was reverted', async () => {
    const { phone, id } = await launchDevicesWithIdea();
    let commitLate = () => {};
    await phone.editIdea(id, { note: 'typo' });
    await phone.sync((commit) => {
      commitLate = commit;
      throw new RemoteError('unreachable');
    });

    await phone.editIdea(id, { note: 'original' });
    await phone.sync();

    expect(commitLate).toThrow(new RemoteError('denied'));
  });

  it('keeps an edit made while the push is in flight', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'eggs' });

    await phone.sync(async (commit) => {
      await phone.editIdea(id, { note: 'eggs and milk' });
      commit();
    });
    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id).note).toBe('eggs and milk');
    expect(phone.listConflictTexts(id)).toEqual([]);
  });

  it('retries a push that races another device, without flagging the row', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    await phone.editIdea(id, { note: 'new note' });
    await tablet.editIdea(id, { urgency: 'urgent' });

    await phone.sync(async (commit) => {
      await tablet.sync();
      commit();
    });

    expect(phone.getIdeaRow(id)).toEqual({
      record: expect.objectContaining({ note: 'new note', urgency: 'urgent' }),
      isOnServer: true,
    });
  });
});
