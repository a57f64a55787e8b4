import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { FileRemover } from '../../functions/src/services';

/** A stand-in for a media store that keeps each user's files in `mediaDirectory/{userId}`. */
export function createDirectoryFileRemover(mediaDirectory: string): FileRemover {
  return {
    async removeUserFiles(userId) {
      await rm(path.join(mediaDirectory, userId), { recursive: true, force: true });
    },
  };
}
