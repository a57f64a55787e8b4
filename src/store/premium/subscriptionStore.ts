import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notebook } from '@/db/notebook';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Billing, Plan } from '@/services/billing';
import { getServerErrorDetails, type ServerErrorReason } from '@/services/serverError';
import type { Services } from '@/services/services';
import type { NotebookStore } from '@/store/notebookStore';
import type { SyncStore } from '@/store/sync/syncStore';
import { runExclusively } from '@/utils/runExclusively';

import { selectSubscriptionStatus } from './subscriptionStatus';

/**
 * Stored before the store's payment sheet opens, and removed once the server has answered.
 * `receipt` is null until the store has returned one.
 */
export const PENDING_PURCHASE_KEY: ValueKey<{ receipt: string | null }> = 'pendingPurchase';

/** The server's final answers. After any other failure, the same receipt is sent again later. */
const REFUSAL_OUTCOMES = {
  'receipt-invalid': 'receiptInvalid',
  'receipt-expired': 'receiptExpired',
  'receipt-foreign': 'receiptForeign',
  'trial-already-used': 'trialUsed',
} as const satisfies Partial<Record<ServerErrorReason, string>>;

type RefusalOutcome = (typeof REFUSAL_OUTCOMES)[keyof typeof REFUSAL_OUTCOMES];
type VerificationOutcome = 'activated' | 'verificationPending' | RefusalOutcome;

export type SubscriptionOutcome =
  | VerificationOutcome
  | 'cancelled'
  | 'purchaseFailed'
  | 'serverUnreachable'
  | 'nothingToRestore'
  | 'restoreFailed';

/** Every method requires a signed-in account, runs after the earlier calls and never rejects. */
export interface SubscriptionState {
  purchase(billing: Billing, plan: Plan): Promise<SubscriptionOutcome>;
  restore(billing: Billing): Promise<SubscriptionOutcome>;
  /** Resolves to the outcome of an interrupted purchase, or to null if there was none. */
  resumePurchase(billing: Billing): Promise<VerificationOutcome | null>;
  /** Verifies a receipt that the store issued by itself, for a renewal or a plan change. */
  applyRenewal(receipt: string): Promise<void>;
  /** Once `expiresAt` has passed, asks the store for a renewal that the app has missed. */
  checkRenewal(billing: Billing): Promise<void>;
}

export type SubscriptionStore = StoreApi<SubscriptionState>;

export function createSubscriptionStore(
  { accountApi, clock, logger }: Pick<Services, 'accountApi' | 'clock' | 'logger'>,
  notebookStore: NotebookStore,
  syncStore: SyncStore,
): SubscriptionStore {
  const mutex = new Mutex();
  /** Keeps `checkRenewal` from sending an ended subscription's receipt on every foreground. */
  const lastRefusedReceipts = new WeakMap<Notebook, string>();

  /** Runs `operation` on the open notebook, and resolves to `failureResult` if it throws. */
  async function runOperation<Result>(
    operation: (notebook: Notebook) => Promise<Result>,
    failureResult: Result,
  ): Promise<Result> {
    try {
      return await runExclusively(mutex, () => operation(notebookStore.getState().notebook));
    } catch (error) {
      logger.logError('A subscription operation failed', error);
      return failureResult;
    }
  }

  function storePendingPurchase(
    notebook: Notebook,
    purchase: { receipt: string | null } | null,
  ): Promise<void> {
    return notebook.transact((transaction) => transaction.setValue(PENDING_PURCHASE_KEY, purchase));
  }

  async function verifyReceipt(notebook: Notebook, receipt: string): Promise<VerificationOutcome> {
    try {
      const entitlement = await accountApi.verifyReceipt(receipt);
      await notebook.transact((transaction) => transaction.setValue(ENTITLEMENT_KEY, entitlement));
    } catch (error) {
      const { reason } = getServerErrorDetails(error);
      if (reason in REFUSAL_OUTCOMES) {
        lastRefusedReceipts.set(notebook, receipt);
        return REFUSAL_OUTCOMES[reason as keyof typeof REFUSAL_OUTCOMES];
      }
      if (reason !== 'unreachable') {
        logger.logError('Verifying a receipt failed', error);
      }
      return 'verificationPending';
    }
    // The server now accepts the records that it refused at a free limit.
    void syncStore.getState().syncNow();
    return 'activated';
  }

  /** A storage failure is only logged here: the user has paid, so verification must go ahead. */
  async function completePurchase(
    notebook: Notebook,
    receipt: string,
  ): Promise<VerificationOutcome> {
    const logStorageError = (error: unknown): void =>
      logger.logError('Storing the pending purchase failed', error);
    await storePendingPurchase(notebook, { receipt }).catch(logStorageError);
    const outcome = await verifyReceipt(notebook, receipt);
    if (outcome !== 'verificationPending') {
      await storePendingPurchase(notebook, null).catch(logStorageError);
    }
    return outcome;
  }

  /** Returns why the user must not be charged for `plan`, by the server's current record. */
  async function checkPurchasePreconditions(
    notebook: Notebook,
    plan: Plan,
  ): Promise<SubscriptionOutcome | null> {
    try {
      await notebookStore.getState().refreshEntitlement();
    } catch (error) {
      logger.logError('Refreshing the entitlement failed', error);
      return 'serverUnreachable';
    }
    if (selectSubscriptionStatus(notebook, clock.now()) === 'active') {
      return 'activated';
    }
    return plan.trialDays > 0 && notebook.getValue(ENTITLEMENT_KEY) ? 'trialUsed' : null;
  }

  async function purchasePlan(
    notebook: Notebook,
    billing: Billing,
    plan: Plan,
  ): Promise<SubscriptionOutcome> {
    const unverifiedReceipt = notebook.getValue(PENDING_PURCHASE_KEY)?.receipt;
    if (unverifiedReceipt) {
      return completePurchase(notebook, unverifiedReceipt);
    }
    const earlyOutcome = await checkPurchasePreconditions(notebook, plan);
    if (earlyOutcome) {
      return earlyOutcome;
    }
    await storePendingPurchase(notebook, { receipt: null });
    const result = await billing.purchase(plan);
    if (result.status === 'cancelled') {
      await storePendingPurchase(notebook, null);
      return 'cancelled';
    }
    return completePurchase(notebook, result.receipt);
  }

  async function resumePendingPurchase(
    notebook: Notebook,
    billing: Billing,
  ): Promise<VerificationOutcome | null> {
    const pendingPurchase = notebook.getValue(PENDING_PURCHASE_KEY);
    if (!pendingPurchase) {
      return null;
    }
    if (pendingPurchase.receipt) {
      return completePurchase(notebook, pendingPurchase.receipt);
    }
    // The payment sheet never answered, so only the store knows whether the user paid. A refused
    // receipt belongs to an earlier subscription, and is no outcome of this purchase.
    const receipt = await billing.restore();
    const outcome = receipt === null ? null : await verifyReceipt(notebook, receipt);
    if (outcome !== 'verificationPending') {
      await storePendingPurchase(notebook, null);
    }
    return outcome === 'activated' ? outcome : null;
  }

  async function verifyMissedRenewal(notebook: Notebook, billing: Billing): Promise<void> {
    const status = selectSubscriptionStatus(notebook, clock.now());
    const receipt = status === 'gracePeriod' || status === 'ended' ? await billing.restore() : null;
    if (receipt !== null && receipt !== lastRefusedReceipts.get(notebook)) {
      await verifyReceipt(notebook, receipt);
    }
  }

  return createStore<SubscriptionState>(() => ({
    purchase: (billing, plan) =>
      runOperation((notebook) => purchasePlan(notebook, billing, plan), 'purchaseFailed'),

    restore: (billing) =>
      runOperation<SubscriptionOutcome>(async (notebook) => {
        const receipt = await billing.restore();
        return receipt === null ? 'nothingToRestore' : completePurchase(notebook, receipt);
      }, 'restoreFailed'),

    resumePurchase: (billing) =>
      runOperation((notebook) => resumePendingPurchase(notebook, billing), null),

    async applyRenewal(receipt) {
      await runOperation((notebook) => verifyReceipt(notebook, receipt), 'verificationPending');
    },

    checkRenewal: (billing) =>
      runOperation((notebook) => verifyMissedRenewal(notebook, billing), undefined),
  }));
}
