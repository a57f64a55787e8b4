import type { Billing, Plan, PurchaseResult } from '@/services/billing';

/** A store that lists two plans, has no purchases, and whose purchase sheet is always cancelled. */
export class FakeBilling implements Billing {
  plans: Plan[] = [
    { id: 'yearly', priceText: '$19.99', priceMicros: 19_990_000, trialDays: 7 },
    { id: 'monthly', priceText: '$2.99', priceMicros: 2_990_000, trialDays: 7 },
  ];
  isReachable = true;

  async getPlans(): Promise<Plan[]> {
    if (!this.isReachable) {
      throw new Error('Simulated store connection failure');
    }
    return this.plans;
  }

  async purchase(): Promise<PurchaseResult> {
    return { status: 'cancelled' };
  }

  async restore(): Promise<string | null> {
    return null;
  }

  onEntitlementChange(): () => void {
    return () => {};
  }
}
