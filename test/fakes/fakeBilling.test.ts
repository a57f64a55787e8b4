import { fakeReceiptVerifier } from '@dev/backend/fakeReceipts';

import { describeBillingContract } from '../contracts/billingContract';
import { createFakeCoreServices } from './coreServices';
import { FakeBilling } from './fakeBilling';

describeBillingContract(() => {
  const billing = new FakeBilling(createFakeCoreServices());
  return {
    billing,
    verifier: fakeReceiptVerifier,
    cancelNextPurchase() {
      billing.purchaseBehavior = 'cancel';
    },
    renewSubscription: () => billing.renew(),
  };
});
