import { createExpoFileSystem } from './expoFileSystem';

type Part = string | { uri: string };

const mockContents = new Map<string, Uint8Array>();
const mockDirectoryUris = new Set<string>();
const mockDocumentDirectory = { uri: '' };
const mockCloseHandle = jest.fn();
const mockFetch = jest.fn<Promise<Uint8Array>, [url: string]>();

// Like the native modules, these classes create no parent directory and overwrite only on request.
jest.mock('expo-file-system', () => {
  const joinParts = (parts: Part[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

  class Directory {
    readonly uri: string;

    constructor(...parts: Part[]) {
      this.uri = `${joinParts(parts)}/`;
    }

    get exists() {
      return [...mockDirectoryUris, ...mockContents.keys()].some((uri) => uri.startsWith(this.uri));
    }

    create({ idempotent }: { idempotent?: boolean }) {
      if (this.exists && !idempotent) {
        throw new Error(`uri '${this.uri}' already exists`);
      }
      mockDirectoryUris.add(this.uri);
    }

    delete() {
      if (!this.exists) {
        throw new Error(`uri '${this.uri}' does not exist`);
      }
      [...mockContents.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .forEach((uri) => mockContents.delete(uri));
    }
  }

  class File {
    readonly uri: string;

    constructor(...parts: Part[]) {
      this.uri = joinParts(parts);
    }

    static async downloadFileAsync(url: string, target: File, options?: { idempotent?: boolean }) {
      target.store(await mockFetch(url), options?.idempotent);
    }

    get exists() {
      return mockContents.has(this.uri);
    }

    get size() {
      return mockContents.get(this.uri)?.length ?? 0;
    }

    get parentDirectory() {
      return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }

    delete() {
      this.requireBytes();
      mockContents.delete(this.uri);
    }

    async copy(target: File, options?: { overwrite?: boolean }) {
      target.store(this.requireBytes(), options?.overwrite);
    }

    open() {
      const bytes = this.requireBytes();
      const handle = {
        offset: 0,
        readBytesSync(length: number) {
          const chunk = bytes.slice(handle.offset, handle.offset + length);
          handle.offset += chunk.length;
          return chunk;
        },
        readBytes: async (length: number) => handle.readBytesSync(length),
        close: mockCloseHandle,
      };
      return handle;
    }

    private requireBytes() {
      if (!this.exists) {
        throw new Error(`uri '${this.uri}' does not exist`);
      }
      return mockContents.get(this.uri)!;
    }

    private store(bytes: Uint8Array, canOverwrite = false) {
      if (!this.parentDirectory.exists || (this.exists && !canOverwrite)) {
        throw new Error(`uri '${this.uri}' cannot be written`);
      }
      mockContents.set(this.uri, bytes);
    }
  }

  return {
    Directory,
    File,
    FileMode: { ReadOnly: 'r' },
    Paths: {
      get document() {
        return mockDocumentDirectory;
      },
      cache: { uri: 'file:///var/app/Caches/' },
      appleSharedContainers: { group: { uri: 'file:///private/var/group/' } },
    },
  };
});

const files = createExpoFileSystem(() => 'id');

beforeEach(() => {
  mockContents.clear();
  mockDirectoryUris.clear();
  jest.resetAllMocks();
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

describe('openReader', () => {
  const uri = 'file:///var/app/Caches/backup.zip';

  beforeEach(() => {
    mockContents.set(uri, Uint8Array.of(0, 1, 2, 3, 4));
  });

  it('reads at any offset, in any order', async () => {
    const reader = await files.openReader(uri);

    expect([reader.read(3, 2), reader.read(0, 2)]).toEqual([
      Uint8Array.of(3, 4),
      Uint8Array.of(0, 1),
    ]);
  });

  it('reports the size of the file', async () => {
    expect((await files.openReader(uri)).sizeBytes).toBe(5);
  });

  it('closes its handle', async () => {
    (await files.openReader(uri)).close();

    expect(mockCloseHandle).toHaveBeenCalledTimes(1);
  });

  it('rejects for a missing file', async () => {
    await expect(files.openReader('attachments/missing.pdf')).rejects.toThrow('does not exist');
  });
});

describe('download', () => {
  const url = 'https://media.example/user-1/file';
  const target = 'attachments/id.pdf';
  const targetUri = `file:///var/app/Documents/${target}`;
  const bytes = Uint8Array.of(1, 2);

  it('creates the directory of the first attachment', async () => {
    mockFetch.mockResolvedValue(bytes);

    await files.download(url, target);

    expect(mockContents.get(targetUri)).toEqual(bytes);
  });

  it('replaces a partial file', async () => {
    mockContents.set(targetUri, Uint8Array.of(1));
    mockFetch.mockResolvedValue(bytes);

    await files.download(url, target);

    expect(mockContents.get(targetUri)).toEqual(bytes);
  });

  it('copies a file URL, which the native downloaders reject', async () => {
    mockContents.set('file:///var/app/media/file', bytes);

    await files.download('file:///var/app/media/file', target);

    expect(mockContents.get(targetUri)).toEqual(bytes);
  });

  it('rejects when the request fails', async () => {
    mockFetch.mockRejectedValue(new Error('response has status 404'));

    await expect(files.download(url, target)).rejects.toThrow('404');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes only the files from createTemporaryUri', async () => {
    const pickedUri = 'file:///var/app/Caches/DocumentPicker/notes.zip';
    mockContents.set(pickedUri, new Uint8Array(1));
    mockContents.set(files.createTemporaryUri('export.zip'), new Uint8Array(1));

    await files.deleteTemporaryFiles();

    expect([...mockContents.keys()]).toEqual([pickedUri]);
  });

  it('resolves when there are none', async () => {
    await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
