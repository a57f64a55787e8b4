import { getNotebookDatabaseName } from '@/db/storageKeys';
import { ServerError } from '@/services/serverError';
import { FAKE_EMAIL_CODE } from '@dev/account/fakeAccountServer';
import {
  addIdea,
  createFakeBackend,
  EMAIL,
  launchDevice,
  launchSignedInDevice,
  listIdeaTitles,
  OTHER_EMAIL,
  PASSWORD,
  type Device,
} from '@test/account/devices';

const UNREACHABLE = new ServerError({ reason: 'unreachable' });

function countStoredKeys({ services }: Device, uid: string | null): number {
  return services.storage.getContents(getNotebookDatabaseName(uid)).size;
}

describe('sign-in', () => {
  test("makes no request at a guest's launch", async () => {
    const services = createFakeBackend().createServices();
    const receiveRequest = jest.spyOn(services.accountServer, 'receiveRequest');

    const device = await launchDevice(services);

    expect(device.getSession().status).toBe('guest');
    expect(receiveRequest).not.toHaveBeenCalled();
  });

  test("brings the guest's ideas to a second device", async () => {
    const backend = createFakeBackend();
    const phone = await launchDevice(backend.createServices());
    await addIdea(phone, 'Fix bike');

    await phone.getSession().signInWithPassword(EMAIL, PASSWORD);
    await phone.syncNow();

    expect(listIdeaTitles(await launchSignedInDevice(backend))).toEqual(['Fix bike']);
  });

  test('stays a guest when the Google prompt is cancelled', async () => {
    const device = await launchDevice(createFakeBackend().createServices());
    device.services.googleSignIn.email = null;

    const user = await device.getSession().signInWithGoogle();

    expect(user).toBeNull();
    expect(device.getSession().status).toBe('guest');
  });

  test('stays a guest after sign-up, until the address is confirmed', async () => {
    const device = await launchDevice(createFakeBackend().createServices());

    await device.getSession().signUp('new@example.com', PASSWORD);

    expect(device.getSession().status).toBe('guest');
    expect(device.getNotebook().ownerId).toBeNull();
  });

  test('opens the account of a sign-up when its code is entered', async () => {
    const device = await launchDevice(createFakeBackend().createServices());
    const { uid, email } = await device.getSession().signUp('new@example.com', PASSWORD);
    device.services.accountServer.sendCode(email);

    await device.getSession().signInWithCode({ email, code: FAKE_EMAIL_CODE });

    expect(device.getNotebook().ownerId).toBe(uid);
  });

  test("keeps the guest's ideas and no session when the merge cannot be stored", async () => {
    const device = await launchDevice(createFakeBackend().createServices());
    await addIdea(device, 'Fix bike');
    device.services.storage.failWrites();

    await expect(device.getSession().signInWithPassword(EMAIL, PASSWORD)).rejects.toThrow();

    expect(await device.services.auth.getUser()).toBeNull();
    expect(listIdeaTitles(device)).toEqual(['Fix bike']);
  });

  test('merges at the next launch if the app exits right after authentication', async () => {
    const device = await launchDevice(createFakeBackend().createServices());
    await addIdea(device, 'Fix bike');
    const { uid } = await device.services.auth.signInWithPassword(EMAIL, PASSWORD);

    const restarted = await launchDevice(device.services);

    expect(restarted.getNotebook().ownerId).toBe(uid);
    expect(listIdeaTitles(restarted)).toEqual(['Fix bike']);
  });

  test("does not merge the guest's ideas into an account whose deletion was interrupted", async () => {
    const device = await launchDevice(createFakeBackend().createServices());
    const { accountServer } = device.services;
    accountServer.deletedUids.add(accountServer.requireAccount(EMAIL).uid);
    await addIdea(device, 'Fix bike');

    const result = device.getSession().signInWithPassword(EMAIL, PASSWORD);

    await expect(result).rejects.toMatchObject({ details: { reason: 'account-deleted' } });
    expect(device.getNotebook().ownerId).toBeNull();
    expect(listIdeaTitles(device)).toEqual(['Fix bike']);
  });
});

describe('a stored session', () => {
  test('opens the account offline', async () => {
    const device = await launchSignedInDevice();
    await addIdea(device, 'Fix bike');
    device.services.network.setOnline(false);

    const restarted = await launchDevice(device.services);

    expect(restarted.getSession().status).toBe('signedIn');
    expect(listIdeaTitles(restarted)).toEqual(['Fix bike']);
  });

  test('survives an unreachable server', async () => {
    const device = await launchSignedInDevice();
    device.services.accountServer.failure = UNREACHABLE;

    await device.getSession().checkSession();

    expect(device.getSession().status).toBe('signedIn');
  });

  test('expires on revocation and wipes nothing', async () => {
    const device = await launchSignedInDevice();
    await addIdea(device, 'Fix bike');
    device.services.accountServer.revokeSessions(EMAIL);

    await device.getSession().checkSession();

    expect(device.getSession().status).toBe('expired');
    expect(listIdeaTitles(device)).toEqual(['Fix bike']);
  });

  test('syncs the edits made while it was expired after the next sign-in', async () => {
    const backend = createFakeBackend();
    const device = await launchSignedInDevice(backend);
    backend.accountServer.revokeSessions(EMAIL);
    await device.getSession().checkSession();
    await addIdea(device, 'Fix bike');

    await device.getSession().signInWithPassword(EMAIL, PASSWORD);
    await device.syncNow();

    expect(listIdeaTitles(await launchSignedInDevice(backend))).toEqual(['Fix bike']);
  });

  test('hides its ideas from another account that signs in after it expired', async () => {
    const device = await launchSignedInDevice();
    device.services.accountServer.revokeSessions(EMAIL);
    await device.getSession().checkSession();
    await addIdea(device, 'Fix bike');

    await device.getSession().signInWithPassword(OTHER_EMAIL, PASSWORD);

    expect(listIdeaTitles(device)).toEqual([]);
  });
});

describe('sign-out', () => {
  test('uploads pending changes first', async () => {
    const device = await launchSignedInDevice();
    await addIdea(device, 'Fix bike');

    const counts = await device.getSession().prepareSignOut();

    expect(counts.changeCount).toBe(0);
  });

  test('removes the local data of a fully synced account', async () => {
    const device = await launchSignedInDevice();
    const { ownerId } = device.getNotebook();
    await addIdea(device, 'Fix bike');
    await device.syncNow();

    await device.getSession().signOut();

    expect(listIdeaTitles(device)).toEqual([]);
    expect(countStoredKeys(device, ownerId)).toBe(0);
  });

  test('keeps offline ideas from a second account and returns them to the first', async () => {
    const device = await launchSignedInDevice();
    device.services.network.setOnline(false);
    await addIdea(device, 'Fix bike');
    await addIdea(device, 'Pay rent');

    await device.getSession().signOut();
    device.services.network.setOnline(true);
    await device.getSession().signInWithPassword(OTHER_EMAIL, PASSWORD);
    await device.syncNow();
    const titlesOfSecondAccount = listIdeaTitles(device);
    await device.getSession().signOut();
    await device.getSession().signInWithPassword(EMAIL, PASSWORD);

    expect(titlesOfSecondAccount).toEqual([]);
    expect(listIdeaTitles(device)).toEqual(['Fix bike', 'Pay rent']);
  });

  test('keeps an unreadable row', async () => {
    const { services, getNotebook } = await launchSignedInDevice();
    const contents = services.storage.getContents(getNotebookDatabaseName(getNotebook().ownerId));
    contents.set('entries/damaged', '{"record":');
    const restarted = await launchDevice(services);

    await restarted.getSession().signOut();

    expect(contents.get('entries/damaged')).toBe('{"record":');
  });

  test('keeps a draft for the next sign-in', async () => {
    const device = await launchSignedInDevice();
    await device.getNotebook().saveDraft('draft/example', { title: 'eggs' });

    await device.getSession().signOut();
    await device.getSession().signInWithPassword(EMAIL, PASSWORD);

    expect(device.getNotebook().getValue('draft/example')).toEqual({ title: 'eggs' });
  });
});

describe('account deletion', () => {
  test('removes the local data, unsynced changes included', async () => {
    const device = await launchSignedInDevice();
    const { ownerId } = device.getNotebook();
    await addIdea(device, 'Fix bike');

    await device.getSession().deleteAccount();

    expect(device.getSession()).toMatchObject({ status: 'guest', hasDeletionNotice: false });
    expect(countStoredKeys(device, ownerId)).toBe(0);
  });

  test('keeps the notes and resumes sync when the request fails', async () => {
    const device = await launchSignedInDevice();
    await addIdea(device, 'Fix bike');
    device.services.accountServer.failure = UNREACHABLE;

    await expect(device.getSession().deleteAccount()).rejects.toBe(UNREACHABLE);
    await device.syncNow();

    expect(listIdeaTitles(device)).toEqual(['Fix bike']);
    expect(device.getNotebook().getPendingRowCount()).toBe(0);
  });

  test('wipes a second device and sets its notice', async () => {
    const backend = createFakeBackend();
    const phone = await launchSignedInDevice(backend);
    const tablet = await launchSignedInDevice(backend);
    const { ownerId } = tablet.getNotebook();
    await addIdea(tablet, 'Fix bike');

    await phone.getSession().deleteAccount();
    await tablet.getSession().checkSession();

    expect(tablet.getSession()).toMatchObject({ status: 'guest', hasDeletionNotice: true });
    expect(countStoredKeys(tablet, ownerId)).toBe(0);
  });

  test('wipes nothing while the marker cannot be read', async () => {
    const device = await launchSignedInDevice();
    await addIdea(device, 'Fix bike');
    device.services.accountServer.deleteAccount(EMAIL);
    jest.spyOn(device.services.accountApi, 'isAccountDeleted').mockRejectedValue(UNREACHABLE);

    await device.getSession().checkSession();

    expect(device.getSession().status).toBe('expired');
    expect(listIdeaTitles(device)).toEqual(['Fix bike']);
  });

  test('completes an interrupted deletion when it finds the marker', async () => {
    const device = await launchSignedInDevice();
    const { accountServer } = device.services;
    accountServer.deletedUids.add(accountServer.requireAccount(EMAIL).uid);

    await device.getSession().checkSession();

    expect(accountServer.findAccount(EMAIL)).toBeUndefined();
  });
});
