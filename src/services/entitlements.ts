import type { Entitlement } from '@domain/entitlement';

export interface EntitlementService {
  /** Reads the server's record. For a guest (`userId` null) it makes no request. */
  fetchEntitlement(userId: string | null): Promise<Entitlement | null>;
}
