import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { buildMediaKey } from '@suindara/shared/schemas/media';
import { applyPushes } from '@suindara/shared/sync/push/apply-pushes';

import {
  buildFinish,
  buildUpsert,
  CLIENT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { saveMember } from '../../src/services/companies/members';
import { setSubscriptionDates } from '../../src/services/companies/subscription';
import { type CompanyLock, withCompanyLock } from '../../src/services/company-lock';
import { DAY_MS } from '../../src/services/durations';
import { generatePlanOrders } from '../../src/services/sync/generate-plan-orders';
import {
  markDatabaseRestored,
  RESTORE_ORDER_NUMBER_GAP,
} from '../../src/services/sync/mark-restored';
import { executePushes } from '../../src/services/sync/push';
import { createSyncTransaction } from '../../src/services/sync/sync-transaction';
import { createImage } from '../test-orders';
import { startTestServer } from '../test-server';
import type { SyncClient } from './sync-client';
import { buildList, createSyncCompany } from './sync-company';

const server = await startTestServer();
const { dependencies } = server;
const { database } = dependencies;
afterEach(server.clock.resetTime);
afterAll(server.close);

/** Commits `write` only once the request that `sendRequest` starts is blocked by it. */
async function raceWithTransaction<Result>(
  companyId: string,
  write: (lock: CompanyLock) => Promise<unknown>,
  sendRequest: () => Promise<Result>,
) {
  const { response } = await withCompanyLock(dependencies, companyId, async (lock) => {
    await write(lock);
    const response = sendRequest();
    await vi.waitUntil(
      () =>
        database.sequelize.query(
          `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
          { plain: true },
        ),
      { interval: 5, timeout: 20_000 },
    );
    return { response };
  });
  return response;
}

describe('concurrent pushes', () => {
  it('number orders without gaps, and a concurrent reader skips no row', async () => {
    const { admin, attendant, buildOrder } = await createSyncCompany(server);
    let isWriting = true;
    const writers = Promise.all(
      buildList(8, async () => {
        for (let index = 0; index < 10; index += 1) await admin.applyOperations(buildOrder());
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) await attendant.pullPage();
    await writers;

    const numbers = (await attendant.pullRows('serviceOrders')).map(({ number }) => number!);
    expect(numbers.sort((left, right) => left - right)).toEqual(
      buildList(80, (index) => index + 1),
    );
  });

  it('apply one of two Finishes and hold the other', async () => {
    const { admin, technicianA, buildOrder, productId } = await createSyncCompany(server);
    const [orderId] = await admin.applyOperations(buildOrder());
    const outcomes = await Promise.all(
      [admin, technicianA].map((client) => client.pushOperations(buildFinish(orderId, productId))),
    );

    expect(outcomes.flat().sort()).toEqual(['applied', 'order_completed']);
    expect(await admin.pullRows('heldWork')).toHaveLength(1);
  });

  it.each([
    ['row id', 'forbidden'],
    ['child row id', 'duplicate_id'],
    ['document code', 'duplicate_id'],
  ] as const)(
    'reject only the operation whose %s another company is inserting',
    async (kind, expectedCode) => {
      const [first, second] = [await createSyncCompany(server), await createSyncCompany(server)];
      const id = randomUUID();
      const buildOperations = ({ buildOrder }: typeof first) => {
        const order = buildOrder();
        const operationsByKind = {
          'row id': buildUpsert('clients', CLIENT_FIELDS, id),
          'child row id': buildUpsert('photos', { orderId: order.rowId }, id),
          'document code': buildOrder({ documentCode: id }),
        };
        return [order, operationsByKind[kind]];
      };

      const outcomes = await raceWithTransaction(
        first.company.id,
        (lock) =>
          applyPushes(
            [{ actorId: first.admin.member.id, inputs: buildOperations(first) }],
            createSyncTransaction(database, lock),
          ),
        () => second.admin.pushOperations(...buildOperations(second)),
      );

      expect(outcomes).toEqual(['applied', expectedCode]);
      expect(JSON.stringify(await first.admin.pullAllPages())).toContain(id);
      expect(JSON.stringify(await second.admin.pullAllPages())).not.toContain(id);
      expect(second.admin.listRows('serviceOrders')).toMatchObject([{ number: 1 }]);
    },
  );

  it('use the role that the member has once the lock is acquired', async () => {
    const { company, attendant, buildOrder } = await createSyncCompany(server);
    const outcomes = await raceWithTransaction(
      company.id,
      (lock) => saveMember(dependencies, lock, { ...attendant.member, role: 'technician' }),
      () => attendant.pushOperations(buildOrder()),
    );

    expect(outcomes).toEqual(['forbidden']);
  });
});

describe('pushes that share a transaction', () => {
  async function executeBatch(...pushes: [sender: SyncClient, ...operations: unknown[]][]) {
    const responses = await executePushes(
      dependencies,
      pushes[0][0].member.companyId,
      pushes.map(([{ member }, ...inputs]) => ({ actorId: member.id, inputs })),
    );
    return responses.map(({ results }) => results.map(({ outcome, code }) => code ?? outcome));
  }

  it("are each evaluated with their own member's role and receipts", async () => {
    const { admin, technicianA, buildOrder } = await createSyncCompany(server);
    const [storedOperation, newOperation] = [buildOrder(), buildOrder()];
    await admin.applyOperations(storedOperation);

    expect(
      await executeBatch(
        [admin, newOperation],
        [
          technicianA,
          { ...buildOrder(), id: storedOperation.id },
          { ...buildOrder(), id: newOperation.id },
        ],
        [admin, storedOperation, newOperation, buildOrder()],
      ),
    ).toEqual([['applied'], ['forbidden', 'forbidden'], ['applied', 'applied', 'applied']]);
    expect((await admin.pullRows('serviceOrders')).map(({ number }) => number).sort()).toEqual([
      1, 2, 3,
    ]);
  });

  it('record the member who referred to each file', async () => {
    const { admin, technicianA, buildOrder } = await createSyncCompany(server);
    const [orderId] = await admin.applyOperations(buildOrder());
    const photos = buildList(2, () => buildUpsert('photos', { orderId }));
    await executeBatch([technicianA, photos[0]], [admin, photos[1]]);

    const owners = await Promise.all(
      photos.map(({ rowId }) =>
        database.models.mediaOwners.findOne({
          where: { mediaKey: buildMediaKey('photos', rowId) },
          raw: true,
        }),
      ),
    );
    expect(owners).toMatchObject([
      { memberId: technicianA.member.id },
      { memberId: admin.member.id },
    ]);
  });

  it("keep a rejected row held when another member's Finish has a row with its id", async () => {
    const { admin, technicianA, buildOrder, productId } = await createSyncCompany(server);
    const [orderId] = await admin.applyOperations(buildOrder());
    const photo = buildUpsert('photos', { orderId, caption: 'Ralo' });
    const finish = buildFinish(orderId, productId);
    finish.payload.photos = [{ id: photo.rowId }];

    expect(await executeBatch([admin, finish], [technicianA, photo])).toEqual([
      ['applied'],
      ['order_completed'],
    ]);
    expect(await admin.pullRows('heldWork')).toMatchObject([
      { photos: [{ caption: 'Ralo' }], deletedAt: null },
    ]);
  });
});

describe('generatePlanOrders', () => {
  it('pauses while the company is read-only, then creates each visit once across parallel runs', async () => {
    const { company, admin, buildPlan, today } = await createSyncCompany(server);
    await admin.applyOperations(buildPlan());
    server.clock.advanceTime(14 * DAY_MS);
    await generatePlanOrders(dependencies);
    expect(await admin.pullRows('serviceOrders')).toHaveLength(9);

    await setSubscriptionDates(dependencies, company.id, {
      subscriptionExpiresAt: '2999-01-01T00:00:00.000Z',
    });
    await Promise.all(buildList(3, () => generatePlanOrders(dependencies)));
    const dates = (await admin.pullRows('serviceOrders')).map(({ scheduledDate }) => scheduledDate);
    expect(dates.sort()).toEqual(buildList(11, (index) => addDays(today, 7 * index)));
  });
});

describe('a restored database', () => {
  it('restarts every pull and skips order numbers ahead', async () => {
    const { admin, buildOrder } = await createSyncCompany(server);
    await admin.applyOperations(buildOrder());
    await admin.pullAllPages();
    await markDatabaseRestored(database);

    expect(await admin.pullPage()).toMatchObject({
      resetRequired: true,
      resetReason: 'database_restored',
      changes: { serviceOrders: [{ number: 1 }] },
    });
    const [orderId] = await admin.applyOperations(buildOrder());
    expect((await admin.pullOrder(orderId)).number).toBe(RESTORE_ORDER_NUMBER_GAP + 2);
  });

  it('is recognized by a cursor ahead of the company, even when it was not marked', async () => {
    const { company, admin } = await createSyncCompany(server);
    await admin.pullAllPages();
    await database.models.companies.decrement('syncVersion', { where: { id: company.id } });

    expect((await admin.pullPage()).resetReason).toBe('database_restored');
  });
});

describe('one write of several rows', () => {
  it('keeps each JSON value with its row, whatever text it holds', async () => {
    const { admin, productId, buildOrder } = await createSyncCompany(server);
    const clientNames = ['Bloco A\nBloco B', null, 'null', '\\n "{$1}" \' 🦉\r\n\u2028ç'];
    const orders = clientNames.map(() => buildOrder());
    const finishes = orders.flatMap(({ rowId }, index) => {
      const clientName = clientNames[index];
      return clientName
        ? buildFinish(rowId, productId, { completionSnapshot: { clientName } })
        : [];
    });

    await admin.applyOperations(...orders, ...finishes);

    for (const [index, clientName] of clientNames.entries()) {
      expect(await admin.pullOrder(orders[index]!.rowId)).toMatchObject({
        completionSnapshot: clientName && { clientName },
      });
    }
  });
});

describe('image verification', () => {
  const createTruncatedImage = async (mediaKey: string) =>
    (await createImage(mediaKey, 800)).subarray(0, -1000);

  it.each([
    ['a truncated JPEG', 'photos', createTruncatedImage],
    ['a truncated PNG', 'signatures', createTruncatedImage],
    ['more than MAX_MEDIA_PIXELS', 'photos', (mediaKey: string) => createImage(mediaKey, 5001)],
    ['an empty body', 'photos', async () => new Uint8Array()],
  ] as const)('refuses %s', async (_name, table, createBytes) => {
    const { admin, buildOrder } = await createSyncCompany(server);
    const [orderId] = await admin.applyOperations(buildOrder());
    const [rowId] = await admin.applyOperations(buildUpsert(table, { orderId, signerName: 'Ana' }));
    const mediaKey = buildMediaKey(table, rowId);

    await expect(
      admin.api.media.uploadMedia(mediaKey, await createBytes(mediaKey)),
    ).rejects.toMatchObject({ code: 'invalid_media' });
  });
});
