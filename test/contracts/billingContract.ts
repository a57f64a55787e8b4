import type { Billing } from '@/services/billing';

import type { ReceiptVerifier } from '../../functions/src/services';

/** A store account that has never subscribed. */
export interface BillingHarness {
  billing: Billing;
  /** The server's verifier for the same store. */
  verifier: ReceiptVerifier;
  cancelNextPurchase(): void;
  /** Has the store renew the subscription, and resolves once it has told the device. */
  renewSubscription(): Promise<void>;
}

/** The behaviour that the subscription store needs from every `Billing`. */
export function describeBillingContract(createHarness: () => BillingHarness): void {
  async function purchaseMonthlyPlan({ billing }: BillingHarness, overrides = {}) {
    const plan = (await billing.getPlans()).find(({ id }) => id === 'monthly')!;
    const result = await billing.purchase({ ...plan, ...overrides });
    return result.status === 'purchased' ? result.receipt : null;
  }

  describe('Billing contract', () => {
    it('lists a monthly and a yearly plan, each with a one-week trial', async () => {
      const plans = await createHarness().billing.getPlans();

      expect(plans.map(({ id, trialDays }) => [id, trialDays]).sort()).toEqual([
        ['monthly', 7],
        ['yearly', 7],
      ]);
    });

    it('returns a trial receipt that the verifier accepts', async () => {
      const harness = createHarness();

      const receipt = await purchaseMonthlyPlan(harness);

      expect(await harness.verifier.verifyReceipt(receipt!)).toMatchObject({ source: 'trial' });
    });

    it('starts without a trial if trialDays is 0', async () => {
      const harness = createHarness();

      const receipt = await purchaseMonthlyPlan(harness, { trialDays: 0 });

      expect(await harness.verifier.verifyReceipt(receipt!)).toMatchObject({ source: 'monthly' });
    });

    it('offers no trial after a purchase', async () => {
      const harness = createHarness();
      await purchaseMonthlyPlan(harness);

      const plans = await harness.billing.getPlans();

      expect(plans.map(({ trialDays }) => trialDays)).toEqual([0, 0]);
    });

    it('has nothing to restore after a cancelled purchase', async () => {
      const harness = createHarness();
      harness.cancelNextPurchase();

      expect(await purchaseMonthlyPlan(harness)).toBeNull();
      expect(await harness.billing.restore()).toBeNull();
    });

    it('restores the latest receipt', async () => {
      const harness = createHarness();
      const receipt = await purchaseMonthlyPlan(harness);

      expect(await harness.billing.restore()).toBe(receipt);
    });

    it('reports a renewal as a later receipt of the same subscription', async () => {
      const harness = createHarness();
      const first = await harness.verifier.verifyReceipt((await purchaseMonthlyPlan(harness))!);
      const listener = jest.fn();
      harness.billing.onEntitlementChange(listener);

      await harness.renewSubscription();

      const renewal = await harness.verifier.verifyReceipt(listener.mock.calls[0][0]);
      expect(renewal).toMatchObject({ subscriptionId: first!.subscriptionId, source: 'monthly' });
      expect(renewal!.expiresAt).toBeGreaterThan(first!.expiresAt);
    });

    it('reports nothing after unsubscribing', async () => {
      const harness = createHarness();
      await purchaseMonthlyPlan(harness);
      const listener = jest.fn();
      harness.billing.onEntitlementChange(listener)();

      await harness.renewSubscription();

      expect(listener).not.toHaveBeenCalled();
    });
  });
}
