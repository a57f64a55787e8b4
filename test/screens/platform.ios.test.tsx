import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createTrialServices } from '@test/premium/subscriptionServices';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

/** Returns the native view that iOS draws above every modal. */
function getWindowOverlay() {
  return screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay')[0]!;
}

async function showToastAboveSheet(message: string) {
  const { stores } = await renderApp();
  await pressButton('New idea');
  await screen.findByLabelText('Title');
  await act(() => stores.toastStore.getState().showToast({ message }));
}

it('shows the dialog of a sheet in the window overlay', async () => {
  await renderApp();
  await pressButton('New idea');
  await fillField('Title', 'Fix bike');

  await pressButton('Cancel');

  await screen.findByText('Discard what you typed?');
  expect(within(getWindowOverlay()).getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('shows a toast in a window overlay that leaves the screen to VoiceOver', async () => {
  await showToastAboveSheet('Idea completed');

  expect(within(getWindowOverlay()).getByText('Idea completed')).toBeOnTheScreen();
  expect(getWindowOverlay()).toHaveProp('accessibilityContainerViewIsModal', false);
});

it('mounts the overlay of a toast again once a sheet has appeared above it', async () => {
  await showToastAboveSheet('Idea completed');
  const coveredOverlay = getWindowOverlay();

  await fireEvent(screen.getByLabelText('Title'), 'appear');

  expect(coveredOverlay).not.toBeOnTheScreen();
  expect(within(getWindowOverlay()).getByText('Idea completed')).toBeOnTheScreen();
});

it('manages a subscription in the App Store', async () => {
  const services = await createTrialServices();
  await renderApp({ services, initialUrl: '/premium' });

  await pressButton('Manage subscription');

  expect(services.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});
