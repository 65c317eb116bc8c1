import { buildCoverMessage } from '@suindara/shared/documents/cover-message';
import { createOrderDocument } from '@suindara/shared/documents/order-document';
import { applyCorrections, getCurrentRevision } from '@suindara/shared/rules/corrections';
import { listMissingRequirements } from '@suindara/shared/rules/document-requirements';
import { isOrderVisible } from '@suindara/shared/rules/visibility';
import { type DocumentReference, PDF_MIME_TYPE } from '@suindara/shared/schemas/document';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { AppError } from '../../errors/app-error';
import type { Actor } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import { DAY_MS } from '../durations';
import { readAccessibleMedia } from '../media/media-transfer';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { assertNothingMissing, type PdfFile, renderDocumentPdf } from './document-pdf';
import { findCompanyOrder } from './order-queries';

const COMPANY_MAIL_LIMIT: RateLimit = {
  name: 'companyDocumentMails',
  maxCount: 300,
  windowMs: DAY_MS,
};

/** The stored order, provided that `actor` may see it and it has what the document requires. */
async function getPrintableOrder(
  { database }: ServerDependencies,
  { member, company }: Actor,
  { orderId, type, revision }: DocumentReference,
): Promise<CompletedOrder> {
  const storedOrder = await findCompanyOrder(database, company.id, orderId);
  if (!storedOrder || !isOrderVisible(member, storedOrder)) {
    throw new AppError('not_found', `order ${orderId} does not exist`);
  }
  if (revision && revision > getCurrentRevision(storedOrder)) {
    throw new AppError('not_found', `order ${orderId} has no revision ${revision}`);
  }
  const order = applyCorrections(storedOrder, revision);
  const issuer = order.issuerSnapshot ?? company;
  assertNothingMissing(listMissingRequirements(type, order, issuer), `required by the ${type}`);
  // Every document type requires `completedOrder`.
  return storedOrder as CompletedOrder;
}

export async function renderOrderPdf(
  dependencies: ServerDependencies,
  actor: Actor,
  reference: DocumentReference,
): Promise<PdfFile & { order: CompletedOrder }> {
  const { publicUrl } = dependencies.config;
  const storedOrder = await getPrintableOrder(dependencies, actor, reference);
  const document = createOrderDocument({ ...reference, storedOrder, publicUrl });
  const file = await renderDocumentPdf(dependencies.pdfRenderer, document, (mediaKey) =>
    readAccessibleMedia(dependencies, actor.member, mediaKey),
  );
  return { ...file, order: applyCorrections(storedOrder, reference.revision) };
}

export async function emailOrderPdf(
  dependencies: ServerDependencies,
  actor: Actor,
  reference: DocumentReference,
  email: string,
): Promise<void> {
  const { fileName, content, order } = await renderOrderPdf(dependencies, actor, reference);
  await consumeRateLimit(dependencies, COMPANY_MAIL_LIMIT, actor.company.id);
  await dependencies.mailer.sendMail({
    ...buildCoverMessage(reference.type, order, dependencies.config.publicUrl),
    to: email,
    fromName: actor.company.name,
    replyTo: actor.user.email,
    attachments: [{ filename: fileName, content, contentType: PDF_MIME_TYPE }],
  });
}
