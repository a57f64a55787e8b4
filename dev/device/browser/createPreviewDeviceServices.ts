import { createDeviceStandIns, type DeviceStandIns } from '../createDeviceStandIns';
import { DateTimePickerStandIn } from '../DateTimePickerStandIn';
import { createSamplePicture } from '../sampleFiles';
import { chooseBrowserFiles, downloadFile, encodeImageOnCanvas } from './browserFileAccess';
import { BrowserFileSystem } from './browserFileSystem';

const TICK_INTERVAL_MS = 100;

const DICTATED_SENTENCES = [
  'If it is not fixed by Friday I should write to the board',
  'Attach the photos from Monday',
  'Ask the neighbours about their heating',
];

/** The stand-ins that tests use, connected to the browser's storage, file chooser and timers. */
export async function createPreviewDeviceServices(): Promise<DeviceStandIns> {
  const standIns = createDeviceStandIns(await BrowserFileSystem.open());
  const { pickers, audioRecorder, audioPlayer, speechRecognizer, appState } = standIns;

  pickers.chooseFiles = async (picker) =>
    picker === 'camera'
      ? [createSamplePicture(pickers.openedPickers.length - 1)]
      : chooseBrowserFiles(picker !== 'any');
  standIns.imageCompressor.encodeImage = encodeImageOnCanvas;
  standIns.shareOut.onShare = downloadFile;
  speechRecognizer.script = DICTATED_SENTENCES;
  document.addEventListener('visibilitychange', () => appState.setInForeground(!document.hidden));
  setInterval(() => {
    for (const standIn of [audioRecorder, audioPlayer, speechRecognizer]) {
      standIn.advance(TICK_INTERVAL_MS);
    }
  }, TICK_INTERVAL_MS);

  return {
    ...standIns,
    DateTimePicker: DateTimePickerStandIn,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
