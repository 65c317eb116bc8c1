import { type Html, html, type HtmlContent } from '../formats/html';
import { buildMediaKey } from '../schemas/media';
import type { Photo } from '../schemas/order-children';
import type { DocumentContext } from './document-context';
import { listUnavailableMediaKeys } from './document-images';
import { renderImage, renderSection, renderTextSection } from './parts/blocks';
import { renderSignatures, renderVerification } from './parts/order-footer';
import { renderOrderHeader } from './parts/order-header';
import {
  renderEquipmentSection,
  renderPestSection,
  renderProductSection,
} from './parts/order-tables';
import type { PageContent } from './parts/page';
import { renderRevisionHistory } from './parts/revision-history';
import { formatInstant } from './printed-values';

// No print engine splits an inline block across pages.
const PHOTO_STYLES = `
section:has(figure) { orphans: 1; widows: 1; }
section:has(figure) > p { break-after: avoid; }
figure { display: inline-block; width: 49%; margin-top: 0.9rem; vertical-align: top; }
figure:nth-of-type(even) { margin-left: 1.9%; }
.frame { display: grid; place-items: center; height: 21rem; margin-bottom: 0.35rem; background: var(--tint); }
.frame img { width: 100%; height: inherit; object-fit: contain; }
@media screen and (max-width: 640px) {
  figure, figure:nth-of-type(even) { width: 100%; margin-left: 0; }
  .frame { height: 18rem; }
}
`;

function renderPhoto({ id, caption }: Photo, index: number, context: DocumentContext): Html {
  const { images, texts } = context;
  const image = renderImage(images, buildMediaKey('photos', id), caption ?? '');
  return html`<figure>
    <div class="frame">${image ?? texts.proof.missingPhoto}</div>
    <figcaption><b>${texts.proof.photo} ${index + 1}</b> ${caption}</figcaption>
  </figure>`;
}

function renderPhotoSection(context: DocumentContext): HtmlContent {
  const { order, images, texts } = context;
  if (order.photos.length === 0) return null;
  const missingCount = listUnavailableMediaKeys(images, 'photos').length;
  return renderSection(texts.sections.photos, [
    missingCount > 0 &&
      html`<p><b>${texts.proof.formatMissingPhotos(missingCount, order.photos.length)}</b></p>`,
    order.photos.map((photo, index) => renderPhoto(photo, index, context)),
  ]);
}

export function renderProof(context: DocumentContext): PageContent {
  const { order, locale, texts } = context;
  const { fields, sections } = texts;
  const { timeZone } = order.issuerSnapshot;
  return {
    styles: PHOTO_STYLES,
    body: [
      renderOrderHeader(context, texts.proof, [
        [fields.startedAt, formatInstant(order.startedAt, timeZone, locale)],
        [fields.finishedAt, formatInstant(order.finishedAt, timeZone, locale)],
      ]),
      renderPestSection(context),
      renderProductSection(context, sections.products),
      renderEquipmentSection(context, sections.equipment, order.equipmentInstalls),
      renderTextSection(fields.technicianNotes, order.technicianNotes),
      renderPhotoSection(context),
      renderRevisionHistory(context),
    ],
    footer: [renderSignatures(context), renderVerification(context)],
  };
}
