import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

import { REFUSED_EMAIL_DOMAIN, type ReceivedEmail } from '../../dev/backend/mailInbox';

const MAX_STORED_EMAILS = 500;

interface MailServerOptions {
  inboxHost: string;
  inboxPort: number;
  onEmail?: (email: ReceivedEmail) => void;
}

interface MailServer {
  smtpPort: number;
  stop(): void;
}

function createSmtpServer(onEmail: (email: ReceivedEmail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${REFUSED_EMAIL_DOMAIN}`);
      callback(isRefused ? new Error(`Recipient ${address} is refused.`) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          onEmail({ to: address, subject, text, html: html || '', receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
}

/** Serves `emails` as JSON, filtered by the query parameter `to` unless it is empty. */
function createInboxServer(emails: ReceivedEmail[]): Server {
  return createServer((request, response) => {
    const to = new URL(request.url ?? '/', 'http://inbox').searchParams.get('to')?.toLowerCase();
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
    });
    response.end(JSON.stringify(emails.filter((email) => !to || email.to === to)));
  });
}

/** Starts an SMTP server on a free loopback port that delivers only to its own HTTP inbox. */
export async function startMailServer(options: MailServerOptions): Promise<MailServer> {
  const emails: ReceivedEmail[] = [];
  const inbox = createInboxServer(emails).listen(options.inboxPort, options.inboxHost);
  await once(inbox, 'listening');

  const smtp = createSmtpServer((email) => {
    emails.unshift(email);
    emails.splice(MAX_STORED_EMAILS);
    options.onEmail?.(email);
  });
  smtp.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpPort: (smtp.server.address() as AddressInfo).port,
    stop() {
      smtp.close();
      inbox.close();
      inbox.closeAllConnections();
    },
  };
}
