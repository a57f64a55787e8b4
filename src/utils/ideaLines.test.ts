import * as fc from 'fast-check';

import { MAX_LENGTHS } from '@domain/limits';

import { parseIdeaLines, parseIdeaLinesWithSource } from './ideaLines';

const listTitles = (text: string) => parseIdeaLines(text).map((idea) => idea.title);

describe('parseIdeaLines', () => {
  it.each(['\n', '\r\n', '\r', '\u2028'])('makes one idea per line ending in %j', (lineBreak) => {
    expect(listTitles(['milk', '', '  ', 'eggs'].join(lineBreak))).toEqual(['milk', 'eggs']);
  });

  it.each([
    ['pay rent', 'when_time'],
    ['pay rent !', 'urgent'],
    ['! pay rent', 'urgent'],
    ['pay !! rent', 'very_urgent'],
    ['pay rent !!!!', 'very_urgent'],
    ['!! pay rent !', 'very_urgent'],
  ])('reads the urgency of %j as %s', (line, urgency) => {
    expect(parseIdeaLines(line)).toEqual([
      { title: 'pay rent', note: '', urgency, categoryName: null },
    ]);
  });

  it.each([
    ['call the vet #Health', 'call the vet', 'Health'],
    ['#küche wipe shelves', 'wipe shelves', 'küche'],
    ['drill #home, then rest', 'drill, then rest', 'home'],
    ['drill #home #work', 'drill #work', 'home'],
    ['issue #42 #work', 'issue #42', 'work'],
  ])('takes the first #word of %j as the category', (line, title, categoryName) => {
    expect(parseIdeaLines(line)).toMatchObject([{ title, categoryName }]);
  });

  it.each([
    'Call mum!',
    'learn C#',
    'issue #42',
    'read https://example.com/page#section',
    '-5 degrees tonight',
    '1.5 kg flour',
    '3. Mai Zahnarzt',
    '[x](https://example.com)',
    'two  spaces',
    `tag #${'a'.repeat(MAX_LENGTHS.categoryName + 1)}`,
  ])('keeps %j as typed', (line) => {
    expect(parseIdeaLines(line)).toEqual([
      { title: line, note: '', urgency: 'when_time', categoryName: null },
    ]);
  });

  it.each(['- ', '* ', '+ ', '•', '1. ', '12) ', 'b) ', '- [ ] ', '1. [x] ', '[] ', '☐ ', '☑️ '])(
    'drops the list marker %j',
    (marker) => {
      expect(listTitles(`${marker}milk`)).toEqual(['milk']);
    },
  );

  it('skips a list item without text', () => {
    expect(listTitles('- milk\n-\n- [ ] ')).toEqual(['milk']);
  });

  it('skips a line of zero-width characters', () => {
    expect(listTitles('milk\n\u200b\neggs')).toEqual(['milk', 'eggs']);
  });

  it('drops the number before a word that only starts like a month', () => {
    expect(listTitles('3. Mail an Jan')).toEqual(['Mail an Jan']);
  });

  it('keeps a line that holds only markers', () => {
    expect(listTitles('!! #home')).toEqual(['!! #home']);
  });

  it('makes indented lines the note of the line above', () => {
    expect(parseIdeaLines('shop\n  - milk !\n\teggs #fresh\nrest')).toMatchObject([
      { title: 'shop', note: 'milk !\neggs #fresh', urgency: 'when_time', categoryName: null },
      { title: 'rest', note: '' },
    ]);
  });

  it('makes one idea per line of a list that is indented as a whole', () => {
    expect(listTitles('    milk\n    eggs')).toEqual(['milk', 'eggs']);
  });

  it('does not treat one stray space as an indentation', () => {
    expect(listTitles('milk\n eggs')).toEqual(['milk', 'eggs']);
  });

  it('moves an emoji at the title limit whole to the start of the note', () => {
    const title = 'a'.repeat(119);

    expect(parseIdeaLines(`${title}🚲\n  detail`)).toMatchObject([{ title, note: '🚲\ndetail' }]);
  });

  it('returns valid titles for any text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' })), (lines) =>
        listTitles(lines.join('\n')).every(
          (title) => title !== '' && title.length <= MAX_LENGTHS.title,
        ),
      ),
      { seed: 1 },
    );
  });
});

describe('parseIdeaLinesWithSource', () => {
  it('returns the range of lines that each idea came from', () => {
    const ideas = parseIdeaLinesWithSource('\nshop\n  milk\n\n  eggs\n\nrest');

    expect(ideas.map((idea) => idea.lineRange)).toEqual([
      { start: 1, end: 5 },
      { start: 6, end: 7 },
    ]);
  });

  it('reports a ticked checkbox', () => {
    const ideas = parseIdeaLinesWithSource('- [x] milk\n- [ ] eggs');

    expect(ideas.map((idea) => idea.isChecked)).toEqual([true, false]);
  });
});
