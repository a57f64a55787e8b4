import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { IncomingMessage } from 'node:http';

import type { Entitlement } from '@domain/entitlement';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts `email`. */
  sendEmail(email: Email): Promise<void>;
}

/** One period of a subscription, as the app store reports it. */
export interface Purchase {
  /** Equal for every receipt of one subscription, across renewals and plan changes. */
  subscriptionId: string;
  source: Entitlement['source'];
  expiresAt: number;
}

export interface ReceiptVerifier {
  /**
   * Returns the purchase, even if it has expired, or null if the store did not issue `receipt`.
   * Rejects if the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}

export interface FileRemover {
  /**
   * Removes every file that `userId` has put in the media store. Succeeds if there are none.
   * It takes no keys, because a client writes `remoteKey` and could name another user's file.
   */
  removeUserFiles(userId: string): Promise<void>;
}

/** What an entry point hands to `createFunctions`. */
export interface FunctionServices {
  mailer: Mailer;
  /** Returns the secret key for the hashes of codes, e-mail addresses and caller addresses. */
  getHashKey(): string;
  /** Returns the key that the per-caller throttles count by. */
  identifyCaller(request: IncomingMessage): string;
  /** Without one, `verifyReceipt` refuses every receipt. */
  receiptVerifier?: ReceiptVerifier;
  /** Required once the app has a media store. */
  fileRemover?: FileRemover;
}

export interface Backend extends FunctionServices {
  auth: Auth;
  firestore: Firestore;
}
