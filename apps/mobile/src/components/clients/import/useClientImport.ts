import { useState } from 'react';

import { ApiError } from '@suindara/shared/api/api-error';
import { ClientDuplicateIndex } from '@suindara/shared/rules/client-duplicates';
import {
  type ImportField,
  type ImportPreview,
  type ImportRow,
  MAX_IMPORT_BYTES,
} from '@suindara/shared/schemas/client-import';

import { useRows } from '../../../hooks/useRows';
import { useSaveOperations } from '../../../hooks/useSaveOperations';
import { useServices } from '../../../hooks/useServices';
import { useSessionApi } from '../../../hooks/useSessionApi';

const ROWS_PER_SAVE = 250;

interface PreviewedFile extends ImportPreview {
  fileName: string;
  bytes: Uint8Array;
}

interface ClientImport {
  file: PreviewedFile | null;
  isReading: boolean;
  readError: unknown;
  /** Null until the import starts. */
  importedCount: number | null;
  pickFile: () => Promise<void>;
  changeMapping: (mapping: (ImportField | null)[]) => Promise<void>;
  importRows: (rows: readonly ImportRow[]) => Promise<void>;
}

export function useClientImport(): ClientImport {
  const { filePicker, random } = useServices();
  const api = useSessionApi();
  const saveOperations = useSaveOperations();
  const clients = useRows('clients');
  const [file, setFile] = useState<PreviewedFile | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [readError, setReadError] = useState<unknown>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);

  async function loadPreview(
    fileName: string,
    bytes: Uint8Array,
    mapping?: (ImportField | null)[],
  ): Promise<void> {
    setIsReading(true);
    setReadError(null);
    try {
      const { columns, rows } = await api.clients.previewImport(fileName, bytes, mapping);
      // The server cannot know the clients that are still queued on this device.
      const duplicateIndex = new ClientDuplicateIndex();
      for (const client of clients) duplicateIndex.addClient(client, client.id);
      for (const row of rows) row.duplicateOf ??= duplicateIndex.findDuplicate(row.client);
      setFile({ fileName, bytes, columns, rows });
    } catch (error) {
      setReadError(error);
    } finally {
      setIsReading(false);
    }
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await filePicker.pickSpreadsheet();
    if (!pickedFile) return;
    setFile(null);
    if (pickedFile.byteCount > MAX_IMPORT_BYTES) {
      setReadError(
        new ApiError('payload_too_large', `file exceeds MAX_IMPORT_BYTES (${MAX_IMPORT_BYTES})`),
      );
    } else {
      await loadPreview(pickedFile.fileName, await pickedFile.readBytes());
    }
  }

  async function changeMapping(mapping: (ImportField | null)[]): Promise<void> {
    if (file) await loadPreview(file.fileName, file.bytes, mapping);
  }

  async function importRows(rows: readonly ImportRow[]): Promise<void> {
    const savedIds = new Map<ImportRow, string>();
    setImportedCount(0);
    try {
      while (savedIds.size < rows.length) {
        const batch = rows
          .slice(savedIds.size, savedIds.size + ROWS_PER_SAVE)
          .map((row) => ({ row, rowId: random.createId() }));
        await saveOperations(
          batch.map(({ row, rowId }) => ({
            table: 'clients',
            op: 'upsert',
            rowId,
            payload: row.client,
          })),
        );
        for (const { row, rowId } of batch) savedIds.set(row, rowId);
        setImportedCount(savedIds.size);
      }
    } catch (error) {
      // The saved rows become duplicates, so that a second attempt imports only the rest.
      const markSaved = (row: ImportRow): ImportRow => ({
        ...row,
        duplicateOf: savedIds.get(row) ?? row.duplicateOf,
      });
      setFile(file && { ...file, rows: file.rows.map(markSaved) });
      setImportedCount(null);
      throw error;
    }
  }

  return { file, isReading, readError, importedCount, pickFile, changeMapping, importRows };
}
