import { strToU8 } from 'fflate';

import { noteLabels } from '@/constants/strings/noteLabels';
import { DEFAULT_IDEA_FILTERS } from '@/store/ideas/ideaList';
import {
  addIdea,
  createFakeBackend,
  EMAIL,
  launchDevice,
  launchSignedInDevice,
  PASSWORD,
  type Device,
} from '@test/account/devices';

async function pickImportFile({ services, stores }: Device): Promise<void> {
  services.pickers.enqueue([{ fileName: 'Dispute.txt', mime: null, bytes: strToU8('Call Ben') }]);
  await stores.importStore.getState().pickFile(noteLabels.en);
  expect(stores.importStore.getState().stage.name).toBe('preview');
}

describe.each(['signOut', 'deleteAccount'] as const)('%s', (leaveAccount) => {
  let device: Device;

  beforeEach(async () => {
    device = await launchSignedInDevice();
  });

  it('clears the search and the filters', async () => {
    const { ideaFilterStore } = device.stores;
    ideaFilterStore.getState().updateFilters({ query: 'landlord', urgency: 'urgent' });

    await device.getSession()[leaveAccount]();

    expect(ideaFilterStore.getState().filters).toEqual(DEFAULT_IDEA_FILTERS);
  });

  it('hides a toast with Undo', async () => {
    const { toastStore } = device.stores;
    const undo = { recordIds: [], run: jest.fn() };
    toastStore.getState().showToast({ message: 'Deleted “Call Ben”', undo });

    await device.getSession()[leaveAccount]();

    expect(toastStore.getState().toast).toBeNull();
  });

  it('cancels an open dialog', async () => {
    const answer = device.stores.dialogStore
      .getState()
      .showDialog({ title: 'Delete “Call Ben”?', choices: [{ value: 'yes', label: 'Delete' }] });

    await device.getSession()[leaveAccount]();

    expect(await answer).toBeNull();
  });

  it('deletes the last export', async () => {
    await addIdea(device, 'Call Ben');
    await device.stores.exportStore.getState().shareExport('brain-dump-notes.json');
    expect(device.services.files.listTemporaryUris()).toHaveLength(1);

    await device.getSession()[leaveAccount]();

    expect(device.services.files.listTemporaryUris()).toEqual([]);
  });

  it('discards a running import', async () => {
    const { importStore } = device.stores;
    await pickImportFile(device);
    const loading = Promise.withResolvers<void>();
    jest.spyOn(device.getNotebook(), 'loadHistory').mockReturnValueOnce(loading.promise);
    const runningImport = importStore.getState().startImport('leaveOut');

    await device.getSession()[leaveAccount]();
    loading.resolve();
    await runningImport;

    expect(importStore.getState()).toMatchObject({ stage: { name: 'start' }, fileName: '' });
  });
});

it("keeps a guest's search at sign-in, which keeps the guest's notes", async () => {
  const device = await launchDevice(createFakeBackend().createServices());
  device.stores.ideaFilterStore.getState().updateFilters({ query: 'bike' });

  await device.getSession().signInWithPassword(EMAIL, PASSWORD);

  expect(device.stores.ideaFilterStore.getState().filters.query).toBe('bike');
});
