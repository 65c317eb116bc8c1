import { describe, expect, it } from 'vitest';

import {
  APPLICATION_FIELDS,
  buildDelete,
  buildUpsert,
  PRODUCT_FIELDS,
} from '../../../test/operations';
import { createRuleFixture, getTimestamp } from '../../../test/rule-fixture';

describe('child row operations', () => {
  it('keeps the recorded product data after the product is edited and deleted', () => {
    const { runOperation, getOrder, admin, technicianA, orderId, productId } = createRuleFixture();
    const application = buildUpsert('productApplications', {
      orderId,
      productId,
      ...APPLICATION_FIELDS,
    });
    runOperation(technicianA, application);
    runOperation(admin, buildUpsert('products', { antidote: 'Atropina' }, productId));
    runOperation(admin, buildDelete('products', productId));
    runOperation(
      technicianA,
      buildUpsert('productApplications', { productId, area: 'Forro' }, application.rowId),
    );

    expect(getOrder().productApplications).toMatchObject([
      { area: 'Forro', productSnapshot: PRODUCT_FIELDS },
    ]);
  });

  it('takes a new snapshot when the row names another product', () => {
    const { runOperation, insertRow, getOrder, technicianA, orderId, productId } =
      createRuleFixture();
    const rowId = insertRow('productApplications', { orderId, productId, ...APPLICATION_FIELDS });
    const otherProductId = insertRow('products', { ...PRODUCT_FIELDS, name: 'Ratibloc' });
    runOperation(
      technicianA,
      buildUpsert('productApplications', { productId: otherProductId }, rowId),
    );

    expect(getOrder().productApplications[0]?.productSnapshot.name).toBe('Ratibloc');
  });

  it('completes a partial or null snapshot from the catalog', () => {
    const { insertRow, getOrder, orderId, productId } = createRuleFixture();
    const equipmentTypeId = insertRow('equipmentTypes', { name: 'Tanque', category: 'cleaning' });
    const equipmentSnapshot = { name: 'Reservatório', valueLabel: 'Volume (L)' };
    insertRow('equipmentInstalls', { orderId, equipmentTypeId, quantity: 1, equipmentSnapshot });
    for (const productSnapshot of [{ name: 'Deltamax' }, null]) {
      insertRow('productApplications', {
        orderId,
        productId,
        ...APPLICATION_FIELDS,
        productSnapshot,
      });
    }

    expect(getOrder()).toMatchObject({
      equipmentInstalls: [{ equipmentSnapshot: { ...equipmentSnapshot, category: 'cleaning' } }],
      productApplications: [
        { productSnapshot: { ...PRODUCT_FIELDS, name: 'Deltamax' } },
        { productSnapshot: PRODUCT_FIELDS },
      ],
    });
  });

  it('accepts quantities and readings as numbers or as text', () => {
    const { insertRow, getOrder, orderId, productId, equipmentTypeId } = createRuleFixture();
    insertRow('productApplications', { orderId, productId, ...APPLICATION_FIELDS, quantity: 2.5 });
    insertRow('equipmentInstalls', { orderId, equipmentTypeId, quantity: '2', value: 30 });

    expect(getOrder()).toMatchObject({
      productApplications: [{ quantity: '2.5' }],
      equipmentInstalls: [{ quantity: 2, value: '30' }],
    });
  });

  it.each([
    { batchExpiry: '13/2026' },
    { quantity: '0' },
    { quantity: 0 },
    { quantity: '-1' },
    { dilution: ' ' },
    { batch: '' },
    { area: null },
    { unit: 'gal' },
  ])('rejects a product application with %o', (fields) => {
    const { runOperation, technicianA, orderId, productId } = createRuleFixture();
    const payload = { orderId, productId, ...APPLICATION_FIELDS, ...fields };

    expect(runOperation(technicianA, buildUpsert('productApplications', payload))).toBe(
      'invalid_payload',
    );
  });

  it('restores an unmarked pest only by a newer operation', () => {
    const { runOperation, getOrder, technicianA, orderId, pestId } = createRuleFixture();
    const rowId = `${orderId}:${pestId}`;
    const markPest = (time: string) =>
      runOperation(
        technicianA,
        buildUpsert('orderPests', { updatedAt: getTimestamp(time) }, rowId),
      );
    markPest('09:00');
    runOperation(
      technicianA,
      buildDelete('orderPests', rowId, { updatedAt: getTimestamp('10:00') }),
    );

    expect([markPest('09:30'), markPest('10:30')]).toEqual(['newer_edit_exists', 'applied']);
    expect(getOrder().orderPests).toMatchObject([{ pestName: 'Ratazana', warrantyDays: 90 }]);
  });

  it('does not restore any other deleted row', () => {
    const { runOperation, insertRow, getOrder, technicianA, orderId } = createRuleFixture();
    const photoId = insertRow('photos', { orderId });
    runOperation(technicianA, buildDelete('photos', photoId, { updatedAt: getTimestamp('10:00') }));

    expect(runOperation(technicianA, buildUpsert('photos', { orderId }, photoId))).toBe(
      'newer_edit_exists',
    );
    expect(getOrder().photos).toEqual([]);
  });

  it('holds the eleventh photo for the office', () => {
    const { runOperation, getOrder, rows, technicianA, orderId } = createRuleFixture();
    const photos = Array.from({ length: 11 }, () => buildUpsert('photos', { orderId }));

    expect(photos.map((photo) => runOperation(technicianA, photo)).at(-1)).toBe(
      'photo_limit_exceeded',
    );
    expect(getOrder().photos).toHaveLength(10);
    expect(rows.listRows('heldWork')).toMatchObject([{ photos: [{ id: photos[10]!.rowId }] }]);
  });

  it("rejects another order's row id or imagePath, and a foreign remoteKey", () => {
    const { runOperation, insertRow, technicianA, orderId, schedule } = createRuleFixture();
    const signatureId = insertRow('signatures', {
      orderId: insertRow('serviceOrders', schedule),
      signerName: 'Ana',
    });
    const signature = { orderId, signerName: 'João' };
    const imagePath = `signatures/${signatureId}.png`;

    expect(runOperation(technicianA, buildUpsert('signatures', signature, signatureId))).toBe(
      'duplicate_id',
    );
    expect(runOperation(technicianA, buildUpsert('signatures', { ...signature, imagePath }))).toBe(
      'duplicate_id',
    );
    expect(
      runOperation(technicianA, buildUpsert('photos', { orderId, remoteKey: imagePath })),
    ).toBe('protected_field');
  });
});
