import {
  CATEGORY_COLORS,
  ENTRY_KINDS,
  URGENCIES,
  type Attachment,
  type Category,
  type Entry,
  type Idea,
} from '@domain/records';
import { DAY_MS } from '@domain/units';

import { createMetadata, type SampleRecords } from './sampleRecords';

export interface LargeNotebookOptions {
  ideaCount: number;
  entryCount: number;
  /** Attachment records without files. */
  attachmentCount?: number;
  seed: number;
  now: number;
}

const CATEGORY_NAMES = 'Home Work Health Writing Money Travel Family Garden'.split(' ');
const COMMON_WORDS = `the to and a of for about with on in before after call ask send check book pay
  buy fix write plan read order renew cancel return email meeting invoice landlord doctor school
  garden kitchen bike train ticket budget report draft photos insurance letter weekend morning
  Monday Friday January October again still maybe should need promised quote repair delivery
  appointment contract deposit birthday present recipe podcast chapter window heating receipt
  neighbour parcel passport library dentist holiday project deadline summary question answer`.split(
  /\s+/,
);
const RARE_WORDS = `lighthouse xylophone quarantine marmalade café Réserver Große Küche naïve İade
  Łódź smörgås 房租 修理 明天 会议 🚲 🔧 don’t +5%`.split(/\s+/);
const RARE_WORD_PROBABILITY = 0.005;
const HISTORY_SPAN_MS = 5 * 365 * DAY_MS;

/** A seeded generator (Park-Miller), so that a notebook is reproducible. */
class RandomSource {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 7919) % 2147483646) + 1;
  }

  getFraction(): number {
    this.state = (this.state * 48271) % 2147483647;
    return this.state / 2147483647;
  }

  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(items.length)]!;
  }

  createId(): string {
    const createHex = (length: number): string =>
      this.getInteger(16 ** length)
        .toString(16)
        .padStart(length, '0');
    const [first, second, last] = [
      createHex(4) + createHex(4),
      createHex(4),
      createHex(6) + createHex(6),
    ];
    return `${first}-${second}-4${createHex(3)}-8${createHex(3)}-${last}`;
  }

  createSentence(minWordCount: number, maxWordCount: number): string {
    const length = minWordCount + this.getInteger(maxWordCount - minWordCount + 1);
    const text = Array.from({ length }, () =>
      this.pickItem(this.getFraction() < RARE_WORD_PROBABILITY ? RARE_WORDS : COMMON_WORDS),
    ).join(' ');
    return text.replace(/^[a-z]/, (letter) => letter.toUpperCase());
  }
}

/** Generates five years of records with about 200 characters of text each. */
export function generateLargeNotebook(options: LargeNotebookOptions): SampleRecords {
  const { ideaCount, entryCount, attachmentCount = 0, seed, now } = options;
  const random = new RandomSource(seed);
  const createRandomMetadata = (): ReturnType<typeof createMetadata> =>
    createMetadata(random.createId(), now - random.getInteger(HISTORY_SPAN_MS));

  const categories = CATEGORY_NAMES.map((name, index): Category => ({
    ...createRandomMetadata(),
    name,
    color: CATEGORY_COLORS[index]!,
    mergedIntoId: null,
  }));

  const ideas = Array.from({ length: ideaCount }, (): Idea => {
    const metadata = createRandomMetadata();
    const isCompleted = random.getFraction() < 0.4;
    const updatedAt = Math.min(now, metadata.createdAt + random.getInteger(14 * DAY_MS));
    return {
      ...metadata,
      updatedAt,
      title: random.createSentence(2, 7),
      note: random.getFraction() < 0.7 ? `${random.createSentence(5, 60)}.` : '',
      categoryId: random.getFraction() < 0.8 ? random.pickItem(categories).id : null,
      urgency: random.pickItem(URGENCIES),
      status: isCompleted ? 'completed' : 'active',
      completedAt: isCompleted ? updatedAt : null,
      importKey: null,
    };
  });

  const entries = Array.from({ length: entryCount }, (_, index): Entry => {
    const metadata = createRandomMetadata();
    // Every 50th entry belongs to the first idea, which models one long-running matter.
    const idea = index % 50 === 0 ? ideas[0] : random.pickItem(ideas);
    return {
      ...metadata,
      kind: random.pickItem(ENTRY_KINDS),
      ideaId: index % 5 === 4 ? null : (idea?.id ?? null),
      text: `${random.createSentence(4, 60)}.`,
      occurredAt: metadata.createdAt,
      importKey: null,
    };
  });

  const attachments = Array.from({ length: attachmentCount }, (_, index): Attachment => {
    const entry = random.pickItem(entries);
    const isImage = index % 3 !== 0;
    return {
      ...createMetadata(random.createId(), entry.createdAt),
      entryId: entry.id,
      type: isImage ? 'image' : 'pdf',
      fileName: isImage ? `IMG_${index}.jpg` : `${random.createSentence(1, 3)}.pdf`,
      mime: isImage ? 'image/jpeg' : 'application/pdf',
      sizeBytes: 20_000 + random.getInteger(900_000),
      remoteKey: null,
      transcript: null,
      durationMs: null,
      waveform: null,
    };
  });

  return { categories, ideas, entries, attachments };
}
