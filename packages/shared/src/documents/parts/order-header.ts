import { formatDate } from '../../formats/calendar-date';
import { type Html, html, type HtmlContent } from '../../formats/html';
import { formatOrderNumber } from '../../formats/order-number';
import { formatTaxId } from '../../formats/tax-id';
import { getExecutionDate } from '../../rules/warranty';
import type { DocumentContext } from '../document-context';
import { joinValues } from '../printed-values';
import { type Heading, type LabeledValue, renderFacts, renderTitle } from './blocks';
import { renderLetterhead } from './letterhead';

/** What qualifies the order number: that it is provisional, and the revision. */
function listNumberQualifiers({ order, revisions, texts }: DocumentContext): string[] {
  return [
    order.number === null && texts.provisionalNumber,
    revisions.length > 0 && texts.formatRevision(revisions.length),
  ].filter((qualifier) => qualifier !== false);
}

export function formatOrderReference(context: DocumentContext): string {
  const orderNumber = `${context.texts.order} ${formatOrderNumber(context.order)}`;
  return joinValues(orderNumber, ...listNumberQualifiers(context));
}

function renderOrderNumber(context: DocumentContext): Html {
  return html`<div class="order-number">
    <strong>${formatOrderNumber(context.order)}</strong>
    <p>${context.texts.order}</p>
    ${listNumberQualifiers(context).map((text) => html`<b class="tag">${text}</b>`)}
  </div>`;
}

/** The letterhead, title and summary panel. `scheduleFacts` follow the execution date. */
export function renderOrderHeader(
  context: DocumentContext,
  heading: Heading,
  scheduleFacts: LabeledValue[],
): HtmlContent {
  const { order, locale, texts } = context;
  const { fields } = texts;
  const { clientName, clientDocument, address, serviceNames, teamNames } = order.completionSnapshot;
  const taxId = clientDocument && `${fields.clientDocument} ${formatTaxId(clientDocument)}`;
  return [
    renderLetterhead(order.issuerSnapshot, context),
    renderTitle(heading, renderOrderNumber(context)),
    renderFacts(
      [
        [fields.clientName, html`${clientName} <small>${taxId}</small>`],
        [fields.address, address],
        [fields.serviceNames, serviceNames.join(', ')],
      ],
      [
        [fields.executionDate, formatDate(getExecutionDate(order), locale)],
        ...scheduleFacts,
        [fields.teamNames, teamNames.join(', ')],
      ],
    ),
  ];
}
