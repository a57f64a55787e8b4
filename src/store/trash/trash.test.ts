import type { Entry, Idea } from '@domain/records';
import { DAY_MS } from '@domain/units';
import { buildAttachment, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import { countDaysLeft, listTrashItems, selectRemovedAttachments } from './trash';

const NOW = Date.UTC(2027, 1, 1);

function buildDeletion(daysAgo: number) {
  return { deleted: true, deletedAt: NOW - daysAgo * DAY_MS };
}

function listItems(ideas: Idea[], entries: Entry[]) {
  const buildRow = <T>(record: T) => ({ record, isOnServer: false });
  return listTrashItems(ideas.map(buildRow), entries.map(buildRow), [], NOW);
}

describe('listTrashItems', () => {
  it('lists ideas and entries together, last deleted first', () => {
    const idea = buildIdea(buildDeletion(2));
    const earlierEntry = buildEntry(buildDeletion(3));
    const laterEntry = buildEntry(buildDeletion(1));

    const items = listItems([idea], [earlierEntry, laterEntry]);

    expect(items.map(({ record }) => record)).toEqual([laterEntry, idea, earlierEntry]);
  });

  it('groups an entry under the idea that it was deleted with', () => {
    const idea = buildIdea(buildDeletion(2));
    const entry = buildEntry({ ideaId: idea.id, ...buildDeletion(2) });

    expect(listItems([idea], [entry])).toEqual([
      { collection: 'ideas', record: idea, entryIds: [entry.id] },
    ]);
  });

  it('lists an entry separately if it was deleted before its idea', () => {
    const idea = buildIdea(buildDeletion(2));
    const entry = buildEntry({ ideaId: idea.id, ...buildDeletion(5) });

    expect(listItems([idea], [entry])).toContainEqual({ collection: 'entries', record: entry });
  });

  it('omits a record that was deleted 30 days ago', () => {
    expect(listItems([buildIdea(buildDeletion(30))], [])).toEqual([]);
  });
});

describe('selectRemovedAttachments', () => {
  async function selectFromEntry(entry: Entry) {
    const attachments = [buildAttachment({ entryId: entry.id, ...buildDeletion(1) })];
    const notebook = await seedNotebook(createFakeCoreServices(), {
      entries: [entry],
      attachments,
    });
    return selectRemovedAttachments(notebook);
  }

  it('returns an attachment that was removed from a live entry', async () => {
    expect(await selectFromEntry(buildEntry())).toHaveLength(1);
  });

  it('omits an attachment of a deleted entry', async () => {
    expect(await selectFromEntry(buildEntry(buildDeletion(1)))).toEqual([]);
  });
});

describe('countDaysLeft', () => {
  it.each([
    [0, 30],
    [1, 29],
    [29.5, 1],
    [31, 0],
    [-365, 30],
  ])('counts a record deleted %d days ago as %d days left', (daysAgo, expectedDays) => {
    expect(countDaysLeft(buildIdea(buildDeletion(daysAgo)), NOW)).toBe(expectedDays);
  });
});
