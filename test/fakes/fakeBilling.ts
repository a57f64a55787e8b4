import type { Billing, Plan, PlanId, PurchaseResult } from '@/services/billing';
import type { CoreServices } from '@/services/coreServices';
import type { KeyValueDatabase } from '@/services/storage';
import { issueFakeReceipt } from '@dev/backend/fakeReceipts';
import { DAY_MS } from '@domain/units';

const SUBSCRIPTION_KEY = 'subscription';
const TRIAL_DAYS = 7;
const PERIOD_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

/** "interrupt" charges and never answers, as when the app is killed during the payment. */
export const PURCHASE_BEHAVIORS = ['succeed', 'cancel', 'fail', 'forge', 'interrupt'] as const;

export type PurchaseBehavior = (typeof PURCHASE_BEHAVIORS)[number];

interface Subscription {
  subscriptionId: string;
  planId: PlanId;
  isTrial: boolean;
  expiresAt: number;
}

function issueReceipt({ subscriptionId, planId, isTrial, expiresAt }: Subscription): string {
  return issueFakeReceipt({ subscriptionId, source: isTrial ? 'trial' : planId, expiresAt });
}

/** One account of an app store. Its subscription is kept in `storage`, so it survives a restart. */
export class FakeBilling implements Billing {
  plans: Plan[] = [
    { id: 'yearly', priceText: '$19.99', priceMicros: 19_990_000, trialDays: TRIAL_DAYS },
    { id: 'monthly', priceText: '$2.99', priceMicros: 2_990_000, trialDays: TRIAL_DAYS },
  ];
  isReachable = true;
  purchaseBehavior: PurchaseBehavior = 'succeed';
  /** How often the user has been charged. */
  purchaseCount = 0;

  private readonly listeners = new Set<(receipt: string) => void>();
  private readonly database: KeyValueDatabase;

  constructor(private readonly services: Omit<CoreServices, 'logger'>) {
    this.database = services.storage.openDatabase('fake-store');
  }

  configure(settings: Partial<Pick<FakeBilling, 'isReachable' | 'purchaseBehavior'>>): void {
    Object.assign(this, settings);
  }

  async getPlans(): Promise<Plan[]> {
    this.throwIfUnreachable();
    const hasSubscribed = (await this.readSubscription()) !== null;
    return this.plans.map((plan) => (hasSubscribed ? { ...plan, trialDays: 0 } : plan));
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    this.throwIfUnreachable();
    switch (this.purchaseBehavior) {
      case 'succeed':
        return { status: 'purchased', receipt: await this.startSubscription(plan) };
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new Error('Simulated payment failure');
      case 'forge':
        return { status: 'purchased', receipt: 'forged.receipt' };
      case 'interrupt':
        await this.startSubscription(plan);
        return new Promise(() => {});
    }
  }

  async restore(): Promise<string | null> {
    this.throwIfUnreachable();
    const subscription = await this.readSubscription();
    return subscription && issueReceipt(subscription);
  }

  onEntitlementChange(listener: (receipt: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Adds one paid period, and reports the new receipt. */
  async renew(): Promise<void> {
    const subscription = await this.readSubscription();
    if (!subscription) {
      throw new Error('This store account has no subscription to renew');
    }
    const startsAt = Math.max(subscription.expiresAt, this.services.clock.now());
    const expiresAt = startsAt + PERIOD_DAYS[subscription.planId] * DAY_MS;
    const receipt = await this.storeSubscription({ ...subscription, isTrial: false, expiresAt });
    this.listeners.forEach((listener) => listener(receipt));
  }

  /** Ends the subscription, if there is one, at `expiresAt`. */
  async expire(expiresAt: number): Promise<void> {
    const subscription = await this.readSubscription();
    if (subscription) {
      await this.storeSubscription({ ...subscription, expiresAt });
    }
  }

  /** Becomes a store account that has never subscribed. */
  switchAccount(): Promise<void> {
    return this.database.clear();
  }

  private throwIfUnreachable(): void {
    if (!this.isReachable) {
      throw new Error('Simulated store connection failure');
    }
  }

  private async startSubscription({ id, trialDays }: Plan): Promise<string> {
    const { clock, generateId } = this.services;
    const previous = await this.readSubscription();
    const isTrial = trialDays > 0 && previous === null;
    this.purchaseCount += 1;
    return this.storeSubscription({
      subscriptionId: previous?.subscriptionId ?? generateId(),
      planId: id,
      isTrial,
      expiresAt: clock.now() + (isTrial ? trialDays : PERIOD_DAYS[id]) * DAY_MS,
    });
  }

  private async readSubscription(): Promise<Subscription | null> {
    const values = await this.database.getMany([SUBSCRIPTION_KEY]);
    return JSON.parse(values[SUBSCRIPTION_KEY] ?? 'null');
  }

  /** Returns the receipt of `subscription`. */
  private async storeSubscription(subscription: Subscription): Promise<string> {
    await this.database.setMany({ [SUBSCRIPTION_KEY]: JSON.stringify(subscription) });
    return issueReceipt(subscription);
  }
}
