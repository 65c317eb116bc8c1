import { hasErrorCode } from '@suindara/shared/api/api-error';

import * as queue from '../sync/queue';
import type { AppThunk } from './app-store';

/** Null when the file is neither on the device nor downloadable. */
export function loadMediaUri(mediaKey: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { engine }) => {
    if (!engine) return null;
    const { isOnline, mediaDownloader, mediaFiles } = engine.context;
    if (!isOnline()) return mediaFiles.getFileUri(mediaKey);
    return mediaDownloader.fetchFileUri(mediaKey).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unreachable')) throw error;
      return null;
    });
  };
}

export function loadMedia(
  mediaKey: string,
): AppThunk<Promise<{ uri: string; bytes: Uint8Array } | null>> {
  return async (dispatch, _getState, { engine }) => {
    const uri = await dispatch(loadMediaUri(mediaKey));
    const bytes = uri && (await engine?.context.mediaFiles.readFile(mediaKey));
    return uri && bytes ? { uri, bytes } : null;
  };
}

export function retryUpload(mediaKey: string): AppThunk {
  return async (_dispatch, _getState, runtime) => {
    const engine = runtime.requireEngine();
    await queue.retryUpload(engine.context.database, mediaKey);
    engine.requestSync();
  };
}

export function discardUpload(mediaKey: string): AppThunk {
  return (_dispatch, _getState, runtime) =>
    queue.discardUpload(runtime.requireEngine().context.database, mediaKey);
}
