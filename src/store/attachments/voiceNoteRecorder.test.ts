import { yieldToEventLoop } from '@/utils/scheduling';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';

import { createVoiceNoteRecorder, MAX_RECORDING_DURATION_MS } from './voiceNoteRecorder';

async function startRecording(services = createDeviceStandIns()) {
  const recorder = createVoiceNoteRecorder(services);
  const listener = { onRecorded: jest.fn(async () => {}), onError: jest.fn() };
  await recorder.getState().start(listener);
  return { ...services, ...listener, recorder };
}

describe('the voice note recorder', () => {
  it('reports the duration and one waveform digit per level', async () => {
    const { recorder, audioRecorder, onRecorded } = await startRecording();
    audioRecorder.advance(100);
    audioRecorder.advance(100);

    await recorder.getState().stop('user');

    expect(onRecorded).toHaveBeenCalledWith(
      expect.objectContaining({ durationMs: 200, waveform: expect.stringMatching(/^\d{2}$/) }),
      'user',
    );
  });

  it('delivers the audio when the app moves to the background', async () => {
    const { audioRecorder, appState, onRecorded } = await startRecording();
    audioRecorder.advance(40_000);

    appState.setInForeground(false);
    await yieldToEventLoop();

    expect(onRecorded).toHaveBeenCalledWith(
      expect.objectContaining({ durationMs: 40_000 }),
      'interruption',
    );
  });

  it('delivers the audio once when an interruption and a stop coincide', async () => {
    const { recorder, audioRecorder, onRecorded } = await startRecording();

    audioRecorder.interrupt();
    await recorder.getState().stop('user');

    expect(onRecorded).toHaveBeenCalledTimes(1);
  });

  it('stops at the duration limit', async () => {
    const { audioRecorder, onRecorded } = await startRecording();

    audioRecorder.advance(MAX_RECORDING_DURATION_MS);
    await yieldToEventLoop();

    expect(onRecorded).toHaveBeenCalledWith(expect.anything(), 'durationLimit');
  });

  it('reports a microphone that fails to start, and is idle afterwards', async () => {
    const services = createDeviceStandIns();
    services.audioRecorder.startError = new Error('The microphone is in use');

    const { recorder, onError } = await startRecording(services);

    expect(onError).toHaveBeenCalledWith(services.audioRecorder.startError);
    expect(recorder.getState().isRecording).toBe(false);
  });
});
