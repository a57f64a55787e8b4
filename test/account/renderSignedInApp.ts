import { act, waitFor } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { createFakeBackend, EMAIL, PASSWORD, wrapDevice } from './devices';

/** Renders the app with a stored session of `EMAIL`, and waits for its first sync. */
export async function renderSignedInApp({
  backend = createFakeBackend(),
  ...options
}: {
  backend?: ReturnType<typeof createFakeBackend>;
  initialUrl?: string;
  windowWidth?: number;
} = {}) {
  const services = backend.createServices();
  await services.auth.signInWithPassword(EMAIL, PASSWORD);
  const app = await renderApp({ ...options, services });
  const device = wrapDevice(app);
  await waitFor(() => expect(device.getSession().status).toBe('signedIn'));
  await act(device.syncNow);
  return { ...app, ...device };
}
