import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notebook } from '@/db/notebook';
import { selectCategory } from '@/db/selectors';
import { selectDumpDraft } from '@/store/brainDump/dumpDrafts';
import { buildActiveIdeas, buildCategory, buildEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import type { SeedRecords } from '@test/seedNotebook';
import { fillField, pressButton, pressControl } from '@test/userActions';

const FIELD_LABEL = 'Ideas, one a line';
const FIFTEEN_LINES = [
  ['call the vet !! #health', 'call the vet', 'very_urgent', 'Health'],
  ['- return the drill #HOME', 'return the drill', 'when_time', 'Home'],
  ['podcast about night trains', 'podcast about night trains', 'when_time', null],
  ['pay the gas bill !', 'pay the gas bill', 'urgent', null],
  ['Call mum!', 'Call mum!', 'when_time', null],
  ['1. learn C#', 'learn C#', 'when_time', null],
  ['[ ] close issue #42 #Work', 'close issue #42', 'when_time', 'Work'],
  ['read example.com/a#top', 'read example.com/a#top', 'when_time', null],
  ['!!! renew passport', 'renew passport', 'very_urgent', null],
  ['#work send the invoice !', 'send the invoice', 'urgent', 'Work'],
  ['• plant tulips #Garden #home', 'plant tulips #home', 'when_time', 'Garden'],
  ['book the dentist ! #Health', 'book the dentist', 'urgent', 'Health'],
  ['Müll rausbringen #home', 'Müll rausbringen', 'when_time', 'Home'],
  ['* fix the bike !!', 'fix the bike', 'very_urgent', null],
  ['buy compost #garden', 'buy compost', 'when_time', 'Garden'],
] as const;
const FIFTEEN_LINE_TEXT = FIFTEEN_LINES.map(([line]) => line).join('\n');
const categories = ['Home', 'Health'].map((name) => buildCategory({ name }));

async function openBrainDump(
  text: string,
  options: { isPremium?: boolean; records?: SeedRecords } = {},
) {
  const app = await renderApp(options);
  await fireEvent(await screen.findByRole('button', { name: 'New idea' }), 'longPress');
  await fillField(FIELD_LABEL, text);
  return app;
}

function listIdeas(notebook: Notebook) {
  return notebook
    .listRows('ideas')
    .filter(({ record }) => !record.deleted)
    .map(({ record: { title, urgency, categoryId } }) => [
      title,
      urgency,
      selectCategory(notebook, categoryId)?.name ?? null,
    ]);
}

function expectFieldText(text: string) {
  return waitFor(() => expect(screen.getByLabelText(FIELD_LABEL).props.value).toBe(text));
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull());
}

describe('saving', () => {
  test('turns 15 pasted lines into 15 ideas with their urgencies and categories', async () => {
    const app = await openBrainDump(FIFTEEN_LINE_TEXT, {
      isPremium: true,
      records: { categories },
    });

    await pressButton('Save 15 ideas');

    await screen.findByText('15 ideas saved');
    expect(listIdeas(app.getNotebook())).toEqual(FIFTEEN_LINES.map(([, ...idea]) => idea));
  });

  test('uses the urgency that a tap on the row chose', async () => {
    const app = await openBrainDump('milk\neggs');

    await pressButton('eggs, When you have time');
    await pressButton('Save 2 ideas');

    await waitForSheetToClose();
    expect(listIdeas(app.getNotebook())[1]).toEqual(['eggs', 'urgent', null]);
  });

  test('removes the ideas and shows the text again on Undo', async () => {
    const app = await openBrainDump('- milk !\n- eggs');
    await pressButton('Save 2 ideas');
    await waitForSheetToClose();

    await pressButton('Undo');

    await expectFieldText('- milk !\n- eggs');
    expect(listIdeas(app.getNotebook())).toEqual([]);
  });
});

describe('on the free plan', () => {
  test('loses none of 15 lines when the rest become thoughts', async () => {
    const app = await openBrainDump(FIFTEEN_LINE_TEXT, { records: { categories } });

    await pressButton('Save 15 ideas');
    await pressButton('Keep 10 as thoughts');

    await screen.findByText('5 ideas and 10 thoughts saved');
    const thoughts = app.getNotebook().indexes.entries.get('thought');
    expect(listIdeas(app.getNotebook())).toEqual(
      FIFTEEN_LINES.slice(0, 5).map(([, ...idea]) => idea),
    );
    expect(thoughts.map(({ record }) => record.text)).toEqual(
      FIFTEEN_LINES.slice(5).map(([line]) => line),
    );
  });

  test.each([
    ['Leave in the draft', '/'],
    ['Go Premium', '/paywall'],
  ])('keeps the rest in the draft after "%s"', async (choice, expectedPathname) => {
    const app = await openBrainDump('a\nb\nc', { records: { ideas: buildActiveIdeas(4) } });

    await pressButton('Save 3 ideas');
    await pressButton(choice);

    await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
    expect(selectDumpDraft(app.getNotebook()).text).toBe('b\nc');
  });

  test('does not offer thoughts when they are full too', async () => {
    const entries = Array.from({ length: 100 }, () => buildEntry({ kind: 'thought' }));
    await openBrainDump('a\nb', { records: { ideas: buildActiveIdeas(5), entries } });

    await pressButton('Save 2 ideas');

    expect(await screen.findByText(/Your thoughts are full too/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /as thoughts/ })).toBeNull();
  });
});

describe('typing', () => {
  test('completes a marker with a suggested category', async () => {
    await openBrainDump('vet #he', { records: { categories } });

    await pressButton('Health');

    await expectFieldText('vet #Health ');
  });

  test('renders one page of the preview for 500 lines', async () => {
    await openBrainDump(Array.from({ length: 500 }, (_, index) => `idea ${index}`).join('\n'));

    expect(await screen.findAllByRole('button', { name: /^idea \d+,/ })).toHaveLength(25);
  });

  test('keeps the draft across a restart', async () => {
    const app = await openBrainDump('milk\neggs');
    await app.getNotebook().close();
    await app.unmount();

    await renderApp({ services: app.services, initialUrl: '/brain-dump' });

    await expectFieldText('milk\neggs');
  });

  test('discards the draft on Cancel only after a confirmation', async () => {
    const app = await openBrainDump('milk');
    await pressButton('Cancel');
    expect(selectDumpDraft(app.getNotebook()).text).toBe('milk');

    await pressButton('Discard');

    await waitForSheetToClose();
    expect(selectDumpDraft(app.getNotebook()).text).toBe('');
  });
});

describe('opening', () => {
  test('works through the accessibility action of the + button', async () => {
    const app = await renderApp();

    await fireEvent(
      await screen.findByRole('button', { name: 'New idea' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'longpress' },
      },
    );

    expect(app.getPathname()).toBe('/brain-dump');
  });

  test('moves every field of the Idea editor over', async () => {
    const app = await renderApp({ records: { categories }, initialUrl: '/idea-editor' });
    await fillField('Title', 'Fix the tap');
    await fillField('Note', 'Buy a washer');
    await pressControl('Not urgent', 'radio');
    await pressControl('Home', 'checkbox');

    await pressButton('Brain dump');

    await expectFieldText('Fix the tap #Home\n  Buy a washer');
    await screen.findByRole('button', { name: 'Fix the tap, Not urgent, Home' });
    expect(app.getNotebook().listValueKeys()).not.toContainEqual(expect.stringMatching(/newIdea/));
  });

  test('is offered when several lines are pasted into the title', async () => {
    await renderApp({ initialUrl: '/idea-editor' });
    await fillField('Title', 'milk\n  oat\neggs');

    await pressButton('Make 2 ideas');

    await expectFieldText('milk\n  oat\neggs');
  });

  test('is offered for shared lines, which follow an earlier draft', async () => {
    const app = await openBrainDump('tea');
    await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await waitForSheetToClose();
    await act(() => app.services.shareIn.simulateShare({ files: [], text: 'milk\neggs' }));

    await pressButton('Make 2 ideas');

    await expectFieldText('tea\nmilk\neggs');
  });
});
