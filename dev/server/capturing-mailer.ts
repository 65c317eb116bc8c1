import type { Mailer, MailMessage } from '@suindara/server/src/services/mailer';
import { SIGN_IN_CODE_LENGTH } from '@suindara/shared/schemas/account';

const SIGN_IN_CODE_LINE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

export interface CapturedMessage extends MailMessage {
  id: number;
  sentAt: string;
  /** The sign-in code in the message, if it has one. */
  code: string | null;
}

export interface CapturingMailer extends Mailer {
  /** Newest first. */
  listMessages(to?: string): CapturedMessage[];
}

/** Keeps messages in memory instead of sending them. */
export function createCapturingMailer(
  onMessage?: (message: CapturedMessage) => void,
): CapturingMailer {
  const messages: CapturedMessage[] = [];
  return {
    listMessages: (to) => messages.filter((message) => !to || message.to === to),
    sendMail(message) {
      const capturedMessage = {
        ...message,
        id: messages.length + 1,
        sentAt: new Date().toISOString(),
        code: SIGN_IN_CODE_LINE.exec(message.text)?.[0] ?? null,
      };
      messages.unshift(capturedMessage);
      onMessage?.(capturedMessage);
      return Promise.resolve();
    },
  };
}
