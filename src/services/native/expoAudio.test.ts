import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { FakeAppState } from '@dev/device/fakeAppState';
import { FakeNativeEmitter } from '@test/fakes/fakeNativeEmitter';

import { expoAudioPlayer } from './expoAudioPlayer';
import { createExpoAudioRecorder } from './expoAudioRecorder';

let mockRecorder: ReturnType<typeof createNativeRecorder>;

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: { audioQuality: 127 } } },
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

/** Like both native recorders, it resets its duration when it stops. */
function createNativeRecorder() {
  const status = { isRecording: false, durationMillis: 0, metering: -160 };
  return {
    status,
    uri: 'file:///cache/recording.m4a',
    getStatus: () => status,
    prepareToRecordAsync: jest.fn(async () => {}),
    record: () => Object.assign(status, { isRecording: true }),
    stop: async () => Object.assign(status, { isRecording: false, durationMillis: 0 }),
    release: jest.fn(),
  };
}

describe('the recorder', () => {
  async function startRecording() {
    const appState = new FakeAppState();
    const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
    const recording = await createExpoAudioRecorder(appState).start(listener);
    return { ...listener, appState, recording };
  }

  beforeEach(() => {
    jest.useFakeTimers();
    mockRecorder = createNativeRecorder();
  });

  afterEach(() => jest.useRealTimers());

  it.each([
    [-160, 0],
    [-27.5, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (metering, level) => {
    const { onProgress } = await startRecording();
    Object.assign(mockRecorder.status, { metering, durationMillis: 100 });

    jest.advanceTimersByTime(100);

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
  });

  it('returns the duration from before the native stop', async () => {
    const { recording } = await startRecording();
    mockRecorder.status.durationMillis = 40_000;

    expect(await recording.stop()).toEqual({
      uri: 'file:///cache/recording.m4a',
      mime: 'audio/mp4',
      durationMs: 40_000,
    });
  });

  it('reports one interruption when a call pauses it', async () => {
    const { onInterruption } = await startRecording();

    mockRecorder.status.isRecording = false;
    jest.advanceTimersByTime(500);

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('reports an interruption when the app enters the background', async () => {
    const { appState, onInterruption } = await startRecording();

    appState.setInForeground(false);

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('releases the microphone when preparing fails', async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Simulated busy microphone'));

    await expect(startRecording()).rejects.toThrow('busy microphone');

    expect(mockRecorder.release).toHaveBeenCalled();
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false }),
    );
  });
});

describe('the player', () => {
  const STATUS = {
    playing: true,
    currentTime: 1.5,
    duration: 42,
    didJustFinish: false,
    error: null,
  };

  function loadPlayer() {
    const player = Object.assign(new FakeNativeEmitter(), {
      pause: jest.fn(),
      seekTo: jest.fn(async () => {}),
    });
    jest.mocked(createAudioPlayer).mockReturnValue(player as never);
    const listener = { onStatus: jest.fn(), onError: jest.fn() };
    return { ...listener, player, playback: expoAudioPlayer.load('file:///memo.m4a', listener) };
  }

  it('reports its status in milliseconds', () => {
    const { player, onStatus } = loadPlayer();

    player.emit('playbackStatusUpdate', STATUS);

    expect(onStatus).toHaveBeenCalledWith({
      isPlaying: true,
      positionMs: 1500,
      durationMs: 42_000,
    });
  });

  it('seeks in seconds', async () => {
    const { player, playback } = loadPlayer();

    await playback.seekTo(2500);

    expect(player.seekTo).toHaveBeenCalledWith(2.5);
  });

  it('pauses and rewinds at the end of the file', () => {
    const { player } = loadPlayer();

    player.emit('playbackStatusUpdate', { ...STATUS, didJustFinish: true });

    expect(player.pause).toHaveBeenCalled();
    expect(player.seekTo).toHaveBeenCalledWith(0);
  });

  it('reports a playback error', () => {
    const { player, onError } = loadPlayer();

    player.emit('playbackStatusUpdate', { ...STATUS, error: 'Source error' });

    expect(onError).toHaveBeenCalledWith(new Error('Source error'));
  });
});
