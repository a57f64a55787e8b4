import type { MediaStore } from './mediaStore';
import type { PushGateway } from './pushGateway';
import type { RemoteDatabase } from './remoteDatabase';

export interface SyncServices {
  remoteDatabase: RemoteDatabase;
  /** Null in a build without a storage vendor. Files then stay on the device. */
  mediaStore: MediaStore | null;
  /** Null in a build without a push vendor. */
  pushGateway: PushGateway | null;
  /** Differs after every app update. */
  appVersion: string;
}
