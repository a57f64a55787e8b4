import type { NotebookContents } from '@/db/notebookContents';
import type { FileSystem } from '@/services/files';
import type { Task } from '@/utils/task';

/** Returns the `localUri` by attachment id of each attachment whose file is on this device. */
export async function findLocalFiles(
  notebook: NotebookContents,
  files: FileSystem,
  task: Task,
): Promise<Map<string, string>> {
  const localUrisById = new Map<string, string>();
  for (const { record, localUri } of notebook.listRows('attachments')) {
    if (localUri !== undefined && (await files.exists(localUri))) {
      localUrisById.set(record.id, localUri);
    }
    await task.pause();
  }
  return localUrisById;
}
