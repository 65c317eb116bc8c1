import type { CsvValue } from '../../formats/csv';
import { formatOrderNumber } from '../../formats/order-number';
import { formatTaxId } from '../../formats/tax-id';
import { getLocalTime } from '../../formats/time-zone';
import { getCurrentRevision } from '../../rules/corrections';
import type { EquipmentInstall, ProductApplication } from '../../schemas/order-children';
import type { CompletionSnapshot } from '../../schemas/order-snapshots';
import type { ServiceOrder } from '../../schemas/service-order';
import { formatAppliedConcentration } from '../printed-values';
import type { DocumentLanguage } from '../texts/document-texts';
import { EXPORT_TEXTS, type ExportTexts } from './export-texts';

export interface ExportedOrder {
  /** With its corrections applied. */
  order: ServiceOrder;
  /** Built from the current rows while the order is not completed. */
  snapshot: CompletionSnapshot;
  date: string;
  timeZone: string;
}

/** Cell values by header, in column order. */
export type Columns<Row> = {
  [Header in keyof ExportTexts['headers']]?: (row: Row, language: DocumentLanguage) => CsvValue;
};

/** The first columns of every file, so that each one can be filtered on its own. */
export const COMMON_COLUMNS: Columns<ExportedOrder> = {
  orderNumber: ({ order }) => formatOrderNumber(order),
  date: ({ date }) => ({ date }),
  status: ({ order }, { locale }) => EXPORT_TEXTS[locale].statuses[order.status],
  clientName: ({ snapshot }) => snapshot.clientName,
  clientDocument: ({ snapshot }) => snapshot.clientDocument && formatTaxId(snapshot.clientDocument),
  address: ({ snapshot }) => snapshot.address,
  technicianName: ({ snapshot }) => snapshot.teamNames[0],
};

export const ORDER_COLUMNS: Columns<ExportedOrder> = {
  assistantNames: ({ snapshot }) => snapshot.teamNames.slice(1).join(', '),
  serviceNames: ({ snapshot }) => snapshot.serviceNames.join(', '),
  pestNames: ({ order }) => order.orderPests.map(({ pestName }) => pestName).join(', '),
  scheduledDate: ({ order }) => ({ date: order.scheduledDate }),
  scheduledTime: ({ order }) => ({ time: order.scheduledTime }),
  startedAt: ({ order, timeZone }) =>
    order.startedAt && { time: getLocalTime(order.startedAt, timeZone) },
  finishedAt: ({ order, timeZone }) =>
    order.finishedAt && { time: getLocalTime(order.finishedAt, timeZone) },
  signerName: ({ order }) => order.signatures.at(-1)?.signerName,
  officeNotes: ({ order }) => order.notes,
  technicianNotes: ({ order }) => order.technicianNotes,
  cancellationReason: ({ order }) => order.cancellationReason,
  documentCode: ({ order }) => order.documentCode,
  revision: ({ order }) => getCurrentRevision(order),
};

export const PRODUCT_COLUMNS: Columns<ProductApplication> = {
  productName: ({ productSnapshot }) => productSnapshot.name,
  activeIngredient: ({ productSnapshot }) => productSnapshot.activeIngredient,
  chemicalGroup: ({ productSnapshot }) => productSnapshot.chemicalGroup,
  registrationNumber: ({ productSnapshot }) => productSnapshot.registrationNumber,
  concentration: ({ productSnapshot }) => productSnapshot.concentration,
  quantity: ({ quantity }) => ({ decimal: quantity }),
  unit: ({ unit }, { texts }) => (unit === 'unit' ? texts.countUnit : unit),
  dilution: ({ dilution }) => dilution,
  appliedConcentration: formatAppliedConcentration,
  batch: ({ batch }) => batch,
  batchExpiry: ({ batchExpiry }) => batchExpiry,
  area: ({ area }) => area,
};

export const EQUIPMENT_COLUMNS: Columns<EquipmentInstall> = {
  equipmentName: ({ equipmentSnapshot }) => equipmentSnapshot.name,
  stationNumber: ({ stationNumber }) => stationNumber,
  quantity: ({ quantity }) => quantity,
  location: ({ location }) => location,
  valueLabel: ({ equipmentSnapshot }) => equipmentSnapshot.valueLabel,
  value: ({ value }) => value,
};
