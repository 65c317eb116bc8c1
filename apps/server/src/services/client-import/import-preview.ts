import { ClientDuplicateIndex } from '@suindara/shared/rules/client-duplicates';
import type { Client } from '@suindara/shared/schemas/client';
import type { ImportField, ImportPreview } from '@suindara/shared/schemas/client-import';

import type { ServerDependencies } from '../dependencies';
import { parseClientRow } from './client-row';
import { detectMapping } from './column-detection';
import { readSpreadsheet, type Spreadsheet } from './spreadsheet';

const MAX_SAMPLE_LENGTH = 80;

interface ImportRequest {
  fileName: string;
  bytes: Buffer;
  /** The field of each column, as the user chose it. */
  mapping?: (ImportField | null)[];
}

export function buildImportPreview(
  { headers, rows }: Spreadsheet,
  storedClients: readonly Pick<Client, 'id' | 'name' | 'document' | 'address'>[],
  mapping = detectMapping(headers),
): ImportPreview {
  const duplicateIndex = new ClientDuplicateIndex();
  for (const client of storedClients) duplicateIndex.addClient(client, client.id);

  return {
    columns: headers.map((header, index) => {
      const sampleValue = rows.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? '';
      return {
        index,
        header,
        field: mapping[index] ?? null,
        sampleValue: sampleValue.trim().slice(0, MAX_SAMPLE_LENGTH),
      };
    }),
    rows: rows.map(({ rowNumber, cells }) => {
      const row = parseClientRow(cells, mapping);
      const duplicateOf = duplicateIndex.findDuplicate(row.client);
      if (!duplicateOf && row.errors.length === 0)
        duplicateIndex.addClient(row.client, `row:${rowNumber}`);
      return { rowNumber, ...row, duplicateOf };
    }),
  };
}

/** Stores nothing: the app saves the rows that the user accepts as ordinary operations. */
export async function previewClientImport(
  { database }: ServerDependencies,
  companyId: string,
  { fileName, bytes, mapping }: ImportRequest,
): Promise<ImportPreview> {
  const spreadsheet = await readSpreadsheet(fileName, bytes);
  const storedClients = await database.models.clients.findAll({
    where: { companyId, deletedAt: null },
    attributes: ['id', 'name', 'document', 'address'],
  });
  return buildImportPreview(
    spreadsheet,
    storedClients.map((client) => client.get()),
    mapping,
  );
}
