import { randomUUID } from 'node:crypto';

import { MemoryFileSystem } from '@dev/device/memoryFileSystem';
import { FakeMediaStore } from '@dev/sync/fakeMediaStore';
import { FakePushGateway } from '@dev/sync/fakePushGateway';
import { MemoryRemote } from '@dev/sync/memoryRemote';
import { MemoryServer } from '@dev/sync/memoryServer';

import { describeMediaStoreContract } from '../contracts/mediaStoreContract';
import { describePushGatewayContract } from '../contracts/pushGatewayContract';
import { describeRemoteDatabaseContract } from '../contracts/remoteDatabaseContract';

describe('MemoryRemote', () => {
  const server = new MemoryServer();

  describeRemoteDatabaseContract(async (options) => {
    const ownerId = randomUUID();
    if (options?.isPremium) {
      server.premiumUids.add(ownerId);
    }
    return {
      remote: new MemoryRemote(server, async () => ownerId),
      ownerId,
      markDeleted: async () => void server.deletedUids.add(ownerId),
    };
  });
});

describeMediaStoreContract(() => {
  const files = new MemoryFileSystem();
  return { files, mediaStore: new FakeMediaStore(files) };
});

describePushGatewayContract(() => {
  const pushGateway = new FakePushGateway();
  return { pushGateway, sendMessage: async () => pushGateway.sendMessage() };
});
