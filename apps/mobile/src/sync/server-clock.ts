import type { Clock } from '@suindara/shared/formats/clock';

import type { LocalDatabase } from '../storage/local-database';
import { SINGLETON_ID } from '../storage/namespaces';
import type { ClockSample } from '../storage/records';

/** A smaller difference from the known offset is measurement noise. */
const OFFSET_TOLERANCE_MS = 1000;
const CLOCK_WARNING_MS = 5 * 60_000;
const INITIAL_SAMPLE: ClockSample = { offsetMs: 0, lastSyncedAt: null };

/** The device's clock, corrected by the `serverTime` of sync responses. */
export class ServerClock implements Clock {
  private readonly deviceClock: Clock;
  private readonly database: LocalDatabase;
  private sample: ClockSample;
  private storedOffsetMs: number;

  constructor(deviceClock: Clock, database: LocalDatabase) {
    this.deviceClock = deviceClock;
    this.database = database;
    this.sample = database.clockSamples.records.get(SINGLETON_ID) ?? INITIAL_SAMPLE;
    this.storedOffsetMs = this.sample.offsetMs;
  }

  getNow(): Date {
    return new Date(this.deviceClock.getNow().getTime() + this.sample.offsetMs);
  }

  getLastSyncedAt(): string | null {
    return this.sample.lastSyncedAt;
  }

  /** True when the device's clock is far from the server's, or was set back while offline. */
  isDeviceClockWrong(): boolean {
    const { offsetMs, lastSyncedAt } = this.sample;
    const setBackMs = lastSyncedAt ? Date.parse(lastSyncedAt) - this.getNow().getTime() : 0;
    return Math.max(Math.abs(offsetMs), setBackMs) > CLOCK_WARNING_MS;
  }

  /** Sends a request, and corrects the offset if `serverTime` lies outside the request's duration. */
  async measureRequest<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.getNow().getTime();
    const response = await sendRequest();
    const receivedAtMs = this.getNow().getTime();
    const serverTimeMs = Date.parse(response.serverTime);
    if (Math.max(sentAtMs - serverTimeMs, serverTimeMs - receivedAtMs) > OFFSET_TOLERANCE_MS) {
      // A suspended app receives a response late, so the moment of sending is the better reference.
      this.sample = { ...this.sample, offsetMs: this.sample.offsetMs + serverTimeMs - sentAtMs };
    }
    return response;
  }

  /** The time of a sync that changed nothing stays in memory until `storeSample` is called. */
  async recordSync(serverTime: string, hasChanges: boolean): Promise<void> {
    this.sample = { ...this.sample, lastSyncedAt: serverTime };
    if (hasChanges || this.sample.offsetMs !== this.storedOffsetMs) {
      await this.storeSample();
    }
  }

  async storeSample(): Promise<void> {
    const { sample } = this;
    await this.database.clockSamples.writeRecords([[SINGLETON_ID, sample]]);
    this.storedOffsetMs = sample.offsetMs;
  }
}
