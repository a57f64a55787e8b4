import { buildAttachment, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { createIdeaFromThought } from './thoughtConversion';

async function convertThought(thoughtId: string, records: SeedRecords) {
  const notebook = await seedNotebook(createFakeCoreServices(), records);
  const idea = await notebook.transact((transaction) =>
    createIdeaFromThought(transaction, thoughtId, 'Thought'),
  );
  return { idea, savedThought: notebook.getRow('entries', thoughtId)?.record };
}

describe('createIdeaFromThought', () => {
  it('uses the first line as the title and the rest as the note', async () => {
    const thought = buildEntry({ kind: 'thought', text: 'Get a cargo bike\nSell the car first' });

    const { idea } = await convertThought(thought.id, { entries: [thought] });

    expect(idea).toMatchObject({ title: 'Get a cargo bike', note: 'Sell the car first' });
  });

  it('links an unlinked thought to the new idea', async () => {
    const thought = buildEntry({ kind: 'thought' });

    const { idea, savedThought } = await convertThought(thought.id, { entries: [thought] });

    expect(savedThought?.ideaId).toBe(idea.id);
  });

  it('leaves a linked thought in the history of its idea', async () => {
    const linkedIdea = buildIdea();
    const thought = buildEntry({ kind: 'thought', ideaId: linkedIdea.id });

    const { savedThought } = await convertThought(thought.id, {
      ideas: [linkedIdea],
      entries: [thought],
    });

    expect(savedThought?.ideaId).toBe(linkedIdea.id);
  });

  it('uses the transcript of a thought without text', async () => {
    const thought = buildEntry({ kind: 'thought', text: '' });
    const voiceNote = buildAttachment({ entryId: thought.id, transcript: 'Learn to sail' });

    const { idea } = await convertThought(thought.id, {
      entries: [thought],
      attachments: [voiceNote],
    });

    expect(idea.title).toBe('Learn to sail');
  });

  it('uses fallbackTitle for a thought without text or attachments', async () => {
    const thought = buildEntry({ kind: 'thought', text: '' });

    const { idea } = await convertThought(thought.id, { entries: [thought] });

    expect(idea.title).toBe('Thought');
  });
});
