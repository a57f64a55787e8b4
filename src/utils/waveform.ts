import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { MAX_LENGTHS } from '@domain/limits';

const MAX_DIGIT = 9;

/** How many of the latest input levels a live meter keeps. */
export const METER_LEVEL_COUNT = 100;

/** Returns exactly `count` levels, each the peak of its share of `levels`. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return range(count).map((index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.floor(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** Encodes input levels from 0 to 1 as an attachment's `waveform`. */
export function encodeWaveform(levels: readonly number[]): string {
  return resampleLevels(levels, Math.min(levels.length, MAX_LENGTHS.waveform))
    .map((level) => Math.round(clamp(level, 0, 1) * MAX_DIGIT))
    .join('');
}

/** Returns levels from 0 to 1. A character that is not a digit decodes as silence. */
export function decodeWaveform(waveform: string): number[] {
  return [...waveform].map((digit) => (Number(digit) || 0) / MAX_DIGIT);
}
