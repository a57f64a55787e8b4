import * as fc from 'fast-check';

import { moveTitleOverflowToNote, splitAtLength } from './textLimits';

describe('splitAtLength', () => {
  it.each([
    ['a surrogate pair', '🚲'],
    ['a joined emoji', '👩‍👩‍👧'],
    ['a skin tone', '👍🏽'],
    ['a flag', '🇩🇪'],
    ['a keycap', '1️⃣'],
    ['a letter with a combining accent', 'e\u0301'],
  ])('does not divide %s', (_, cluster) => {
    for (let overlap = 1; overlap < cluster.length; overlap += 1) {
      expect(splitAtLength(`abc${cluster}`, 3 + overlap)).toEqual(['abc', cluster]);
    }
  });

  it('loses nothing and stays within maxLength', () => {
    const text = fc.string({ unit: 'grapheme', minLength: 1 });
    fc.assert(
      fc.property(text, fc.integer({ min: 2, max: 12 }), (input, maxLength) => {
        const [head, tail] = splitAtLength(input, maxLength);

        expect(head + tail).toBe(input);
        expect(head.length).toBeGreaterThan(0);
        expect(head.length).toBeLessThanOrEqual(maxLength);
      }),
      { seed: 1 },
    );
  });
});

describe('moveTitleOverflowToNote', () => {
  it('moves an emoji that crosses the limit to the note whole', () => {
    const title = 'a'.repeat(119);

    expect(moveTitleOverflowToNote({ title: `${title}🚲`, note: '' })).toEqual({
      title,
      note: '🚲',
    });
  });

  it('puts the lines after the first before the existing note', () => {
    expect(moveTitleOverflowToNote({ title: 'Shop\r\nmilk\r\neggs', note: 'by six' })).toEqual({
      title: 'Shop',
      note: 'milk\neggs\nby six',
    });
  });

  it('moves a URL that crosses the limit to the note whole', () => {
    const url = `https://example.com/${'a'.repeat(120)}`;

    expect(moveTitleOverflowToNote({ title: `Read ${url}`, note: '' })).toEqual({
      title: 'Read',
      note: url,
    });
  });

  it('repeats a URL whole in the note when the title holds only its start', () => {
    const url = `https://example.com/${'a'.repeat(120)}`;

    expect(moveTitleOverflowToNote({ title: url, note: '' })).toEqual({
      title: url.slice(0, 120),
      note: url,
    });
  });

  it('splits a long title between words', () => {
    const title = 'a'.repeat(115);

    expect(moveTitleOverflowToNote({ title: `${title} tomorrow`, note: '' })).toEqual({
      title,
      note: 'tomorrow',
    });
  });
});
