import { strToU8, Zip, ZipDeflate } from 'fflate';

import {
  EXPORT_TABLES,
  type ExportOptions,
  type ExportTable,
  formatExportHeader,
  formatExportRows,
} from '@suindara/shared/documents/csv/order-export';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { NamedFile } from '../../platform/sharing';

/** Bounds the memory in use and the length of each task, so that progress keeps rendering. */
const ORDERS_PER_BATCH = 250;
/** The rows are repetitive, so the fastest level already shrinks them severalfold. */
const COMPRESSION_LEVEL = 1;

interface ExportJob extends ExportOptions {
  orderIds: readonly string[];
  loadOrders: (orderIds: string[]) => Promise<readonly ServiceOrder[]>;
  /** The file's name without its extension. */
  getBaseName: (content: ExportTable | 'archive') => string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface CsvFile extends NamedFile {
  table: ExportTable;
  rowCount: number;
}

export interface ExportFiles {
  csvFiles: CsvFile[];
  archive: NamedFile;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function collectArchiveBytes(archive: Zip): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  return new Promise((resolve, reject) => {
    archive.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isFinal) resolve(concatenateBytes(chunks));
    };
  });
}

/** Writes each CSV file and the ZIP archive of them in one pass over the orders. */
export async function buildExportFiles(job: ExportJob): Promise<ExportFiles> {
  const archive = new Zip();
  const archiveBytes = collectArchiveBytes(archive);
  const outputs = EXPORT_TABLES.map((table) => {
    const header = strToU8(formatExportHeader(table, job.locale));
    const entry = new ZipDeflate(`${job.getBaseName(table)}.csv`, { level: COMPRESSION_LEVEL });
    archive.add(entry);
    entry.push(header);
    return { table, entry, chunks: [header], rowCount: 0 };
  });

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
      const chunk = strToU8(records.join(''));
      output.chunks.push(chunk);
      output.entry.push(chunk);
      output.rowCount += records.length;
    }
  }

  for (const { entry } of outputs) entry.push(new Uint8Array(), true);
  archive.end();
  return {
    csvFiles: outputs.map(({ table, entry, chunks, rowCount }) => ({
      table,
      rowCount,
      fileName: entry.filename,
      mimeType: 'text/csv',
      bytes: concatenateBytes(chunks),
    })),
    archive: {
      fileName: `${job.getBaseName('archive')}.zip`,
      mimeType: 'application/zip',
      bytes: await archiveBytes,
    },
  };
}
