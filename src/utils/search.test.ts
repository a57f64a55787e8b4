import * as fc from 'fast-check';

import { createSnippet, findMatchRanges, foldText } from './search';

function listHighlights(text: string, query: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  it.each([
    ['Fix BIKE', 'bike', ['BIKE']],
    ['İade formu', 'iade', ['İade']],
    ['Réserver le café', 'cafe', ['café']],
    ['Re\u0301server le cafe\u0301', 'cafe', ['cafe\u0301']],
    ['Cafe menu', 'café', ['Cafe']],
    ['Große Kiste', 'grosse', ['Große']],
    ['Große Kiste', 'kiste', ['Kiste']],
    ['Łódź und Øresund', 'lodz und oresund', ['Łódź und Øresund']],
    ['Don’t forget', "don't", ['Don’t']],
    ['ΟΔΟΣ', 'οδοσ', ['ΟΔΟΣ']],
    ['明天交房租', '租', ['租']],
    ['rent +5%', '%', ['%']],
    ['a.b axb', '.', ['.']],
    ['🚲 bike 🚲', '🚲', ['🚲', '🚲']],
    ['Fuß', 's', ['ß']],
    ['Fix bike', ' bike ', ['bike']],
    ['Fix bike', 'car', []],
    ['Fix bike', '  ', []],
  ])('highlights in %j for the query %j exactly %j', (text, query, expected) => {
    expect(listHighlights(text, query)).toEqual(expected);
  });

  it('returns only ranges whose text contains the query', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 8 });
    fc.assert(
      fc.property(text, text, text, (prefix, query, suffix) => {
        for (const highlight of listHighlights(prefix + query + suffix, query)) {
          expect(foldText(highlight)).toContain(foldText(query).trim());
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('createSnippet', () => {
  it('starts at a word shortly before a late match', () => {
    const text = 'Keep commuting by train, or sell the car and get a cargo bike?';

    expect(createSnippet(text, 'bike')).toBe('…or sell the car and get a cargo bike?');
  });

  it('shows at most leadLength characters before the match', () => {
    expect(createSnippet('Ask the shop about a cargo bike', 'bike', 8)).toBe('…cargo bike');
  });

  it('shortens a long text after its match', () => {
    expect(createSnippet(`bike ${'a'.repeat(9_000)}`, 'bike')).toBe(`bike ${'a'.repeat(495)}`);
  });

  it('keeps the start of the text when the match is early', () => {
    expect(createSnippet('Bike shop\nquoted 60', 'bike')).toBe('Bike shop quoted 60');
  });
});
