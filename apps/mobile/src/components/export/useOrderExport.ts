import { useState } from 'react';

import {
  createCandidateFilter,
  type ExportTable,
} from '@suindara/shared/documents/csv/order-export';
import type { DateRange } from '@suindara/shared/formats/date-range';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCompany } from '../../hooks/useCompany';
import { useLocale } from '../../hooks/useLocale';
import { useRowReader } from '../../hooks/useRowReader';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';
import type { NamedFile } from '../../platform/sharing';
import { loadOrders, queryOrderSummaries } from '../../store/order-thunks';
import { buildCsvFiles, type CsvFile } from './csv-files';
import { zipFiles } from './zip-files';

interface ExportResult {
  csvFiles: CsvFile[];
  createArchive: () => Promise<NamedFile>;
  range: DateRange;
  /** True when the history had not been fully pulled. The file names say so too. */
  isPartial: boolean;
}

interface OrderExport {
  generateFiles: (range: DateRange) => Promise<void>;
  /** From 0 to 1; null while idle. */
  progress: number | null;
  lastResult: ExportResult | null;
  isHistoryPartial: boolean;
}

/** Exports the orders stored on this device, so it works offline. */
export function useOrderExport(): OrderExport {
  const { t } = useTranslation('export');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const rows = useRowReader();
  const { timeZone } = useCompany();
  const isHistoryPartial = useSyncStatus().historyProgress !== null;
  const [progress, setProgress] = useState<number | null>(null);
  const [lastResult, setLastResult] = useState<ExportResult | null>(null);

  async function generateFiles(range: DateRange): Promise<void> {
    const getBaseName = (content: ExportTable | 'archive'): string =>
      t(isHistoryPartial ? 'partialFileName' : 'fileName', {
        ...range,
        name: t(`fileNames.${content}`),
      });

    setLastResult(null);
    setProgress(0);
    try {
      // The query's date filter is the scheduled date, which an execution can be far from.
      const summaries = await dispatch(queryOrderSummaries({}));
      const csvFiles = await buildCsvFiles({
        range,
        locale,
        timeZone,
        rows,
        orderIds: summaries.filter(createCandidateFilter(range)).map(({ id }) => id),
        loadOrders: (orderIds) => dispatch(loadOrders(orderIds)),
        getFileName: (table) => `${getBaseName(table)}.csv`,
        onProgress: setProgress,
      });
      const createArchive = async (): Promise<NamedFile> => ({
        fileName: `${getBaseName('archive')}.zip`,
        mimeType: 'application/zip',
        bytes: await zipFiles(csvFiles),
      });
      setLastResult({ csvFiles, createArchive, range, isPartial: isHistoryPartial });
    } finally {
      setProgress(null);
    }
  }

  return { generateFiles, progress, lastResult, isHistoryPartial };
}
