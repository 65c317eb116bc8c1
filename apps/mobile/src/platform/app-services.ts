import type { ApiClient } from '@suindara/shared/api/client';
import type { Clock } from '@suindara/shared/formats/clock';

import type { BillingService } from './billing';
import type {
  ConnectivityMonitor,
  Haptics,
  KeyboardShortcuts,
  LinkOpener,
  RandomSource,
} from './device';
import type { DocumentService } from './documents';
import type { ImageResizer, PhotoPicker } from './images';
import type { FilePicker, ShareService } from './sharing';
import type { FileStore, InstanceCoordinator, KeyValueStore, TokenStore } from './storage';

/** Everything outside the app's own logic. An entry point builds it and hands it to App. */
export interface AppServices {
  api: ApiClient;
  billing: BillingService;
  clock: Clock;
  connectivity: ConnectivityMonitor;
  documents: DocumentService;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageResizer: ImageResizer;
  instances: InstanceCoordinator;
  keyValueStore: KeyValueStore;
  links: LinkOpener;
  photoPicker: PhotoPicker;
  random: RandomSource;
  share: ShareService;
  shortcuts: KeyboardShortcuts;
  tokenStore: TokenStore;
}
