import { randomUUID } from 'node:crypto';

import { buildFinishPayload } from '@suindara/shared/rules/finish-payload';
import { buildMediaKey } from '@suindara/shared/schemas/media';
import type { Payload } from '@suindara/shared/schemas/sync';
import type { SyncTable } from '@suindara/shared/schemas/tables';

import { APPLICATION_FIELDS } from '../../../../packages/shared/test/operations';
import { createImage } from '../../../server/test/test-orders';
import { createRowLookup } from '../../src/sync/view/working-set';
import type { TestDevice } from './test-device';

// What the screens save, as functions of a device.

/** The bytes that these actions save under `mediaKey`. */
export async function createImageBytes(mediaKey: string) {
  return new Uint8Array(await createImage(mediaKey));
}

export async function upsertRow(
  device: TestDevice,
  table: SyncTable,
  payload: Payload,
  rowId: string = randomUUID(),
) {
  await device.save([{ table, rowId, op: 'upsert', payload }]);
  return rowId;
}

export function deleteRow(device: TestDevice, table: SyncTable, rowId: string, payload?: Payload) {
  return device.save([{ table, rowId, op: 'delete', payload }]);
}

export function createClient(device: TestDevice, name = 'Padaria Central') {
  return upsertRow(device, 'clients', { name, address: 'Rua das Flores, 10' });
}

export function buildSchedule(fields: Payload) {
  return { scheduledDate: '2027-03-10', scheduledTime: '09:00', serviceTypeIds: [], ...fields };
}

/** Creates a client too, unless `fields` names one. */
export async function createOrder(
  device: TestDevice,
  technician: TestDevice,
  fields: Payload = {},
) {
  const clientId = fields.clientId ?? (await createClient(device));
  const technicianId = getMemberId(technician);
  return upsertRow(device, 'serviceOrders', buildSchedule({ clientId, technicianId, ...fields }));
}

export function getMemberId(device: TestDevice) {
  return device.getWorkingSet().member.id;
}

export function updateOrder(device: TestDevice, orderId: string, payload: Payload) {
  return upsertRow(device, 'serviceOrders', payload, orderId);
}

export function startOrder(device: TestDevice, orderId: string) {
  return updateOrder(device, orderId, { startedAt: device.getNow() });
}

export function addProduct(device: TestDevice, orderId: string) {
  const [product] = device.getWorkingSet().tables.products.values();
  return upsertRow(device, 'productApplications', {
    orderId,
    productId: product.id,
    productSnapshot: product,
    ...APPLICATION_FIELDS,
  });
}

/** Returns the photo's media key. */
export async function addPhoto(device: TestDevice, orderId: string) {
  const rowId = randomUUID();
  const mediaKey = buildMediaKey('photos', rowId);
  await device.save(
    [{ table: 'photos', rowId, op: 'upsert', payload: { orderId } }],
    [{ mediaKey, bytes: await createImageBytes(mediaKey) }],
  );
  return mediaKey;
}

/** Returns the signature's media key. */
export async function addSignature(device: TestDevice, orderId: string) {
  const rowId = randomUUID();
  const mediaKey = buildMediaKey('signatures', rowId);
  await device.save(
    [{ table: 'signatures', rowId, op: 'upsert', payload: { orderId, signerName: 'Maria' } }],
    [{ mediaKey, bytes: await createImageBytes(mediaKey) }],
  );
  return mediaKey;
}

/** Returns the signature's media key. */
export async function setCompanySignature(device: TestDevice, field = 'repSignaturePath') {
  const mediaKey = buildMediaKey('signatures', randomUUID());
  const rowId = device.getWorkingSet().member.companyId;
  await device.save(
    [{ table: 'companies', rowId, op: 'upsert', payload: { [field]: mediaKey } }],
    [{ mediaKey, bytes: await createImageBytes(mediaKey) }],
  );
  return mediaKey;
}

/** Returns the payload of the Finish. */
export async function finishOrder(device: TestDevice, orderId: string) {
  const order = await device.getOrder(orderId);
  const { company, tables } = device.getWorkingSet();
  const payload = buildFinishPayload(order, company!, createRowLookup(tables), device.getNow());
  await updateOrder(device, orderId, payload);
  return payload;
}

/** Start, a product, a photo, the signature and Finish: five operations and two files. */
export async function performVisit(device: TestDevice, orderId: string) {
  await startOrder(device, orderId);
  const applicationId = await addProduct(device, orderId);
  const photoKey = await addPhoto(device, orderId);
  const signatureKey = await addSignature(device, orderId);
  const finishPayload = await finishOrder(device, orderId);
  return { applicationId, photoKey, signatureKey, finishPayload };
}
