import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import {
  buildCompletedOrder,
  buildCorrection,
  buildEquipmentInstall,
} from '../../../test/completed-order';
import { createCandidateFilter, formatExportHeader, formatExportRows } from './order-export';

const MARCH = { fromDate: '2026-03-01', toDate: '2026-03-31' };
const CURRENT_ROWS = {
  clients: { name: 'Renamed Client', document: '01234567890' },
  members: { name: 'Current Technician' },
};

function exportTable(table, orders, { locale = 'en', range = MARCH } = {}) {
  const rows = { getRow: (tableName) => CURRENT_ROWS[tableName] };
  const records = formatExportRows(orders, { range, locale, timeZone: 'America/Manaus', rows });
  const csv = formatExportHeader(table, locale) + records[table].join('');
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

describe('order export', () => {
  it('starts a Portuguese file with a byte order mark and semicolon-separated headers', () => {
    expect(formatExportHeader('orders', 'pt-BR')).toMatch(
      /^\ufeffOS;Data;Situação;Cliente;.*\r\n$/,
    );
  });

  it('lists each product application with its batch and expiry', () => {
    const records = exportTable('products', [buildCompletedOrder()], { locale: 'pt-BR' });

    expect(records.map((record) => record.Lote)).toEqual(['LT2600', 'LT2601', 'LT2602']);
    expect(records[0]).toMatchObject({
      OS: '128',
      Data: '10/03/2026',
      Produto: 'Deltamax 25 CE',
      Quantidade: '2,5',
      Unidade: 'L',
      'Concentração de uso': '0,025%',
      Validade: '08/2027',
    });
  });

  it('lists station readings as equipment', () => {
    const equipmentInstalls = [buildEquipmentInstall({ stationNumber: 7 })];

    expect(exportTable('equipment', [buildCompletedOrder({ equipmentInstalls })])).toMatchObject([
      { Order: '128', Equipment: 'Porta-isca', Station: '7', Reading: 'Consumo parcial' },
    ]);
  });

  it('reads a completed order from its snapshots, in the time zone that it was finished in', () => {
    expect(exportTable('orders', [buildCompletedOrder()])).toMatchObject([
      {
        Client: 'Padaria Central',
        'CPF/CNPJ': '45.723.174/0001-10',
        Technician: 'Carlos Mendes',
        Assistants: 'Rita Souza',
        Date: '2026-03-10',
        Finished: '22:30',
      },
    ]);
  });

  it('reads an unfinished order from the current rows', () => {
    const order = {
      ...buildCompletedOrder({
        number: null,
        status: 'scheduled',
        startedAt: null,
        finishedAt: null,
      }),
      completionSnapshot: null,
      issuerSnapshot: null,
    };

    expect(exportTable('orders', [order])).toMatchObject([
      {
        Order: 'T-3',
        Status: 'Scheduled',
        Client: 'Renamed Client',
        'CPF/CNPJ': '012.345.678-90',
        Technician: 'Current Technician',
        Date: '2026-03-02',
        Finished: '',
      },
    ]);
  });

  it('uses corrected values, including the execution date', () => {
    const order = buildCompletedOrder();
    order.orderCorrections = [
      buildCorrection('Lote errado', {
        finishedAt: '2026-02-27T15:00:00.000Z',
        productApplications: [{ id: order.productApplications[0].id, batch: 'LT9999' }],
      }),
    ];
    const range = { fromDate: '2026-02-01', toDate: '2026-02-28' };

    expect(exportTable('products', [order], { range })[0].Batch).toBe('LT9999');
    expect(exportTable('orders', [order], { range })).toMatchObject([{ Revision: '1' }]);
    expect(exportTable('orders', [order])).toEqual([]);
  });

  it.each([
    ['its local execution date', '2026-03-10', 1],
    ['its UTC execution date', '2026-03-11', 0],
    ['its scheduled date', '2026-03-02', 0],
  ])('selects a completed order by %s (%s): %i', (_description, date, expectedCount) => {
    const range = { fromDate: date, toDate: date };
    const candidates = [buildCompletedOrder()].filter(createCandidateFilter(range));

    expect(exportTable('orders', candidates, { range })).toHaveLength(expectedCount);
  });
});
