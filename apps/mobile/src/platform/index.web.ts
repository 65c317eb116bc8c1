import { createApiClient } from '@suindara/shared/api/client';
import { systemClock } from '@suindara/shared/formats/clock';

import { getApiUrl } from '../config/api-url';
import type { AppServices } from './app-services';
import { randomSource } from './random-source';
import { createStorePageBilling } from './store-page-billing';
import { connectivityMonitor } from './web/connectivity-monitor';
import { documentService } from './web/document-service';
import { filePicker } from './web/file-picker';
import { createFileStore } from './web/file-store';
import { haptics } from './web/haptics';
import { imageResizer } from './web/image-resizer';
import { createInstanceCoordinator } from './web/instance-coordinator';
import { keyValueStore } from './web/key-value-store';
import { keyboardShortcuts } from './web/keyboard-shortcuts';
import { linkOpener, visitUrl } from './web/link-opener';
import { photoPicker } from './web/photo-picker';
import { shareService } from './web/share-service';
import { tokenStore } from './web/token-store';

/** The services of the web app, which needs a secure context (HTTPS or localhost). */
export function createAppServices(): AppServices {
  const api = createApiClient({ baseUrl: getApiUrl() });
  return {
    api,
    billing: createStorePageBilling({ api, tokenStore, visitUrl }),
    clock: systemClock,
    connectivity: connectivityMonitor,
    documents: documentService,
    filePicker,
    fileStore: createFileStore(),
    haptics,
    imageResizer,
    instances: createInstanceCoordinator(),
    keyValueStore,
    links: linkOpener,
    photoPicker,
    random: randomSource,
    share: shareService,
    shortcuts: keyboardShortcuts,
    tokenStore,
  };
}
