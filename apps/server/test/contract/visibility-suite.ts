import { expect, it } from 'vitest';

import {
  buildFinish,
  buildOrderUpdate,
  buildUpsert,
  CLIENT_FIELDS,
} from '../../../../packages/shared/test/operations';
import type { SyncClient } from '../sync/sync-client';
import { createSyncCompany } from '../sync/sync-company';
import type { ContractServer } from './contract-server';

/** The ids in every table of which a technician receives only a part. */
async function pullRestrictedIds(client: SyncClient) {
  await client.pullAllPages();
  return client.listIds(
    'clients',
    'clientSites',
    'monitoringStations',
    'servicePlans',
    'serviceOrders',
    'heldWork',
  );
}

export function defineVisibilityTests(server: ContractServer) {
  async function createCompanyWithStations() {
    const fixture = await createSyncCompany(server);
    const { admin, clientId, equipmentTypeId } = fixture;
    const rowIds = await admin.applyOperations(
      buildUpsert('clientSites', { clientId, ...CLIENT_FIELDS }),
      buildUpsert('monitoringStations', { clientId, equipmentTypeId, number: 1 }),
    );
    const [otherClientId] = await admin.applyOperations(buildUpsert('clients', CLIENT_FIELDS));
    return { ...fixture, otherClientId, clientRowIds: [clientId, ...rowIds] };
  }

  it.each(['first', 'incremental'])(
    "gives a technician only their orders and those orders' clients in a pull that is %s",
    async (kind) => {
      const {
        admin,
        attendant,
        technicianA,
        technicianB,
        buildOrder,
        buildPlan,
        productId,
        otherClientId,
        clientRowIds,
        today,
      } = await createCompanyWithStations();
      if (kind === 'incremental') await technicianA.pullAllPages();
      const otherVisit = {
        clientId: otherClientId,
        technicianId: technicianB.member.id,
        assistantIds: [technicianA.member.id],
      };
      const [orderId] = await admin.applyOperations(
        buildOrder(),
        buildOrder(otherVisit),
        buildPlan({ ...otherVisit, endDate: today }),
        buildUpsert('clients', { notes: 'Edited' }, otherClientId),
      );
      await technicianA.pushOperations(
        buildFinish(orderId, productId),
        buildFinish(orderId, productId),
      );

      expect(await pullRestrictedIds(technicianA)).toEqual(new Set([orderId, ...clientRowIds]));
      expect((await pullRestrictedIds(attendant)).size).toBe(9);
      const sharedTables = [
        'members',
        'serviceTypes',
        'pests',
        'products',
        'equipmentTypes',
      ] as const;
      expect(technicianA.listIds(...sharedTables)).toEqual(attendant.listIds(...sharedTables));
    },
  );

  it("moves a client's rows with its orders, and removes them when the last order leaves", async () => {
    const { admin, technicianA, technicianB, buildOrder, clientRowIds } =
      await createCompanyWithStations();
    const [firstId, secondId] = await admin.applyOperations(buildOrder(), buildOrder());
    await Promise.all([technicianA.pullAllPages(), technicianB.pullAllPages()]);
    const assignOrder = (orderId: string, { member }: SyncClient) =>
      admin.applyOperations(buildOrderUpdate(orderId, { technicianId: member.id }));

    await assignOrder(firstId, technicianB);
    expect(await pullRestrictedIds(technicianA)).toEqual(new Set([secondId, ...clientRowIds]));
    expect(await pullRestrictedIds(technicianB)).toEqual(new Set([firstId, ...clientRowIds]));
    await assignOrder(secondId, technicianB);
    expect(await pullRestrictedIds(technicianA)).toEqual(new Set());
    await assignOrder(firstId, technicianA);
    expect(await pullRestrictedIds(technicianA)).toEqual(new Set([firstId, ...clientRowIds]));
  });

  it("replaces the client's rows when an order's client changes", async () => {
    const { admin, technicianA, buildOrder, otherClientId } = await createCompanyWithStations();
    const [orderId] = await admin.applyOperations(buildOrder());
    await technicianA.pullAllPages();
    await admin.applyOperations(buildOrderUpdate(orderId, { clientId: otherClientId }));

    expect(await pullRestrictedIds(technicianA)).toEqual(new Set([orderId, otherClientId]));
  });

  it('sends only the order after a change to one of its child rows', async () => {
    const { admin, technicianA, buildOrder } = await createCompanyWithStations();
    const [orderId] = await admin.applyOperations(buildOrder());
    await technicianA.pullAllPages();
    await technicianA.applyOperations(buildUpsert('photos', { orderId }));

    expect(Object.values((await technicianA.pullPage()).changes).flat()).toMatchObject([
      { id: orderId, photos: [{ orderId }] },
    ]);
  });

  it("completes an order under the client that the Finish names, only if it was the order's", async () => {
    const { admin, technicianA, buildOrder, productId, clientId, otherClientId } =
      await createCompanyWithStations();
    const [movedId, unmovedId] = await admin.applyOperations(buildOrder(), buildOrder());
    await admin.applyOperations(buildOrderUpdate(movedId, { clientId: otherClientId }));
    await technicianA.pullAllPages();
    await technicianA.applyOperations(
      buildFinish(movedId, productId, { clientId }),
      buildFinish(unmovedId, productId, { clientId: otherClientId }),
    );

    expect(await admin.pullOrder(movedId)).toMatchObject({
      clientId,
      completionSnapshot: { clientName: CLIENT_FIELDS.name },
      completionConflicts: ['rescheduled'],
    });
    expect(await admin.pullOrder(unmovedId)).toMatchObject({ clientId, completionConflicts: [] });
    expect(await pullRestrictedIds(technicianA)).not.toContain(otherClientId);
  });

  it('returns a reassigned order to the former assignee who finished it', async () => {
    const { admin, technicianA, technicianB, buildOrder, productId, clientRowIds } =
      await createCompanyWithStations();
    const [orderId] = await admin.applyOperations(buildOrder());
    await admin.applyOperations(buildOrderUpdate(orderId, { technicianId: technicianB.member.id }));
    await Promise.all([technicianA.pullAllPages(), technicianB.pullAllPages()]);
    await technicianA.applyOperations(buildFinish(orderId, productId));

    expect(await pullRestrictedIds(technicianA)).toEqual(new Set([orderId, ...clientRowIds]));
    expect(await pullRestrictedIds(technicianB)).toEqual(new Set());
  });

  it('applies a role change on the next request, and restarts the pull once', async () => {
    const { admin, attendant, buildOrder } = await createCompanyWithStations();
    await attendant.applyOperations(buildOrder());
    await attendant.pullAllPages();
    await admin.api.members.changeRole(attendant.member.id, 'technician');

    expect(await attendant.pushOperations(buildOrder())).toEqual(['forbidden']);
    expect(await attendant.pullPage()).toMatchObject({
      resetRequired: true,
      resetReason: 'role_changed',
    });
    expect(await attendant.pullPage()).toMatchObject({ resetRequired: false, resetReason: null });
    expect(await pullRestrictedIds(attendant)).toEqual(new Set());
    expect(attendant.listRows('members')).toHaveLength(4);
  });

  it("grants nothing for another member's cursor, and refuses a malformed one", async () => {
    const { admin, technicianB, buildOrder } = await createCompanyWithStations();
    technicianB.cursor = (await admin.pullPage()).cursor;
    await admin.applyOperations(buildOrder());

    expect(await pullRestrictedIds(technicianB)).toEqual(new Set());
    await expect(admin.api.sync.pullChanges('2026-01-01')).rejects.toMatchObject({
      code: 'invalid_cursor',
    });
  });
}
