import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { buildAttachment, buildCategory, buildEntry, buildIdea } from '../builders';
import { renderApp } from '../renderApp';

test('acceptance check 11: Export offers a JSON file and CSV files with all records', async () => {
  const category = buildCategory({ name: 'Home' });
  const idea = buildIdea({ title: 'Fix bike', categoryId: category.id, urgency: 'urgent' });
  const completedIdea = buildIdea({ title: 'Pay rent', status: 'completed', completedAt: 1 });
  const event = buildEntry({ kind: 'event', text: 'Called the shop', ideaId: idea.id });
  const thought = buildEntry({ kind: 'thought', text: 'Cycle more' });
  const attachment = buildAttachment({ entryId: event.id, fileName: 'Quote.pdf' });
  const app = await renderApp({
    isPremium: true,
    initialUrl: '/more',
    records: {
      categories: [category],
      ideas: [idea, completedIdea],
      entries: [event, thought],
      attachments: [attachment],
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Export' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Export everything' }));

  const { sharedFiles } = app.services.shareOut;
  await waitFor(() => expect(sharedFiles).toMatchObject([{ mime: 'application/zip' }]));
  const files = unzipSync(sharedFiles[0]!.bytes);
  const readRows = (fileName: string) =>
    Papa.parse(strFromU8(files[fileName]!), { header: true, skipEmptyLines: true }).data;
  expect(readRows('categories.csv')).toMatchObject([{ id: category.id, name: 'Home' }]);
  expect(readRows('ideas.csv')).toMatchObject([
    { id: idea.id, title: 'Fix bike', category: 'Home', urgency: 'urgent' },
    { id: completedIdea.id, title: 'Pay rent', status: 'completed' },
  ]);
  expect(readRows('entries.csv')).toMatchObject([
    { kind: 'event', text: 'Called the shop', idea_title: 'Fix bike', attachments: 'Quote.pdf' },
    { kind: 'thought', text: 'Cycle more', idea_id: '' },
  ]);
  expect(JSON.parse(strFromU8(files['brain-dump-notes.json']!))).toMatchObject({
    version: 1,
    categories: [{ id: category.id }],
    ideas: [{ id: idea.id, categoryId: category.id }, { id: completedIdea.id }],
    entries: [{ id: event.id, ideaId: idea.id }, { id: thought.id }],
    attachments: [{ id: attachment.id, entryId: event.id }],
  });
});
