import type { AccountApi } from '@/services/accountApi';
import type { Clock } from '@/services/coreServices';
import type { EntitlementService } from '@/services/entitlements';
import { ServerError } from '@/services/serverError';
import type { FakeAccountServices } from '@dev/account/createFakeAccountServices';
import { fakeReceiptVerifier } from '@dev/backend/fakeReceipts';
import type { FakeSyncServices } from '@dev/sync/createFakeSyncServices';
import type { Entitlement } from '@domain/entitlement';

type ServerServices = FakeAccountServices & FakeSyncServices;

/**
 * The `verifyReceipt` function and the `entitlements` collection, in memory, for screen tests and
 * screenshots. The emulator tests cover the real function.
 */
export class FakeSubscriptionServer implements EntitlementService {
  readonly entitlementsByUserId = new Map<string, Entitlement>();
  readonly ownerIdsBySubscriptionId = new Map<string, string>();
  /** While set, `verifyReceipt` rejects with this error. */
  verificationError: Error | null = null;
  verificationCount = 0;

  constructor(
    private readonly services: ServerServices,
    private readonly clock: Clock,
  ) {}

  async fetchEntitlement(userId: string | null): Promise<Entitlement | null> {
    if (userId === null) {
      return null;
    }
    this.services.accountServer.receiveRequest();
    return this.entitlementsByUserId.get(userId) ?? null;
  }

  async verifyReceipt(receipt: string): Promise<Entitlement> {
    this.verificationCount += 1;
    if (this.verificationError) {
      throw this.verificationError;
    }
    const userId = (await this.services.auth.getUser())!.uid;
    const purchase = await fakeReceiptVerifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new ServerError({ reason: 'receipt-invalid' });
    }
    const { subscriptionId, source, expiresAt } = purchase;
    const verifiedAt = this.clock.now();
    if (expiresAt <= verifiedAt) {
      throw new ServerError({ reason: 'receipt-expired' });
    }
    if ((this.ownerIdsBySubscriptionId.get(subscriptionId) ?? userId) !== userId) {
      throw new ServerError({ reason: 'receipt-foreign' });
    }
    const entitlement: Entitlement = { userId, plan: 'premium', source, expiresAt, verifiedAt };
    this.ownerIdsBySubscriptionId.set(subscriptionId, userId);
    this.entitlementsByUserId.set(userId, entitlement);
    this.services.remoteDatabase.server.premiumUids.add(userId);
    return entitlement;
  }
}

/** Returns replacements for the two services that reach the subscription server. */
export function createFakeSubscriptionServices(
  services: ServerServices,
  clock: Clock,
): { accountApi: AccountApi; entitlements: FakeSubscriptionServer } {
  const server = new FakeSubscriptionServer(services, clock);
  return {
    accountApi: {
      ...services.accountApi,
      verifyReceipt: (receipt) => server.verifyReceipt(receipt),
    },
    entitlements: server,
  };
}
