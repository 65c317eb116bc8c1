import { listMediaKeys } from '@suindara/shared/rules/order-keys';

import type { MediaFiles } from '../storage/media-files';
import type { QueuedOperation } from '../storage/records';

/**
 * Adds the files that a Finish nests, as far as the device has them. Earlier operations uploaded
 * them, but a restored server may have lost those uploads.
 */
export async function addNestedMediaKeys(
  mediaFiles: MediaFiles,
  item: QueuedOperation,
): Promise<QueuedOperation> {
  const mediaKeys = new Set(item.mediaKeys);
  for (const mediaKey of listMediaKeys({ photos: [], signatures: [], ...item.operation.payload })) {
    if (await mediaFiles.getFileUri(mediaKey)) mediaKeys.add(mediaKey);
  }
  return { ...item, mediaKeys: [...mediaKeys] };
}
