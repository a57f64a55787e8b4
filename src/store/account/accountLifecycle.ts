import { Notebook } from '@/db/notebook';
import type { ValueKey } from '@/db/storageKeys';
import type { AccountServices } from '@/services/accountServices';
import type { AuthUser } from '@/services/auth';
import type { CoreServices } from '@/services/coreServices';
import { ServerError } from '@/services/serverError';
import type { Services } from '@/services/services';
import type { NotebookStore } from '@/store/notebookStore';
import type { SyncStore } from '@/store/sync/syncStore';
import { countDeviceOnlyData, hasDeviceOnlyData, removeLocalData } from '@/sync/deviceOnlyData';

export type SessionServices = CoreServices & AccountServices & Pick<Services, 'files'>;

/** Stored in the account's notebook, so the address shows without waiting for auth. */
export const ACCOUNT_EMAIL_KEY: ValueKey<string> = 'accountEmail';

/** Switches between the guest's and an account's notebook. Calls must not overlap. */
export class AccountLifecycle {
  constructor(
    private readonly services: SessionServices,
    private readonly notebookStore: NotebookStore,
    private readonly syncStore: SyncStore,
  ) {}

  getOwnerId(): string | null {
    return this.notebookStore.getState().notebook.ownerId;
  }

  /** Merges the guest's notes into the notebook of `user` and starts to sync it. */
  async openAccount(user: AuthUser): Promise<void> {
    if (this.getOwnerId() !== user.uid) {
      await this.prepareAccountSwitch(user.uid);
    }
    await this.syncStore.getState().openAccountNotebook(user.uid);
    const { notebook } = this.notebookStore.getState();
    if (notebook.getValue(ACCOUNT_EMAIL_KEY) !== user.email) {
      await notebook.transact((transaction) => transaction.setValue(ACCOUNT_EMAIL_KEY, user.email));
    }
    this.syncStore.getState().start();
  }

  /**
   * Returns to the guest's notebook. The account's database stays, closed, if it holds data that
   * exists nowhere else and the account still exists.
   */
  async closeAccount({ isDeleted }: { isDeleted: boolean }): Promise<void> {
    await this.syncStore.getState().stop();
    const { notebook, switchNotebook } = this.notebookStore.getState();
    const guestNotebook = await Notebook.open(null, this.services);
    try {
      // Closing first guarantees that no write lands between the count and the removal.
      await notebook.close();
      if (isDeleted || !hasDeviceOnlyData(await countDeviceOnlyData(notebook))) {
        await removeLocalData(notebook, this.services.files);
      }
      // The last export and the shared reports are copies of the account's notes.
      await this.services.files.deleteTemporaryFiles();
    } finally {
      await switchNotebook(guestNotebook);
    }
  }

  private async prepareAccountSwitch(uid: string): Promise<void> {
    const { accountApi } = this.services;
    // After an interrupted deletion the user can still sign in. A merge would lose the guest's notes.
    if (await accountApi.isAccountDeleted(uid)) {
      await accountApi.deleteAccount();
      throw new ServerError({ reason: 'account-deleted' });
    }
    const previousOwnerId = this.getOwnerId();
    if (previousOwnerId !== null) {
      await this.closeAccount({ isDeleted: await accountApi.isAccountDeleted(previousOwnerId) });
    }
  }
}
