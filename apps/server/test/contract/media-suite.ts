import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  buildFinish,
  buildIssuerSignatures,
  buildOrderUpdate,
  buildDelete,
  buildUpsert,
} from '../../../../packages/shared/test/operations';
import { DAY_MS } from '../../src/services/durations';
import type { SyncClient } from '../sync/sync-client';
import { buildList, createSyncCompany } from '../sync/sync-company';
import { createImage } from '../test-orders';
import type { ContractServer } from './contract-server';

const JPEG = new Uint8Array(await createImage('image.jpg'));
const OTHER_JPEG = new Uint8Array(await createImage('image.jpg', 32));
const PNG = new Uint8Array(await createImage('image.png'));

function getImage(mediaKey: string) {
  return mediaKey.endsWith('.jpg') ? JPEG : PNG;
}

/** Returns the `remoteKey` or the error code. */
function uploadImage({ api }: SyncClient, mediaKey: string, bytes = getImage(mediaKey)) {
  return api.media.uploadMedia(mediaKey, bytes).then(
    ({ remoteKey }) => remoteKey,
    ({ code }) => code,
  );
}

/** Returns the bytes or the error code. */
function downloadImage({ api }: SyncClient, mediaKey: string) {
  return api.media.downloadMedia(mediaKey).catch(({ code }) => code);
}

export function defineMediaTests(server: ContractServer) {
  async function createCompanyWithPhoto() {
    const fixture = await createSyncCompany(server);
    const [orderId] = await fixture.admin.applyOperations(fixture.buildOrder());
    const photo = buildUpsert('photos', { orderId });
    return { ...fixture, orderId, photo, photoKey: `photos/${photo.rowId}.jpg` };
  }

  it('accepts bytes after their row, also after completion, and stamps the order', async () => {
    const { attendant, technicianA, orderId, productId, photo, photoKey } =
      await createCompanyWithPhoto();
    expect(await uploadImage(technicianA, photoKey)).toBe('not_found');
    await technicianA.applyOperations(photo, buildFinish(orderId, productId));
    const order = await attendant.pullOrder(orderId);
    expect(await downloadImage(attendant, photoKey)).toBe('not_found');

    for (const mediaKey of [photoKey, order.signatures[0]!.imagePath]) {
      expect(await uploadImage(technicianA, mediaKey)).toBe(mediaKey);
      expect(await downloadImage(attendant, mediaKey)).toEqual(getImage(mediaKey));
      expect((await attendant.pullPage()).changes.serviceOrders).toEqual([
        { ...order, photos: [{ ...order.photos[0], remoteKey: photoKey }] },
      ]);
    }
  });

  it('repeats an upload, but refuses other bytes, another format and more than 5 MB', async () => {
    const { technicianA, photo, photoKey } = await createCompanyWithPhoto();
    await technicianA.applyOperations(photo);
    const results = [];
    for (const bytes of [PNG, new Uint8Array(5 * 1024 * 1024 + 1), JPEG, JPEG, OTHER_JPEG]) {
      results.push(await uploadImage(technicianA, photoKey, bytes));
    }

    expect(results).toEqual([
      'invalid_media',
      'payload_too_large',
      photoKey,
      photoKey,
      'media_conflict',
    ]);
    expect(await downloadImage(technicianA, photoKey)).toEqual(JPEG);
  });

  it("moves read access with the order, and still takes the former assignee's bytes", async () => {
    const { admin, technicianA, technicianB, orderId, photo, photoKey } =
      await createCompanyWithPhoto();
    const otherAdmin = (await createSyncCompany(server)).admin;
    await technicianA.applyOperations(photo);
    for (const client of [technicianB, otherAdmin]) {
      expect(await uploadImage(client, photoKey)).toBe('not_found');
    }
    await admin.applyOperations(buildOrderUpdate(orderId, { technicianId: technicianB.member.id }));

    expect(await uploadImage(technicianA, photoKey)).toBe(photoKey);
    expect(await downloadImage(technicianB, photoKey)).toEqual(JPEG);
    for (const client of [technicianA, otherAdmin]) {
      expect(await downloadImage(client, photoKey)).toBe('not_found');
    }
  });

  it("does not reveal a client's signature to a member who names it in their own rows", async () => {
    const { admin, technicianA, technicianB, orderId, buildOrder, productId } =
      await createCompanyWithPhoto();
    const other = await createSyncCompany(server);
    const [signatureId] = await technicianA.applyOperations(
      buildUpsert('signatures', { orderId, signerName: 'Ana' }),
    );
    const repSignaturePath = await uploadImage(technicianA, `signatures/${signatureId}.png`);
    const [ownOrderId] = await admin.applyOperations(
      buildOrder({ technicianId: technicianB.member.id }),
    );
    await technicianB.applyOperations(
      buildFinish(ownOrderId, productId, { issuerSnapshot: { repSignaturePath } }),
    );
    await other.admin.applyOperations(
      buildUpsert('companies', { repSignaturePath }, other.company.id),
    );

    for (const client of [technicianB, other.admin]) {
      expect(await downloadImage(client, repSignaturePath)).toBe('not_found');
    }
  });

  it('keeps replaced company images uploadable by admins and readable by all members', async () => {
    const { company, admin, attendant, technicianA } = await createSyncCompany(server);
    const images = { ...buildIssuerSignatures(), logoPath: `logos/${randomUUID()}.png` };
    await admin.applyOperations(
      buildUpsert('companies', images, company.id),
      buildUpsert('companies', { ...buildIssuerSignatures(), logoPath: null }, company.id),
    );

    for (const mediaKey of Object.values(images)) {
      for (const client of [attendant, technicianA]) {
        expect(await uploadImage(client, mediaKey)).toBe('not_found');
      }
      expect(await uploadImage(admin, mediaKey)).toBe(mediaKey);
      expect(await downloadImage(technicianA, mediaKey)).toEqual(PNG);
    }
  });

  it("holds a removed member's work and media for 7 days, and lets them read nothing", async () => {
    const { admin, technicianA, photo, photoKey } = await createCompanyWithPhoto();
    await admin.api.members.removeMember(technicianA.member.id);

    expect((await technicianA.api.sync.pushOperations([photo])).results).toMatchObject([
      { outcome: 'rejected', code: 'member_removed', isHeld: true },
    ]);
    expect(await uploadImage(technicianA, photoKey)).toBe(photoKey);
    expect(await admin.pullRows('heldWork')).toMatchObject([{ photos: [{ remoteKey: photoKey }] }]);
    expect(await downloadImage(admin, photoKey)).toEqual(JPEG);
    expect(await downloadImage(technicianA, photoKey)).toBe('member_removed');
    await expect(technicianA.pullPage()).rejects.toMatchObject({ code: 'member_removed' });

    server.clock.advanceTime(7 * DAY_MS + 1);
    await expect(technicianA.pushOperations(photo)).rejects.toMatchObject({
      code: 'member_removed',
    });
    expect(await uploadImage(technicianA, photoKey)).toBe('member_removed');
  });

  it('moves a held photo onto the order, with its bytes, when a retry is applied', async () => {
    const { admin, technicianA, orderId, photo, photoKey } = await createCompanyWithPhoto();
    const [otherPhotoId] = await admin.applyOperations(
      ...buildList(10, () => buildUpsert('photos', { orderId })),
    );
    expect(await technicianA.pushOperations(photo)).toEqual(['photo_limit_exceeded']);
    await uploadImage(technicianA, photoKey);
    expect(await downloadImage(technicianA, photoKey)).toBe('not_found');
    await technicianA.applyOperations(buildDelete('photos', otherPhotoId), photo);

    expect((await admin.pullOrder(orderId)).photos.at(-1)?.remoteKey).toBe(photoKey);
    expect(admin.listRows('heldWork')).toMatchObject([
      { photos: [], deletedAt: expect.any(String) },
    ]);
    expect(await downloadImage(technicianA, photoKey)).toEqual(JPEG);
  });
}
