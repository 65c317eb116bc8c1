import { addDays } from '../../formats/calendar-date';
import { BYTE_ORDER_MARK, type CsvValue, formatCsvPrefix, formatCsvRow } from '../../formats/csv';
import { type DateRange, isDateInRange } from '../../formats/date-range';
import { buildCompletionSnapshot } from '../../rules/completion-snapshot';
import { applyCorrections } from '../../rules/corrections';
import { isCompletedOrder } from '../../rules/order-status';
import type { RowReader } from '../../rules/row-set';
import { getExecutionDate } from '../../rules/warranty';
import type { Locale } from '../../schemas/company';
import type { ServiceOrder } from '../../schemas/service-order';
import { getDocumentLanguage } from '../texts/document-texts';
import {
  type Columns,
  COMMON_COLUMNS,
  EQUIPMENT_COLUMNS,
  type ExportedOrder,
  ORDER_COLUMNS,
  PRODUCT_COLUMNS,
} from './export-columns';
import { EXPORT_TEXTS } from './export-texts';

export const EXPORT_TABLES = ['orders', 'products', 'equipment'] as const;
export type ExportTable = (typeof EXPORT_TABLES)[number];

export interface ExportOptions {
  range: DateRange;
  /** Selects the headers and the CSV dialect. */
  locale: Locale;
  /** The company's current time zone, for orders that are not completed. */
  timeZone: string;
  rows: Pick<RowReader, 'getRow'>;
}

const COLUMNS_BY_TABLE = {
  orders: ORDER_COLUMNS,
  products: PRODUCT_COLUMNS,
  equipment: EQUIPMENT_COLUMNS,
};

/**
 * Selects, without loading them, a superset of the orders that belong to `range`. An instant's
 * local date is at most one day from its UTC date.
 */
export function createCandidateFilter(
  range: DateRange,
): (order: Pick<ServiceOrder, 'scheduledDate' | 'finishedAt'>) => boolean {
  const utcRange = { fromDate: addDays(range.fromDate, -1), toDate: addDays(range.toDate, 1) };
  return ({ scheduledDate, finishedAt }) =>
    finishedAt
      ? isDateInRange(finishedAt.slice(0, 'YYYY-MM-DD'.length), utcRange)
      : isDateInRange(scheduledDate, range);
}

/** A completed order belongs to the date on its certificate; any other, to its scheduled date. */
function resolveOrder(storedOrder: ServiceOrder, { timeZone, rows }: ExportOptions): ExportedOrder {
  const order = applyCorrections(storedOrder);
  return {
    order,
    snapshot: order.completionSnapshot ?? buildCompletionSnapshot(order, rows),
    date: isCompletedOrder(order) ? getExecutionDate(order) : order.scheduledDate,
    timeZone: order.issuerSnapshot?.timeZone ?? timeZone,
  };
}

/** The start of the table's file. */
export function formatExportHeader(table: ExportTable, locale: Locale): string {
  const headers: Record<string, string> = EXPORT_TEXTS[locale].headers;
  const columnNames = Object.keys({ ...COMMON_COLUMNS, ...COLUMNS_BY_TABLE[table] });
  return (
    BYTE_ORDER_MARK +
    formatCsvRow(
      columnNames.map((name) => headers[name]),
      locale,
    )
  );
}

/** The CSV records of those `orders` that belong to `options.range`, by table. */
export function formatExportRows(
  orders: readonly ServiceOrder[],
  options: ExportOptions,
): Record<ExportTable, string[]> {
  const language = getDocumentLanguage(options.locale);
  const records: Record<ExportTable, string[]> = { orders: [], products: [], equipment: [] };

  function listValues<Row>(row: Row, columns: Columns<Row>): CsvValue[] {
    return Object.values(columns).map((getValue) => getValue(row, language));
  }

  for (const storedOrder of orders) {
    const exportedOrder = resolveOrder(storedOrder, options);
    if (!isDateInRange(exportedOrder.date, options.range)) continue;

    const prefix = formatCsvPrefix(listValues(exportedOrder, COMMON_COLUMNS), options.locale);
    const formatRows = <Row>(rows: Row[], columns: Columns<Row>): string[] =>
      rows.map((row) => prefix + formatCsvRow(listValues(row, columns), options.locale));
    records.orders.push(...formatRows([exportedOrder], ORDER_COLUMNS));
    records.products.push(...formatRows(exportedOrder.order.productApplications, PRODUCT_COLUMNS));
    records.equipment.push(...formatRows(exportedOrder.order.equipmentInstalls, EQUIPMENT_COLUMNS));
  }
  return records;
}
