import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAttachment } from '@/db/entryRepository';
import { ingestFiles } from '@/store/attachments/fileIngestion';
import { selectEntryDrafts } from '@/store/entries/entryDrafts';
import type { FileContents } from '@dev/device/memoryFileSystem';
import { createSampleAudio, createSamplePdf, createSamplePicture } from '@dev/device/sampleFiles';
import { buildAttachment, buildEntry } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp, resizeWindow } from '@test/renderApp';
import { seedNotebook } from '@test/seedNotebook';
import { pressButton, saveAndClose } from '@test/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NEW_EVENT_URL = '/entry-editor?kind=event';
const PDF = createSamplePdf('Quote.pdf', 96 * 1024);
const PICTURE = createSamplePicture(0, 'Gauge.png');
const AUDIO = createSampleAudio(42_000, 'Voicemail.wav');
const entry = buildEntry();
const ENTRY_URL = `/entry/${entry.id}`;

function listAttachments(app: App) {
  return app.getNotebook().indexes.attachments.get('live');
}

function listDraftFiles(app: App) {
  return selectEntryDrafts(app.getNotebook(), 'event').flatMap((draft) => draft.files);
}

async function openEntryWithFiles(
  contents: FileContents[],
  isPremium: boolean,
  { hasMediaStore = true } = {},
) {
  const services = createTestServices();
  const notebook = await seedNotebook(services, { entries: [entry] });
  const sources = contents.map((file) => services.files.addTemporaryFile(file));
  const { files } = await ingestFiles(services, sources);
  await notebook.transact((transaction) =>
    files.forEach((file) => createAttachment(transaction, entry.id, file)),
  );
  const mediaStore = hasMediaStore ? services.mediaStore : null;
  return renderApp({ services: { ...services, mediaStore }, isPremium, initialUrl: ENTRY_URL });
}

describe('attaching', () => {
  it.each([
    ['Camera', 'camera', PICTURE],
    ['Photos', 'images', PICTURE],
    ['File', 'documents', PDF],
    ['Audio', 'audio', AUDIO],
  ])('saves an entry that has only a file from %s', async (sourceLabel, pickerName, file) => {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.pickers.enqueue([file]);

    await pressButton(sourceLabel);
    await screen.findByRole('button', { name: `Remove ${file.fileName}` });
    await saveAndClose();

    expect(app.services.pickers.openedPickers).toEqual([pickerName]);
    expect(listAttachments(app)).toMatchObject([{ record: { fileName: file.fileName } }]);
  });

  it('names the allowed types for a refused file and keeps the others of the pick', async () => {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.pickers.enqueue([{ ...PDF, fileName: 'Notes.zip', mime: 'application/zip' }, PDF]);

    await pressButton('File');

    expect(await screen.findByText(/Notes\.zip.*Allowed types are JPEG/)).toBeOnTheScreen();
    expect(screen.getByText('Quote.pdf')).toBeOnTheScreen();
  });

  it('announces a refusal in a toast, which a long draft cannot hide', async () => {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.pickers.enqueue([{ ...PDF, fileName: 'Notes.zip', mime: 'application/zip' }]);

    await pressButton('File');

    expect(await screen.findByText('1 file was not attached')).toBeOnTheScreen();
  });

  it('tells a free user about Premium before the first attachment only', async () => {
    const { pickers } = (await renderApp({ initialUrl: NEW_EVENT_URL })).services;

    await pressButton('File');
    await screen.findByText('Opening attachments needs Premium');
    expect(pickers.openedPickers).toEqual([]);
    await pressButton('Attach anyway');
    await waitFor(() => expect(pickers.openedPickers).toHaveLength(1));
    await pressButton('File');

    await waitFor(() => expect(pickers.openedPickers).toHaveLength(2));
  });

  it.each([
    ['Camera', 'camera'],
    ['Record', 'microphone'],
  ] as const)('explains a denied permission for %s', async (sourceLabel, permission) => {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.permissions.setStatus(permission, 'denied');

    await pressButton(sourceLabel);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('adds a photo whose pick outlived the app process', async () => {
    const services = createTestServices();
    services.pickers.pendingImages = [PICTURE];

    await renderApp({ services, initialUrl: NEW_EVENT_URL });

    expect(await screen.findByText('Gauge.png')).toBeOnTheScreen();
  });

  it('deletes the files of a discarded draft', async () => {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.pickers.enqueue([PDF]);
    await pressButton('File');
    await screen.findByText('Quote.pdf');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(() => expect(app.services.files.listDocumentPaths()).toEqual([]));
  });
});

describe('removing a file', () => {
  async function removeSavedAttachment() {
    const app = await openEntryWithFiles([PDF], false);
    await pressButton('Edit event');
    await pressButton('Remove Quote.pdf');
    await saveAndClose();
    return app;
  }

  async function removeUnsavedFile() {
    const app = await renderApp({ isPremium: true, initialUrl: NEW_EVENT_URL });
    app.services.pickers.enqueue([PDF]);
    await pressButton('File');
    await pressButton('Remove Quote.pdf');
    await screen.findByText('Remove this file?');
    return app;
  }

  it('restores a saved attachment with Undo', async () => {
    const app = await removeSavedAttachment();

    await pressButton('Undo');

    await waitFor(() => expect(listAttachments(app)).toHaveLength(1));
  });

  it('restores a saved attachment and its file from Recently deleted', async () => {
    const app = await removeSavedAttachment();
    await act(() => router.navigate('/recently-deleted'));

    await pressButton('Restore Quote.pdf');

    await waitFor(() => expect(listAttachments(app)).toHaveLength(1));
    expect(app.services.files.listDocumentPaths()).toEqual([listAttachments(app)[0]?.localUri]);
  });

  it('keeps an unsaved file until the removal is confirmed', async () => {
    const app = await removeUnsavedFile();

    expect(listDraftFiles(app)).toHaveLength(1);
  });

  it('deletes an unsaved file once the removal is confirmed', async () => {
    const app = await removeUnsavedFile();

    await pressButton('Remove');

    await waitFor(() => expect(app.services.files.listDocumentPaths()).toEqual([]));
  });
});

describe('a recording of 40 s', () => {
  async function recordFor40Seconds() {
    const app = await renderApp({ isPremium: true, initialUrl: '/events' });
    await pressButton('Add event');
    await pressButton('Record');
    await screen.findByRole('button', { name: 'Stop recording' });
    await act(() => app.services.audioRecorder.advance(40_000));
    return app;
  }

  it('shows its time', async () => {
    await recordFor40Seconds();

    expect(screen.getByText('0:40')).toBeOnTheScreen();
  });

  it.each<[string, (app: Awaited<ReturnType<typeof recordFor40Seconds>>) => Promise<unknown>]>([
    ['the phone locks', (app) => act(() => app.services.appState.setInForeground(false))],
    ['a call comes in', (app) => act(() => app.services.audioRecorder.interrupt())],
    ['a rotation and Stop', () => resizeWindow(844).then(() => pressButton('Stop recording'))],
    [
      'the sheet is dismissed',
      () => fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true })),
    ],
  ])('is in the draft after %s', async (_, interrupt) => {
    const app = await recordFor40Seconds();

    await interrupt(app);

    await waitFor(() => expect(listDraftFiles(app)).toMatchObject([{ durationMs: 40_000 }]));
  });

  it('is saved with its waveform when Save is pressed during it', async () => {
    const app = await recordFor40Seconds();

    await saveAndClose();

    expect(listAttachments(app)[0]?.record).toMatchObject({
      type: 'audio',
      durationMs: 40_000,
      waveform: expect.stringMatching(/^\d+$/),
    });
  });
});

describe('for a free user', () => {
  it('shows the name and the size', async () => {
    await openEntryWithFiles([PDF], false);

    expect(await screen.findByText('Quote.pdf')).toBeOnTheScreen();
    expect(screen.getByText('96 KB')).toBeOnTheScreen();
  });

  it.each([PDF, PICTURE, AUDIO])('$fileName is locked and opens the Paywall', async (file) => {
    const app = await openEntryWithFiles([file], false);

    await pressButton(`Open ${file.fileName}, needs Premium`);

    await waitFor(() => expect(app.getSearchParams()).toMatchObject({ reason: 'attachments' }));
    expect(app.services.files.viewedLocations).toEqual([]);
  });
});

describe('for a subscriber', () => {
  it('opens a document in the system viewer', async () => {
    const app = await openEntryWithFiles([PDF], true);

    await pressButton('Open Quote.pdf');

    const { files } = app.services;
    await waitFor(() => expect(files.viewedLocations).toEqual(files.listDocumentPaths()));
  });

  it('says so when no app can show a document', async () => {
    const app = await openEntryWithFiles([PDF], true);
    app.services.files.hasViewer = false;

    await pressButton('Open Quote.pdf');

    expect(await screen.findByText(/No app on this device can open/)).toBeOnTheScreen();
  });

  it('pages through the pictures of an entry in the viewer', async () => {
    await openEntryWithFiles([PICTURE, createSamplePicture(1, 'Boiler.png')], true);

    await pressButton('Open Gauge.png');
    await pressButton('Next picture');

    expect(await screen.findByRole('heading', { name: 'Boiler.png' })).toBeOnTheScreen();
  });

  it('plays audio and shows the position', async () => {
    const app = await openEntryWithFiles([AUDIO], true);

    await pressButton('Play Voicemail.wav');
    await act(() => app.services.audioPlayer.advance(3_000));

    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  it('seeks in audio', async () => {
    const app = await openEntryWithFiles([AUDIO], true);
    await pressButton('Play Voicemail.wav');

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(app.services.audioPlayer.playbacks[0]?.status.positionMs).toBe(5_000);
  });

  it('stops audio when its screen closes', async () => {
    const app = await openEntryWithFiles([AUDIO], true);
    await pressButton('Play Voicemail.wav');

    await pressButton('Back');

    await waitFor(() => expect(app.services.audioPlayer.playbacks[0]?.isReleased).toBe(true));
  });

  it('shows the transcript of a voice note', async () => {
    const attachments = [buildAttachment({ entryId: entry.id, transcript: 'Ask for less rent' })];

    await renderApp({
      records: { entries: [entry], attachments },
      isPremium: true,
      initialUrl: ENTRY_URL,
    });

    expect(await screen.findByText('Ask for less rent')).toBeOnTheScreen();
  });
});

describe('where a file is', () => {
  it('says that a file that was never uploaded is only on the first device', async () => {
    const records = { entries: [entry], attachments: [buildAttachment({ entryId: entry.id })] };
    await renderApp({ records, isPremium: true, initialUrl: ENTRY_URL });

    await pressButton('Open Quote.pdf');

    expect(await screen.findByText(/only on the device where you added it/)).toBeOnTheScreen();
  });

  it('downloads an uploaded file when it is opened', async () => {
    const services = createTestServices();
    const { uri } = services.files.addTemporaryFile(PDF);
    await services.mediaStore.put({ localUri: uri, mime: 'application/pdf' }, 'owner/quote');
    const attachments = [buildAttachment({ entryId: entry.id, remoteKey: 'owner/quote' })];
    const records = { entries: [entry], attachments };
    await renderApp({ services, records, isPremium: true, initialUrl: ENTRY_URL });

    await pressButton('Open Quote.pdf');

    await waitFor(() => expect(services.files.viewedLocations).toHaveLength(1));
    expect(await services.files.getSize(services.files.viewedLocations[0]!)).toBe(PDF.bytes.length);
  });

  it('starts a sync from the retry icon of a failed upload', async () => {
    const app = await openEntryWithFiles([PDF], false);
    await screen.findByText('Quote.pdf');
    const syncNow = jest.fn(async () => {});
    app.stores.syncStore.setState({ syncNow });
    await app.getNotebook().transact((transaction) => {
      transaction.putRow('attachments', { ...listAttachments(app)[0]!, uploadState: 'failed' });
    });

    await pressButton('Retry uploading Quote.pdf');

    expect(syncNow).toHaveBeenCalledTimes(1);
  });

  it('says that files are kept on this device in a build without a MediaStore', async () => {
    await openEntryWithFiles([PDF], false, { hasMediaStore: false });

    expect(await screen.findByText('Kept on this device')).toBeOnTheScreen();
  });
});
