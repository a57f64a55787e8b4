import { createTestAccount, createUniqueEmail } from '../backend/accounts';
import { addIdea, launchDevice, listIdeaTitles, PASSWORD, type Device } from './devices';
import { createEmulatorTestServices, fetchSentCode } from './emulatorServices';

type EmulatorDevice = Device<ReturnType<typeof createEmulatorTestServices>>;

function launchGuest(): Promise<EmulatorDevice> {
  return launchDevice(createEmulatorTestServices());
}

async function launchSignedIn({ email, password }: { email: string; password: string }) {
  const device = await launchGuest();
  await device.getSession().signInWithPassword(email, password);
  await device.syncNow();
  return device;
}

async function requestCode({ services }: EmulatorDevice, email: string): Promise<string> {
  await services.accountApi.requestEmailCode({ email, language: 'en' });
  return fetchSentCode(email);
}

afterEach(() => jest.restoreAllMocks());

test("a guest's launch, write and sync trigger send no request", async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const device = await launchGuest();

  await addIdea(device, 'Fix bike');
  await device.syncNow();
  await device.services.entitlements.fetchEntitlement(null);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a Google ID token opens a verified account', async () => {
  const device = await launchGuest();
  device.services.googleSignIn.email = createUniqueEmail();

  const user = await device.getSession().signInWithGoogle();
  await device.syncNow();

  expect(user).toMatchObject({ uid: device.getNotebook().ownerId, isEmailVerified: true });
});

test('a wrong password is reported as wrong-credentials', async () => {
  const { email } = await createTestAccount();
  const device = await launchGuest();

  const result = device.getSession().signInWithPassword(email, 'wrong password');

  await expect(result).rejects.toMatchObject({ details: { reason: 'wrong-credentials' } });
});

test('a sign-up with a registered address is reported as email-in-use', async () => {
  const { email } = await createTestAccount();
  const device = await launchGuest();

  const result = device.getSession().signUp(email, 'another password');

  await expect(result).rejects.toMatchObject({ details: { reason: 'email-in-use' } });
});

test('a wrong code is reported with the remaining attempts', async () => {
  const email = createUniqueEmail();
  const device = await launchGuest();
  const code = (await requestCode(device, email)) === '000000' ? '000001' : '000000';

  const result = device.getSession().signInWithCode({ email, code });

  await expect(result).rejects.toMatchObject({
    details: { reason: 'wrong-code', remainingAttempts: 4 },
  });
});

test('a confirmed sign-up syncs, and its password works on a second device', async () => {
  const email = createUniqueEmail();
  const phone = await launchGuest();
  await addIdea(phone, 'Fix bike');
  await phone.getSession().signUp(email, PASSWORD);

  await phone.getSession().signInWithCode({ email, code: await requestCode(phone, email) });
  await phone.syncNow();

  expect(listIdeaTitles(await launchSignedIn({ email, password: PASSWORD }))).toEqual(['Fix bike']);
});

test('a new password replaces the forgotten one', async () => {
  const { email, uid } = await createTestAccount();
  const phone = await launchGuest();
  const code = await requestCode(phone, email);

  await phone.getSession().signInWithCode({ email, code, newPassword: PASSWORD });

  const tablet = await launchSignedIn({ email, password: PASSWORD });
  expect(tablet.getNotebook().ownerId).toBe(uid);
});

test('the entitlement service reads the record that the server wrote', async () => {
  const account = await createTestAccount({ isPremium: true });
  const { services } = await launchSignedIn(account);

  const entitlement = await services.entitlements.fetchEntitlement(account.uid);

  expect(entitlement).toMatchObject({ userId: account.uid, plan: 'premium' });
});

test('an invalid receipt is reported as receipt-invalid', async () => {
  const { services } = await launchSignedIn(await createTestAccount());

  const result = services.accountApi.verifyReceipt('not a receipt');

  await expect(result).rejects.toMatchObject({ details: { reason: 'receipt-invalid' } });
});

test('a second device wipes its notebook after the account is deleted', async () => {
  const account = await createTestAccount();
  const phone = await launchSignedIn(account);
  const tablet = await launchSignedIn(account);
  await addIdea(tablet, 'Fix bike');

  await phone.getSession().deleteAccount();
  await tablet.getSession().checkSession();

  expect(tablet.getSession()).toMatchObject({ status: 'guest', hasDeletionNotice: true });
  expect(listIdeaTitles(tablet)).toEqual([]);
});
