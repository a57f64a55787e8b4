import { yieldToEventLoop } from '@/utils/scheduling';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';
import { createSampleAudio } from '@dev/device/sampleFiles';

import { createPlaybackStore } from './playbackStore';

describe('the playback store', () => {
  it('releases the previous file when another is loaded', () => {
    const services = createDeviceStandIns();
    const addAudio = () => services.files.addTemporaryFile(createSampleAudio(1_000)).uri;
    const { load } = createPlaybackStore(services).getState();
    load(addAudio(), jest.fn());

    load(addAudio(), jest.fn());

    expect(services.audioPlayer.playbacks.map(({ isReleased }) => isReleased)).toEqual([
      true,
      false,
    ]);
  });

  it('unloads and reports a file that cannot be played', async () => {
    const store = createPlaybackStore(createDeviceStandIns());
    const onError = jest.fn();

    store.getState().load('attachments/missing.m4a', onError);
    await yieldToEventLoop();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(store.getState().localUri).toBeNull();
  });
});
