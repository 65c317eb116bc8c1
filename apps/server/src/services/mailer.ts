import { createTransport } from 'nodemailer';

import { AppError } from '../errors/app-error';

/** Shorter than the app's request timeout, so that the user learns why a request failed. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailbox {
  name: string;
  address: string;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Replaces the display name of MAIL_FROM; the address stays. */
  fromName?: string;
  replyTo?: string;
  attachments?: { filename: string; content: Buffer; contentType?: string }[];
}

export interface Mailer {
  /** Rejects with `mail_unavailable` unless the mail server accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: Mailbox): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ fromName = sender.name, ...message }) {
      const from = { name: fromName, address: sender.address };
      await transport.sendMail({ ...message, from }).catch((cause: unknown) => {
        throw new AppError('mail_unavailable', 'the SMTP server did not accept the message', {
          cause,
        });
      });
    },
  };
}
