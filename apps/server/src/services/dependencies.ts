import type { Logger } from 'pino';

import type { Clock } from '@suindara/shared/formats/clock';

import type { Database } from '../models/database';
import type { Mailer } from './mailer';
import type { MediaStore } from './media-store';
import type { PdfRenderer } from './pdf-renderer';

export interface AppConfig {
  /** The origin that users reach the server at, without a trailing slash. */
  publicUrl: string;
  /** The HMAC key of sign-in codes and rate limit keys. */
  appSecret: string;
  subscriptionUrl: string | null;
  /** Express's `trust proxy`: a hop count, or the proxies' addresses and subnets. */
  trustProxy: number | string[];
  /** The web app's export; null serves the API alone. */
  webDirectory: string | null;
}

export interface ServerDependencies {
  config: AppConfig;
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  pdfRenderer: PdfRenderer;
  logger: Logger;
  clock: Clock;
}
