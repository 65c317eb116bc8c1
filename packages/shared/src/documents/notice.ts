import { formatDate } from '../formats/calendar-date';
import { type Html, html } from '../formats/html';
import { canCiteResolution, hasPestControl } from '../rules/document-requirements';
import { getExecutionDate } from '../rules/warranty';
import type { DocumentContext } from './document-context';
import { type LabeledValue, renderDefinitions, renderImage } from './parts/blocks';
import { renderVerification } from './parts/order-footer';
import { formatOrderReference } from './parts/order-header';
import type { PageContent } from './parts/page';
import { fitFontSize, renderFittedText, type TextBox } from './parts/text-fit';
import { joinValues } from './printed-values';
import { NOTICE_STYLES } from './styles/notice-styles';

// Each value has a fixed share of the page and shrinks to fit it, so the notice is always one page.
const PRODUCTS_BOX: TextBox = { width: 61, height: 19, maxFontSize: 3.6 };
const TWO_COLUMN_PRODUCTS_BOX: TextBox = { width: 30, height: 36, maxFontSize: 2 };
const PHONE_BOX: TextBox = { width: 56, height: 7, maxFontSize: 5.6 };
const COMPANY_BOX: TextBox = { width: 48, height: 5, maxFontSize: 2.4 };
const LICENSE_BOX: TextBox = { width: 43, height: 3.2, maxFontSize: 2.6 };
const REFERENCE_BOX: TextBox = { width: 53, height: 2.6, maxFontSize: 1 };

const MAX_SINGLE_COLUMN_PRODUCTS = 10;

function renderProducts({ order }: DocumentContext): Html {
  const productsByText = new Map(
    order.productApplications.map(({ productSnapshot: product }) => [
      joinValues(product.name, product.chemicalGroup),
      product,
    ]),
  );
  const [columnCount, box] =
    productsByText.size > MAX_SINGLE_COLUMN_PRODUCTS
      ? [2, TWO_COLUMN_PRODUCTS_BOX]
      : [1, PRODUCTS_BOX];
  const fontSize = fitFontSize([...productsByText.keys()], box);
  const items = Array.from(
    productsByText.values(),
    ({ name, chemicalGroup }) => html`<li><b>${name}</b> · ${chemicalGroup}</li>`,
  );
  return html`<ul style="columns: ${columnCount}; font-size: ${fontSize}rem">
    ${items}
  </ul>`;
}

function renderReference(context: DocumentContext): Html {
  const { order, revisions, texts } = context;
  const changedLabels = new Set(
    revisions.flatMap(({ changes }) => changes.map(({ label }) => label)),
  );
  const reference = joinValues(
    formatOrderReference(context),
    changedLabels.size > 0 && `${texts.notice.changedFields}: ${[...changedLabels].join(', ')}`,
    canCiteResolution('notice', order) && texts.notice.citation,
  );
  return renderFittedText(reference, REFERENCE_BOX);
}

/** The poster that article 20 of RDC 622/2022 requires in shared and commercial buildings. */
export function renderNotice(context: DocumentContext): PageContent {
  const { order, images, locale, texts } = context;
  const { notice } = texts;
  const issuer = order.issuerSnapshot;
  const labelIssuerField = (
    field: 'license' | 'environmentalLicense' | 'poisonCenterPhone',
    box: TextBox,
  ): LabeledValue => [texts.issuer[field], issuer[field] && renderFittedText(issuer[field], box)];
  const applicationDate = html`<strong>${formatDate(getExecutionDate(order), locale)}</strong>`;
  return {
    styles: NOTICE_STYLES,
    body: html`<header class="headline">
        <h1>${notice.title}</h1>
        <p>${hasPestControl(order) ? notice.pestControlHeadline : notice.cleaningHeadline}</p>
      </header>
      <dl class="application">
        ${renderDefinitions([
          [notice.applicationDate, applicationDate],
          [notice.products, renderProducts(context)],
        ])}
      </dl>`,
    footer: html`<div class="emergency">
        <b>${texts.poisoning}</b>
        <dl>${renderDefinitions([labelIssuerField('poisonCenterPhone', PHONE_BOX)])}</dl>
      </div>
      <div class="company">
        ${renderFittedText(joinValues(issuer.name, issuer.phone), COMPANY_BOX)}
        ${renderImage(images, issuer.logoPath, texts.issuer.logoPath)}
      </div>
      <dl class="license-numbers">
        ${renderDefinitions([
          labelIssuerField('license', LICENSE_BOX),
          labelIssuerField('environmentalLicense', LICENSE_BOX),
        ])}
      </dl>
      ${renderVerification(context, renderReference(context))}`,
  };
}
