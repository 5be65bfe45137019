import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailSettings } from '../../src/config/settings.js';

export interface InboxMessage {
  to: string;
  subject: string;
  code: string;
  html: string;
}

interface SmtpInbox {
  mailSettings: MailSettings;
  /** Newest first. */
  messages: InboxMessage[];
  closeInbox: () => Promise<void>;
}

async function parseMessage(stream: Readable): Promise<InboxMessage> {
  const { to, subject = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, code: /^\d+/.exec(subject)?.[0] ?? '', html };
}

/** Starts an SMTP server on a free loopback port that keeps every message in memory. */
export async function startSmtpInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream)
        .then((message) => {
          onMessage?.(message);
          messages.unshift(message);
          callback();
        })
        .catch(callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    mailSettings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'sign-in@example.com' },
    messages,
    closeInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
