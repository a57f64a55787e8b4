import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import {
  buildKeepNote,
  buildTakeout,
  buildZip,
  encodeJson,
  KEEP_CREATED_AT,
  KEEP_EDITED_AT,
} from '@test/transfer/importFiles';

import { parseImportFile } from '../parseImportFile';

const parseText = (fileName: string, text: string) => parseImportFile(fileName, strToU8(text));

describe('Google Keep', () => {
  const parseNote = (overrides: object) =>
    parseImportFile('note.json', encodeJson(buildKeepNote(overrides)));

  it('reads the title, the text and the timestamps in microseconds', () => {
    expect(parseNote({}).ideas).toMatchObject([
      {
        title: 'Fix bike',
        note: 'Rear brake',
        urgency: 'when_time',
        status: 'active',
        createdAt: KEEP_CREATED_AT,
        updatedAt: KEEP_EDITED_AT,
      },
    ]);
  });

  it.each([
    [{ createdTimestampUsec: undefined }, KEEP_EDITED_AT],
    [{ userEditedTimestampUsec: 0 }, KEEP_CREATED_AT],
  ])('uses the other timestamp for %j', (overrides, time) => {
    expect(parseNote(overrides).ideas).toMatchObject([{ createdAt: time, updatedAt: time }]);
  });

  it.each([
    ['the first line', { textContent: '\nMilk\nEggs' }, { title: 'Milk', note: 'Eggs' }],
    [
      'the first list item',
      {
        textContent: undefined,
        listContent: [{ text: 'Milk', isChecked: true }, { text: 'Eggs' }],
      },
      { title: 'Milk', note: '[x] Milk\n[ ] Eggs' },
    ],
    [
      'a placeholder',
      { textContent: '', attachments: [{ filePath: 'a.png', mimetype: 'image/png' }] },
      { title: 'Untitled', note: '' },
    ],
  ])('gives an untitled note %s as its title', (_, overrides, expectedIdea) => {
    expect(parseNote({ title: '', ...overrides }).ideas).toMatchObject([expectedIdea]);
  });

  it('makes the first label the category and lists the others in the note', () => {
    expect(parseNote({ labels: [{ name: 'Home' }, { name: 'Sport' }] }).ideas).toMatchObject([
      { categoryName: 'Home', note: 'Rear brake\n\nLabels: Sport' },
    ]);
  });

  it('keeps a label that is too long for a category whole in the note', () => {
    const name = 'Things to do before the big move to Manchester';

    expect(parseNote({ labels: [{ name }] }).ideas[0]?.note).toContain(name);
  });

  it('adds only the links that the text lacks', () => {
    const annotations = [
      { title: 'Known', url: 'https://a.example' },
      { title: 'Shop', url: 'https://b.example' },
    ];

    expect(parseNote({ textContent: 'https://a.example', annotations }).ideas[0]?.note).toBe(
      'https://a.example\n\nShop https://b.example',
    );
  });

  it('does not repeat a link that a list item holds', () => {
    const url = 'https://a.example';
    const overrides = { textContent: '', listContent: [{ text: url }], annotations: [{ url }] };

    expect(parseNote(overrides).ideas[0]?.note).toBe(`[ ] ${url}`);
  });

  it('does not read the label list of an archive without notes as ideas', () => {
    expect(() => parseImportFile('takeout-002.zip', buildTakeout([]))).toThrow(
      expect.objectContaining({ code: 'noNotes' }),
    );
  });

  it('ignores the tables of other products in the archive', () => {
    const bytes = buildZip({
      'Takeout/Keep/a.json': encodeJson(buildKeepNote()),
      'Takeout/Saved/Places.csv': 'Title,Note,URL\nCafé,,https://a.example',
    });

    expect(parseImportFile('takeout.zip', bytes).ideas).toMatchObject([{ title: 'Fix bike' }]);
  });

  it('completes an archived note', () => {
    expect(parseNote({ isArchived: true }).ideas).toMatchObject([{ status: 'completed' }]);
  });

  it.each([
    ['trashed', { isTrashed: true }],
    ['empty', { title: '', textContent: '' }],
    ['invalidRecord', { listContent: 'milk' }],
  ])('skips a note as %s', (reason, overrides) => {
    expect(parseNote(overrides)).toMatchObject({ ideas: [], skippedRecords: [{ reason }] });
  });

  it('moves an emoji at the title limit whole to the note', () => {
    const title = 'a'.repeat(119);

    expect(parseNote({ title: `${title}🚲` }).ideas).toMatchObject([
      { title, note: '🚲\nRear brake' },
    ]);
  });

  it('continues a long note in linked thoughts', () => {
    const textContent = '🚲x'.repeat(8_000);

    const { ideas, entries } = parseNote({ textContent });

    expect([ideas[0]?.note, ...entries.map((entry) => entry.text)].join('')).toBe(textContent);
    expect(entries).toMatchObject(Array(2).fill({ kind: 'thought', ideaKey: ideas[0]?.key }));
  });

  it('finds a picture whose extension differs from the name in the note', () => {
    const attachments = [{ filePath: 'bike.jpeg', mimetype: 'image/jpeg' }];
    const bytes = buildTakeout([buildKeepNote({ attachments })], { 'bike.jpg': Uint8Array.of(1) });

    expect(parseImportFile('takeout.zip', bytes).attachments).toMatchObject([
      { type: 'image', fileName: 'bike.jpg' },
    ]);
  });

  it.each([
    ['unsupportedFile', { filePath: 'voice.3gp', mimetype: 'audio/3gp' }],
    ['missingFile', { filePath: 'bike.png', mimetype: 'image/png' }],
  ])('imports the note and skips its attachment as %s', (reason, attachment) => {
    expect(parseNote({ attachments: [attachment] })).toMatchObject({
      ideas: [{ title: 'Fix bike' }],
      entries: [],
      skippedRecords: [{ reason, label: attachment.filePath }],
    });
  });
});

describe('Todoist', () => {
  const csv = readFileSync('test/fixtures/import/Renovation.csv', 'utf8');
  const { ideas, entries } = parseText('Renovation.csv', csv);

  it('treats priority 1 as the highest', () => {
    expect(ideas.map((idea) => idea.urgency)).toEqual([
      'very_urgent',
      'urgent',
      'when_time',
      'when_time',
    ]);
  });

  it('reads the priority by its header in the layout of 2017', () => {
    const oldCsv = 'TYPE,CONTENT,PRIORITY,INDENT\ntask,Milk,2,1\ntask,Eggs,,1';

    expect(parseText('Shop.csv', oldCsv).ideas).toMatchObject([
      { urgency: 'urgent' },
      { urgency: 'when_time' },
    ]);
  });

  it('puts the description, date, section and parent task in the note', () => {
    expect(ideas.map(({ title, note }) => [title, note])).toEqual([
      [
        'Call the plumber @phone',
        'Ask about the "small" leak,\nand the boiler\n\nDue: 9 Apr\nDuration: 15 minute',
      ],
      ['Buy paint', 'Section: Küche'],
      ['Pick a colour', 'Section: Küche\nPart of: Buy paint'],
      ['Sand the door', 'Section: Küche'],
    ]);
  });

  it('makes the text of a link the title and moves its URL to the note', () => {
    const url = 'https://a.example/wiki/Bike_(vehicle)';

    expect(parseText('Read.csv', `TYPE,CONTENT\ntask,Read [Bikes](${url})`).ideas).toMatchObject([
      { title: 'Read Bikes', note: url },
    ]);
  });

  it('keeps the description of a section as a thought', () => {
    const result = parseText('Home.csv', 'TYPE,CONTENT,DESCRIPTION\nsection,Kitchen,By June');

    expect(result.entries).toMatchObject([{ text: 'Kitchen\n\nBy June', ideaKey: null }]);
  });

  it('reports a priority that it cannot read', () => {
    expect(parseText('Shop.csv', 'TYPE,CONTENT,PRIORITY\ntask,Milk,high')).toMatchObject({
      ideas: [{ urgency: 'when_time' }],
      replacedValues: [{ label: 'Milk', field: 'PRIORITY', value: 'high' }],
    });
  });

  it('does not link the comment of a skipped row to an earlier task', () => {
    const result = parseText('Shop.csv', 'TYPE,CONTENT\ntask,Milk\ntsak,Eggs\nnote,Six');

    expect(result.entries).toMatchObject([{ text: 'Six', ideaKey: null }]);
  });

  it('links a comment to the task above it', () => {
    expect(entries).toMatchObject([
      {
        ideaKey: ideas[0]?.key,
        text: 'Left a message',
        occurredAt: Date.UTC(2026, 3, 2, 9, 30, 0, 123),
      },
    ]);
  });

  it('keeps the name and address of a file in a comment', () => {
    const file = '[[file {""file_name"":""a.pdf"",""file_url"":""https://a.example""}]]';

    const result = parseText('Shop.csv', `TYPE,CONTENT\ntask,Milk\nnote,"Quote ${file}"`);

    expect(result.entries[0]?.text).toBe('Quote\n\na.pdf https://a.example');
  });

  it('takes each category from a file name in a backup', () => {
    const task = 'TYPE,CONTENT\ntask,Milk';
    const bytes = buildZip({ 'Work [220474322].csv': task, 'Home [7].csv': task });

    expect(parseImportFile('backup.zip', bytes).ideas).toMatchObject([
      { categoryName: 'Work' },
      { categoryName: 'Home' },
    ]);
  });
});

describe('Simplenote', () => {
  const bytes = buildZip({
    'notes/source/notes.json': encodeJson({
      activeNotes: [
        {
          id: 'agtzaW1wbGUt',
          content: '\r\n# Trip\r\n- [ ] tickets',
          creationDate: '2024-03-01T08:00:00.000Z',
          lastModified: '2024-03-02T08:00:00.000Z',
          tags: ['travel'],
        },
      ],
      trashedNotes: [{ id: '2', content: 'Old\r\nlist' }],
    }),
    'notes/Trip.txt': 'Trip\n- [ ] tickets',
  });

  it('takes the title from the first line and ignores the duplicate text file', () => {
    expect(parseImportFile('notes.zip', bytes).ideas).toMatchObject([
      {
        title: 'Trip',
        note: '- [ ] tickets',
        categoryName: 'travel',
        createdAt: Date.UTC(2024, 2, 1, 8),
      },
    ]);
  });

  it('skips trashed notes', () => {
    expect(parseImportFile('notes.zip', bytes).skippedRecords).toEqual([
      { reason: 'trashed', label: 'Old' },
    ]);
  });
});

describe('a text list', () => {
  it('follows the brain dump rules', () => {
    expect(parseText('list.txt', '1. call the vet !! #health\n   before noon').ideas).toMatchObject(
      [
        {
          title: 'call the vet',
          note: 'before noon',
          urgency: 'very_urgent',
          categoryName: 'health',
        },
      ],
    );
  });

  it('completes ticked items', () => {
    expect(parseText('list.md', '[x] milk\n[ ] eggs').ideas).toMatchObject([
      { status: 'completed' },
      { status: 'active' },
    ]);
  });

  it('makes a heading the category of the items below it', () => {
    expect(parseText('list.md', '## Home\n- mop\n---\n- call #work').ideas).toMatchObject([
      { title: 'mop', categoryName: 'Home' },
      { title: 'call', categoryName: 'work' },
    ]);
  });

  it('gives a line the same key whether its accents are composed or decomposed', () => {
    const [composedKey, decomposedKey] = ['NFC', 'NFD'].map(
      (form) => parseText('list.txt', 'Küche'.normalize(form)).ideas[0]?.key,
    );

    expect(decomposedKey).toBe(composedKey);
  });

  it('keeps the items of a Markdown file that also holds a table', () => {
    expect(parseText('list.md', '| Title | Note |\n- milk').ideas.at(-1)?.title).toBe('milk');
  });

  it('keeps a line that looks like a short header', () => {
    expect(parseText('list.txt', 'milk\ntitle, note\neggs').ideas).toHaveLength(3);
  });

  it('reads a heading with a no-break space, as copied from a web page', () => {
    expect(parseText('list.md', '#\u00a0Home\n- mop').ideas).toMatchObject([
      { categoryName: 'Home' },
    ]);
  });

  it('drops the closing marks of a heading', () => {
    expect(parseText('list.md', '## Home ##\n- mop').ideas[0]?.categoryName).toBe('Home');
  });

  it('keeps equal lines as separate ideas', () => {
    const [first, second] = parseText('list.txt', 'milk\nmilk').ideas;

    expect(first?.key).not.toBe(second?.key);
  });
});

describe('front matter', () => {
  const LIST = '# Home\n- mop\n- call mum: urgent\n';

  it.each([
    ['Obsidian', '---\ntags:\n  - home\naliases: [chores]\ndate created: 2027-01-04\n---\n'],
    ['Joplin', '---\ntitle: Chores\nupdated: 2027-01-04 09:00:00Z\ncompleted?: no\n---\n\n'],
    ['Windows', '\ufeff---\r\ntags:\r\n- home\r\n\r\n# comment\r\n---\r\n'],
    ['Pandoc', '---\nabstract: |\n  Two\n  lines\n...\n'],
  ])('gives the ideas of the clean file when written as by %s', (_, frontMatter) => {
    expect(parseText('list.md', frontMatter + LIST).ideas).toEqual(
      parseText('list.md', LIST).ideas,
    );
  });

  it('is reported with the names of its properties', () => {
    expect(parseText('list.md', '---\ntitle: A\ntags: [b]\n---\nmop').skippedRecords).toEqual([
      { reason: 'frontMatter', label: 'title, tags' },
    ]);
  });

  it.each([
    ['a list between two rules', '---\n- milk\n- eggs\n---\n'],
    ['other text after a line with a colon', '---\nshop: milk\neggs\n---\n'],
    ['a block that is never closed', '---\nshop: milk\nfarm: eggs\n'],
    ['a block below the first line', 'milk\n---\nfarm: eggs\n---\n'],
  ])('is not assumed for %s', (_, text) => {
    expect(parseText('list.md', text).ideas).toHaveLength(2);
  });

  it('is skipped in a zipped Obsidian vault, as are its settings and its bin', () => {
    const bytes = buildZip({
      'Vault/.obsidian/app.json': '',
      'Vault/.trash/Old.md': 'deleted',
      'Vault/Chores.md': '---\ntags: [home]\n---\nmop',
    });

    expect(parseImportFile('Vault.zip', bytes).ideas).toMatchObject([{ title: 'mop' }]);
  });
});

describe('an edited ideas.csv', () => {
  it.each([
    '2027-01-31T09:05:00.000Z',
    '2027-01-31 09:05',
    '2027/1/31 9:05:00',
    '31.01.2027 09:05',
    '2027-01-31T10:05+01:00',
  ])('reads the date %s', (date) => {
    expect(parseText('ideas.csv', `title,note,created_at\nMilk,,${date}`).ideas).toMatchObject([
      { createdAt: Date.UTC(2027, 0, 31, 9, 5) },
    ]);
  });

  it('imports the idea and reports a date that has two readings', () => {
    expect(parseText('ideas.csv', 'title,note,created_at\nMilk,,1/2/2027')).toMatchObject({
      ideas: [{ title: 'Milk', createdAt: null }],
      replacedValues: [{ label: 'Milk', field: 'created_at', value: '1/2/2027' }],
    });
  });

  it('reports a day that its month does not have', () => {
    expect(parseText('ideas.csv', 'title,note,created_at\nMilk,,31.02.2027')).toMatchObject({
      ideas: [{ createdAt: null }],
      replacedValues: [{ value: '31.02.2027' }],
    });
  });

  it('is read after a spreadsheet saved it as .txt', () => {
    expect(parseText('ideas.txt', 'id\ttitle\tnote\n1\tMilk\toat').ideas).toMatchObject([
      { title: 'Milk', note: 'oat' },
    ]);
  });

  it.each(['Very urgent', 'VERY_URGENT.', ' very-urgent ', 'Sehr dringend'])(
    'reads the urgency %j',
    (urgency) => {
      expect(parseText('ideas.csv', `urgency,title\n${urgency},Milk`).ideas).toMatchObject([
        { urgency: 'very_urgent' },
      ]);
    },
  );

  it('skips a row with more cells than columns', () => {
    expect(parseText('ideas.csv', 'title,note\nMilk,oat,two')).toMatchObject({
      ideas: [],
      skippedRecords: [{ reason: 'invalidRecord', label: 'Milk oat two' }],
    });
  });
});
