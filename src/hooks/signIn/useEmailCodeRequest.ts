import { useRouter } from 'expo-router';

import { useServices } from '@/hooks/useAppContext';
import { useLanguage } from '@/hooks/useStrings';
import type { AuthUser } from '@/services/auth';
import { getServerErrorDetails } from '@/services/serverError';

import type { CodeRoute } from './useCodeRoute';

interface EmailCodeRequest {
  /** Resolves to the time from which another code may be requested. */
  requestCode(email: string): Promise<number>;
  /** Requests a code and opens the screen that takes it. */
  openCodeEntry(email: string, purpose: CodeRoute['purpose']): Promise<void>;
  /** Calls `openCodeEntry` if the address of `user` is unverified. */
  confirmIfUnverified(user: AuthUser | null): Promise<void>;
}

export function useEmailCodeRequest(): EmailCodeRequest {
  const { accountApi, clock } = useServices();
  const language = useLanguage();
  const router = useRouter();

  async function requestCode(email: string): Promise<number> {
    const waitMs = await accountApi.requestEmailCode({ email, language }).then(
      ({ resendAfterMs }) => resendAfterMs,
      (error: unknown) => {
        const { reason, retryAfterMs = 0 } = getServerErrorDetails(error);
        // The previous code is still valid.
        return reason === 'resend-too-soon' ? retryAfterMs : Promise.reject(error);
      },
    );
    return clock.now() + waitMs;
  }

  async function openCodeEntry(email: string, purpose: CodeRoute['purpose']): Promise<void> {
    const params: CodeRoute = { email, purpose, resendAt: await requestCode(email) };
    router.push({
      pathname: purpose === 'reset' ? '/sign-in/new-password' : '/sign-in/code',
      params,
    });
  }

  async function confirmIfUnverified(user: AuthUser | null): Promise<void> {
    if (user && !user.isEmailVerified) {
      await openCodeEntry(user.email, 'confirm');
    }
  }

  return { requestCode, openCodeEntry, confirmIfUnverified };
}
