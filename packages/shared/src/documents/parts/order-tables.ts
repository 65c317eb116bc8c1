import { formatDate } from '../../formats/calendar-date';
import { html, type HtmlContent } from '../../formats/html';
import { sortByStationNumber } from '../../rules/execution/station-readings';
import { listPestWarranties } from '../../rules/warranty';
import type { EquipmentInstall, ProductApplication } from '../../schemas/order-children';
import type { DocumentContext } from '../document-context';
import {
  formatAppliedConcentration,
  formatAppliedQuantity,
  formatEquipmentName,
} from '../printed-values';
import { type Column, renderTableSection } from './table';

export function renderPestSection({ order, locale, texts }: DocumentContext): HtmlContent {
  const { fields } = texts;
  return renderTableSection({
    rows: listPestWarranties(order),
    columns: [
      [
        texts.sections.pests,
        43,
        (pest) => html`<b>${pest.pestName}</b> <i>${pest.scientificName}</i>`,
      ],
      [fields.warrantyDays, 36, (pest) => texts.formatPeriod(pest.warrantyDays)],
      [fields.warrantyEndDate, 21, ({ endDate }) => endDate && formatDate(endDate, locale)],
    ],
  });
}

export function renderProductSection(context: DocumentContext, heading: string): HtmlContent {
  const { fields } = context.texts;
  const columns: Column<ProductApplication>[] = [
    [heading, 22, (row) => html`<b>${row.productSnapshot.name}</b>`],
    [
      fields.activeIngredient,
      21,
      ({ productSnapshot: product }) => `${product.activeIngredient} ${product.concentration}`,
    ],
    [fields.chemicalGroup, 17, (row) => row.productSnapshot.chemicalGroup],
    [fields.appliedConcentration, 19, (row) => formatAppliedConcentration(row, context)],
    [fields.antidote, 21, (row) => row.productSnapshot.antidote],
  ];
  return renderTableSection({
    rows: context.order.productApplications,
    columns,
    listDetails: (row) => [
      [fields.registrationNumber, row.productSnapshot.registrationNumber],
      [fields.batch, row.batch],
      [fields.batchExpiry, row.batchExpiry],
      [fields.quantity, formatAppliedQuantity(row, context)],
      [fields.dilution, row.dilution],
      [fields.area, row.area],
    ],
  });
}

function renderReading({
  value,
  equipmentSnapshot: { valueLabel },
}: EquipmentInstall): HtmlContent {
  return value && html`<small>${valueLabel && `${valueLabel}:`}</small> ${value}`;
}

export function renderEquipmentSection(
  context: DocumentContext,
  heading: string,
  rows: EquipmentInstall[],
): HtmlContent {
  const { fields } = context.texts;
  return renderTableSection({
    rows: sortByStationNumber(rows),
    columns: [
      [heading, 22, (row) => html`<b>${formatEquipmentName(row, context)}</b>`],
      [fields.equipmentCount, 7, (row) => row.quantity],
      [fields.location, 31, (row) => row.location],
      [fields.value, 40, renderReading],
    ],
  });
}
