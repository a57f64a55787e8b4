import { tmpdir } from 'node:os';
import path from 'node:path';

export const DEV_HASH_KEY = 'dev-hash-key';

export function getMediaDirectory(): string {
  return process.env.FAKE_MEDIA_DIRECTORY ?? path.join(tmpdir(), 'brain-dump-notes-media');
}
