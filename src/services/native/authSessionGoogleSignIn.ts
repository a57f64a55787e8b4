import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import type { GoogleSignIn } from '../googleSignIn';

/** Runs the authorization code flow with PKCE. `clientId` is this platform's OAuth client. */
export function createAuthSessionGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error('The Google authorization request failed', { cause: result.error });
      }
      if (result.type !== 'success') {
        return null;
      }
      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      );
      if (!idToken) {
        throw new Error('The Google token response has no id_token');
      }
      return idToken;
    },
  };
}
