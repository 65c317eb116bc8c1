import { html } from '@suindara/shared/formats/html';
import type { Locale } from '@suindara/shared/schemas/company';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@suindara/shared/schemas/limits';

import type { MailMessage } from '../mailer';

const TEXTS_BY_LOCALE = {
  'pt-BR': {
    subject: 'Seu código de acesso ao Suindara',
    introduction: 'Digite este código no Suindara para entrar:',
    validity: `Ele vale por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos e funciona uma única vez.`,
    warning: 'Não passe o código a ninguém. Se você não o pediu, ignore este e-mail.',
  },
  en: {
    subject: 'Your Suindara sign-in code',
    introduction: 'Enter this code in Suindara to sign in:',
    validity: `It is valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works once.`,
    warning: 'Do not share the code with anyone. If you did not ask for it, ignore this e-mail.',
  },
};

/** The code stays out of the subject, which lock screens display and mail servers log. */
export function buildSignInMail(email: string, code: string, locale: Locale): MailMessage {
  const { subject, introduction, validity, warning } = TEXTS_BY_LOCALE[locale];
  return {
    to: email,
    subject,
    text: `${introduction}\n\n${code}\n\n${validity}\n${warning}\n`,
    html: html`<div lang="${locale}" style="font: 16px/1.5 sans-serif; max-width: 480px">
      <p>${introduction}</p>
      <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px; margin: 0">${code}</p>
      <p>${validity}</p>
      <p style="font-size: 14px">${warning}</p>
    </div>`.markup,
  };
}
