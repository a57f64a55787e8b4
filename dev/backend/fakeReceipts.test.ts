import { describeReceiptVerifierContract } from '@test/contracts/receiptVerifierContract';

import { fakeReceiptVerifier, issueFakeReceipt } from './fakeReceipts';

describeReceiptVerifierContract(() => ({
  verifier: fakeReceiptVerifier,
  issueReceipt: async (purchase) => issueFakeReceipt(purchase),
}));
