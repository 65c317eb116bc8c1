import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addProduct, startOrder } from '../../test/device/user-actions';
import { discardOperation } from '../store/sync-thunks';
import { RowOverlay } from './view/row-overlay';

describe('a device with queued work', () => {
  async function createDeviceWithQueue() {
    const { technicianA: device, orderId } = await createTestTeam(createMemoryTestServer());
    await startOrder(device, orderId);
    const applicationIds = [await addProduct(device, orderId), await addProduct(device, orderId)];
    const listApplicationIds = async () =>
      (await device.getOrder(orderId)).productApplications.map(({ id }) => id);
    return { device, orderId, applicationIds, listApplicationIds };
  }

  it('replays only the operation that a save adds', async () => {
    const { device, orderId, applicationIds, listApplicationIds } = await createDeviceWithQueue();
    const replayOperation = vi.spyOn(RowOverlay.prototype, 'replayOperation');
    onTestFinished(() => replayOperation.mockRestore());

    const applicationId = await addProduct(device, orderId);

    expect(replayOperation.mock.calls).toMatchObject([[{ rowId: applicationId }]]);
    expect(await listApplicationIds()).toEqual([...applicationIds, applicationId]);
  });

  it.each([0, 1])('drops the row of the discarded operation at index %i', async (index) => {
    const { device, applicationIds, listApplicationIds } = await createDeviceWithQueue();
    const { operation } = device.getWorkingSet().queue.slice(-2)[index];

    await device.dispatch(discardOperation(operation.id));

    expect(await listApplicationIds()).toEqual([applicationIds[1 - index]]);
  });
});
