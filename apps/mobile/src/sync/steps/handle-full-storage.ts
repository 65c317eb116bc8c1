import type { SyncContext } from '../sync-context';
import { evictMedia } from './evict-media';
import { sendFile } from './upload-next-file';

/** Enough for the signature and photos of the visit in progress. */
const FULL_STORAGE_CACHE_BYTES = 10 * 1024 * 1024;

/**
 * With full storage no outcome can be recorded, so the queued files would never be uploaded.
 * This sends each of them once without a write, and shrinks the cache for the next pass.
 */
export async function handleFullStorage(context: SyncContext): Promise<void> {
  const { queue, uploads } = context.getWorkingSet();
  for (const mediaKey of [...uploads.keys(), ...queue.flatMap((item) => item.mediaKeys)]) {
    if (context.unrecordedUploadKeys.has(mediaKey)) continue;
    // A file stays queued whatever the result, and `uploadNextFile` reports its failures.
    const [{ status }] = await Promise.allSettled([sendFile(context, mediaKey)]);
    if (status === 'fulfilled') context.unrecordedUploadKeys.add(mediaKey);
  }
  await evictMedia(context, FULL_STORAGE_CACHE_BYTES);
}
