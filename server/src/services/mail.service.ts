import { createTransport } from 'nodemailer';
import type { MailSettings } from '../config/settings.js';

// The sign-in page waits for delivery, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(settings: MailSettings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Saltline', address: settings.MAIL_FROM };
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
