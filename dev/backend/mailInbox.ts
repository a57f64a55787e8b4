export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

/** The loopback SMTP server refuses recipients in this domain, to simulate a failed send. */
export const REFUSED_EMAIL_DOMAIN = 'refused.example.com';

/** Returns the e-mails that the loopback SMTP server received, newest first. */
export async function fetchEmails(mailInboxUrl: string, to = ''): Promise<ReceivedEmail[]> {
  const response = await fetch(`${mailInboxUrl}/emails?to=${encodeURIComponent(to)}`);
  return response.json();
}

/** Returns the code in the latest e-mail to `to`. */
export async function fetchEmailCode(mailInboxUrl: string, to: string): Promise<string> {
  const [email] = await fetchEmails(mailInboxUrl, to);
  const code = email?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The inbox has no e-mail with a code for ${to}.`);
  }
  return code;
}
