import type { FileSystem } from '@/services/files';
import type { SyncServices } from '@/services/syncServices';

import type { FakeAccountServices } from '../account/createFakeAccountServices';
import { FakeMediaStore } from './fakeMediaStore';
import { FakePushGateway } from './fakePushGateway';
import { MemoryRemote } from './memoryRemote';
import { MemoryServer } from './memoryServer';

export interface FakeSyncServices extends SyncServices {
  remoteDatabase: MemoryRemote;
  mediaStore: FakeMediaStore;
  pushGateway: FakePushGateway;
}

/** Returns one device's in-memory sync services. Share `server` between devices. */
export function createFakeSyncServices(
  { auth, accountServer }: Pick<FakeAccountServices, 'auth' | 'accountServer'>,
  files: FileSystem,
  server: MemoryServer = new MemoryServer(accountServer.deletedUids),
): FakeSyncServices {
  return {
    remoteDatabase: new MemoryRemote(server, async () => (await auth.getUser())?.uid ?? null),
    mediaStore: new FakeMediaStore(files),
    pushGateway: new FakePushGateway(),
    appVersion: '1.0.0 (dev)',
  };
}
