import { compact } from 'es-toolkit/array/compact';

import type { IdeaReport, ReportEntry } from './ideaReport';

function renderEntry(entry: ReportEntry, attachmentLabel: string): string {
  const attachmentLines = entry.attachments.flatMap(({ fileName, transcript }) => [
    `${attachmentLabel}: ${fileName}`,
    transcript,
  ]);
  return compact([`${entry.date} · ${entry.kindName}`, entry.text, ...attachmentLines]).join('\n');
}

export function renderReportText({ title, note, facts, entries, labels }: IdeaReport): string {
  return compact([
    title,
    note,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    ...entries.map((entry) => renderEntry(entry, labels.attachment)),
  ]).join('\n\n');
}
