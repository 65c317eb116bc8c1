import { renderDefinitions } from '@suindara/shared/documents/parts/blocks';
import { getDocumentLanguage } from '@suindara/shared/documents/texts/document-texts';
import { formatDate } from '@suindara/shared/formats/calendar-date';
import { type Html, html, type HtmlContent } from '@suindara/shared/formats/html';
import { getLocalDate } from '@suindara/shared/formats/time-zone';
import { applyCorrections, getCurrentRevision } from '@suindara/shared/rules/corrections';
import {
  getExecutionDate,
  getNextCleaningDate,
  listPestWarranties,
} from '@suindara/shared/rules/warranty';
import type { Locale } from '@suindara/shared/schemas/company';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { renderPublicPage } from './verification-layout';
import { VERIFICATION_TEXTS } from './verification-texts';

function renderWarrantyStatus(endDate: string | null, today: string, locale: Locale): Html {
  const { noWarranty, warrantyActive, warrantyEnded } = VERIFICATION_TEXTS[locale];
  if (!endDate) return html`<small>${noWarranty}</small>`;
  return endDate >= today
    ? html`<small class="success">${warrantyActive} ${formatDate(endDate, locale)}</small>`
    : html`<small class="warning">${warrantyEnded} ${formatDate(endDate, locale)}</small>`;
}

function renderNextCleaning(date: string | null, today: string, locale: Locale): HtmlContent {
  if (!date) return null;
  const text = formatDate(date, locale);
  const { overdue } = VERIFICATION_TEXTS[locale];
  return date >= today ? text : html`<span class="warning">${text} (${overdue})</span>`;
}

/** Anyone who holds the code can read this page, so the client's name is its only personal data. */
export function renderVerificationPage(storedOrder: CompletedOrder, now: Date): string {
  const order = applyCorrections(storedOrder);
  const { name, legalName, documentLocale: locale, timeZone } = order.issuerSnapshot;
  const { fields, verification, formatRevision } = getDocumentLanguage(locale).texts;
  const texts = VERIFICATION_TEXTS[locale];
  const today = getLocalDate(now, timeZone);
  const revision = getCurrentRevision(order);
  const warranties = listPestWarranties(order).map(
    ({ pestName, endDate }) =>
      html`<p>${pestName} ${renderWarrantyStatus(endDate, today, locale)}</p>`,
  );
  const definitions = renderDefinitions([
    [texts.company, html`${name} <small>${legalName}</small>`],
    [fields.clientName, order.completionSnapshot.clientName],
    [fields.executionDate, formatDate(getExecutionDate(order), locale)],
    [fields.serviceNames, order.completionSnapshot.serviceNames.join(', ')],
    [texts.warranty, warranties.length > 0 && warranties],
    [fields.nextCleaningDate, renderNextCleaning(getNextCleaningDate(order), today, locale)],
    [
      texts.currentRevision,
      revision > 0
        ? html`${formatRevision(revision)} <small>${texts.revisionHint}</small>`
        : texts.original,
    ],
    [verification.code, order.documentCode],
  ]);
  return renderPublicPage({
    locale,
    tone: 'success',
    title: texts.verified,
    paragraphs: [texts.verifiedHint],
    content: html`<dl>${definitions}</dl>`,
  });
}

export function renderFailurePage(failure: 'unknownCode' | 'unavailable', locale: Locale): string {
  return renderPublicPage({ locale, tone: 'warning', ...VERIFICATION_TEXTS[locale][failure] });
}
