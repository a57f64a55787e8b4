import type { Purchase, ReceiptVerifier } from '../../functions/src/services';

export interface ReceiptVerifierHarness {
  verifier: ReceiptVerifier;
  /** Returns a receipt that the store issued for `purchase`. */
  issueReceipt(purchase: Purchase): Promise<string>;
}

/** The behaviour that `verifyReceipt` needs from every `ReceiptVerifier`. */
export function describeReceiptVerifierContract(createHarness: () => ReceiptVerifierHarness): void {
  describe('ReceiptVerifier contract', () => {
    const purchase: Purchase = {
      subscriptionId: 'subscription.1',
      source: 'monthly',
      expiresAt: Date.UTC(2100, 0, 1),
    };

    it.each<[string, Partial<Purchase>]>([
      ['a trial', { source: 'trial' }],
      ['a monthly plan', { source: 'monthly' }],
      ['a yearly plan', { source: 'yearly' }],
      ['an expired plan', { expiresAt: Date.UTC(2020, 0, 1) }],
    ])('returns the purchase of %s', async (_description, fields) => {
      const { verifier, issueReceipt } = createHarness();
      const receipt = await issueReceipt({ ...purchase, ...fields });

      expect(await verifier.verifyReceipt(receipt)).toEqual({ ...purchase, ...fields });
    });

    it('returns null for a receipt with any one character changed', async () => {
      const { verifier, issueReceipt } = createHarness();
      const characters = [...(await issueReceipt(purchase))];
      const alteredReceipts = characters.map((character, index) =>
        characters.with(index, character === '1' ? '2' : '1').join(''),
      );

      const purchases = await Promise.all(
        alteredReceipts.map((receipt) => verifier.verifyReceipt(receipt)),
      );

      expect(purchases.filter((result) => result !== null)).toEqual([]);
    });

    it.each(['not a receipt', '.', JSON.stringify(purchase)])(
      'returns null for %s',
      async (text) => {
        expect(await createHarness().verifier.verifyReceipt(text)).toBeNull();
      },
    );
  });
}
