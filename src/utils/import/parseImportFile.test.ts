import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { noteLabels } from '@/constants/strings/noteLabels';
import { MAX_LENGTHS } from '@domain/limits';
import {
  buildKeepNote,
  buildTakeout,
  buildTextList,
  buildZip,
  encodeJson,
} from '@test/transfer/importFiles';

import { runToCompletion } from '../steps';
import { ImportError } from './importError';
import { IMPORT_LIMITS } from './importLimits';
import { CHUNK_SIZE_BYTES } from './inputFile';
import { parseImportFile, readImportFile } from './parseImportFile';

const IDEAS_CSV = readFileSync('test/fixtures/import/ideas.csv', 'utf8');
const TODOIST_CSV = readFileSync('test/fixtures/import/Renovation.csv', 'utf8');
const EXPORT_JSON = readFileSync('test/fixtures/export-version-1.json', 'utf8');
const DIRECTORY_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');

const parseText = (fileName: string, text: string) => parseImportFile(fileName, strToU8(text));

function captureError(parse: () => unknown): unknown {
  try {
    parse();
  } catch (error) {
    return error;
  }
  return null;
}

/** Returns a one-file archive whose central directory header has been changed by `edit`. */
function buildEditedZip(edit: (header: Buffer) => void): Uint8Array {
  const archive = Buffer.from(buildZip({ 'export.json': EXPORT_JSON }));
  edit(archive.subarray(archive.indexOf(DIRECTORY_HEADER_SIGNATURE)));
  return archive;
}

describe.each([
  ['ideas.csv', IDEAS_CSV],
  ['Renovation.csv', TODOIST_CSV],
])('%s', (fileName, csv) => {
  const replaceDelimiters = (delimiter: string) =>
    csv.replace(/"[^"]*"|,/g, (match) => (match === ',' ? delimiter : match));

  it.each([
    ['a byte-order mark', strToU8(`\ufeff${csv}`)],
    ['UTF-16', Buffer.from(`\ufeff${csv}`, 'utf16le')],
    ['CRLF line ends', strToU8(csv.replaceAll('\n', '\r\n'))],
    ['CR line ends', strToU8(csv.replaceAll('\n', '\r'))],
    ['semicolons', strToU8(replaceDelimiters(';'))],
    ['tabs', strToU8(replaceDelimiters('\t'))],
    ['a separator hint', strToU8(`sep=;\n${replaceDelimiters(';')}`)],
    ['an upper-case header', strToU8(csv.replace(/.*/, (header) => header.toUpperCase()))],
    ['a lower-case header', strToU8(csv.replace(/.*/, (header) => header.toLowerCase()))],
    ['blank rows', strToU8(`\n${csv.replace('\n', '\n\n,,,\n')}\n\n`)],
    ['a title row', strToU8(`My notes, January\n\n${csv}`)],
    ['no final line end', strToU8(csv.trimEnd())],
  ])('gives the same result with %s', (_, bytes) => {
    expect(parseImportFile(fileName, bytes)).toEqual(parseText(fileName, csv));
  });
});

describe('a file that spans chunks', () => {
  it('reads a quoted CRLF and an emoji at every position relative to a chunk boundary', () => {
    const header = 'title,note\r\n';
    for (let shift = 0; shift < 24; shift += 1) {
      const padding = '\r\n'.repeat(CHUNK_SIZE_BYTES / 2 - 16) + ' '.repeat(shift);

      const { ideas } = parseText('ideas.csv', `${header}${padding}\r\nBike,"🚲""\r\nx"\r\n`);

      expect(ideas).toMatchObject([{ title: 'Bike', note: '🚲"\nx' }]);
    }
  });

  it('reads 100,000 records', () => {
    const rows = Array.from({ length: 100_000 }, (_, index) => `${index},Idea`);

    expect(parseText('ideas.csv', `id,title\n${rows.join('\n')}`).ideas).toHaveLength(100_000);
  });
});

describe('a file that cannot be imported', () => {
  const archive = buildZip({ 'export.json': EXPORT_JSON }, 0);

  it.each([
    ['emptyFile', 'notes.json', new Uint8Array()],
    ['noNotes', 'notes.txt', strToU8(' \n\n')],
    ['noNotes', 'photos.zip', buildZip({ 'photo.jpg': 'x', 'album.json': '{"album":1}' })],
    ['unknownFormat', 'scan.pdf', strToU8('%PDF-1.4')],
    ['unknownFormat', 'ideas.xlsx', buildZip({ 'workbook.xml': '<workbook/>' })],
    ['unknownFormat', 'package.json', strToU8('{"name":"app"}')],
    ['unknownColumns', 'bank.csv', strToU8('date,amount\n2027-01-01,5')],
    ['unsupportedArchive', 'takeout.tgz', Uint8Array.of(0x1f, 0x8b, 8)],
    ['unsupportedEncoding', 'ideas.csv', Buffer.from(IDEAS_CSV, 'latin1')],
    ['encryptedArchive', 'export.zip', buildEditedZip((header) => header.writeUInt16LE(1, 8))],
    ['damagedArchive', 'export.zip', archive.slice(0, -30)],
    ['damagedArchive', 'export.zip', archive.with(Buffer.from(archive).indexOf('Fix bike'), 77)],
    ['damagedJson', 'export.json', strToU8(EXPORT_JSON.slice(0, -200))],
    ['newerVersion', 'export.json', strToU8(EXPORT_JSON.replace('"version": 1', '"version": 2'))],
    ['recordTooLarge', 'list.txt', strToU8('a'.repeat(IMPORT_LIMITS.recordLength + 1))],
    ['tooManyRecords', 'list.txt', strToU8('a\n'.repeat(IMPORT_LIMITS.recordCount + 1))],
  ])('fails with %s for %s', (code, fileName, bytes) => {
    expect(captureError(() => parseImportFile(fileName, bytes))).toMatchObject({ code });
  });

  it('names the row of an unclosed quotation mark', () => {
    const error = captureError(() => parseText('ideas.csv', 'title,note\nMilk,\nEggs,"six\nTea,'));

    expect(error).toMatchObject({ code: 'damagedCsv', rowNumber: 3 });
  });

  it('refuses a text file above the size limit after reading only its signature', () => {
    const read = jest.fn(() => strToU8('abc'));
    const source = { sizeBytes: IMPORT_LIMITS.textBytes + 1, read };

    const error = captureError(() =>
      runToCompletion(readImportFile('a.txt', source, noteLabels.en)),
    );

    expect(error).toMatchObject({ code: 'tooLarge' });
    expect(read).toHaveBeenCalledTimes(1);
  });

  it('refuses an archive that declares more text than the limit', () => {
    const bytes = buildEditedZip((header) => header.writeUInt32LE(IMPORT_LIMITS.textBytes + 1, 24));

    expect(captureError(() => parseImportFile('a.zip', bytes))).toMatchObject({ code: 'tooLarge' });
  });

  it('stops unpacking a file that is larger than it declares', () => {
    const bytes = buildEditedZip((header) => header.writeUInt32LE(10, 24));

    expect(captureError(() => parseImportFile('a.zip', bytes))).toMatchObject({
      code: 'damagedArchive',
    });
  });
});

describe('an archive', () => {
  it('imports the other files when one is damaged', () => {
    const bytes = buildZip({
      'Keep/a.json': '{"title":',
      'Keep/b.json': encodeJson(buildKeepNote()),
    });

    expect(parseImportFile('takeout.zip', bytes)).toMatchObject({
      ideas: [{ title: 'Fix bike' }],
      skippedRecords: [{ reason: 'unreadableFile', label: 'a.json' }],
    });
  });

  it('ignores the metadata files that macOS adds', () => {
    const bytes = buildZip({
      '__MACOSX/._a.json': '\0\x05',
      'a.json': encodeJson(buildKeepNote()),
    });

    expect(parseImportFile('notes.zip', bytes).skippedRecords).toEqual([]);
  });

  it('is recognised by its content when its name has no extension', () => {
    expect(parseImportFile('download', buildTakeout([buildKeepNote()])).format).toBe('googleKeep');
  });

  it('unpacks a compressed file that spans many chunks', () => {
    const bytes = buildZip({ 'list.txt': buildTextList(20_000) });

    expect(parseImportFile('list.zip', bytes).ideas.at(-1)?.title).toBe('Idea 20000');
  });

  it('is read in the ZIP64 layout', () => {
    const bytes = readFileSync('test/fixtures/import/zip64.zip');

    expect(parseImportFile('list.zip', bytes).ideas).toMatchObject([{ title: 'Fix bike' }]);
  });
});

describe('any input', () => {
  const SAMPLES = [
    ['ideas.csv', strToU8(IDEAS_CSV)],
    ['Renovation.csv', strToU8(TODOIST_CSV)],
    ['export.json', strToU8(EXPORT_JSON)],
    ['list.md', strToU8('# Home\n- [x] milk !\n  oat')],
    ['takeout.zip', buildTakeout([buildKeepNote()])],
    ['zip64.zip', readFileSync('test/fixtures/import/zip64.zip')],
  ] as const;

  function expectResultOrTypedError(fileName: string, bytes: Uint8Array) {
    const error = captureError(() => {
      const { ideas, entries } = parseImportFile(fileName, bytes);
      for (const { title, note } of ideas) {
        expect(title.length).toBeGreaterThan(0);
        expect(title.length).toBeLessThanOrEqual(MAX_LENGTHS.title);
        expect(note.length).toBeLessThanOrEqual(MAX_LENGTHS.note);
      }
      expect(entries.filter(({ text }) => text.length > MAX_LENGTHS.entryText)).toEqual([]);
    });
    if (error !== null && !(error instanceof ImportError)) {
      throw error;
    }
  }

  it('gives a result or a typed error for random bytes', () => {
    const fileName = fc.constantFrom('', ...SAMPLES.map(([name]) => name));
    fc.assert(fc.property(fileName, fc.uint8Array({ size: 'medium' }), expectResultOrTypedError), {
      seed: 1,
      numRuns: 500,
    });
  });

  it('gives a result or a typed error for a valid file with changed bytes', () => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(fc.constantFrom(...SAMPLES), edits, ([fileName, sample], changes) => {
        const bytes = Uint8Array.from(sample);
        changes.forEach(([index, value]) => (bytes[index % bytes.length] = value));
        expectResultOrTypedError(fileName, bytes);
      }),
      { seed: 1, numRuns: 3_000 },
    );
  });

  it('gives a result or a typed error for any JSON value in any field', () => {
    const document = JSON.parse(EXPORT_JSON);
    const buildDocuments = (field: string, value: unknown) => [
      buildKeepNote({ [field]: value }),
      { activeNotes: [{ content: 'Milk', [field]: value }, value], trashedNotes: value },
      { ...document, [field]: value },
      { ...document, ideas: [{ ...document.ideas[0], [field]: value }] },
      { ...document, attachments: [{ ...document.attachments[0], [field]: value }] },
    ];
    const fields = [buildKeepNote(), document, document.ideas[0], document.attachments[0]]
      .flatMap(Object.keys)
      .concat('listContent', 'labels', 'annotations', 'tags', 'content', 'creationDate');
    fc.assert(
      fc.property(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 3 }), (field, value) =>
        buildDocuments(field, value).forEach((candidate) =>
          expectResultOrTypedError('notes.json', encodeJson(candidate)),
        ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
