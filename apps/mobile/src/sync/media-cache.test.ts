import { describe, expect, it, vi } from 'vitest';

import { dropRequest, respondWithError } from '../../test/device/faulty-network';
import { syncDevices, TestDevice } from '../../test/device/test-device';
import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addPhoto, setCompanySignature } from '../../test/device/user-actions';
import { loadMedia } from '../store/media-thunks';
import { MEDIA_CACHE_BYTES } from './steps/evict-media';

describe('the media cache', () => {
  it("counts the company's signatures as part of the first sync", async () => {
    const server = createMemoryTestServer();
    const { users, admin } = await createTestTeam(server);
    await setCompanySignature(admin);
    await admin.sync();
    const device = await new TestDevice(server).restart();
    let statusDuringDownload;
    device.network.interceptNextRequest('/signatures', (config, forward) => {
      statusDuringDownload = device.getStatus();
      return dropRequest(config, forward);
    });

    await device.signIn(users.technicianA);

    expect(statusDuringDownload).toMatchObject({ isSyncing: true });
    expect(device.getStatus().errorCode).toBe('unreachable');
  });

  it('evicts the oldest uploaded files, never an unsent or a company file, and downloads them again', async () => {
    const server = createMemoryTestServer();
    const { admin, technicianA, orderId } = await createTestTeam(server);
    const signatureKey = await setCompanySignature(admin);
    await syncDevices(admin, technicianA);
    const photoKeys = [];
    for (let count = 0; count < 4; count++) {
      server.clock.advanceTime(1000);
      photoKeys.push(await addPhoto(technicianA, orderId));
    }
    technicianA.network.interceptRequests(
      `/${photoKeys[0].slice(0, -4)}`,
      respondWithError('media_unavailable'),
    );
    await technicianA.sync();
    const { fileStore, connectivity } = technicianA.platform;
    const files = await fileStore.listFiles('suindara');
    vi.spyOn(fileStore, 'listFiles').mockResolvedValueOnce(
      files.map((file) => ({ ...file, byteCount: MEDIA_CACHE_BYTES / 2 })),
    );

    await technicianA.restart();
    await technicianA.sync();

    const { filePaths } = await technicianA.dumpStorage();
    const expectedKeys = [signatureKey, photoKeys[0], photoKeys[3]];
    expect(filePaths).toEqual(expectedKeys.map((mediaKey) => expect.stringContaining(mediaKey)));
    expect(await technicianA.dispatch(loadMedia(photoKeys[1]))).toBeNull();
    connectivity.setOnline(true);
    expect(await technicianA.dispatch(loadMedia(photoKeys[1]))).not.toBeNull();
    await technicianA.kill();
  });
});
