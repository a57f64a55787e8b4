import { DAY_MS } from './units';

export const PLANS = ['free', 'premium'] as const;
export const ENTITLEMENT_SOURCES = ['trial', 'monthly', 'yearly'] as const;

/** The document `entitlements/{userId}`. Only the server writes it. */
export interface Entitlement {
  userId: string;
  plan: (typeof PLANS)[number];
  source: (typeof ENTITLEMENT_SOURCES)[number];
  /** Null for an entitlement without an end date. */
  expiresAt: number | null;
  verifiedAt: number;
}

/** Premium lasts this long past `expiresAt`, so a renewal can be verified after time offline. */
export const PREMIUM_GRACE_PERIOD_MS = 3 * DAY_MS;

export function hasPremium(entitlement: Entitlement | null | undefined, now: number): boolean {
  if (entitlement?.plan !== 'premium') {
    return false;
  }
  return entitlement.expiresAt === null || now <= entitlement.expiresAt + PREMIUM_GRACE_PERIOD_MS;
}
