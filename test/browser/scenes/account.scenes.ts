import { accountStrings } from '@/constants/strings/account';
import { commonStrings } from '@/constants/strings/common';
import { serverErrorStrings } from '@/constants/strings/serverErrors';
import { signInStrings } from '@/constants/strings/signIn';
import type { FakeAccountServices } from '@dev/account/createFakeAccountServices';

import { defineScene } from '../defineScene';
import { fillField, pressButton } from '../pageActions';
import { addIdeas, setOnline, signIn } from './accountActions';

defineScene('sign-in-code-error', { url: '/sign-in' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(signInStrings);
  await capture('sign-in');
  await setOnline(preview, false);
  await capture('sign-in-offline');
  await setOnline(preview, true);
  await fillField(page, strings.email, 'you@example');
  await pressButton(page, strings.sendCode);
  await capture('sign-in-invalid');
  await fillField(page, strings.email, 'you@example.com');
  await pressButton(page, strings.sendCode);
  await fillField(page, strings.code, '481');
  await capture('sign-in-code');
  await fillField(page, strings.code, '481503');
  await page.getByText(preview.getStrings(serverErrorStrings).byReason['wrong-code']).waitFor();
});

defineScene(
  'sign-in-new-password',
  { url: '/sign-in/password?email=you@example.com' },
  async ({ page, preview, capture }) => {
    const strings = preview.getStrings(signInStrings);
    await fillField(page, strings.password, 'wrong password');
    await pressButton(page, strings.signIn);
    await capture('sign-in-password-error');
    await pressButton(page, strings.createAccount);
    await capture('sign-up');
    await pressButton(page, strings.haveAccount);
    await pressButton(page, strings.forgotPassword);
    await fillField(page, strings.code, '481502');
  },
);

defineScene('account-expired', { url: '/account' }, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(accountStrings);
  await capture('account-guest');
  await signIn(preview);
  await capture('account');
  await setOnline(preview, false);
  await addIdeas(preview, ['Fix bike', 'Renew passport']);
  await capture('account-offline');
  await pressButton(page, strings.signOut);
  await capture('account-sign-out-pending');
  await pressButton(page, preview.getStrings(commonStrings).cancel);
  await setOnline(preview, true);
  await preview.evaluate(({ services }) => services.auth.signOut());
});

defineScene(
  'account-deleted-elsewhere',
  { url: '/delete-account' },
  async ({ page, preview, capture }) => {
    await signIn(preview);
    await capture('delete-account');
    await pressButton(page, preview.getStrings(accountStrings).confirmDeletion);
    await capture('delete-account-unconfirmed');
    await preview.evaluate(({ services, stores }) => {
      const { accountServer, googleSignIn } = services as unknown as FakeAccountServices;
      accountServer.deleteAccount(googleSignIn.email!);
      return stores.sessionStore.getState().checkSession();
    });
  },
);
