import { partition } from 'es-toolkit/array/partition';
import { escape } from 'es-toolkit/string/escape';

import { LIGHT_THEME } from '@/constants/theme';
import type { Attachment } from '@domain/records';

import type { IdeaReport, ReportEntry } from './ideaReport';

/** Data URIs by attachment id. A photo without one is listed by name. */
type PhotoUris = ReadonlyMap<string, string>;

const { colors } = LIGHT_THEME;

/** The document runs no script and loads nothing. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

// Printing drops background colours and cannot split flex containers reliably, so neither is used.
const STYLE_SHEET = `
  @page { margin: 48pt; }
  body { margin: 0; color: ${colors.text}; font: 11pt/1.45 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; word-wrap: break-word; }
  header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.primary}; font-size: 9pt; color: ${colors.textSecondary}; }
  header strong { color: ${colors.primary}; }
  header span { float: right; }
  h1 { margin: 18pt 0 6pt; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 22pt 0 10pt; font-size: 13pt; break-after: avoid; }
  h3 { margin: 0 0 2pt; font-size: 9.5pt; color: ${colors.textSecondary}; font-weight: 400; break-after: avoid; }
  p { margin: 0 0 4pt; white-space: pre-wrap; }
  dl { margin: 12pt 0 0; padding: 8pt 12pt 0; border: 0.75pt solid ${colors.border}; border-radius: 8pt; }
  dl div { display: inline-block; margin: 0 22pt 8pt 0; vertical-align: top; }
  dt, figcaption, .file { font-size: 9pt; color: ${colors.textSecondary}; }
  dd { margin: 0; font-weight: 500; }
  section { margin-bottom: 14pt; padding-left: 10pt; border-left: 2pt solid; break-inside: avoid; }
  .event { border-color: ${colors.event}; }
  .event strong { color: ${colors.event}; }
  .thought { border-color: ${colors.thought}; }
  .thought strong { color: ${colors.thought}; }
  figure { display: inline-block; width: 48%; margin: 4pt 2% 2pt 0; vertical-align: top; break-inside: avoid; }
  img { display: block; max-width: 100%; max-height: 240pt; margin-bottom: 2pt; border-radius: 6pt; }
  .transcript { font-style: italic; }
`;

function renderParagraph(text: string | null, className = 'text'): string {
  return text ? `<p class="${className}" dir="auto">${escape(text)}</p>` : '';
}

function renderPhoto({ fileName }: Attachment, uri: string): string {
  return `<figure><img src="${uri}" alt=""><figcaption>${escape(fileName)}</figcaption></figure>`;
}

function renderFile({ fileName, transcript }: Attachment, label: string): string {
  return (
    renderParagraph(`${label}: ${fileName}`, 'file') + renderParagraph(transcript, 'transcript')
  );
}

function renderEntry(entry: ReportEntry, attachmentLabel: string, photoUris: PhotoUris): string {
  const [photos, files] = partition(entry.attachments, ({ id }) => photoUris.has(id));
  return `<section class="${entry.kind}">
<h3><strong>${escape(entry.kindName)}</strong> · ${escape(entry.date)}</h3>
${renderParagraph(entry.text)}
${photos.map((photo) => renderPhoto(photo, photoUris.get(photo.id)!)).join('')}
${files.map((file) => renderFile(file, attachmentLabel)).join('')}
</section>`;
}

function renderFact({ label, value }: IdeaReport['facts'][number]): string {
  return `<div><dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`;
}

/** Returns a self-contained document for `PdfPrinter`. All text of `report` is escaped. */
export function renderReportHtml(report: IdeaReport, photoUris: PhotoUris): string {
  const { language, title, note, facts, entries, labels } = report;
  return `<!DOCTYPE html>
<html lang="${escape(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escape(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><strong>${escape(labels.appName)}</strong><span>${escape(labels.reportDate)}</span></header>
<h1 dir="auto">${escape(title)}</h1>
${renderParagraph(note)}
<dl>${facts.map(renderFact).join('')}</dl>
${entries.length > 0 ? `<h2>${escape(labels.history)}</h2>` : ''}
${entries.map((entry) => renderEntry(entry, labels.attachment, photoUris)).join('\n')}
</body>
</html>`;
}
