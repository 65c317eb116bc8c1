import { strToU8 } from 'fflate';

import {
  EXPORT_TABLES,
  type ExportOptions,
  type ExportTable,
  formatExportHeader,
  formatExportRows,
} from '@suindara/shared/documents/csv/order-export';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { NamedFile } from '../../platform/sharing';
import { concatenateBytes } from './concatenate-bytes';

/** Bounds the memory in use and the length of each task, so that progress keeps rendering. */
const ORDERS_PER_BATCH = 500;

interface ExportJob extends ExportOptions {
  orderIds: readonly string[];
  loadOrders: (orderIds: string[]) => Promise<readonly ServiceOrder[]>;
  getFileName: (table: ExportTable) => string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface CsvFile extends NamedFile {
  table: ExportTable;
  rowCount: number;
}

export async function buildCsvFiles(job: ExportJob): Promise<CsvFile[]> {
  const outputs = EXPORT_TABLES.map((table) => ({
    table,
    chunks: [strToU8(formatExportHeader(table, job.locale))],
    rowCount: 0,
  }));

  const loadBatch = (offset: number): Promise<readonly ServiceOrder[]> =>
    job.loadOrders(job.orderIds.slice(offset, offset + ORDERS_PER_BATCH));
  let nextBatch = loadBatch(0);
  for (let offset = 0; offset < job.orderIds.length; offset += ORDERS_PER_BATCH) {
    job.onProgress(offset / job.orderIds.length);
    const orders = await nextBatch;
    // Storage reads the next batch on its own thread while this one is formatted.
    nextBatch = loadBatch(offset + ORDERS_PER_BATCH);
    const recordsByTable = formatExportRows(orders, job);
    for (const output of outputs) {
      const records = recordsByTable[output.table];
      output.chunks.push(strToU8(records.join('')));
      output.rowCount += records.length;
    }
  }

  return outputs.map(({ table, chunks, rowCount }) => ({
    table,
    rowCount,
    fileName: job.getFileName(table),
    mimeType: 'text/csv',
    bytes: concatenateBytes(chunks),
  }));
}
