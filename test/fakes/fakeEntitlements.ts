import type { EntitlementService } from '@/services/entitlements';
import type { Entitlement } from '@domain/entitlement';

export const PERMANENT_PREMIUM: Entitlement = {
  userId: 'stand-in',
  plan: 'premium',
  source: 'yearly',
  expiresAt: null,
  verifiedAt: 0,
};

export class FakeEntitlements implements EntitlementService {
  constructor(public entitlement: Entitlement | null = null) {}

  async fetchEntitlement(): Promise<Entitlement | null> {
    return this.entitlement;
  }
}
