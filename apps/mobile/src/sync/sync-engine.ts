import { hasPermission } from '@suindara/shared/rules/permissions';
import type { Member } from '@suindara/shared/schemas/member';

import type { AppServices } from '../platform/app-services';
import { LocalDatabase } from '../storage/local-database';
import { MediaFiles } from '../storage/media-files';
import type { DatabaseOwner } from '../storage/namespaces';
import { recoverInterruptedWrites } from '../storage/recovery';
import { MediaDownloader } from './media-downloader';
import { runSyncPass } from './run-sync-pass';
import { ServerClock } from './server-clock';
import { getUploadDelayMs } from './steps/upload-next-file';
import type { SyncContext } from './sync-context';
import { SyncScheduler } from './sync-scheduler';
import { classifyError, type SyncState } from './sync-state';
import { createWorkingSetBuilder } from './view/build-working-set';
import { OrderLoader } from './view/order-loader';
import type { WorkingSet } from './view/working-set';

const SYNC_INTERVAL_MS = 60_000;
/** An office screen in the foreground follows the technicians' work by polling. */
const LIVE_SYNC_INTERVAL_MS = 3000;

export type EngineServices = Pick<
  AppServices,
  'api' | 'clock' | 'connectivity' | 'fileStore' | 'instances' | 'keyValueStore' | 'random'
>;

interface EngineSession extends DatabaseOwner {
  token: string;
  member: Member;
}

interface EngineListener {
  onWorkingSetChange: (workingSet: WorkingSet) => void;
  onStateChange: (state: SyncState) => void;
  /** Called when a read that no caller awaits has failed. */
  onReadError: (error: unknown) => void;
}

/** Keeps one user's copy of one company in step with the server, and reports what changes. */
export class SyncEngine {
  readonly context: SyncContext;
  private readonly services: EngineServices;
  private readonly scheduler: SyncScheduler;
  private listener: EngineListener | null = null;
  private unsubscribeFromConnectivity: (() => void) | null = null;
  private isInForeground = true;
  /** Set when the running sync is more than a background poll, and cleared at its end. */
  private isSyncVisible = false;

  private constructor(services: EngineServices, session: EngineSession, database: LocalDatabase) {
    const api = services.api.createSessionApi(session.token, session.companyId);
    const mediaFiles = new MediaFiles(services.fileStore, session);
    const getWorkingSet = createWorkingSetBuilder(database, session.member);
    this.services = services;
    this.scheduler = new SyncScheduler({
      runPass: () => runSyncPass(this.context),
      getIdleDelayMs: () => this.getIdleDelayMs(),
      onChange: () => this.publishState(),
    });
    this.context = {
      api,
      clock: new ServerClock(services.clock, database),
      database,
      mediaDownloader: new MediaDownloader(api.media, mediaFiles),
      mediaFiles,
      orderLoader: new OrderLoader(database, getWorkingSet),
      random: services.random,
      unrecordedUploadKeys: new Set(),
      uploadFailureTimes: new Map(),
      getWorkingSet,
      isOnline: () => this.scheduler.isOnline,
    };
  }

  /** Reads the stored data; it sends no request. Rejects with a StorageError. */
  static async open(services: EngineServices, session: EngineSession): Promise<SyncEngine> {
    const database = new LocalDatabase(services, session);
    try {
      await database.load();
      await recoverInterruptedWrites(database);
      const engine = new SyncEngine(services, session, database);
      await engine.context.orderLoader.loadQueuedOrders();
      return engine;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  start(listener: EngineListener): void {
    const { database, getWorkingSet, orderLoader } = this.context;
    const publishWorkingSet = (): void => {
      listener.onWorkingSetChange(getWorkingSet());
      orderLoader.loadQueuedOrders().catch(listener.onReadError);
    };
    this.listener = listener;
    database.setListener({ onChange: publishWorkingSet, onReadError: listener.onReadError });
    publishWorkingSet();
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe((isOnline) =>
      this.scheduler.setOnline(isOnline),
    );
    // Until a sync has ended, nothing is known about what the device lacks.
    this.isSyncVisible = this.scheduler.isOnline;
    this.requestSync();
  }

  requestSync(): void {
    this.scheduler.requestSync();
  }

  /** Ignores the connectivity state and every backoff. It never rejects: the state has the error. */
  syncNow(): Promise<void> {
    this.context.uploadFailureTimes.clear();
    this.isSyncVisible = true;
    return this.scheduler.runSync();
  }

  setForeground(isInForeground: boolean): void {
    if (isInForeground === this.isInForeground) return;
    this.isInForeground = isInForeground;
    if (!this.listener) return;
    // The device's clock may have been changed in the meantime.
    this.publishState();
    if (isInForeground) this.requestSync();
    // Only the displayed time of the last sync depends on this write.
    else void Promise.allSettled([this.context.clock.storeSample()]);
  }

  async close(): Promise<void> {
    this.listener = null;
    this.scheduler.stop();
    this.unsubscribeFromConnectivity?.();
    this.context.mediaDownloader.stop();
    await this.context.database.close();
  }

  private getIdleDelayMs(): number {
    const { member } = this.context.getWorkingSet();
    const isLive = this.isInForeground && hasPermission(member.role, 'viewAllOrders');
    return Math.min(isLive ? LIVE_SYNC_INTERVAL_MS : SYNC_INTERVAL_MS, this.getNextUploadDelayMs());
  }

  private getNextUploadDelayMs(): number {
    const uploads = [...this.context.database.uploads.records.values()];
    return Math.min(...uploads.map((upload) => getUploadDelayMs(this.context, upload)));
  }

  private hasTransfers(): boolean {
    return (
      this.context.database.getCheckpoint()?.hasMore !== false ||
      this.context
        .getWorkingSet()
        .queue.some(({ state }) => state === 'pending' || state === 'applied') ||
      this.getNextUploadDelayMs() === 0
    );
  }

  private publishState(): void {
    const { clock } = this.context;
    this.isSyncVisible = this.scheduler.isRunning() && (this.isSyncVisible || this.hasTransfers());
    this.listener?.onStateChange({
      isOnline: this.scheduler.isOnline,
      isSyncing: this.isSyncVisible,
      lastSyncedAt: clock.getLastSyncedAt(),
      isClockWrong: clock.isDeviceClockWrong(),
      ...classifyError(this.scheduler.error),
    });
  }
}
