import type { RemoteDatabase } from '@/services/remoteDatabase';
import type { Idea } from '@domain/records';
import { applyUsageChange, FREE_LIMITS, ZERO_USAGE } from '@domain/usage';

import { buildEntry, buildIdea } from '../builders';

/** A connection that is signed in to a new account. */
export interface RemoteAccount {
  remote: RemoteDatabase;
  ownerId: string;
  markDeleted(): Promise<void>;
}

const DENIED = { name: 'RemoteError', code: 'denied' };

function writeIdea(
  { remote, ownerId }: RemoteAccount,
  record: Idea,
  beforeCommit = async () => {},
) {
  return remote.writeRecord({
    ownerId,
    collection: 'ideas',
    id: record.id,
    async prepare(document, usage) {
      await beforeCommit();
      const previous = (document ?? undefined) as Idea | undefined;
      return { record, usage: applyUsageChange(usage, 'ideas', previous, record) };
    },
  });
}

function buildIdeas({ ownerId }: RemoteAccount, count: number) {
  return Array.from({ length: count }, () => buildIdea({ ownerId }));
}

function createIdeas({ remote }: RemoteAccount, ideas: Idea[], isGuestMerge = false) {
  const records = ideas.map((record) => ({ collection: 'ideas' as const, record }));
  return remote.createRecords({ records, isGuestMerge });
}

function fetchIdeas({ remote, ownerId }: RemoteAccount, afterSequence = 0, limit = 100) {
  return remote.fetchChanges({ ownerId, collection: 'ideas', afterSequence, limit });
}

/** The behaviour that the sync engine needs from every `RemoteDatabase`. */
export function describeRemoteDatabaseContract(
  createAccount: (options?: { isPremium: boolean }) => Promise<RemoteAccount>,
): void {
  let account: RemoteAccount;
  let idea: Idea;

  beforeEach(async () => {
    account = await createAccount();
    idea = buildIdea({ ownerId: account.ownerId });
  });

  describe('reading', () => {
    it('returns a server time from the last hour', async () => {
      const serverTime = await account.remote.fetchServerTime();

      const ageMs = Date.now() - serverTime;
      expect(ageMs).toBeGreaterThanOrEqual(0);
      expect(ageMs).toBeLessThan(60 * 60_000);
    });

    it('starts an account at sequence 0', async () => {
      expect(await account.remote.fetchSequence(account.ownerId)).toBe(0);
    });

    it('returns one page of the changes after a sequence number, in order', async () => {
      const ideas = buildIdeas(account, 4);
      await createIdeas(account, ideas);

      const documents = await fetchIdeas(account, 1, 2);

      expect(documents).toEqual([
        { ...ideas[1], sequence: 2 },
        { ...ideas[2], sequence: 3 },
      ]);
    });

    it('returns no record of another account', async () => {
      await writeIdea(account, idea);

      expect(await fetchIdeas(await createAccount())).toEqual([]);
    });

    it('denies a query for another account', async () => {
      const { remote } = await createAccount();

      await expect(fetchIdeas({ ...account, remote })).rejects.toMatchObject(DENIED);
    });
  });

  describe('writeRecord', () => {
    it('gives each write the next sequence number', async () => {
      const editedIdea = { ...idea, note: 'Küche 修理 🔧', updatedAt: idea.updatedAt + 1 };

      await writeIdea(account, idea);
      await writeIdea(account, editedIdea);

      expect(await fetchIdeas(account)).toEqual([{ ...editedIdea, sequence: 2 }]);
      expect(await account.remote.fetchSequence(account.ownerId)).toBe(2);
    });

    it('passes the stored document and the counts to prepare', async () => {
      await writeIdea(account, idea);
      const prepare = jest.fn(async () => null);

      await account.remote.writeRecord({
        ownerId: account.ownerId,
        collection: 'ideas',
        id: idea.id,
        prepare,
      });

      expect(prepare.mock.calls).toEqual([
        [{ ...idea, sequence: 1 }, expect.objectContaining({ ...ZERO_USAGE, activeIdeaCount: 1 })],
      ]);
    });

    it('writes nothing and rejects with the error of prepare', async () => {
      const error = new Error('Simulated storage failure');

      await expect(writeIdea(account, idea, () => Promise.reject(error))).rejects.toBe(error);

      expect(await fetchIdeas(account)).toEqual([]);
    });

    it('denies a write when the account changed after the read', async () => {
      const writeOtherIdea = () => writeIdea(account, buildIdea({ ownerId: account.ownerId }));

      await expect(writeIdea(account, idea, writeOtherIdea)).rejects.toMatchObject(DENIED);
    });

    it('denies an updatedAt that does not increase', async () => {
      await writeIdea(account, idea);

      await expect(writeIdea(account, { ...idea, note: 'new' })).rejects.toMatchObject(DENIED);
    });

    it('denies a malformed record', async () => {
      await expect(writeIdea(account, { ...idea, title: '' })).rejects.toMatchObject(DENIED);
    });

    it('denies counts that do not match the change', async () => {
      const write = account.remote.writeRecord({
        ownerId: account.ownerId,
        collection: 'ideas',
        id: idea.id,
        prepare: async (_document, usage) => ({ record: idea, usage }),
      });

      await expect(write).rejects.toMatchObject(DENIED);
    });

    it('denies a write to the record of another account', async () => {
      await writeIdea(account, idea);
      const otherAccount = await createAccount();
      const takenIdea = { ...idea, ownerId: otherAccount.ownerId, updatedAt: idea.updatedAt + 1 };

      await expect(writeIdea(otherAccount, takenIdea)).rejects.toMatchObject(DENIED);
    });

    it('denies an idea above the free limit', async () => {
      await createIdeas(account, buildIdeas(account, FREE_LIMITS.activeIdeaCount));

      await expect(writeIdea(account, idea)).rejects.toMatchObject(DENIED);
    });

    it('accepts an idea above the free limit with Premium', async () => {
      const premiumAccount = await createAccount({ isPremium: true });
      const [lastIdea, ...ideas] = buildIdeas(premiumAccount, FREE_LIMITS.activeIdeaCount + 1);
      await createIdeas(premiumAccount, ideas);

      await expect(writeIdea(premiumAccount, lastIdea!)).resolves.toBeUndefined();
    });

    it('accepts an erasure and its reversal', async () => {
      const deletedIdea = { ...idea, deleted: true, deletedAt: 1, updatedAt: idea.updatedAt + 1 };
      await writeIdea(account, {
        ...deletedIdea,
        erased: true,
        title: '',
        updatedAt: idea.updatedAt,
      });

      await writeIdea(account, deletedIdea);

      expect(await fetchIdeas(account)).toEqual([{ ...deletedIdea, sequence: 2 }]);
    });

    it('denies a write to a deleted account', async () => {
      await account.markDeleted();

      await expect(writeIdea(account, idea)).rejects.toMatchObject(DENIED);
    });
  });

  describe('createRecords', () => {
    it('returns one result per record', async () => {
      const { ownerId } = account;
      await writeIdea(account, idea);

      const results = await account.remote.createRecords({
        isGuestMerge: false,
        records: [
          { collection: 'entries', record: buildEntry({ ownerId }) },
          { collection: 'ideas', record: idea },
          { collection: 'ideas', record: buildIdea({ ownerId, title: '' }) },
          { collection: 'ideas', record: buildIdea({ ownerId: 'someone-else' }) },
        ],
      });

      expect(results).toEqual([
        { status: 'created', sequence: 2 },
        { status: 'exists' },
        { status: 'refused', reason: 'invalid-record' },
        { status: 'refused', reason: 'wrong-owner' },
      ]);
    });

    it.each([
      { isGuestMerge: false, limit: 5 },
      { isGuestMerge: true, limit: 10 },
    ])(
      'stops at $limit active ideas when isGuestMerge is $isGuestMerge',
      async ({ isGuestMerge, limit }) => {
        const results = await createIdeas(account, buildIdeas(account, limit + 1), isGuestMerge);

        expect(results.slice(-2)).toEqual([
          { status: 'created', sequence: limit },
          { status: 'refused', reason: 'limit-reached', counter: 'activeIdeaCount' },
        ]);
      },
    );

    it('rejects a deleted account as unauthenticated', async () => {
      await account.markDeleted();

      await expect(createIdeas(account, [idea])).rejects.toMatchObject({
        name: 'RemoteError',
        code: 'unauthenticated',
      });
    });
  });
}
