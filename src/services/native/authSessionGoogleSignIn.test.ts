import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';

import { createAuthSessionGoogleSignIn } from './authSessionGoogleSignIn';

const mockPromptAsync = jest.fn();

jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-auth-session/providers/google', () => ({ discovery: {} }));
jest.mock('expo-auth-session', () => ({
  Prompt: { SelectAccount: 'select_account' },
  exchangeCodeAsync: jest.fn(),
  AuthRequest: class {
    codeVerifier = 'verifier';
    promptAsync = mockPromptAsync;
  },
}));

const googleSignIn = createAuthSessionGoogleSignIn('client-id');

test('exchanges the authorization code, with its PKCE verifier, for the ID token', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as TokenResponse);

  const idToken = await googleSignIn.requestIdToken();

  expect(idToken).toBe('id-token');
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toEqual({
    clientId: 'client-id',
    redirectUri: 'com.example.app:/oauthredirect',
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('returns null when the user declines with %j', async (result) => {
  mockPromptAsync.mockResolvedValue(result);

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test('rejects a redirect that fails validation', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'error', params: { code: 'code' } });

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('authorization request failed');
});

test('rejects a token response without an ID token', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({} as TokenResponse);

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('no id_token');
});
