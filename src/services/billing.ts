export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The price of one period, formatted by the store, such as "$2.99". */
  priceText: string;
  /** The price of one period in millionths of the currency unit. */
  priceMicros: number;
  /** The length of the free trial, or 0 if this store account has used it. */
  trialDays: number;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The app store's subscriptions. A receipt grants nothing until the server has verified it. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Starts with the free trial only if `plan.trialDays` is above 0. Rejects if payment fails. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  /**
   * Returns the latest receipt of this store account, even an expired one, or null if it has none.
   * It must show no prompt, because the app also calls it in the background.
   */
  restore(): Promise<string | null>;
  /** Reports the new receipt after a renewal or plan change. Returns the unsubscribe function. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}
