import type { Notebook } from '@/db/notebook';
import type { CoreServices } from '@/services/coreServices';
import type { FileSystem } from '@/services/files';
import type { SyncServices } from '@/services/syncServices';

export type SyncEngineServices = CoreServices & SyncServices & { files: FileSystem };

export interface SyncProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  /** Null for a download, whose size is unknown. */
  totalCount: number | null;
}

/** What one sync run works on, and how it reports to its caller. */
export interface SyncRun {
  services: SyncEngineServices;
  notebook: Notebook;
  ownerId: string;
  /** True for a record whose change can still be undone. */
  isHeldBack(id: string): boolean;
  /** Called before each request. It ends the run by throwing. */
  throwIfStopped(): void;
  /** Reports a bulk upload or a first download, and null when it ends. */
  onProgress(progress: SyncProgress | null): void;
  onUpload(attachmentId: string, isUploading: boolean): void;
  /** The server refused something for another reason than a free limit. */
  onRefusal(): void;
  /** A row was edited while its push was in flight, so it needs another run. */
  onEditInFlight(): void;
}
