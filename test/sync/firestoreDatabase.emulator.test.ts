import { setLogLevel } from 'firebase/firestore/lite';

import { createFirestoreDatabase } from '@/services/firebase/firestoreDatabase';
import { REQUEST_TIMEOUT_MS } from '@/services/firebase/sendRequest';
import { getBackendAddresses } from '@dev/backend/addresses';
import { mergeDocument } from '@dev/backend/emulatorAdmin';
import { ACCOUNT_COLLECTIONS } from '@domain/serverDocuments';

import { createTestAccount } from '../backend/accounts';
import { buildIdea } from '../builders';
import {
  describeRemoteDatabaseContract,
  type RemoteAccount,
} from '../contracts/remoteDatabaseContract';
import { connectToAccount } from './emulatorAccount';

// The SDK logs a warning for each denial that these tests provoke.
setLogLevel('silent');

async function createAccount(options?: { isPremium: boolean }): Promise<RemoteAccount> {
  const account = await createTestAccount(options);
  const markerPath = `${ACCOUNT_COLLECTIONS.deletedAccounts}/${account.uid}`;
  return {
    remote: createFirestoreDatabase(await connectToAccount(account)),
    ownerId: account.uid,
    markDeleted: () => mergeDocument(getBackendAddresses(), markerPath, { deletedAt: 0 }),
  };
}

describe('contract', () => {
  describeRemoteDatabaseContract(createAccount);
});

describe('network failures', () => {
  const UNREACHABLE = { name: 'RemoteError', code: 'unreachable' };
  const requests: Record<string, (account: RemoteAccount) => Promise<unknown>> = {
    fetchSequence: ({ remote, ownerId }) => remote.fetchSequence(ownerId),
    fetchChanges: ({ remote, ownerId }) =>
      remote.fetchChanges({ ownerId, collection: 'ideas', afterSequence: 0, limit: 1 }),
    writeRecord: ({ remote, ownerId }) =>
      remote.writeRecord({
        ownerId,
        collection: 'ideas',
        id: buildIdea().id,
        prepare: async () => null,
      }),
    createRecords: ({ remote, ownerId }) =>
      remote.createRecords({
        records: [{ collection: 'ideas', record: buildIdea({ ownerId }) }],
        isGuestMerge: false,
      }),
  };

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it.each(Object.keys(requests))('%s rejects as unreachable when fetch fails', async (name) => {
    const account = await createAccount();
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(requests[name]!(account)).rejects.toMatchObject(UNREACHABLE);
  });

  it.each(Object.keys(requests))('%s times out when the server never answers', async (name) => {
    const account = await createAccount();
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const rejection = expect(requests[name]!(account)).rejects.toMatchObject(UNREACHABLE);
    await jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS);

    await rejection;
  });
});
