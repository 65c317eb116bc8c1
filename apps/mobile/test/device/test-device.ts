import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@suindara/shared/api/client';
import { type Clock, systemClock } from '@suindara/shared/formats/clock';
import type { SignInResponse } from '@suindara/shared/schemas/account';

import { createMemoryPlatform } from '../../../../dev/memory-platform';
import { type AppDispatch, type AppStore, createAppStore } from '../../src/store/app-store';
import { loadOrders, queryOrderSummaries } from '../../src/store/order-thunks';
import { selectSession, selectWorkingSet } from '../../src/store/session-selectors';
import { completeSignIn, startSession } from '../../src/store/session-thunks';
import { selectSyncItems } from '../../src/store/sync-items';
import { selectSyncStatus } from '../../src/store/sync-status';
import { getCorrectedTime, saveOperations, syncNow } from '../../src/store/sync-thunks';
import type { MediaFile, OperationDraft } from '../../src/sync/operation-draft';
import type { OrderQuery } from '../../src/sync/view/order-query';
import { FaultyNetwork } from './faulty-network';
import { FaultyStorage } from './faulty-storage';

/** The real server has a `baseUrl`; the in-memory one has an `adapter`. */
export interface ServerAddress {
  baseUrl?: string;
  adapter?: AxiosAdapter;
  clock?: Clock;
}

/**
 * The app's store and sync engine on in-memory storage. Its connectivity monitor reports offline
 * until a test changes that, so nothing syncs except through `sync`.
 */
export class TestDevice {
  readonly network: FaultyNetwork;
  storage = new FaultyStorage();
  store!: AppStore;
  clockSkewMs = 0;
  private stopSession = async () => {};

  constructor(
    private readonly server: ServerAddress,
    readonly platform = createMemoryPlatform(server.clock),
  ) {
    this.network = new FaultyNetwork(server.adapter);
    platform.connectivity.setOnline(false);
  }

  /** Kills the running process, if there is one, and starts another on the same stored data. */
  async restart(storage = new FaultyStorage()) {
    await this.kill();
    const { baseUrl = '', clock = systemClock } = this.server;
    const instances = this.platform.createInstance();
    const adapter: AxiosAdapter = async (config) => {
      storage.assertAlive();
      return this.network.adapter(config);
    };
    this.storage = storage;
    this.store = createAppStore({
      ...this.platform,
      ...storage.wrapStores(this.platform),
      api: createApiClient({ baseUrl, adapter }),
      clock: { getNow: () => new Date(clock.getNow().getTime() + this.clockSkewMs) },
      instances: {
        ...instances,
        publishMessage: (message) => storage.isKilled || instances.publishMessage(message),
      },
    });
    this.stopSession = this.dispatch(startSession());
    await this.waitUntil(() => this.getSession().status !== 'loading');
    return this;
  }

  async kill() {
    this.storage.isKilled = true;
    await this.stopSession();
  }

  openTab() {
    return new TestDevice(this.server, this.platform).restart();
  }

  async signIn(response: SignInResponse) {
    await this.dispatch(completeSignIn(response));
    await this.sync();
    return this;
  }

  readonly dispatch: AppDispatch = (action) => this.store.dispatch(action);

  /** Resolves at the first state change after which `isDone` holds. */
  waitUntil(isDone: () => boolean) {
    return new Promise<void>((resolve) => {
      const checkState = () => {
        if (!isDone()) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.store.subscribe(checkState);
      checkState();
    });
  }

  sync() {
    return this.dispatch(syncNow());
  }

  save(drafts: OperationDraft[], media?: MediaFile[]) {
    return this.dispatch(saveOperations(drafts, media));
  }

  getNow() {
    return this.dispatch(getCorrectedTime()).toISOString();
  }

  getSession() {
    return selectSession(this.store.getState());
  }

  getStatus() {
    return selectSyncStatus(this.store.getState());
  }

  getWorkingSet() {
    return selectWorkingSet(this.store.getState());
  }

  listSyncItems() {
    return selectSyncItems(this.store.getState());
  }

  async getOrder(orderId: string) {
    const [order] = await this.dispatch(loadOrders([orderId]));
    return order;
  }

  async listOrderIds(query: OrderQuery = {}) {
    return (await this.dispatch(queryOrderSummaries(query))).map(({ id }) => id);
  }

  /** Every stored key with its value, and every file path. */
  async dumpStorage() {
    const { keyValueStore, fileStore } = this.platform;
    const keys = await keyValueStore.listKeys('');
    const values = await keyValueStore.getItems(keys);
    return {
      items: Object.fromEntries(keys.map((key, index) => [key, JSON.parse(values[index]!)])),
      filePaths: (await fileStore.listFiles('suindara')).map(({ path }) => path),
    };
  }
}

export async function startDevice(server: ServerAddress, user: SignInResponse) {
  const device = await new TestDevice(server).restart();
  return device.signIn(user);
}

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}
