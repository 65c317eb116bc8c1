import { formatDate } from '../formats/calendar-date';
import { type Html, html } from '../formats/html';
import { canCiteResolution, hasCleaning, hasPestControl } from '../rules/document-requirements';
import { getNextCleaningDate } from '../rules/warranty';
import type { EquipmentInstall } from '../schemas/order-children';
import type { CompletedOrder } from '../schemas/service-order';
import type { DocumentContext } from './document-context';
import { type Heading, renderTextSection } from './parts/blocks';
import { renderSignatures, renderVerification } from './parts/order-footer';
import { renderOrderHeader } from './parts/order-header';
import {
  renderEquipmentSection,
  renderPestSection,
  renderProductSection,
} from './parts/order-tables';
import type { PageContent } from './parts/page';
import { renderRevisionHistory } from './parts/revision-history';
import { renderFittedText, type TextBox } from './parts/text-fit';

const PHONE_BOX: TextBox = { width: 16, height: 3, maxFontSize: 1.75 };

function getHeading({ order, texts: { certificate } }: DocumentContext): Heading {
  if (!hasPestControl(order)) {
    return { title: certificate.cleaningTitle, subtitle: certificate.cleaningSubtitle };
  }
  const subtitle = hasCleaning(order) ? certificate.mixedSubtitle : certificate.pestControlSubtitle;
  return { title: certificate.title, subtitle };
}

function listTanks(order: CompletedOrder): EquipmentInstall[] {
  return order.equipmentInstalls.filter(
    ({ equipmentSnapshot }) => equipmentSnapshot.category === 'cleaning' || !hasPestControl(order),
  );
}

function renderPoisonCenter({ order, texts }: DocumentContext): Html {
  return html`<p class="poisoning">
    <b>${texts.poisoning}</b>
    <small>${texts.issuer.poisonCenterPhone}</small>
    <strong>${renderFittedText(order.issuerSnapshot.poisonCenterPhone ?? '', PHONE_BOX)}</strong>
  </p>`;
}

export function renderCertificate(context: DocumentContext): PageContent {
  const { order, locale, texts } = context;
  const { fields, sections } = texts;
  const nextCleaningDate = getNextCleaningDate(order);
  const productHeading = hasPestControl(order) ? sections.products : sections.disinfectants;
  const citation = canCiteResolution('certificate', order) && texts.certificate.citation;
  return {
    body: [
      renderOrderHeader(context, getHeading(context), [
        [
          fields.nextCleaningDate,
          nextCleaningDate && html`<b>${formatDate(nextCleaningDate, locale)}</b>`,
        ],
      ]),
      renderPestSection(context),
      renderEquipmentSection(context, sections.tanks, listTanks(order)),
      renderProductSection(context, productHeading) ??
        renderTextSection(productHeading, sections.noProducts),
      renderTextSection(fields.clientInstructions, order.clientInstructions),
      renderRevisionHistory(context),
    ],
    footer: [
      renderSignatures(context),
      html`<div class="closing">
        ${renderVerification(context, citation)} ${renderPoisonCenter(context)}
      </div>`,
    ],
  };
}
