import { compact } from 'es-toolkit/array/compact';

import type { Language } from '@/constants/strings/catalog';
import { commonStrings } from '@/constants/strings/common';
import { entryStrings } from '@/constants/strings/entries';
import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import type { NotebookContents } from '@/db/notebookContents';
import { selectCategory } from '@/db/selectors';
import { getDistinctTranscript } from '@/utils/dictatedText';
import type { Formatter } from '@/utils/formatter';
import type { IdeaReport } from '@/utils/ideaReport/ideaReport';
import type { Idea } from '@domain/records';

export interface ReportOptions {
  includesThoughts: boolean;
  language: Language;
  formatter: Pick<Formatter, 'formatDate' | 'formatTime'>;
  now: number;
}

/** Dates are absolute, because the recipient reads them on a later day. Requires history. */
export function buildIdeaReport(
  notebook: NotebookContents,
  idea: Idea,
  { includesThoughts, language, formatter, now }: ReportOptions,
): IdeaReport {
  const strings = shareIdeaStrings[language];
  const { appName, urgencies } = commonStrings[language];
  const { formatDate, formatTime } = formatter;
  const { entriesByIdea, attachmentsByEntry } = notebook.indexes;
  const category = selectCategory(notebook, idea.categoryId);

  return {
    language,
    title: idea.title,
    note: idea.note,
    facts: compact([
      { label: strings.urgency, value: urgencies[idea.urgency] },
      category && { label: strings.category, value: category.name },
      { label: strings.captured, value: formatDate(idea.createdAt) },
      idea.completedAt !== null && {
        label: strings.completed,
        value: formatDate(idea.completedAt),
      },
    ]),
    entries: entriesByIdea
      .get(idea.id)
      .filter(({ record }) => includesThoughts || record.kind === 'event')
      .map(({ record: { id, kind, occurredAt, text } }) => ({
        kind,
        kindName: entryStrings[language][kind].name,
        date: `${formatDate(occurredAt)}, ${formatTime(occurredAt)}`,
        text,
        attachments: attachmentsByEntry.get(id).map(({ record }) => ({
          ...record,
          transcript: getDistinctTranscript(record.transcript, text),
        })),
      }))
      .reverse(),
    labels: {
      appName,
      reportDate: strings.reportDate(formatDate(now)),
      history: entryStrings[language].history,
      attachment: strings.attachment,
    },
  };
}
