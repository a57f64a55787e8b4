import {
  chooseUrgency,
  concatenateDumpDrafts,
  createDumpDraft,
  extractDumpRows,
  listDumpRows,
  replaceDumpText,
  type DumpDraft,
} from './dumpDraft';

function listNotUrgentTitles(draft: DumpDraft) {
  return listDumpRows(draft)
    .filter((row) => row.urgency === 'not_urgent')
    .map((row) => row.title);
}

const typedDraft = createDumpDraft('milk\neggs\nbread');
const draft = chooseUrgency(typedDraft, listDumpRows(typedDraft)[1]!, 'not_urgent');

describe('an urgency chosen in the preview', () => {
  test.each([
    ['a line is inserted above', 'tea\nmilk\neggs\nbread', 'eggs'],
    ['the line above is deleted', 'eggs\nbread', 'eggs'],
    ['a line is appended', 'milk\neggs\nbread\ntea', 'eggs'],
    ['the line is edited', 'milk\nsix eggs\nbread', 'six eggs'],
    ['the line is split', 'milk\neg\ngs\nbread', 'eg'],
    ['the lines around it change', 'oat milk\ntea\neggs\nrye bread', 'eggs'],
  ])('follows its line when %s', (_change, text, expectedTitle) => {
    expect(listNotUrgentTitles(replaceDumpText(draft, text))).toEqual([expectedTitle]);
  });

  test.each([
    ['the line is deleted', 'milk\nbread'],
    ['the whole text is replaced', 'one\ntwo\nthree'],
    ['a marker is typed on the line', 'milk\neggs !\nbread'],
  ])('is dropped when %s', (_change, text) => {
    expect(listNotUrgentTitles(replaceDumpText(draft, text))).toEqual([]);
  });

  test('survives appending the draft to another', () => {
    const joinedDraft = concatenateDumpDrafts(createDumpDraft('tea\ncoffee\n'), draft);

    expect(listNotUrgentTitles(joinedDraft)).toEqual(['eggs']);
  });

  test('survives extracting its row', () => {
    const extractedDraft = extractDumpRows(draft, listDumpRows(draft).slice(1));

    expect(listNotUrgentTitles(extractedDraft)).toEqual(['eggs']);
  });
});

describe('concatenateDumpDrafts', () => {
  it('does not turn a list that is indented as a whole into the note of the earlier draft', () => {
    const pastedDraft = createDumpDraft('\t• milk\n\t\toat\n\t• eggs');

    const draft = concatenateDumpDrafts(createDumpDraft('call the vet'), pastedDraft);

    expect(listDumpRows(draft)).toMatchObject([
      { title: 'call the vet', note: '' },
      { title: 'milk', note: 'oat' },
      { title: 'eggs', note: '' },
    ]);
  });
});
