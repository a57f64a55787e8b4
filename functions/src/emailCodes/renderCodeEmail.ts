import { EMAIL_CODE_LIFETIME_MS, type EmailLanguage } from '@domain/callables';
import { MINUTE_MS } from '@domain/units';

import type { Email } from '../services';

interface CodeEmailStrings {
  formatSubject(code: string): string;
  heading: string;
  instruction: string;
  validity: string;
  warning: string;
  footer: string;
}

const APP_NAME = 'Brain Dump Notes';
const LIFETIME_MINUTES = EMAIL_CODE_LIFETIME_MS / MINUTE_MS;

const STRINGS: Record<EmailLanguage, CodeEmailStrings> = {
  en: {
    formatSubject: (code) => `${code} is your ${APP_NAME} code`,
    heading: 'Here’s your code',
    instruction: 'Enter it in the app to confirm that this address is yours.',
    validity: `It works once, for the next ${LIFETIME_MINUTES} minutes.`,
    warning: 'Keep it to yourself: anyone who has this code can open your notes.',
    footer: 'Didn’t ask for a code? You can safely ignore this message.',
  },
  de: {
    formatSubject: (code) => `${code} ist dein Code für ${APP_NAME}`,
    heading: 'Hier ist dein Code',
    instruction: 'Gib ihn in der App ein, um diese Adresse zu bestätigen.',
    validity: `Er gilt einmal, für ${LIFETIME_MINUTES} Minuten.`,
    warning: 'Gib ihn nicht weiter: Wer diesen Code hat, kann deine Notizen öffnen.',
    footer: 'Du hast keinen Code angefordert? Dann kannst du diese Nachricht ignorieren.',
  },
};

/** Mail clients need tables and inline styles. The style sheet adds only the dark palette. */
function renderHtml(code: string, language: EmailLanguage): string {
  const strings = STRINGS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${strings.formatSubject(code)}</title>
<style>
  @media (prefers-color-scheme: dark) {
    .page { background: #121316 !important; }
    .card { background: #1e2025 !important; border-color: #2f333b !important; }
    .code { background: #2a2d34 !important; }
    .text { color: #e9ebef !important; }
    .secondary { color: #a2a9b5 !important; }
    .brand { color: #8ab4f8 !important; }
  }
</style>
</head>
<body class="page" style="margin:0;background:#f6f7f9">
<div style="display:none">${strings.validity}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:440px;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td class="brand" style="padding:0 24px 16px;font-size:18px;font-weight:700;color:#1766d3">${APP_NAME}</td></tr>
<tr><td class="card" style="padding:28px 24px;background:#ffffff;border:1px solid #e1e4ea;border-radius:16px">
  <h1 class="text" style="margin:0 0 8px;font-size:24px;line-height:30px;color:#1b1d21">${strings.heading}</h1>
  <p class="secondary" style="margin:0;color:#596170">${strings.instruction}</p>
  <p class="code text" style="margin:24px 0 12px;padding:20px 0 20px 8px;background:#eceef2;border-radius:12px;text-align:center;font:700 36px/40px ui-monospace,Menlo,Consolas,monospace;letter-spacing:8px;color:#1b1d21">${code}</p>
  <p class="secondary" style="margin:0 0 24px;text-align:center;font-size:14px;line-height:20px;color:#596170">${strings.validity}</p>
  <p class="text" style="margin:0;color:#1b1d21">${strings.warning}</p>
</td></tr>
<tr><td class="secondary" style="padding:16px 24px 0;font-size:13px;line-height:18px;color:#596170">${strings.footer}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>`;
}

export function renderCodeEmail(code: string, language: EmailLanguage): Omit<Email, 'to'> {
  const { formatSubject, heading, instruction, validity, warning, footer } = STRINGS[language];
  return {
    subject: formatSubject(code),
    text: [`${heading}: ${code}`, `${instruction} ${validity}`, warning, footer, APP_NAME].join(
      '\n\n',
    ),
    html: renderHtml(code, language),
  };
}
