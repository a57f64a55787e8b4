import type { Purchase, ReceiptVerifier } from '../../functions/src/services';

const SIGNING_KEY = 'fake-store-signing-key';

/**
 * A keyed FNV-1a checksum. It detects an altered receipt but is not cryptographic: the fake store
 * also runs on Hermes, which has no crypto API.
 */
function signPayload(payload: string): string {
  const input = SIGNING_KEY + payload;
  let checksum = 0x811c9dc5;
  for (let index = 0; index < input.length; index += 1) {
    checksum = Math.imul(checksum ^ input.charCodeAt(index), 0x01000193);
  }
  return (checksum >>> 0).toString(16);
}

/** Returns a receipt of the form `<JSON of purchase>.<signature>`. */
export function issueFakeReceipt(purchase: Purchase): string {
  const payload = JSON.stringify(purchase);
  return `${payload}.${signPayload(payload)}`;
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const payload = receipt.slice(0, receipt.lastIndexOf('.'));
    return receipt === `${payload}.${signPayload(payload)}` ? JSON.parse(payload) : null;
  },
};
