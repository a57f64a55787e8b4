import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { FakeNativeEmitter } from '@test/fakes/fakeNativeEmitter';

import { expoSpeechRecognizer, STOP_TIMEOUT_MS } from './expoSpeechRecognizer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
jest.mock('expo-speech-recognition', () => {
  const { FakeNativeEmitter: Emitter } = jest.requireActual('@test/fakes/fakeNativeEmitter');
  return {
    ExpoSpeechRecognitionModule: Object.assign(new Emitter(), {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
      isRecognitionAvailable: () => true,
      supportsOnDeviceRecognition: () => true,
      supportsRecording: () => true,
      getSupportedLocales: async () => ({
        locales: ['en-GB', 'de-DE'],
        installedLocales: ['en-GB'],
      }),
    }),
  };
});

const emitter = ExpoSpeechRecognitionModule as unknown as FakeNativeEmitter;

function requestSession() {
  const listener = { onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const options = { locale: 'en-GB', requiresOnDevice: true, persistsAudio: true };
  return { ...listener, session: expoSpeechRecognizer.start(options, listener) };
}

function startSession() {
  const result = requestSession();
  emitter.emit('audiostart');
  return result;
}

jest.useFakeTimers();

afterEach(() => {
  emitter.emit('end');
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'android' });
});

it.each([
  ['en-GB', true],
  ['de-DE', false],
])('reports on-device support for %s as %s, by its installed model', async (locale, isOnDevice) => {
  expect(await expoSpeechRecognizer.getSupport(locale)).toMatchObject({ isOnDevice });
});

it.each([
  ['de-DE', true],
  ['en-GB', false],
])('reports on-device support for %s as %s on a German iPhone', async (locale, isOnDevice) => {
  Object.assign(Platform, { OS: 'ios' });

  expect(await expoSpeechRecognizer.getSupport(locale)).toMatchObject({ isOnDevice });
});

it('persists audio as 16 kHz, 16-bit samples', () => {
  startSession();

  expect(
    jest.mocked(ExpoSpeechRecognitionModule.start).mock.calls[0]?.[0].recordingOptions,
  ).toEqual({
    persist: true,
    outputSampleRate: 16_000,
    outputEncoding: 'pcmFormatInt16',
  });
});

it('removes the leading space of a later segment', () => {
  const { onResult } = startSession();

  emitter.emit('result', { isFinal: true, results: [{ transcript: ' call the vet' }] });

  expect(onResult.mock.calls).toEqual([[{ transcript: 'call the vet', isFinal: true }]]);
});

it('finalises the last interim result when the session ends without one', () => {
  const { onResult } = startSession();
  emitter.emit('result', { isFinal: false, results: [{ transcript: 'call the' }] });

  emitter.emit('end');

  expect(onResult).toHaveBeenLastCalledWith({ transcript: 'call the', isFinal: true });
});

it('ends once, with the audio and the failure, after an interruption', () => {
  const { onEnd } = startSession();

  emitter.emit('error', { error: 'interrupted' });
  emitter.emit('audioend', { uri: 'file:///cache/recording.wav' });
  emitter.emit('end');
  emitter.emit('end');

  expect(onEnd.mock.calls).toEqual([
    [{ audioUri: 'file:///cache/recording.wav', failure: 'interrupted' }],
  ]);
});

it('reports no failure for an error that follows stop', () => {
  const { session, onEnd } = startSession();

  session.stop();
  emitter.emit('error', { error: 'client' });
  emitter.emit('end');

  expect(onEnd).toHaveBeenCalledWith({ audioUri: null, failure: null });
});

it('does not stop the native recognizer for a session that has ended', () => {
  const { session } = startSession();
  emitter.emit('end');

  session.stop();

  expect(ExpoSpeechRecognitionModule.stop).not.toHaveBeenCalled();
});

it('defers a stop until the microphone has started', () => {
  requestSession().session.stop();
  expect(ExpoSpeechRecognitionModule.stop).not.toHaveBeenCalled();

  emitter.emit('audiostart');

  expect(ExpoSpeechRecognitionModule.stop).toHaveBeenCalledTimes(1);
});

it('aborts a recognizer that does not end after stop', () => {
  startSession().session.stop();

  jest.advanceTimersByTime(STOP_TIMEOUT_MS);

  expect(ExpoSpeechRecognitionModule.abort).toHaveBeenCalledTimes(1);
});

it('does not abort the next session after one that ended in time', () => {
  startSession().session.stop();
  emitter.emit('end');
  startSession();

  jest.advanceTimersByTime(STOP_TIMEOUT_MS);

  expect(ExpoSpeechRecognitionModule.abort).not.toHaveBeenCalled();
});

it('ends a session whose start fails without an "end" event', () => {
  const { onEnd } = requestSession();

  emitter.emit('error', { error: 'not-allowed' });

  expect(onEnd).toHaveBeenCalledWith({ audioUri: null, failure: 'permission' });
});

it("lets other apps' audio resume on iOS when the session ends", () => {
  Object.assign(Platform, { OS: 'ios' });
  startSession();

  emitter.emit('end');

  expect(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});

it('ends although iOS refuses to deactivate the audio session', () => {
  Object.assign(Platform, { OS: 'ios' });
  jest.mocked(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS).mockImplementationOnce(() => {
    throw new Error('Session deactivation failed');
  });
  const { onEnd } = startSession();

  emitter.emit('end');

  expect(onEnd).toHaveBeenCalledTimes(1);
});
