import type { CallableRequestOf, CallableResponseOf } from '@domain/callables';
import type { Entitlement } from '@domain/entitlement';

/** The server's account operations. Each has a timeout and rejects with `ServerError`. */
export interface AccountApi {
  requestEmailCode(
    request: CallableRequestOf<'requestEmailCode'>,
  ): Promise<CallableResponseOf<'requestEmailCode'>>;
  verifyEmailCode(
    request: CallableRequestOf<'verifyEmailCode'>,
  ): Promise<CallableResponseOf<'verifyEmailCode'>>;
  /** Deletes the signed-in user's account and data. It can be retried. */
  deleteAccount(): Promise<void>;
  /** Reads the deleted-account marker of `uid`. It needs no session. */
  isAccountDeleted(uid: string): Promise<boolean>;
  /** Has the server verify a store receipt and write the signed-in user's entitlement. */
  verifyReceipt(receipt: string): Promise<Entitlement>;
}
