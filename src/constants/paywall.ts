import { FREE_LIMITS, USAGE_COUNTERS, type UsageCounter } from '@domain/usage';

const PREMIUM_FEATURES = [
  'attachments',
  'voiceToText',
  'archive',
  'statistics',
  'shareOut',
  'export',
] as const;

/** Why the Paywall opened: a free limit, a locked feature, or the user's own request. */
export const PAYWALL_REASONS = [...USAGE_COUNTERS, ...PREMIUM_FEATURES, 'upgrade'] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function isUsageCounter(reason: PaywallReason): reason is UsageCounter {
  return reason in FREE_LIMITS;
}
