import { createExpoFileSystem } from './expoFileSystem';

const mockContents = new Map<string, Uint8Array>();
const mockDocumentDirectory = { uri: '' };
const mockCloseHandle = jest.fn();

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: {
    get document() {
      return mockDocumentDirectory;
    },
    cache: { uri: 'file:///var/app/Caches/' },
    appleSharedContainers: { group: { uri: 'file:///private/var/group/' } },
  },
  File: class {
    readonly uri: string;

    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('');
    }

    get exists() {
      return mockContents.has(this.uri);
    }

    get size() {
      return mockContents.get(this.uri)?.length ?? 0;
    }

    delete() {
      if (!mockContents.delete(this.uri)) {
        throw new Error(`uri '${this.uri}' does not exist`);
      }
    }

    open() {
      let offset = 0;
      const readBytes = async (length: number) => {
        offset += length;
        return mockContents.get(this.uri)!.slice(offset - length, offset);
      };
      return { readBytes, close: mockCloseHandle };
    }
  },
}));

const files = createExpoFileSystem(() => 'id');

beforeEach(() => {
  mockContents.clear();
  mockCloseHandle.mockClear();
  mockDocumentDirectory.uri = 'file:///var/app/Documents/';
});

it("finds a stored path after the document directory's path changes", async () => {
  const path = files.generatePath('pdf');

  mockDocumentDirectory.uri = 'file:///var/updated/Documents/';
  mockContents.set('file:///var/updated/Documents/attachments/id.pdf', new Uint8Array(3));

  expect(await files.getSize(path)).toBe(3);
});

it('rejects the size of a missing file, which the library reports as 0', async () => {
  await expect(files.getSize('attachments/missing.pdf')).rejects.toThrow('No readable file');
});

it.each([
  ['file:///private/var/app/Caches/pick.pdf', false],
  ['file:///var/group/shared.pdf', false],
  ['file:///storage/emulated/0/DCIM/original.jpg', true],
  ['content://media/external/images/1', true],
  ['file:///var/app/Documents/attachments/stored.pdf', true],
])('deletes an absolute URI only if it is temporary: %s remains: %s', async (uri, remains) => {
  mockContents.set(uri, new Uint8Array(1));

  await files.delete(uri);

  expect(mockContents.has(uri)).toBe(remains);
});

it('deletes a stored file by its relative path', async () => {
  mockContents.set('file:///var/app/Documents/attachments/stored.pdf', new Uint8Array(1));

  await files.delete('attachments/stored.pdf');

  expect(mockContents.size).toBe(0);
});

it('deletes a missing file without an error', async () => {
  await expect(files.delete('attachments/missing.pdf')).resolves.toBeUndefined();
});

describe('readChunks', () => {
  const uri = 'file:///var/app/Caches/export.zip';

  beforeEach(() => {
    mockContents.set(uri, new Uint8Array(300 * 1024));
  });

  it('reads the whole file in bounded chunks', async () => {
    const chunks = await Array.fromAsync(files.readChunks(uri));

    expect(chunks.map((chunk) => chunk.length / 1024)).toEqual([256, 44]);
  });

  it('closes the handle when the reader stops early', async () => {
    const iterator = files.readChunks(uri)[Symbol.asyncIterator]();
    await iterator.next();

    await iterator.return?.();

    expect(mockCloseHandle).toHaveBeenCalledTimes(1);
  });
});
