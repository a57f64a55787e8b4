import { deleteEntry } from '@/db/entryRepository';
import { deleteIdea, deleteIdeaWithEntries, restoreIdea } from '@/db/ideaRepository';
import { DAY_MS } from '@domain/units';

import {
  launchDevicesWithAttachment,
  launchDevicesWithIdea,
  START_TIME,
  syncInOrder,
} from './testDevice';

const YEAR_MS = 365 * DAY_MS;

describe('a deletion from a clock that is a year behind', () => {
  it("is kept from the server's time on", async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    phone.services.clock.advance(-YEAR_MS);
    await phone.write((transaction) => deleteIdea(transaction, id));

    await syncInOrder(phone, tablet);

    expect(tablet.getIdea(id)).toMatchObject({ deletedAt: START_TIME, note: 'original' });
  });

  it('is restored with its entries', async () => {
    const { phone, tablet, id } = await launchDevicesWithIdea();
    const entryId = await phone.addEntry({ ideaId: id });
    phone.services.clock.advance(-YEAR_MS);
    await phone.write((transaction) => deleteIdeaWithEntries(transaction, id));
    await syncInOrder(phone, tablet);

    await tablet.write((transaction) => restoreIdea(transaction, id));

    expect(tablet.notebook.getRow('entries', entryId)!.record.deleted).toBe(false);
  });
});

it('keeps an edit to an erased idea that comes from a clock that is a year behind', async () => {
  const { phone, tablet, id } = await launchDevicesWithIdea();
  await phone.write((transaction) => deleteIdea(transaction, id));
  await phone.syncState.eraseRecords([{ collection: 'ideas', id }]);
  tablet.services.clock.advance(-YEAR_MS);
  await tablet.editIdea(id, { note: 'unpushed' });

  await syncInOrder(phone, tablet, phone);

  expect(phone.getIdea(id)).toMatchObject({ erased: false, note: 'unpushed' });
});

it('keeps a file that was added offline to an entry that has expired since', async () => {
  const { phone, tablet, server, entryId } = await launchDevicesWithAttachment();
  await phone.write((transaction) => deleteEntry(transaction, entryId));
  await phone.sync();
  const id = await tablet.addAttachment(entryId);
  tablet.services.clock.advance(40 * DAY_MS);
  server.clock = tablet.services.clock;

  await syncInOrder(tablet, tablet);

  const { record, localUri } = tablet.getAttachmentRow(id);
  expect(record).toMatchObject({ erased: false, deletedAt: server.clock.now() });
  expect(await tablet.services.files.exists(localUri!)).toBe(true);
});
