import { formatOrderNumber } from '../formats/order-number';
import { applyCorrections } from '../rules/corrections';
import { listMediaKeys } from '../rules/order-keys';
import type { DocumentType } from '../schemas/document';
import type { CompletedOrder } from '../schemas/service-order';
import { renderCertificate } from './certificate';
import type { DocumentContext } from './document-context';
import { renderNotice } from './notice';
import { formatOrderReference } from './parts/order-header';
import { type PageContent, renderPage } from './parts/page';
import { buildDocumentName, type PrintableDocument } from './printable-document';
import { joinValues } from './printed-values';
import { renderProof } from './proof';
import { listRevisions } from './revisions';
import { getDocumentLanguage } from './texts/document-texts';

interface OrderDocumentSource {
  type: DocumentType;
  /** The stored row, without its corrections applied. */
  storedOrder: CompletedOrder;
  /** Absent for the current revision. */
  revision?: number;
  publicUrl: string;
}

const TEMPLATES: Record<DocumentType, (context: DocumentContext) => PageContent> = {
  certificate: renderCertificate,
  proof: renderProof,
  notice: renderNotice,
};

function listDocumentMediaKeys(type: DocumentType, order: CompletedOrder): string[] {
  const { logoPath, repSignaturePath, techSignaturePath } = order.issuerSnapshot;
  const photos = type === 'proof' ? order.photos : [];
  const mediaKeys =
    type === 'notice'
      ? [logoPath]
      : [logoPath, repSignaturePath, techSignaturePath, ...listMediaKeys({ ...order, photos })];
  return mediaKeys.filter((mediaKey) => mediaKey !== null);
}

export function createOrderDocument(source: OrderDocumentSource): PrintableDocument {
  const { type, storedOrder, revision, publicUrl } = source;
  const order = applyCorrections(storedOrder, revision);
  const language = getDocumentLanguage(order.issuerSnapshot.documentLocale);
  const revisions = listRevisions(storedOrder, language).slice(0, revision);
  const name = buildDocumentName(
    language.texts.fileNames[type],
    language.texts.orderAbbreviation,
    formatOrderNumber(order),
    order.completionSnapshot.clientName,
    revisions.length > 0 ? `Rev${revisions.length}` : '',
  );
  return {
    name,
    mediaKeys: listDocumentMediaKeys(type, order),
    renderHtml(images, marginSource) {
      const context = { ...language, order, revisions, images, publicUrl };
      return renderPage(TEMPLATES[type](context), {
        ...language,
        title: name,
        runningFooter: joinValues(formatOrderReference(context), order.documentCode),
        marginSource,
      });
    },
  };
}
