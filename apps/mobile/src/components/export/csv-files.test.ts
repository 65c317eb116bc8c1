import { unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { buildCompletedOrder } from '../../../../../packages/shared/test/completed-order';
import { buildCsvFiles } from './csv-files';
import { zipFiles } from './zip-files';

it('writes every order once across batches, and the same bytes into the archive', async () => {
  const orderIds = Array.from({ length: 1001 }, (_value, index) => String(index + 1));
  const order = buildCompletedOrder();
  const onProgress = vi.fn();

  const csvFiles = await buildCsvFiles({
    range: { fromDate: '2026-03-01', toDate: '2026-03-31' },
    locale: 'pt-BR',
    timeZone: 'America/Sao_Paulo',
    rows: { getRow: () => undefined },
    orderIds,
    loadOrders: async (batchIds) => batchIds.map((id) => ({ ...order, number: Number(id) })),
    getFileName: (table) => `${table}.csv`,
    onProgress,
  });

  const decodeFile = (bytes) => Buffer.from(bytes).toString();
  const orderLines = decodeFile(csvFiles[0].bytes).split('\r\n');
  expect(orderLines.map((line) => line.split(';')[0])).toEqual(['\ufeffOS', ...orderIds, '']);
  expect(csvFiles.map(({ rowCount }) => rowCount)).toEqual([1001, 3003, 0]);
  expect(
    Object.entries(unzipSync(await zipFiles(csvFiles))).map(([name, bytes]) => [
      name,
      decodeFile(bytes),
    ]),
  ).toEqual(csvFiles.map(({ fileName, bytes }) => [fileName, decodeFile(bytes)]));
  expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.9);
});
