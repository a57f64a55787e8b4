import { randomUUID } from 'node:crypto';

import type { FileRemover } from '../../functions/src/services';

/** `key` is a `MediaStore` key: `<uid>/<attachmentId>`. */
export interface FileRemoverHarness {
  remover: FileRemover;
  putFile(key: string): Promise<void>;
  hasFile(key: string): Promise<boolean>;
}

/** The behaviour that `deleteAccount` needs from every `FileRemover`. */
export function describeFileRemoverContract(createHarness: () => FileRemoverHarness): void {
  describe('FileRemover contract', () => {
    it('removes every file of the user', async () => {
      const { remover, putFile, hasFile } = createHarness();
      const uid = randomUUID();
      const keys = [`${uid}/first`, `${uid}/second`];
      await Promise.all(keys.map(putFile));

      await remover.removeUserFiles(uid);

      expect(await Promise.all(keys.map(hasFile))).toEqual([false, false]);
    });

    it('keeps the files of a user whose uid starts with the same characters', async () => {
      const { remover, putFile, hasFile } = createHarness();
      const uid = randomUUID();
      await putFile(`${uid}2/first`);

      await remover.removeUserFiles(uid);

      expect(await hasFile(`${uid}2/first`)).toBe(true);
    });

    it('succeeds for a user without files', async () => {
      await expect(createHarness().remover.removeUserFiles(randomUUID())).resolves.toBeUndefined();
    });
  });
}
