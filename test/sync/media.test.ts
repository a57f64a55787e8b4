import { FileNotUploadedError } from '@/sync/media';

import {
  FILE_BYTES,
  launchDevicesWithAttachment,
  launchTwoDevices,
  syncInOrder,
} from './testDevice';

async function failUpload() {
  const { phone, tablet } = await launchTwoDevices();
  const id = await phone.addAttachment(await phone.addEntry());
  phone.services.mediaStore.setFailsUploads(true);
  await syncInOrder(phone, tablet);
  return { phone, tablet, id };
}

describe('upload', () => {
  it('uploads a file and pushes its key in one sync', async () => {
    const { phone, server, id } = await launchDevicesWithAttachment();

    expect(phone.getAttachmentRow(id).uploadState).toBe('uploaded');
    expect(server.getDocument('attachments', id)!.remoteKey).toBe(`${phone.uid}/${id}`);
  });

  it('marks a failed upload', async () => {
    const { phone, id } = await failUpload();

    expect(phone.getAttachmentRow(id).uploadState).toBe('failed');
  });

  it('retries a failed upload on the next sync', async () => {
    const { phone, id } = await failUpload();

    phone.services.mediaStore.setFailsUploads(false);
    await phone.sync();

    expect(phone.getAttachmentRow(id).uploadState).toBe('uploaded');
  });

  it('syncs the record and leaves the file pending in a build without a media store', async () => {
    const { phone } = await launchTwoDevices();
    Object.assign(phone.services, { mediaStore: null });
    const id = await phone.addAttachment(await phone.addEntry());

    await phone.sync();

    expect(phone.getAttachmentRow(id)).toMatchObject({ isOnServer: true, uploadState: 'pending' });
  });
});

describe('download', () => {
  it('downloads nothing until the file is opened', async () => {
    const { tablet } = await launchDevicesWithAttachment();

    expect(tablet.services.files.listDocumentPaths()).toEqual([]);
  });

  it('stores the file under its extension', async () => {
    const { tablet, id } = await launchDevicesWithAttachment();

    const localUri = await tablet.syncState.downloadAttachment(id);

    expect(localUri).toMatch(/\.pdf$/);
    expect(await tablet.services.files.readBytes(localUri)).toEqual(FILE_BYTES);
  });

  it('downloads once for simultaneous and later requests', async () => {
    const { tablet, id } = await launchDevicesWithAttachment();
    const download = () => tablet.syncState.downloadAttachment(id);

    await Promise.all([download(), download()]);
    await download();

    expect(tablet.services.files.listDocumentPaths()).toHaveLength(1);
  });

  it('rejects for a file that is only on the other device', async () => {
    const { tablet, id } = await failUpload();

    await expect(tablet.syncState.downloadAttachment(id)).rejects.toThrow(FileNotUploadedError);
  });

  it('leaves no file behind when the row cannot be stored', async () => {
    const { tablet, id } = await launchDevicesWithAttachment();
    tablet.services.storage.failWrites();

    await expect(tablet.syncState.downloadAttachment(id)).rejects.toThrow('storage write failure');

    expect(tablet.services.files.listDocumentPaths()).toEqual([]);
  });
});
