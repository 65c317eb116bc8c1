import { randomUUID } from 'node:crypto';

import type { Payload, SyncOperation } from '../src/schemas/sync';
import type { SyncTable } from '../src/schemas/tables';

// These builders use only the required fields, so every test also exercises the defaults.

export const CLIENT_FIELDS = { name: 'Padaria Central', address: 'Rua das Flores, 100' };

export const PRODUCT_FIELDS = {
  name: 'Deltamax 25 CE',
  activeIngredient: 'Deltametrina',
  registrationNumber: '3.0000.0001.001-9',
  chemicalGroup: 'Piretroide',
  antidote: 'Tratamento sintomático',
  concentration: '25 g/L',
};

export const APPLICATION_FIELDS = {
  quantity: '2.5',
  unit: 'L',
  dilution: '10 ml/L',
  batch: 'LT2600',
  batchExpiry: '08/2030',
  area: 'Cozinha',
};

export function buildUpsert(
  table: SyncTable,
  payload: object,
  rowId: string = randomUUID(),
): SyncOperation {
  return { id: randomUUID(), table, rowId, op: 'upsert', payload: { ...payload } };
}

export function buildDelete(table: SyncTable, rowId: string, payload: Payload = {}): SyncOperation {
  return { id: randomUUID(), table, rowId, op: 'delete', payload };
}

export function buildOrderUpdate(orderId: string, payload: object) {
  return buildUpsert('serviceOrders', payload, orderId);
}

/** A Finish that nests one product application and a signature. */
export function buildFinish(orderId: string, productId: string, payload: Payload = {}) {
  return buildOrderUpdate(orderId, {
    status: 'completed',
    productApplications: [{ id: randomUUID(), productId, ...APPLICATION_FIELDS }],
    signatures: [{ id: randomUUID(), signerName: 'João Batista' }],
    ...payload,
  });
}

export function buildIssuerSignatures() {
  return {
    repSignaturePath: `signatures/${randomUUID()}.png`,
    techSignaturePath: `signatures/${randomUUID()}.png`,
  };
}
