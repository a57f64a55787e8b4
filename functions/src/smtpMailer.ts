import { createTransport } from 'nodemailer';

import type { Mailer } from './services';

interface SmtpSettings {
  /** A nodemailer connection URL, such as `smtps://user:password@smtp.example.com:465`. */
  url: string;
  from: string;
}

/** nodemailer's defaults are minutes long, which would outlast the function's own timeout. */
const SMTP_TIMEOUT_MS = 15_000;

/** `getSettings` is called for each e-mail, because secrets are unavailable during deployment. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendEmail(email) {
      const { url, from } = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, ...email, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
