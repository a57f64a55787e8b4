import { z } from 'zod';

import { DEFAULT_URGENCY, type Urgency } from '@domain/records';

import { joinParagraphs } from '../../joinParagraphs';
import { createKeyGenerator } from '../contentKeys';
import type { CsvRow } from '../csvReader';
import { getBaseName, removeExtension } from '../inputFile';
import { normalizeKeyword } from '../keywords';
import { createLabel, type RecordCollector } from '../recordCollector';
import { parseTimestamp } from '../timestamps';

/** In the CSV file 1 is the highest priority, the opposite of Todoist's API. 4 means unset. */
const URGENCIES_BY_PRIORITY = new Map<number, Urgency>([
  [1, 'very_urgent'],
  [2, 'urgent'],
  [3, 'when_time'],
  [4, 'when_time'],
]);

/** The project id in a backup, or the number that a browser adds to a repeated download. */
const FILE_NAME_SUFFIX = /(?: \[\w+\])?(?: ?\(\d+\))?$/;
const UNCOMPLETABLE_TASK_MARKER = /^\* /;
/** Todoist's browser extension and share action save a page as a task in this form. */
const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:\/\/(?:[^\s()]|\([^\s()]*\))+)\)/g;
const FILE_REFERENCE_START = '[[file ';
const FILE_REFERENCE_END = ']]';

const fileReferenceSchema = z.object({ file_name: z.string(), file_url: z.string() }).partial();

export function isTodoistHeader(columnNames: string[]): boolean {
  return columnNames.includes('type') && columnNames.includes('content');
}

/** Replaces a trailing `[[file {JSON}]]`, which has no bytes, with the file's name and address. */
function formatComment(content: string): string {
  const startIndex = content.lastIndexOf(FILE_REFERENCE_START);
  if (startIndex === -1 || !content.endsWith(FILE_REFERENCE_END)) {
    return content;
  }
  const json = content.slice(startIndex + FILE_REFERENCE_START.length, -FILE_REFERENCE_END.length);
  try {
    const { file_name: name = '', file_url: url = '' } = fileReferenceSchema.parse(
      JSON.parse(json),
    );
    return joinParagraphs([content.slice(0, startIndex).trim(), `${name} ${url}`.trim()]);
  } catch {
    // The user typed the brackets, so they are part of the comment.
    return content;
  }
}

/** Replaces each Markdown link with its text, since a title shows no formatting. */
function extractLinks(content: string): { title: string; urls: string[] } {
  return {
    title: content.replace(MARKDOWN_LINK, '$1'),
    urls: [...content.matchAll(MARKDOWN_LINK)].map((match) => match[2]!),
  };
}

/** Reads the rows of one project's file in order, since a row depends on the rows above it. */
export class TodoistReader {
  private readonly projectName: string;
  private readonly generateKey = createKeyGenerator('todoist');
  private sectionName = '';
  /** The latest task and its ancestors, outermost first. */
  private readonly openTasks: { key: string; title: string; indent: number }[] = [];

  constructor(
    path: string,
    private readonly collector: RecordCollector,
  ) {
    this.projectName = removeExtension(getBaseName(path)).replace(FILE_NAME_SUFFIX, '');
  }

  addRow(row: CsvRow): void {
    const type = normalizeKeyword(row.getCell('type'));
    const content = row.getCell('content').trim();
    if (type === 'task') {
      this.addTask(content.replace(UNCOMPLETABLE_TASK_MARKER, ''), row);
    } else if (type === 'note') {
      this.addComment(formatComment(content), parseTimestamp(row.getCell('date')));
    } else if (type === 'section') {
      this.startSection(content, row.getCell('description').trim());
    } else if (type !== 'meta' && content !== '') {
      this.collector.skip('invalidRecord', content);
      // The comments below may belong to this row, so they must not join an earlier task.
      this.openTasks.length = 0;
    }
  }

  private startSection(name: string, description: string): void {
    this.sectionName = name;
    this.openTasks.length = 0;
    if (description !== '') {
      this.addComment(joinParagraphs([name, description]), null);
    }
  }

  private addTask(content: string, row: CsvRow): void {
    const { title, urls } = extractLinks(content);
    const indent = Number(normalizeKeyword(row.getCell('indent'))) || 1;
    while ((this.openTasks.at(-1)?.indent ?? -Infinity) >= indent) {
      this.openTasks.pop();
    }
    const parentTitle = this.openTasks.at(-1)?.title ?? '';
    const description = row.getCell('description').trim();
    const key = this.generateKey([this.projectName, parentTitle, content, description]);
    this.collector.addIdea({
      key,
      title,
      note: joinParagraphs([
        urls.join('\n'),
        description,
        title && this.formatDetails(row, parentTitle),
      ]),
      labels: [this.projectName],
      urgency: this.readUrgency(title, row.getCell('priority')),
    });
    this.openTasks.push({ key, title: createLabel(title), indent });
  }

  private readUrgency(title: string, cell: string): Urgency {
    const priority = normalizeKeyword(cell);
    const urgency = URGENCIES_BY_PRIORITY.get(Number(priority));
    if (urgency === undefined && priority !== '') {
      this.collector.reportReplacedValue(title, 'PRIORITY', cell);
    }
    return urgency ?? DEFAULT_URGENCY;
  }

  private formatDetails(row: CsvRow, parentTitle: string): string {
    const labels = this.collector.noteLabels;
    const duration = row.getCell('duration').trim();
    const details = [
      [labels.dueDate, row.getCell('date').trim()],
      [labels.deadline, row.getCell('deadline').trim()],
      [labels.duration, duration && `${duration} ${row.getCell('durationunit').trim()}`],
      [labels.section, this.sectionName],
      [labels.parentTask, parentTitle],
    ];
    return details
      .filter(([, value]) => value !== '')
      .map(([label, value]) => `${label}: ${value}`)
      .join('\n');
  }

  /** A comment above the first task is about the project, and becomes an unlinked thought. */
  private addComment(text: string, occurredAt: number | null): void {
    const ideaKey = this.openTasks.at(-1)?.key ?? null;
    const key = this.generateKey([ideaKey ?? this.projectName, text]);
    this.collector.addEntry({ key, ideaKey, text, occurredAt });
  }
}
