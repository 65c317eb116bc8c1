import { createApiClient } from '@suindara/shared/api/client';
import { systemClock } from '@suindara/shared/formats/clock';

import { getApiUrl } from '../config/api-url';
import type { AppServices } from './app-services';
import { createConnectivityMonitor } from './native/connectivity-monitor';
import { documentService } from './native/document-service';
import { filePicker } from './native/file-picker';
import { fileStore } from './native/file-store';
import { haptics } from './native/haptics';
import { imageResizer } from './native/image-resizer';
import { createInstanceCoordinator } from './native/instance-coordinator';
import { createKeyValueStore } from './native/key-value-store';
import { linkOpener, visitUrl } from './native/link-opener';
import { photoPicker } from './native/photo-picker';
import { shareService } from './native/share-service';
import { removeTemporaryFiles } from './native/temporary-files';
import { tokenStore } from './native/token-store';
import { randomSource } from './random-source';
import { createStorePageBilling } from './store-page-billing';

/** The services of the Android and iOS apps. Call it once, at launch. */
export function createAppServices(): AppServices {
  const apiUrl = getApiUrl();
  const api = createApiClient({ baseUrl: apiUrl });
  removeTemporaryFiles();
  return {
    api,
    billing: createStorePageBilling({ api, tokenStore, visitUrl }),
    clock: systemClock,
    connectivity: createConnectivityMonitor(apiUrl),
    documents: documentService,
    filePicker,
    fileStore,
    haptics,
    imageResizer,
    instances: createInstanceCoordinator(),
    keyValueStore: createKeyValueStore(),
    links: linkOpener,
    photoPicker,
    random: randomSource,
    share: shareService,
    // React Native delivers no key events outside text inputs.
    shortcuts: { subscribe: () => () => undefined },
    tokenStore,
  };
}
