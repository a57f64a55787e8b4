import { createFirestoreDatabase } from '@/services/firebase/firestoreDatabase';

import { createTestAccount, type TestAccount } from '../backend/accounts';
import { TransferDevice } from '../transfer/transferDevice';
import { connectToAccount } from './emulatorAccount';
import { syncInOrder } from './testDevice';

/** Returns a guest's device that syncs with the emulators once it signs in. */
async function launchDevice(account: TestAccount) {
  const device = new TransferDevice();
  const remoteDatabase = createFirestoreDatabase(await connectToAccount(account));
  Object.assign(device.services, { remoteDatabase });
  device.uid = account.uid;
  await device.launch();
  return device;
}

test("the rules accept a guest's changes to an imported backup as changes to its originals", async () => {
  const account = await createTestAccount();
  const oldPhone = await launchDevice(account);
  await oldPhone.signIn();
  const ideaId = await oldPhone.addIdea();
  await oldPhone.addAttachment(await oldPhone.addEntry({ ideaId }));
  await oldPhone.sync();
  const guest = await launchDevice(account);
  await guest.importFile(await oldPhone.exportFile('backup'));
  const guestIdeaId = guest.listLiveRecords('ideas')[0]!.id;
  await guest.editIdea(guestIdeaId, { note: 'from the guest' });
  await guest.addEntry({ ideaId: guestIdeaId });

  await guest.signIn();
  await syncInOrder(guest, oldPhone);

  expect(guest.notebook.getPendingRowCount()).toBe(0);
  expect(oldPhone.listLiveRecords('ideas')).toMatchObject([{ id: ideaId, note: 'from the guest' }]);
  expect(oldPhone.listLiveRecords('entries')).toMatchObject([{ ideaId }, { ideaId }]);
  expect(oldPhone.listLiveRecords('attachments')).toHaveLength(1);
});
