import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { dropRequest } from '../../test/device/faulty-network';
import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addPhoto, createOrder, startOrder } from '../../test/device/user-actions';
import { signOut } from '../store/session-thunks';
import { useCompany } from './useCompany';
import { useMedia } from './useMedia';
import { useOrder } from './useOrder';
import { useOrderSummaries } from './useOrderSummaries';
import { useRows } from './useRows';
import { useSession } from './useSession';
import { useStoredValue } from './useStoredValue';
import { useSyncStatus } from './useSyncStatus';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
vi.useFakeTimers();

/** Renders the data hooks on the attendant's device, and records the result of each later render. */
async function renderDataHooks() {
  const team = await createTestTeam(createMemoryTestServer());
  const { attendant, technicianA, orderId } = team;
  const unsentPhotoKey = await addPhoto(technicianA, orderId);
  const renders = [];
  function DataConsumer() {
    renders.push({
      ...useOrderSummaries({ statuses: ['scheduled'] }),
      order: useOrder(orderId).order,
      clients: useRows('clients'),
      company: useCompany(),
      photo: useMedia(unsentPhotoKey),
      status: useSyncStatus(),
      storedValue: useStoredValue('draft'),
    });
    return null;
  }
  const SessionGate = () => (useSession().status === 'ready' ? createElement(DataConsumer) : null);

  attendant.platform.connectivity.setOnline(true);
  const renderer = await act(async () =>
    create(createElement(Provider, { store: attendant.store }, createElement(SessionGate))),
  );
  onTestFinished(() => act(async () => renderer.unmount()));
  const lastRender = renders.splice(0).at(-1);
  expect(lastRender).toMatchObject({ summaries: [{ number: 1 }], order: { number: 1 } });
  return { ...team, renders, lastRender };
}

function advanceToNextPoll() {
  return act(() => vi.advanceTimersByTimeAsync(3000));
}

describe('the data hooks', () => {
  it('render nothing for a poll without changes', async () => {
    const { attendant, renders } = await renderDataHooks();
    attendant.network.requestUrls = [];

    await advanceToNextPoll();

    expect(new Set(attendant.network.requestUrls)).toEqual(new Set(['/sync/pull']));
    expect(renders).toEqual([]);
  });

  it('show an unsent save in the order, the list and the pending count', async () => {
    const { attendant, orderId, renders } = await renderDataHooks();
    attendant.network.interceptRequests('/', dropRequest);

    await act(() => startOrder(attendant, orderId));

    expect(renders.at(-1)).toMatchObject({
      order: { status: 'in_progress' },
      summaries: [],
      status: { pendingCount: 1 },
    });
  });

  it('show a pulled order of another day without emptying the list in between', async () => {
    const { admin, technicianA, renders } = await renderDataHooks();
    await createOrder(admin, technicianA, { scheduledDate: '2027-01-01' });
    await admin.sync();

    await advanceToNextPoll();

    expect(renders.at(-1).summaries).toMatchObject([{ number: 2 }, { number: 1 }]);
    expect(renders.at(-1).clients).toHaveLength(2);
    expect(renders.filter(({ summaries, isLoading }) => isLoading || !summaries.length)).toEqual(
      [],
    );
  });

  it("show another device's photo once it has been uploaded", async () => {
    const { technicianA, renders, lastRender } = await renderDataHooks();
    expect(lastRender.photo).toMatchObject({ uri: null, isLoading: false });

    await technicianA.sync();
    await advanceToNextPoll();

    expect(renders.at(-1).photo.uri).toMatch(/\.jpg$/);
  });

  it('show a stored value, which survives a restart', async () => {
    const { attendant, renders, lastRender } = await renderDataHooks();

    await act(() => lastRender.storedValue[1]({ batch: 'L-0' }));

    expect(renders.at(-1).storedValue[0]).toEqual({ batch: 'L-0' });
    await act(() => attendant.restart());
    expect(attendant.getWorkingSet().values.get('draft')).toEqual({ batch: 'L-0' });
  });

  it('are not rendered without data during a sign-out', async () => {
    const { attendant, renders } = await renderDataHooks();

    expect(await act(() => attendant.dispatch(signOut()))).toBe(true);

    expect(renders).toEqual([]);
  });
});
