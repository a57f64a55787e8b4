import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findLatestNewIdeaDraft } from '@/store/ideas/ideaDrafts';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { dismissSheet, pressButton, saveAndClose } from '@test/userActions';

const ENTRY_EDITOR_URL = '/entry-editor?kind=thought';
const EDITORS = [
  { url: '/idea-editor', fieldLabel: 'Title' },
  { url: '/brain-dump', fieldLabel: 'Ideas, one a line' },
  { url: ENTRY_EDITOR_URL, fieldLabel: 'Text' },
];

function openAsSubscriber(initialUrl: string, services = createTestServices()) {
  return renderApp({ isPremium: true, initialUrl, services });
}

async function startDictation(initialUrl: string) {
  const app = await openAsSubscriber(initialUrl);
  await pressButton('Dictate');
  await screen.findByRole('button', { name: 'Stop dictating' });
  return app;
}

function emitResult({ speechRecognizer }: TestServices, text: string, isFinal = true) {
  return act(() => speechRecognizer.emitResult(text, isFinal));
}

/** A phone delivers the last result some time after `stop`. Returns the function that does so. */
function delaySessionEnd({ speechRecognizer }: TestServices) {
  const endSession = jest.spyOn(speechRecognizer, 'endSession').mockImplementation(() => {});
  return () =>
    act(() => {
      endSession.mockRestore();
      speechRecognizer.endSession();
    });
}

describe.each(EDITORS)('in $url', ({ url, fieldLabel }) => {
  test('shows a free user the lock and the Paywall', async () => {
    const { services } = await renderApp({ initialUrl: url });

    await pressButton('Dictate, part of Premium');

    expect(await screen.findByText('Live voice-to-text is part of Premium.')).toBeOnTheScreen();
    expect(services.speechRecognizer.startedOptions).toEqual([]);
  });

  test('puts the words of a subscriber into the field', async () => {
    const { services } = await startDictation(url);
    await emitResult(services, 'Call the vet');

    await pressButton('Stop dictating');

    expect((await screen.findByLabelText(fieldLabel)).props.value).toBe('Call the vet');
  });

  test('explains a denied permission', async () => {
    const { services } = await openAsSubscriber(url);
    services.permissions.setStatus('speech', 'denied');

    await pressButton('Dictate');

    expect(await screen.findByText('Dictation access is off')).toBeOnTheScreen();
  });
});

describe('in the brain dump', () => {
  test('makes one idea per pause', async () => {
    const { services } = await startDictation('/brain-dump');

    await emitResult(services, 'Call the vet.');
    await emitResult(services, 'Return the drill.');

    await screen.findByRole('button', { name: 'Call the vet, When you have time' });
    expect(screen.getByRole('button', { name: 'Save 2 ideas' })).toBeOnTheScreen();
  });

  test('shows the interim text', async () => {
    const { services } = await startDictation('/brain-dump');

    await emitResult(services, 'call the', false);

    expect(screen.getByText('call the')).toBeOnTheScreen();
  });

  test('says so when the device has no speech recognition', async () => {
    const { services } = await openAsSubscriber('/brain-dump');
    services.speechRecognizer.support.isAvailable = false;

    await pressButton('Dictate');

    expect(await screen.findByText(/^This device has no speech recognition/)).toBeOnTheScreen();
  });
});

describe('in the Idea editor', () => {
  test('saves the words that arrive after Save was pressed', async () => {
    const { services, getNotebook } = await startDictation('/idea-editor');
    await emitResult(services, 'Call the vet.');
    await emitResult(services, 'Ask about the booster.', false);
    const endSession = delaySessionEnd(services);

    await pressButton('Save');
    await endSession();

    await waitFor(() =>
      expect(getNotebook().listRows('ideas')).toMatchObject([
        { record: { title: 'Call the vet', note: 'Ask about the booster.' } },
      ]),
    );
  });

  test('keeps in the draft the words that arrive after the sheet closed', async () => {
    const { services, getNotebook } = await startDictation('/idea-editor');
    await emitResult(services, 'Call the vet', false);
    const endSession = delaySessionEnd(services);

    await dismissSheet();
    await endSession();

    expect(findLatestNewIdeaDraft(getNotebook())?.values.title).toBe('Call the vet');
  });
});

describe('in the Entry editor', () => {
  test('saves a voice note with its audio and transcript', async () => {
    const { services, getNotebook } = await startDictation(ENTRY_EDITOR_URL);
    await act(() => services.speechRecognizer.advance(2000));
    await emitResult(services, 'No hot water.');
    await emitResult(services, 'Gauge at zero.', false);

    await saveAndClose();

    const [row] = getNotebook().listRows('attachments');
    expect(row!.record).toMatchObject({
      type: 'audio',
      transcript: 'No hot water. Gauge at zero.',
    });
    expect(services.files.listDocumentPaths()).toEqual([row!.localUri]);
  });

  test('cannot record while dictating', async () => {
    await startDictation(ENTRY_EDITOR_URL);

    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  test('cannot dictate while recording', async () => {
    const { services } = await openAsSubscriber(ENTRY_EDITOR_URL);
    await pressButton('Record');
    await screen.findByRole('button', { name: 'Stop recording' });

    await fireEvent.press(screen.getByRole('button', { name: 'Dictate' }));

    expect(screen.getByRole('button', { name: 'Dictate' })).toBeDisabled();
    expect(services.speechRecognizer.startedOptions).toEqual([]);
  });
});

describe('the speech service', () => {
  async function requestOffDeviceDictation() {
    const app = await openAsSubscriber('/brain-dump');
    app.services.speechRecognizer.support.isOnDevice = false;
    await pressButton('Dictate');
    return app;
  }

  test('is not used where the device recognises speech itself', async () => {
    const { services } = await startDictation('/brain-dump');

    expect(services.speechRecognizer.startedOptions).toMatchObject([{ requiresOnDevice: true }]);
  });

  test('receives no audio if the user declines', async () => {
    const { services } = await requestOffDeviceDictation();

    await pressButton('Not now');

    expect(services.speechRecognizer.startedOptions).toEqual([]);
  });

  test('is not asked about again after a restart', async () => {
    const app = await requestOffDeviceDictation();
    await pressButton('Allow and dictate');
    await pressButton('Stop dictating');
    await app.unmount();

    await openAsSubscriber('/brain-dump', app.services);
    await pressButton('Dictate');

    expect(await screen.findByRole('button', { name: 'Stop dictating' })).toBeOnTheScreen();
  });
});
