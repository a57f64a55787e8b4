import { randomUUID } from 'node:crypto';

import type { Attachment, Category, Entry, Idea, RecordMetadata } from '@domain/records';

function buildMetadata(): RecordMetadata {
  const createdAt = Date.UTC(2027, 0, 4, 12);
  return {
    id: randomUUID(),
    ownerId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    deletedAt: null,
    erased: false,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { ...buildMetadata(), name: 'Home', color: 'green', mergedIntoId: null, ...overrides };
}

export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    ...buildMetadata(),
    title: 'Fix bike',
    note: '',
    categoryId: null,
    urgency: 'when_time',
    status: 'active',
    completedAt: null,
    importKey: null,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const metadata = buildMetadata();
  return {
    ...metadata,
    kind: 'event',
    ideaId: null,
    text: 'Called the shop',
    occurredAt: metadata.createdAt,
    importKey: null,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    ...buildMetadata(),
    entryId: randomUUID(),
    type: 'pdf',
    fileName: 'Quote.pdf',
    mime: 'application/pdf',
    sizeBytes: 96_000,
    remoteKey: null,
    transcript: null,
    durationMs: null,
    waveform: null,
    ...overrides,
  };
}

export function buildActiveIdeas(count: number) {
  return Array.from({ length: count }, (_, index) => buildIdea({ title: `Idea ${index + 1}` }));
}
