import type { AppStateService } from './appState';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { DeviceCalendar } from './calendar';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileSystem } from './files';
import type { ImageCompressor } from './imageCompressor';
import type { PdfPrinter } from './pdfPrinter';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { ShareIn } from './shareIn';
import type { ShareOut } from './shareOut';
import type { SpeechRecognizer } from './speech';

/** The phone's hardware and system UI. */
export interface DeviceServices {
  files: FileSystem;
  imageCompressor: ImageCompressor;
  pickers: Pickers;
  permissions: Permissions;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  speechRecognizer: SpeechRecognizer;
  calendar: DeviceCalendar;
  shareIn: ShareIn;
  shareOut: ShareOut;
  pdfPrinter: PdfPrinter;
  DateTimePicker: DateTimePickerComponent;
  appState: AppStateService;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
