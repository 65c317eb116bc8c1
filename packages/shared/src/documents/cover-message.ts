import { formatDate } from '../formats/calendar-date';
import { formatOrderNumber } from '../formats/order-number';
import { getExecutionDate } from '../rules/warranty';
import type { DocumentType } from '../schemas/document';
import type { CompletedOrder } from '../schemas/service-order';
import { buildVerificationUrl } from './parts/order-footer';
import { joinValues } from './printed-values';
import { getDocumentLanguage } from './texts/document-texts';

/** What accompanies a document in an e-mail or a chat, in the document's language. */
export function buildCoverMessage(
  type: DocumentType,
  order: CompletedOrder,
  publicUrl: string,
): { subject: string; text: string } {
  const { name: companyName, documentLocale } = order.issuerSnapshot;
  const { texts } = getDocumentLanguage(documentLocale);
  const { formatText, verificationHint } = texts.coverMessage;
  const documentName = texts.fileNames[type];
  const date = formatDate(getExecutionDate(order), documentLocale);
  return {
    subject: joinValues(documentName, `${texts.order} ${formatOrderNumber(order)}`, companyName),
    text: [
      formatText(documentName.toLowerCase(), date, companyName),
      `${verificationHint} ${buildVerificationUrl(publicUrl, order.documentCode)}`,
    ].join('\n\n'),
  };
}
