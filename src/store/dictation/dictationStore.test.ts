import type { SpeechOptions } from '@/services/speech';
import { yieldToEventLoop } from '@/utils/scheduling';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';
import { MAX_LENGTHS } from '@domain/limits';
import { MINUTE_MS } from '@domain/units';
import { createFakeCoreServices } from '@test/fakes/coreServices';

import { createDictationStore, MAX_DICTATION_MINUTES, type DictatedAudio } from './dictationStore';

const OPTIONS: SpeechOptions = { locale: 'en-GB', requiresOnDevice: true, persistsAudio: true };

function createDictation() {
  const services = { ...createFakeCoreServices(), ...createDeviceStandIns() };
  const store = createDictationStore(services);
  const segments: string[] = [];
  const recordings: DictatedAudio[] = [];
  const target = {
    onSegment: (segment: string) => void segments.push(segment),
    onAudio: async (audio: DictatedAudio) => void recordings.push(audio),
  };
  const start = () => store.getState().start(async () => OPTIONS, target);
  return { ...services, store, segments, recordings, start };
}

async function startDictation() {
  const dictation = createDictation();
  const completion = dictation.start();
  await yieldToEventLoop();
  return { ...dictation, completion };
}

test('delivers the interim text when the session fails', async () => {
  const { speechRecognizer, store, segments, completion } = await startDictation();
  speechRecognizer.emitResult('call the', false);

  speechRecognizer.endSession('network');
  await completion;

  expect(segments).toEqual(['call the']);
  expect(store.getState()).toMatchObject({ status: 'idle', problem: 'network' });
});

test('ends and delivers the interim text when the app enters the background', async () => {
  const { speechRecognizer, appState, store, segments, completion } = await startDictation();
  speechRecognizer.emitResult('call the', false);

  appState.setInForeground(false);
  await completion;

  expect(segments).toEqual(['call the']);
  expect(store.getState().problem).toBe('interrupted');
});

test('does not open the microphone after a stop during preparation', async () => {
  const { speechRecognizer, store, start } = createDictation();
  void start();

  await store.getState().stop();

  expect(speechRecognizer.startedOptions).toEqual([]);
});

test('starts one session for two calls', async () => {
  const { speechRecognizer, start } = createDictation();

  void start();
  void start();
  await yieldToEventLoop();

  expect(speechRecognizer.startedOptions).toHaveLength(1);
});

test('reports a recogniser that throws', async () => {
  const { speechRecognizer, store, start } = createDictation();
  jest.spyOn(speechRecognizer, 'start').mockImplementation(() => {
    throw new Error('The recogniser is busy');
  });

  await start();

  expect(store.getState()).toMatchObject({ status: 'idle', problem: 'unknown' });
});

test('stops before the audio reaches the file size limit', async () => {
  const { speechRecognizer, clock, store, recordings, completion } = await startDictation();

  clock.advance(MAX_DICTATION_MINUTES * MINUTE_MS);
  speechRecognizer.advance(100);
  await completion;

  expect(recordings).toHaveLength(1);
  expect(store.getState().problem).toBe('durationLimit');
});

test('keeps the transcript within its limit', async () => {
  const { speechRecognizer, store, recordings } = await startDictation();
  speechRecognizer.emitResult('word '.repeat(3000));

  await store.getState().stop();

  expect(recordings[0]!.transcript!.length).toBeLessThanOrEqual(MAX_LENGTHS.transcript);
});

test('discards the audio of a session that ends at once without words', async () => {
  const { store, clock, recordings, start } = createDictation();
  clock.freezeAt(0);
  void start();
  await yieldToEventLoop();

  await store.getState().stop();

  expect(recordings).toEqual([]);
});
