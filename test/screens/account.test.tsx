import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ServerError } from '@/services/serverError';
import { FAKE_EMAIL_CODE } from '@dev/account/fakeAccountServer';
import { EMAIL_CODE_RESEND_INTERVAL_MS } from '@domain/callables';
import { fillField, pressButton, requestCodeFor } from '@test/userActions';

import {
  addIdea,
  createFakeBackend,
  EMAIL,
  listIdeaTitles,
  OTHER_EMAIL,
  PASSWORD,
  wrapDevice,
} from '../account/devices';
import { renderSignedInApp } from '../account/renderSignedInApp';
import { renderApp } from '../renderApp';

const NEW_EMAIL = 'new@example.com';
const UNREACHABLE = new ServerError({ reason: 'unreachable' });

async function renderSignIn() {
  const app = await renderApp({
    services: createFakeBackend().createServices(),
    initialUrl: '/more',
  });
  await pressButton('Sign in');
  return { ...app, ...wrapDevice(app) };
}

async function enterCredentials(email: string, password: string) {
  await fillField('E-mail address', email);
  await fillField('Password', password);
}

describe('sign-in', () => {
  test('returns to the previous screen after a code is entered', async () => {
    const app = await renderSignIn();
    await requestCodeFor(' Ada@Example.com ');

    await fillField('6-digit code', FAKE_EMAIL_CODE);

    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
    await waitFor(() => expect(app.getPathname()).toBe('/more'));
  });

  test('returns to an open editor with its draft', async () => {
    const app = await renderApp();
    await pressButton('New idea');
    await fillField('Title', 'Renew passport');
    await act(() => router.navigate('/sign-in'));

    await pressButton('Continue with Google');
    await waitFor(() => expect(app.getPathname()).toBe('/idea-editor'));
    await pressButton('Save');

    await waitFor(() => expect(listIdeaTitles(app)).toEqual(['Renew passport']));
    expect(app.getNotebook().ownerId).not.toBeNull();
  });

  test("closes an expired account's editor when another account signs in", async () => {
    const app = await renderSignedInApp();
    await act(() => app.services.auth.signOut());
    await pressButton('New idea');
    await fillField('Title', 'Call the solicitor');
    await act(() => router.navigate('/sign-in/password'));

    await enterCredentials(OTHER_EMAIL, PASSWORD);
    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(screen.queryByDisplayValue('Call the solicitor')).toBeNull();
  });

  test('shows an invalid address beside its field and sends nothing', async () => {
    const { services } = await renderSignIn();

    await fillField('E-mail address', 'ada@');
    await pressButton('E-mail me a code');

    expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
    expect(services.accountServer.codeRecipients).toEqual([]);
  });

  test('explains that it is unavailable offline', async () => {
    const { services } = await renderSignIn();

    await act(() => services.network.setOnline(false));

    expect(screen.getByText(/signing in isn’t available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeDisabled();
  });

  test('shows a wrong code inline', async () => {
    await renderSignIn();
    await requestCodeFor(EMAIL);

    await fillField('6-digit code', '000000');

    expect(await screen.findByText(/That code doesn’t match/)).toBeOnTheScreen();
  });

  test('replaces a wrong code with a pasted one that contains a space', async () => {
    await renderSignIn();
    await requestCodeFor(EMAIL);
    await fillField('6-digit code', '000000');
    await screen.findByText(/That code doesn’t match/);

    await fillField('6-digit code', `000000${FAKE_EMAIL_CODE.replace(/^.../, '$& ')}`);

    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('retries the same code after a network failure', async () => {
    const { services } = await renderSignIn();
    await requestCodeFor(EMAIL);
    services.accountServer.failure = UNREACHABLE;
    await fillField('6-digit code', FAKE_EMAIL_CODE);
    await screen.findByText(/can’t reach the server/);
    services.accountServer.failure = null;

    await pressButton('Try again');

    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('sends a new code once the countdown ends', async () => {
    const { services } = await renderSignIn();
    await requestCodeFor(EMAIL);
    await screen.findByText(/^Send a new code in/);

    services.clock.advance(EMAIL_CODE_RESEND_INTERVAL_MS);
    await pressButton('Send a new code');

    await screen.findByText(/^Send a new code in/);
    expect(services.accountServer.codeRecipients).toEqual([EMAIL, EMAIL]);
  });

  test("continues with the server's countdown when a code was sent a moment ago", async () => {
    const { services } = await renderSignIn();
    services.clock.freezeAt(Date.UTC(2027, 0, 4));
    services.accountServer.failure = new ServerError({
      reason: 'resend-too-soon',
      retryAfterMs: 42_000,
    });

    await requestCodeFor(EMAIL);

    expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
  });

  test('shows a wrong password inline', async () => {
    await renderSignIn();
    await pressButton('Use a password instead');

    await enterCredentials(EMAIL, 'wrong password');
    await pressButton('Sign in');

    expect(await screen.findByText(/address and password don’t match/)).toBeOnTheScreen();
  });

  test('replaces a forgotten password', async () => {
    const { services } = await renderSignIn();
    await fillField('E-mail address', EMAIL);
    await pressButton('Use a password instead');
    await pressButton('Forgot your password?');

    await fillField('6-digit code', FAKE_EMAIL_CODE);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');

    await screen.findByText(`Signed in as ${EMAIL}`);
    expect(services.accountServer.requireAccount(EMAIL).password).toBe('a new password');
  });

  test('opens the first step when a link to the code screen has no address', async () => {
    await renderApp({ initialUrl: '/sign-in/code' });

    expect(await screen.findByText('Keep your ideas everywhere')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function submitSignUp(password: string) {
    await pressButton('Use a password instead');
    await pressButton('Create an account');
    await screen.findByText('Create your account');
    await enterCredentials(NEW_EMAIL, password);
    await pressButton('Create account');
  }

  test('refuses a short password', async () => {
    await renderSignIn();

    await submitSignUp('short');

    expect(await screen.findByText('Use 8 to 128 characters.')).toBeOnTheScreen();
  });

  test('signs in once the address is confirmed', async () => {
    await renderSignIn();
    await submitSignUp(PASSWORD);

    await fillField('6-digit code', FAKE_EMAIL_CODE);

    expect(await screen.findByText(`Signed in as ${NEW_EMAIL}`)).toBeOnTheScreen();
  });

  test('can be repeated after the e-mail failed to send', async () => {
    const { services } = await renderSignIn();
    jest
      .spyOn(services.accountApi, 'requestEmailCode')
      .mockRejectedValueOnce(new ServerError({ reason: 'email-not-sent' }));
    await submitSignUp(PASSWORD);
    await screen.findByText(/couldn’t send the e-mail/);

    await pressButton('Create account');

    expect(await screen.findByText('Confirm your address')).toBeOnTheScreen();
  });

  test('leaves no session behind when it is abandoned', async () => {
    const { services } = await renderSignIn();
    await submitSignUp(PASSWORD);
    await screen.findByText('Confirm your address');

    await act(() => router.dismissTo('/more'));

    await waitFor(async () => expect(await services.auth.getUser()).toBeNull());
  });
});

describe('the Account screen', () => {
  test('shows the notes while the stored session is still being restored', async () => {
    const app = await renderSignedInApp();
    await addIdea(app, 'Fix bike');
    await app.unmount();
    jest.spyOn(app.services.auth, 'getUser').mockReturnValue(new Promise(() => {}));

    await renderApp({ services: app.services });

    expect(await screen.findByText('Fix bike')).toBeOnTheScreen();
  });

  test('syncs on request', async () => {
    const app = await renderSignedInApp({ initialUrl: '/account' });
    await act(() => addIdea(app, 'Fix bike'));

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('names the unsynced changes before signing out', async () => {
    const app = await renderSignedInApp({ initialUrl: '/account' });
    await act(() => app.services.network.setOnline(false));
    await addIdea(app, 'Fix bike');
    await addIdea(app, 'Pay rent');

    await pressButton('Sign out');

    expect(await screen.findByText(/Not in your account: 2 changes\./)).toBeOnTheScreen();
  });

  test('returns to an empty guest notebook after signing out', async () => {
    const app = await renderSignedInApp({ initialUrl: '/account' });
    await addIdea(app, 'Fix bike');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await fireEvent.press(screen.getByRole('button', { name: 'Sign out', busy: false }));

    expect(await screen.findByText('Nothing on your mind yet')).toBeOnTheScreen();
  });

  test('deletes nothing without the typed confirmation', async () => {
    const { services } = await renderSignedInApp({ initialUrl: '/delete-account' });

    await fillField('Type DELETE to confirm', 'yes');
    await pressButton('Delete my account');

    expect(await screen.findByText('Type the word DELETE to go ahead.')).toBeOnTheScreen();
    expect(services.accountServer.deletedUids.size).toBe(0);
  });

  test('shows a failed deletion inline', async () => {
    const { services } = await renderSignedInApp({ initialUrl: '/delete-account' });
    services.accountServer.failure = UNREACHABLE;

    await fillField('Type DELETE to confirm', 'delete');
    await pressButton('Delete my account');

    expect(await screen.findByText(/The deletion didn’t finish/)).toBeOnTheScreen();
  });

  test('explains a deletion on another device after a refused push', async () => {
    const app = await renderSignedInApp();
    app.services.accountServer.deleteAccount(EMAIL);
    await addIdea(app, 'Fix bike');

    await act(app.syncNow);

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(listIdeaTitles(app)).toEqual([]);
  });
});
