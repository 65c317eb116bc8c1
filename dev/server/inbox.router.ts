import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '@suindara/server/src/api/parse-input';
import { html } from '@suindara/shared/formats/html';
import { emailSchema } from '@suindara/shared/schemas/fields';

import type { CapturedMessage, CapturingMailer } from './capturing-mailer';

const inboxQuerySchema = z.object({ to: emailSchema.optional() });

function renderInboxPage(messages: CapturedMessage[]): string {
  const articles = messages.map(
    ({ id, to, subject, text, sentAt, attachments = [] }) =>
      html`<article>
        <h2>${subject}</h2>
        <small>To ${to} · ${new Date(sentAt).toLocaleString()}</small>
        <pre>${text}</pre>
        ${attachments.map(
          ({ filename }, index) =>
            html`<a href="/dev/inbox/${id}/attachments/${index}">${filename}</a>`,
        )}
      </article>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Suindara development inbox</title>
        <style>
          body {
            font:
              16px/1.5 system-ui,
              sans-serif;
            max-width: 640px;
            margin: auto;
            padding: 16px;
          }
          article {
            border: 1px solid GrayText;
            border-radius: 12px;
            padding: 16px;
            margin: 16px 0;
          }
          h2 {
            font-size: 18px;
            margin: 0;
          }
          pre {
            font: inherit;
            white-space: pre-wrap;
            overflow-wrap: anywhere;
            margin-bottom: 0;
          }
        </style>
      </head>
      <body>
        <h1>Development inbox</h1>
        <p>Mail sent since the server started, newest first. <a href="">Reload</a></p>
        ${articles.length > 0 ? articles : html`<p>No mail yet. Ask for a sign-in code in the app.</p>`}
      </body>
    </html>`.markup;
}

export function createInboxRouter(mailer: CapturingMailer): Router {
  const router = Router();

  router.get('/dev/inbox', (request, response) => {
    const messages = mailer.listMessages(parseInput(inboxQuerySchema, request.query).to);
    response.format({
      html: () => response.send(renderInboxPage(messages)),
      json: () =>
        response.json({
          messages: messages.map(({ attachments = [], ...message }) => ({
            ...message,
            attachmentNames: attachments.map(({ filename }) => filename),
          })),
        }),
    });
  });

  router.get('/dev/inbox/:messageId/attachments/:index', ({ params }, response, next) => {
    const message = mailer.listMessages().find(({ id }) => id === Number(params.messageId));
    const attachment = message?.attachments?.[Number(params.index)];
    if (!attachment) return next();
    response.attachment(attachment.filename).send(attachment.content);
  });

  return router;
}
