import { afterEach, describe, expect, it, vi } from 'vitest';

import { respondWithError } from '../../test/device/faulty-network';
import { TestDevice } from '../../test/device/test-device';
import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addPhoto, startOrder } from '../../test/device/user-actions';
import { setForeground } from '../store/sync-thunks';

afterEach(() => void vi.useRealTimers());

async function countRequests(device: TestDevice, urlPrefix: string, durationMs: number) {
  device.network.requestUrls = [];
  await vi.advanceTimersByTimeAsync(durationMs);
  return device.network.requestUrls.filter((url) => url.startsWith(urlPrefix)).length;
}

describe('an online device', () => {
  async function createOnlineTeam() {
    vi.useFakeTimers();
    const team = await createTestTeam(createMemoryTestServer());
    for (const { platform } of [team.attendant, team.technicianA])
      platform.connectivity.setOnline(true);
    await vi.advanceTimersByTimeAsync(1);
    return team;
  }

  it('polls every 3 s for the office in the foreground, and otherwise every 60 s', async () => {
    const { attendant, technicianA } = await createOnlineTeam();

    expect(await countRequests(attendant, '/sync/pull', 60_000)).toBe(20);
    expect(await countRequests(technicianA, '/sync/pull', 60_000)).toBe(1);
    attendant.dispatch(setForeground(false));
    expect(await countRequests(attendant, '/sync/pull', 60_000)).toBe(1);
    attendant.dispatch(setForeground(true));
    expect(await countRequests(attendant, '/sync/pull', 1)).toBe(1);
  });

  it('reports the sync at launch as running, whatever it brings', async () => {
    const { technicianA } = await createOnlineTeam();
    let statusDuringPull;
    technicianA.network.interceptNextRequest('/sync/pull', (_config, forward) => {
      statusDuringPull = technicianA.getStatus();
      return forward();
    });

    await technicianA.restart();
    await technicianA.waitUntil(() => !technicianA.getStatus().isSyncing);

    expect(statusDuringPull).toMatchObject({ isSyncing: true });
  });

  it('pushes a save at once', async () => {
    const { attendant, technicianA, orderId } = await createOnlineTeam();

    await startOrder(technicianA, orderId);
    await vi.advanceTimersByTimeAsync(3000);

    expect((await attendant.getOrder(orderId)).status).toBe('in_progress');
  });

  it('neither writes nor replaces the working set or the status in a poll without changes', async () => {
    const { attendant } = await createOnlineTeam();
    const values = new Set<object>([attendant.getWorkingSet(), attendant.getStatus()]);
    attendant.store.subscribe(() =>
      values.add(attendant.getWorkingSet()).add(attendant.getStatus()),
    );
    attendant.storage.writes = [];

    expect(await countRequests(attendant, '/sync/pull', 30_000)).toBe(10);

    expect(attendant.storage.writes).toEqual([]);
    expect(values.size).toBe(2);
  });

  it('retries a failed upload after 5, 10, 20 and 40 s, then stops', async () => {
    const { technicianA, orderId } = await createOnlineTeam();
    technicianA.network.interceptRequests('/photos', respondWithError('media_unavailable'));
    await addPhoto(technicianA, orderId);

    const attemptCounts = [];
    for (const seconds of [1, 5, 10, 20, 40, 600]) {
      attemptCounts.push(await countRequests(technicianA, '/photos', seconds * 1000));
    }

    expect(attemptCounts).toEqual([1, 1, 1, 1, 1, 0]);
  });
});
