import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { SessionApi } from '@suindara/shared/api/client';
import { buildMediaKey } from '@suindara/shared/schemas/media';
import type { SyncOperation } from '@suindara/shared/schemas/sync';
import { ROOT_TABLES, type RowsByTable } from '@suindara/shared/schemas/tables';

import {
  APPLICATION_FIELDS,
  buildUpsert,
  CLIENT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../packages/shared/test/operations';

/** Pushes the operations, and throws unless all are applied. */
export async function saveOperations(api: SessionApi, ...operations: SyncOperation[]) {
  const { results } = await api.sync.pushOperations(operations);
  const failure = results.find(({ outcome }) => outcome !== 'applied');
  if (failure) throw new Error(`operation was not applied: ${JSON.stringify(failure)}`);
}

export async function pullAllPages(api: SessionApi) {
  const pages = [await api.sync.pullChanges(null)];
  while (pages.at(-1).hasMore) pages.push(await api.sync.pullChanges(pages.at(-1).cursor));
  return pages;
}

export async function pullAllRows(api: SessionApi) {
  const pages = await pullAllPages(api);
  return Object.fromEntries(
    ROOT_TABLES.map((table) => [table, pages.flatMap(({ changes }) => changes[table])]),
  ) as RowsByTable;
}

/** The same bytes for every key of one format. */
export function createImage(mediaKey: string, sidePixels = 8) {
  return sharp({
    create: { width: sidePixels, height: sidePixels, channels: 3, background: 'gray' },
  })
    .toFormat(mediaKey.endsWith('.png') ? 'png' : 'jpeg')
    .toBuffer();
}

export async function uploadImage(api: SessionApi, mediaKey: string) {
  return api.media.uploadMedia(mediaKey, await createImage(mediaKey));
}

/** Saves the rows and images that a company needs to issue a certificate, and returns their ids. */
export async function saveReferenceRows(adminApi: SessionApi, technicianId: string) {
  const [clientId, serviceTypeId, pestId, productId, equipmentTypeId, stationId] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const companyImages = {
    repSignaturePath: buildMediaKey('signatures', randomUUID()),
    techSignaturePath: buildMediaKey('signatures', randomUUID()),
    logoPath: buildMediaKey('logos', randomUUID()),
  };
  const { member } = await adminApi.account.getAccount();
  await saveOperations(
    adminApi,
    buildUpsert('companies', companyImages, member.companyId),
    buildUpsert('clients', CLIENT_FIELDS, clientId),
    buildUpsert('serviceTypes', { name: 'Controle de lacraias' }, serviceTypeId),
    buildUpsert('pests', { name: 'Lacraia' }, pestId),
    buildUpsert('products', PRODUCT_FIELDS, productId),
    buildUpsert('equipmentTypes', { name: 'Placa adesiva' }, equipmentTypeId),
    buildUpsert('monitoringStations', { clientId, equipmentTypeId, number: 1 }, stationId),
  );
  await Promise.all(Object.values(companyImages).map((key) => uploadImage(adminApi, key)));
  const visitDetails = {
    clientId,
    technicianId,
    address: CLIENT_FIELDS.address,
    scheduledTime: '09:00',
    serviceTypeIds: [serviceTypeId],
  };
  return {
    ...companyImages,
    clientId,
    pestId,
    productId,
    equipmentTypeId,
    stationId,
    visitDetails,
  };
}

type ReferenceRows = Awaited<ReturnType<typeof saveReferenceRows>>;

export function createOrderUpsert({ visitDetails }: ReferenceRows) {
  return buildUpsert('serviceOrders', { ...visitDetails, scheduledDate: '2026-03-10' });
}

/** Saves an order with a pest, a product, a station reading, a photo and a signature. */
export async function saveCompletedOrder(
  officeApi: SessionApi,
  technicianApi: SessionApi,
  rows: ReferenceRows,
) {
  const { pestId, productId, equipmentTypeId, stationId } = rows;
  const order = createOrderUpsert(rows);
  const [photoId, signatureId] = [randomUUID(), randomUUID()];
  const finishedAt = '2026-03-10T13:00:00.000Z';
  const finishPayload = {
    startedAt: '2026-03-10T12:00:00.000Z',
    finishedAt,
    orderPests: [{ pestId }],
    productApplications: [{ id: randomUUID(), productId, ...APPLICATION_FIELDS }],
    equipmentInstalls: [
      {
        id: randomUUID(),
        equipmentTypeId,
        stationId,
        quantity: 1,
        location: 'Depósito',
        value: '2',
        activity: 2,
      },
    ],
    photos: [{ id: photoId }],
    signatures: [{ id: signatureId, signerName: 'João Pereira', signedAt: finishedAt }],
  };
  const photoKey = buildMediaKey('photos', photoId);
  const signatureKey = buildMediaKey('signatures', signatureId);
  await saveOperations(officeApi, order);
  await saveOperations(technicianApi, buildUpsert('serviceOrders', finishPayload, order.rowId));
  await Promise.all([photoKey, signatureKey].map((key) => uploadImage(technicianApi, key)));
  return { orderId: order.rowId, photoKey, signatureKey };
}
