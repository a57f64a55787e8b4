import type { AccountApi } from '@/services/accountApi';
import type { AuthService } from '@/services/auth';
import { ServerError } from '@/services/serverError';
import { EMAIL_CODE_RESEND_INTERVAL_MS } from '@domain/callables';

import type { FakeAccountServer } from './fakeAccountServer';

/** Like the release functions, it has no receipt verifier: replace `verifyReceipt` to have one. */
export function createFakeAccountApi(server: FakeAccountServer, auth: AuthService): AccountApi {
  return {
    async requestEmailCode({ email }) {
      server.receiveRequest();
      server.sendCode(email);
      return { resendAfterMs: EMAIL_CODE_RESEND_INTERVAL_MS };
    },

    async verifyEmailCode({ email, code, newPassword }) {
      server.receiveRequest();
      server.consumeCode(email, code);
      const caller = await auth.getUser();
      const existing = server.findAccount(email);
      const isKept = existing && (existing.isEmailVerified || existing.uid === caller?.uid);
      const account = isKept ? existing : server.createAccount(email);
      account.isEmailVerified = true;
      if (newPassword) {
        account.password = newPassword;
        server.revokeSessions(email);
      }
      return { token: email };
    },

    async deleteAccount() {
      server.receiveRequest();
      const caller = await auth.getUser();
      if (!caller) {
        throw new ServerError({ reason: 'signed-out' });
      }
      if (server.findAccount(caller.email)?.uid === caller.uid) {
        server.deleteAccount(caller.email);
      }
    },

    async isAccountDeleted(uid) {
      server.receiveRequest();
      return server.deletedUids.has(uid);
    },

    async verifyReceipt() {
      server.receiveRequest();
      throw new ServerError({ reason: 'verification-unavailable' });
    },
  };
}
