import { listCompanyMediaKeys } from '../media-keys';
import type { SyncContext } from '../sync-context';

/** A certificate that is issued offline needs the company's signatures and logo. */
export async function downloadCompanyMedia(context: SyncContext): Promise<void> {
  for (const mediaKey of listCompanyMediaKeys(context.getWorkingSet().company)) {
    await context.mediaDownloader.fetchFileUri(mediaKey);
  }
}
