import type { SessionApi } from '@suindara/shared/api/client';

import type { RandomSource } from '../platform/device';
import type { LocalDatabase } from '../storage/local-database';
import type { MediaFiles } from '../storage/media-files';
import type { MediaDownloader } from './media-downloader';
import type { ServerClock } from './server-clock';
import type { OrderLoader } from './view/order-loader';
import type { WorkingSet } from './view/working-set';

/** What a save and each sync step work with, for one user in one company. */
export interface SyncContext {
  api: SessionApi;
  clock: ServerClock;
  database: LocalDatabase;
  mediaDownloader: MediaDownloader;
  mediaFiles: MediaFiles;
  orderLoader: OrderLoader;
  random: RandomSource;
  /** The files that were sent while storage was too full to record it. */
  unrecordedUploadKeys: Set<string>;
  /** When each upload that is in backoff last failed, in milliseconds, by media key. */
  uploadFailureTimes: Map<string, number>;
  /** Current also while a load of several chunks has yet to report its change. */
  getWorkingSet: () => WorkingSet;
  isOnline: () => boolean;
}
