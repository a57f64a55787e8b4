import type { CallableRequest } from 'firebase-functions/https';

import { issueFakeReceipt } from '@dev/backend/fakeReceipts';
import { DAY_MS } from '@domain/units';

import { verifyReceipt } from '.';

it('the release entry refuses every receipt, since it has no verifier', async () => {
  const receipt = issueFakeReceipt({
    subscriptionId: 'subscription-1',
    source: 'yearly',
    expiresAt: Date.now() + DAY_MS,
  });
  const request = {
    data: { receipt },
    auth: { uid: 'user-1', token: { email: 'user@example.com', email_verified: true } },
    rawRequest: { headers: {} },
  } as CallableRequest<unknown>;

  await expect(verifyReceipt.run(request)).rejects.toMatchObject({
    details: { reason: 'verification-unavailable' },
  });
});
