import { type Response, Router } from 'express';

import { serviceLocationSchema } from '@suindara/shared/schemas/client';
import { documentMailSchema, documentReferenceSchema } from '@suindara/shared/schemas/document';

import type { ServerDependencies } from '../services/dependencies';
import { renderActivityReportPdf } from '../services/documents/activity-report';
import type { PdfFile } from '../services/documents/document-pdf';
import { emailOrderPdf, renderOrderPdf } from '../services/documents/order-documents';
import { HOUR_MS, MINUTE_MS } from '../services/durations';
import type { RateLimit } from '../services/rate-limits';
import { getActor, requireMember } from './middleware/authentication';
import { limitByUser } from './middleware/rate-limit';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const PDF_LIMIT: RateLimit = { name: 'documentPdfs', maxCount: 120, windowMs: MINUTE_MS };
const MAIL_LIMIT: RateLimit = { name: 'documentMails', maxCount: 30, windowMs: HOUR_MS };

function sendPdf(response: Response, { fileName, content }: PdfFile): void {
  response.attachment(fileName).send(content);
}

export function createDocumentsRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get(
    '/orders/:orderId/documents/:type',
    requireMember(dependencies),
    limitByUser(dependencies, PDF_LIMIT),
    async (request, response) => {
      const reference = parseInput(documentReferenceSchema, {
        ...request.query,
        ...request.params,
      });
      sendPdf(response, await renderOrderPdf(dependencies, getActor(request), reference));
    },
  );

  router.post(
    '/orders/:orderId/documents/:type/email',
    requireMember(dependencies),
    limitByUser(dependencies, MAIL_LIMIT),
    parseJsonBody(),
    async (request, response) => {
      const input = { ...(request.body as object), ...request.params };
      const { email, ...reference } = parseInput(documentMailSchema, input);
      await emailOrderPdf(dependencies, getActor(request), reference, email);
      response.sendStatus(204);
    },
  );

  router.get(
    '/clients/:clientId/activity-report',
    requireMember(dependencies, { permission: 'viewAllOrders' }),
    limitByUser(dependencies, PDF_LIMIT),
    async (request, response) => {
      const input = { clientSiteId: null, ...request.query, ...request.params };
      const location = parseInput(serviceLocationSchema, input);
      sendPdf(response, await renderActivityReportPdf(dependencies, getActor(request), location));
    },
  );

  return router;
}
