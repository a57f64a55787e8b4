import { decodeWaveform, encodeWaveform, resampleLevels } from './waveform';

describe('resampleLevels', () => {
  it('keeps the peak of each interval when it shortens', () => {
    expect(resampleLevels([0.1, 0.9, 0.4, 0.2], 2)).toEqual([0.9, 0.4]);
  });

  it('repeats levels when it lengthens', () => {
    expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
  });

  it('returns silence for no levels', () => {
    expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
  });
});

describe('encodeWaveform', () => {
  it('writes one digit per level', () => {
    expect(encodeWaveform([0, 0.5, 1])).toBe('059');
  });

  it('fits a 50-minute recording into 64 digits', () => {
    expect(encodeWaveform(new Array(30_000).fill(1))).toBe('9'.repeat(64));
  });
});

describe('decodeWaveform', () => {
  it('reads a character that is not a digit as silence', () => {
    expect(decodeWaveform('9x0')).toEqual([1, 0, 0]);
  });
});
