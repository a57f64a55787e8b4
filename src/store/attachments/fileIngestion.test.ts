import { fileStrings } from '@/constants/strings/files';
import { Notebook } from '@/db/notebook';
import type { CompressionOptions } from '@/services/imageCompressor';
import type { FileContents } from '@dev/device/memoryFileSystem';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { MAX_FILE_SIZE_BYTES, MAX_LENGTHS } from '@domain/limits';
import { BYTES_PER_MB } from '@domain/units';
import { createTestServices, type TestServices } from '@test/createTestServices';

import { ingestFiles } from './fileIngestion';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function buildFile(fileName: string | null, mime: string | null = null, sizeBytes = 8) {
  return { fileName, mime, bytes: new Uint8Array(sizeBytes) };
}

function ingestContents(...contents: FileContents[]) {
  return ingestFiles(
    services,
    contents.map((file) => services.files.addTemporaryFile(file)),
    new Notebook(null, services),
  );
}

describe('names and types', () => {
  it('stores "Notice.DOCX" of a generic type as a Word file', async () => {
    const { files } = await ingestContents(buildFile('Notice.DOCX', 'application/octet-stream'));

    expect(files).toMatchObject([
      { type: 'word', fileName: 'Notice.DOCX', mime: expect.stringContaining('wordprocessingml') },
    ]);
  });

  it('names a PDF without a name after the local time', async () => {
    services.clock.freezeAt(new Date(2027, 0, 6, 15, 30, 5).getTime());

    const { files } = await ingestContents(buildFile(null, 'application/pdf'));

    expect(files[0]?.fileName).toBe('2027-01-06 15.30.05.pdf');
  });

  it('stores a name with path and URL characters under a generated name', async () => {
    const fileName = '../Büro #2/100% sûr.pdf';

    const { files } = await ingestContents(buildFile(fileName));

    expect(files).toMatchObject([
      { fileName, localUri: expect.stringMatching(/^attachments\/[\da-f-]{36}\.pdf$/) },
    ]);
  });

  it('keeps two files with one name apart', async () => {
    const { files } = await ingestContents(
      buildFile('Scan.pdf', null, 1),
      buildFile('Scan.pdf', null, 2),
    );

    const sizes = await Promise.all(files.map((file) => services.files.getSize(file.localUri)));
    expect(sizes).toEqual([1, 2]);
  });

  it('shortens an overlong name and keeps its extension', async () => {
    const { files } = await ingestContents(buildFile(`${'a'.repeat(400)}.pdf`));

    expect(files[0]?.fileName).toBe(`${'a'.repeat(MAX_LENGTHS.fileName - 4)}.pdf`);
  });

  it('removes control characters and direction overrides from a name', async () => {
    const { files } = await ingestContents(buildFile('Rent\n\u202e.pdf'));

    expect(files[0]?.fileName).toBe('Rent.pdf');
  });
});

describe('images', () => {
  let compressionOptions: CompressionOptions[];

  beforeEach(() => {
    compressionOptions = [];
    services.imageCompressor.encodeImage = async (_bytes, options) => {
      compressionOptions.push(options);
      return Uint8Array.of(0xff, 0xd8, 0xff);
    };
  });

  it('applies the size limit after compressing a 30 MB photo to 2048 px', async () => {
    const { files } = await ingestContents(
      buildFile('Boiler.jpg', 'image/jpeg', 30 * BYTES_PER_MB),
    );

    expect(files).toMatchObject([{ fileName: 'Boiler.jpg', sizeBytes: 3 }]);
    expect(compressionOptions).toEqual([{ maxSidePixels: 2048, format: 'jpeg' }]);
  });

  it('converts a HEIC so that its name, type and bytes agree', async () => {
    const { files } = await ingestContents(buildFile('IMG_0042.HEIC', 'image/heic'));

    expect(files).toMatchObject([
      { fileName: 'IMG_0042.jpg', mime: 'image/jpeg', localUri: expect.stringMatching(/\.jpg$/) },
    ]);
    expect(await services.files.readBytes(files[0]!.localUri)).toEqual(
      Uint8Array.of(0xff, 0xd8, 0xff),
    );
  });

  it('keeps a PNG as a PNG', async () => {
    const { files } = await ingestContents(buildFile('Plan.png'));

    expect(files).toMatchObject([{ fileName: 'Plan.png', mime: 'image/png' }]);
    expect(compressionOptions).toMatchObject([{ format: 'png' }]);
  });

  it('refuses an image that cannot be decoded', async () => {
    services.imageCompressor.encodeImage = () =>
      Promise.reject(new Error('Simulated decode error'));

    const { refusals } = await ingestContents(buildFile('Broken.jpg'));

    expect(refusals).toEqual([{ reason: 'unreadable', fileName: 'Broken.jpg' }]);
  });
});

describe('refusals', () => {
  it('keeps the other files of a pick', async () => {
    const result = await ingestContents(
      buildFile('Leak.mov', 'video/quicktime'),
      buildFile('Plans.pdf', null, MAX_FILE_SIZE_BYTES + 1),
      buildFile('Empty.pdf', null, 0),
      createSamplePdf('Invoice.pdf'),
    );

    expect(result).toMatchObject({
      files: [{ fileName: 'Invoice.pdf' }],
      refusals: [
        { reason: 'unsupportedType', fileName: 'Leak.mov' },
        { reason: 'tooLarge', fileName: 'Plans.pdf', sizeBytes: MAX_FILE_SIZE_BYTES + 1 },
        { reason: 'empty', fileName: 'Empty.pdf' },
      ],
    });
  });

  it('accepts a file of exactly 25 MB', async () => {
    const { files } = await ingestContents(buildFile('Plans.pdf', null, MAX_FILE_SIZE_BYTES));

    expect(files).toHaveLength(1);
  });

  it('refuses a file that cannot be written', async () => {
    services.files.writeError = new Error('Simulated full disk');

    const result = await ingestContents(createSamplePdf('Invoice.pdf'));

    expect(result).toEqual({
      files: [],
      refusals: [{ reason: 'unreadable', fileName: 'Invoice.pdf' }],
    });
  });

  it('states a size just over the limit as more than the limit', () => {
    const message = fileStrings.en.describeRefusal({
      reason: 'tooLarge',
      fileName: 'Plans.pdf',
      sizeBytes: MAX_FILE_SIZE_BYTES + 1,
    });

    expect(message).toBe('“Plans.pdf” is 25.1 MB. A file can be up to 25 MB.');
  });
});

it('leaves no temporary file behind', async () => {
  await ingestContents(buildFile('Boiler.jpg'), buildFile('Leak.mov'), createSamplePdf());

  expect(services.files.listTemporaryUris()).toEqual([]);
});

it('accepts a file while the database cannot be written', async () => {
  services.storage.failWrites();

  const { files } = await ingestContents(createSamplePdf());

  expect(files).toHaveLength(1);
});
