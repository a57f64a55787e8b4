import { existsSync, mkdtempSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeFileRemoverContract } from '@test/contracts/fileRemoverContract';

import { createDirectoryFileRemover } from './directoryFileRemover';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'media-'));

afterAll(() => rm(mediaDirectory, { recursive: true }));

describeFileRemoverContract(() => ({
  remover: createDirectoryFileRemover(mediaDirectory),
  async putFile(key) {
    const filePath = path.join(mediaDirectory, key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, 'photo');
  },
  hasFile: async (key) => existsSync(path.join(mediaDirectory, key)),
}));
