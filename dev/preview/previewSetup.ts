import type { AppContextValue } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';

import type { SampleRecords } from '../sampleData/sampleRecords';

/** The state in which a browser test starts the preview. It must be serialisable as JSON. */
export interface PreviewSetup {
  sampleData?: 'sample' | 'large';
  /** Stored in the guest's notebook after `sampleData`. */
  records?: Partial<SampleRecords>;
  isPremium?: boolean;
  /** The time that `services.clock` shows at launch. It runs on from there. */
  startTime?: number;
  /** The system's text size, where 2 is 200%. */
  fontScale?: number;
  usesEmulators?: boolean;
  hasDevMenu?: boolean;
}

declare global {
  /** Set by a browser test before the page loads. */
  var previewSetup: PreviewSetup | undefined;
  /** Set by a browser test. It runs after the data is stored and before the stores are created. */
  var beforePreviewStart: ((services: Services) => unknown) | undefined;
  /** The running app, for browser tests and the browser's console. */
  var previewApp: AppContextValue;
}
