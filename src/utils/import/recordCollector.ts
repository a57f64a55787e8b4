import { isString } from 'es-toolkit/predicate/isString';

import { MAX_LENGTHS } from '@domain/limits';
import { DEFAULT_URGENCY } from '@domain/records';

import { joinParagraphs } from '../joinParagraphs';
import { moveTitleOverflowToNote, splitAtLength, splitAtWord, splitEntryText } from '../textLimits';
import type {
  ImportedAttachment,
  ImportedCategory,
  ImportedEntry,
  ImportedIdea,
  ImportedRecords,
  NoteLabels,
  SkipReason,
} from './importedRecords';
import { checkLimit } from './importLimits';

const MAX_LABEL_LENGTH = 80;
const LABEL_FIELDS = ['title', 'text', 'content', 'name', 'fileName'];

/** An idea as its source has it: `title` and `note` may have any length. */
type SourceIdea = Pick<ImportedIdea, 'key' | 'title' | 'note'> &
  Partial<Omit<ImportedIdea, 'categoryName'>> & {
    /** The first one becomes the category, and the others go to the note. */
    labels?: readonly string[];
  };

type SourceEntry = Pick<ImportedEntry, 'key' | 'ideaKey' | 'text'> & Partial<ImportedEntry>;

export function createLabel(text: string): string {
  const start = text.trimStart().slice(0, MAX_LABEL_LENGTH + 1);
  return splitAtLength(start.split(/[\r\n]/, 1)[0]!, MAX_LABEL_LENGTH)[0];
}

function fitCategoryName(name: string): string {
  return splitAtWord(name, MAX_LENGTHS.categoryName)[0].trim();
}

/** Collects the records of one import, and divides text that exceeds a limit. Nothing is cut. */
export class RecordCollector {
  readonly records: Omit<ImportedRecords, 'format'> = {
    categories: [],
    ideas: [],
    entries: [],
    attachments: [],
    skippedRecords: [],
    replacedValues: [],
  };

  constructor(readonly noteLabels: NoteLabels) {}

  countRecords(): number {
    const { categories, ideas, entries, attachments, skippedRecords } = this.records;
    return (
      categories.length + ideas.length + entries.length + attachments.length + skippedRecords.length
    );
  }

  /** Returns a function that removes everything that is added after this call. */
  createCheckpoint(): () => void {
    const states = Object.values(this.records).map((list) => ({ list, length: list.length }));
    return () => {
      for (const { list, length } of states) {
        list.length = length;
      }
    };
  }

  addCategory(category: ImportedCategory): void {
    const name = fitCategoryName(category.name.trim());
    if (name === '') {
      this.skip('empty', '');
    } else {
      this.append(this.records.categories, { ...category, name });
    }
  }

  /** Without a title, the note's first line is the title. Returns false if there is no text. */
  addIdea(source: SourceIdea): boolean {
    checkLimit('recordLength', source.title.length + source.note.length);
    const { title, note } = moveTitleOverflowToNote(
      source.title.trim() === '' ? { title: source.note, note: '' } : source,
    );
    if (title === '') {
      this.skip('empty', '');
      return false;
    }
    const { categoryName, labelLine } = this.divideLabels(source.labels ?? []);
    const [noteHead, overflow] = splitAtWord(joinParagraphs([note, labelLine]), MAX_LENGTHS.note);
    const { key, importKey = key, createdAt = null, updatedAt = null } = source;
    this.append(this.records.ideas, {
      key,
      importKey,
      title,
      note: noteHead,
      categoryName,
      urgency: source.urgency ?? DEFAULT_URGENCY,
      status: source.status ?? 'active',
      completedAt: source.completedAt ?? null,
      createdAt: createdAt ?? updatedAt,
      updatedAt: updatedAt ?? createdAt,
    });
    if (overflow !== '') {
      this.addEntry({
        key: `${key}/note`,
        ideaKey: key,
        text: overflow,
        occurredAt: updatedAt ?? createdAt,
        isNoteOverflow: true,
      });
    }
    return true;
  }

  /** Text beyond the limit continues in further entries, which sort directly below the first. */
  addEntry(source: SourceEntry): void {
    const { key, importKey = key, ideaKey, kind = 'thought', isNoteOverflow = false } = source;
    const occurredAt = source.occurredAt ?? source.createdAt ?? null;
    const createdAt = source.createdAt ?? occurredAt;
    splitEntryText(source.text).forEach((text, index) => {
      const keySuffix = index === 0 ? '' : `/${index + 1}`;
      this.append(this.records.entries, {
        key: key + keySuffix,
        importKey: importKey + keySuffix,
        kind,
        ideaKey,
        text,
        occurredAt: occurredAt === null ? null : occurredAt - index,
        createdAt,
        updatedAt: source.updatedAt ?? createdAt,
        isNoteOverflow,
      });
    });
  }

  addAttachment(attachment: ImportedAttachment): void {
    this.append(this.records.attachments, attachment);
  }

  skip(reason: SkipReason, text: string): void {
    this.append(this.records.skippedRecords, { reason, label: createLabel(text) });
  }

  /** Skips a value that does not match its schema, labelled with whatever text it has. */
  skipInvalidRecord(value: unknown): void {
    const text = LABEL_FIELDS.map((field) => Reflect.get(Object(value), field)).find(isString);
    this.skip('invalidRecord', text ?? '');
  }

  reportReplacedValue(text: string, field: string, value: string): void {
    this.records.replacedValues.push({
      label: createLabel(text),
      field,
      value: createLabel(value),
    });
  }

  private divideLabels(labels: readonly string[]): {
    categoryName: string | null;
    labelLine: string;
  } {
    const names = labels.map((label) => label.trim()).filter((name) => name !== '');
    const categoryName = names[0] === undefined ? null : fitCategoryName(names[0]);
    // A first label that is too long for a category name stays in the note, whole.
    const otherNames = names.filter((name) => name !== categoryName);
    const labelLine =
      otherNames.length === 0 ? '' : `${this.noteLabels.labels}: ${otherNames.join(', ')}`;
    return { categoryName, labelLine };
  }

  private append<Item>(list: Item[], item: Item): void {
    list.push(item);
    checkLimit('recordCount', this.countRecords());
  }
}
