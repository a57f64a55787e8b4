import { createAttachment, createEntry, type EntryFields } from '@/db/entryRepository';
import { createIdea, type IdeaFields } from '@/db/ideaRepository';
import { getNotebookDatabaseName } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import { writeFile } from '@/services/files';
import { RemoteError } from '@/services/remoteDatabase';
import type { Services } from '@/services/services';
import { createNotebookStore } from '@/store/notebookStore';
import { createSyncStore } from '@/store/sync/syncStore';
import { createToastStore } from '@/store/toastStore';
import { MemoryFileSystem } from '@dev/device/memoryFileSystem';
import { FakeMediaStore } from '@dev/sync/fakeMediaStore';
import { MemoryRemote, type WriteTransport } from '@dev/sync/memoryRemote';
import { MemoryServer } from '@dev/sync/memoryServer';
import type { Idea } from '@domain/records';

import { createTestServices } from '../createTestServices';
import { PERMANENT_PREMIUM } from '../fakes/fakeEntitlements';

export const UID = 'user-1';
export const START_TIME = Date.UTC(2027, 0, 4, 9);
export const FILE_BYTES = Uint8Array.of(37, 80, 68, 70);

export const loseReply: WriteTransport = (commit) => {
  commit();
  throw new RemoteError('unreachable');
};

/** Leaves out the session store, so that a test decides when sync starts and stops. */
function createStores(services: Services) {
  const stores = { notebookStore: createNotebookStore(services), toastStore: createToastStore() };
  return { ...stores, syncStore: createSyncStore(services, stores) };
}

function createServer() {
  const server = new MemoryServer();
  server.clock = { now: () => START_TIME };
  return server;
}

/** One app installation with real stores. It syncs only when a test calls `sync`. */
export class TestDevice {
  uid = UID;
  readonly services;
  stores;

  constructor(
    readonly server = createServer(),
    readonly mediaFiles = new MemoryFileSystem(),
  ) {
    const services = createTestServices();
    this.services = {
      ...services,
      remoteDatabase: new MemoryRemote(server, async () => this.uid),
      mediaStore: new FakeMediaStore(services.files, mediaFiles),
      entitlements: {
        fetchEntitlement: async () => (server.premiumUids.has(this.uid) ? PERMANENT_PREMIUM : null),
      },
    };
    this.services.clock.freezeAt(START_TIME);
    this.stores = createStores(this.services);
  }

  get notebook() {
    return this.stores.notebookStore.getState().notebook;
  }

  get syncState() {
    return this.stores.syncStore.getState();
  }

  /** Starts the app with nothing but its storage and files. */
  async launch() {
    this.stores = createStores(this.services);
    await this.stores.notebookStore.getState().openLastNotebook();
    await this.notebook.loadHistory();
  }

  async signIn(uid = this.uid) {
    this.uid = uid;
    await this.syncState.openAccountNotebook(uid);
  }

  /** Runs one sync, whose first write goes through `transport`, and returns its status. */
  async sync(transport?: WriteTransport) {
    const { remoteDatabase } = this.services;
    const directTransport = remoteDatabase.transport;
    remoteDatabase.transport = (commit) => {
      remoteDatabase.transport = directTransport;
      return (transport ?? directTransport)(commit);
    };
    this.syncState.start();
    await this.syncState.syncNow();
    const { status } = this.syncState;
    await this.syncState.stop();
    remoteDatabase.transport = directTransport;
    return status;
  }

  /** Writes without the app's own check of the free limits. */
  write<Result>(mutate: (transaction: Transaction) => Result) {
    return this.notebook.transact(mutate);
  }

  async addIdea(fields: Partial<IdeaFields> = {}) {
    const defaults: IdeaFields = {
      title: 'Fix bike',
      note: '',
      categoryId: null,
      urgency: 'when_time',
    };
    return (await this.write((transaction) => createIdea(transaction, { ...defaults, ...fields })))
      .id;
  }

  async addIdeas(count: number) {
    const ids: string[] = [];
    for (let index = 0; index < count; index += 1) {
      ids.push(await this.addIdea({ title: `Idea ${index}` }));
    }
    return ids;
  }

  editIdea(id: string, changes: Partial<Idea>) {
    return this.write((transaction) => transaction.updateRecord('ideas', id, changes));
  }

  async addEntry(fields: Partial<EntryFields> = {}) {
    const defaults: EntryFields = {
      kind: 'event',
      ideaId: null,
      text: 'Called',
      occurredAt: START_TIME,
    };
    return (await this.write((transaction) => createEntry(transaction, { ...defaults, ...fields })))
      .id;
  }

  async storeFile() {
    const localUri = this.services.files.generatePath('pdf');
    await writeFile(this.services.files, localUri, FILE_BYTES);
    return {
      localUri,
      type: 'pdf' as const,
      fileName: 'Quote.pdf',
      mime: 'application/pdf',
      sizeBytes: FILE_BYTES.length,
      transcript: null,
      durationMs: null,
      waveform: null,
    };
  }

  async addAttachment(entryId: string) {
    const file = await this.storeFile();
    return (await this.write((transaction) => createAttachment(transaction, entryId, file))).id;
  }

  getIdeaRow(id: string) {
    return this.notebook.getRow('ideas', id)!;
  }

  getIdea(id: string) {
    return this.getIdeaRow(id).record;
  }

  getAttachmentRow(id: string) {
    return this.notebook.getRow('attachments', id)!;
  }

  listConflictTexts(id: string) {
    return this.getIdeaRow(id).conflictCopies?.map((copy) => copy.text) ?? [];
  }

  /** Returns everything in the open notebook's database as one string. */
  dumpStorage() {
    const databaseName = getNotebookDatabaseName(this.notebook.ownerId);
    return [...this.services.storage.getContents(databaseName).values()].join('\n');
  }
}

export async function launchGuest(otherDevice?: TestDevice) {
  const device = new TestDevice(otherDevice?.server, otherDevice?.mediaFiles);
  await device.launch();
  return device;
}

/** Returns a signed-in device, which shares the server of `otherDevice`. */
export async function launchSignedIn(otherDevice?: TestDevice) {
  const device = await launchGuest(otherDevice);
  await device.signIn();
  return device;
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    expect(await device.sync()).toBe('idle');
  }
}

export async function launchTwoDevices() {
  const phone = await launchSignedIn();
  return { phone, tablet: await launchSignedIn(phone), server: phone.server };
}

/** Returns two devices that have both synced the idea `id`. */
export async function launchDevicesWithIdea(fields: Partial<IdeaFields> = {}) {
  const devices = await launchTwoDevices();
  const id = await devices.phone.addIdea({ note: 'original', ...fields });
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, id };
}

/** Returns two devices that have both synced an entry with an uploaded attachment. */
export async function launchDevicesWithAttachment() {
  const devices = await launchTwoDevices();
  const entryId = await devices.phone.addEntry();
  const id = await devices.phone.addAttachment(entryId);
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, entryId, id };
}
