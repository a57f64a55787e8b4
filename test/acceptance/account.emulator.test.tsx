import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addIdeaInEditor,
  fillField,
  openTab,
  pressButton,
  requestCodeFor,
} from '@test/userActions';

import { addIdea, launchDevice, listIdeaTitles, wrapDevice } from '../account/devices';
import { createEmulatorTestServices, fetchSentCode } from '../account/emulatorServices';
import { createTestAccount, type TestAccount } from '../backend/accounts';
import { buildIdea } from '../builders';
import { renderApp } from '../renderApp';

async function renderSignedIn({ email, password }: TestAccount) {
  const services = createEmulatorTestServices();
  await services.auth.signInWithPassword(email, password);
  const device = wrapDevice(await renderApp({ services }));
  await waitFor(() => expect(device.getSession().status).toBe('signedIn'));
  return device;
}

async function fetchTitlesOnSecondDevice({ email, password }: TestAccount) {
  const device = await launchDevice(createEmulatorTestServices());
  await device.getSession().signInWithPassword(email, password);
  await device.syncNow();
  return listIdeaTitles(device);
}

async function signInByCode(email: string) {
  await openTab('More');
  await pressButton('Sign in');
  await requestCodeFor(email);
  await fillField('6-digit code', await fetchSentCode(email));
  await screen.findByText(/Everything is synced/);
  await openTab('Ideas');
}

test('acceptance check 9: an idea added offline reaches a second device after reconnecting', async () => {
  const account = await createTestAccount();
  const phone = await renderSignedIn(account);
  await act(() => phone.services.network.setOnline(false));
  await addIdeaInEditor('Fix bike');
  await screen.findByText('Offline · 1 change waiting to sync');

  await act(() => phone.services.network.setOnline(true));

  await waitFor(() => expect(phone.getNotebook().getPendingRowCount()).toBe(0));
  expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen();
  expect(await fetchTitlesOnSecondDevice(account)).toEqual(['Fix bike']);
});

test("acceptance check 10: a guest's 3 ideas remain and sync after signing in by e-mail", async () => {
  const account = await createTestAccount();
  const titles = ['Book a dentist', 'Fix bike', 'Pay rent'];
  const ideas = titles.map((title) => buildIdea({ title }));
  await renderApp({ services: createEmulatorTestServices(), records: { ideas } });

  await signInByCode(account.email);

  for (const title of titles) {
    expect(await screen.findByRole('button', { name: title })).toBeOnTheScreen();
  }
  expect(await fetchTitlesOnSecondDevice(account)).toEqual(titles);
});

test('acceptance check 12: deleting the account leaves an empty guest, and no data at the next sign-in', async () => {
  const account = await createTestAccount();
  const phone = await renderSignedIn(account);
  await addIdea(phone, 'Fix bike');
  await phone.syncNow();
  expect(await fetchTitlesOnSecondDevice(account)).toEqual(['Fix bike']);

  await openTab('More');
  await pressButton('Account');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');

  expect(await screen.findByText('Nothing on your mind yet')).toBeOnTheScreen();
  expect(phone.getSession().status).toBe('guest');
  await signInByCode(account.email);
  expect(await screen.findByText('Nothing on your mind yet')).toBeOnTheScreen();
});
