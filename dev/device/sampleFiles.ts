import { strToU8, zlibSync } from 'fflate';

import type { FileContents } from './memoryFileSystem';

type Color = readonly [red: number, green: number, blue: number];

const PICTURE_WIDTH = 480;
const PICTURE_HEIGHT = 360;
const PICTURE_COLORS: readonly Color[] = [
  [72, 124, 186],
  [204, 122, 68],
  [74, 142, 104],
  [140, 96, 168],
  [196, 88, 88],
  [96, 112, 132],
];

/** The sample WAV files are 8 kHz, 8-bit and mono. */
export const SAMPLE_AUDIO_BYTES_PER_MS = 8;
const WAV_HEADER_LENGTH = 44;

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc;
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodePngChunk(type: string, data: Iterable<number>): number[] {
  const body = Uint8Array.from([...strToU8(type), ...data]);
  return [...encodeUint32(body.length - type.length), ...body, ...encodeUint32(computeCrc32(body))];
}

/** Returns how much white a landscape (sky, sun, three hills) has at `x`, `y`, from -1 to 1. */
function getLandscapeLightness(x: number, y: number, seed: number): number {
  for (const hillIndex of [2, 1, 0]) {
    const ridgeY =
      0.55 + hillIndex * 0.14 + 0.06 * Math.sin(x * (7 - hillIndex) + seed + hillIndex * 2);
    if (y > ridgeY) {
      return 0.15 - hillIndex * 0.25;
    }
  }
  const sunDistance = Math.hypot((x - 0.35 - (seed % 3) * 0.15) * (4 / 3), y - 0.28);
  return sunDistance < 0.09 ? 0.95 : 0.4 + y * 0.6;
}

/** Draws a landscape. Each `seed` gives a different one. */
export function createSamplePicture(
  seed: number,
  fileName = `Photo ${seed + 1}.png`,
): FileContents {
  const color = PICTURE_COLORS[seed % PICTURE_COLORS.length]!;
  const rowLength = 1 + PICTURE_WIDTH * color.length;
  const rows = new Uint8Array(rowLength * PICTURE_HEIGHT);
  for (let y = 0; y < PICTURE_HEIGHT; y += 1) {
    for (let x = 0; x < PICTURE_WIDTH; x += 1) {
      const lightness = getLandscapeLightness(x / PICTURE_WIDTH, y / PICTURE_HEIGHT, seed);
      const pixel = color.map((value) => value + lightness * (lightness > 0 ? 255 - value : value));
      rows.set(pixel, y * rowLength + 1 + x * color.length);
    }
  }
  const header = [...encodeUint32(PICTURE_WIDTH), ...encodeUint32(PICTURE_HEIGHT), 8, 2, 0, 0, 0];
  const bytes = Uint8Array.from([
    ...strToU8('\x89PNG\r\n\x1a\n', true),
    ...encodePngChunk('IHDR', header),
    ...encodePngChunk('IDAT', zlibSync(rows, { level: 1 })),
    ...encodePngChunk('IEND', []),
  ]);
  return { bytes, fileName, mime: 'image/png' };
}

/** Returns a blank one-page PDF, padded with trailing spaces to `sizeBytes`. */
export function createSamplePdf(
  fileName = 'Plumber invoice.pdf',
  sizeBytes = 212 * 1024,
): FileContents {
  const objects = [
    '%PDF-1.4',
    '1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj',
    '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj',
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj',
    'trailer<</Root 1 0 R>>',
    '%%EOF',
  ];
  const bytes = strToU8(objects.join('\n').padEnd(sizeBytes));
  return { bytes, fileName, mime: 'application/pdf' };
}

/** Returns a silent WAV file. */
export function createSampleAudio(durationMs: number, fileName = 'Voicemail.wav'): FileContents {
  const sampleCount = Math.round(durationMs * SAMPLE_AUDIO_BYTES_PER_MS);
  const sampleRate = SAMPLE_AUDIO_BYTES_PER_MS * 1000;
  const encodeLittleEndian = (value: number): number[] => encodeUint32(value).reverse();
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + sampleCount).fill(128);
  bytes.set([
    ...strToU8('RIFF'),
    ...encodeLittleEndian(bytes.length - 8),
    ...strToU8('WAVEfmt '),
    ...[16, 0, 0, 0, 1, 0, 1, 0],
    ...encodeLittleEndian(sampleRate),
    ...encodeLittleEndian(sampleRate),
    ...[1, 0, 8, 0],
    ...strToU8('data'),
    ...encodeLittleEndian(sampleCount),
  ]);
  return { bytes, fileName, mime: 'audio/wav' };
}
