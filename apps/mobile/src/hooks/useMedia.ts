import { useEffect, useState } from 'react';

import { loadMediaUri } from '../store/media-thunks';
import { selectUploadState, type UploadState } from '../store/sync-items';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

interface LoadedMedia {
  /** Null while loading, and when the file is neither on the device nor downloadable. */
  uri: string | null;
  uploadState: UploadState;
  isLoading: boolean;
}

/** Downloads the file if need be. It tries again when the server or the connection has changed. */
export function useMedia(mediaKey: string | null | undefined): LoadedMedia {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ mediaKey: string; uri: string | null }>();
  const isCurrent = result !== undefined && result.mediaKey === mediaKey;
  const uri = isCurrent ? result.uri : null;
  const uploadState = useAppSelector((state) => selectUploadState(state, mediaKey ?? null));
  const retryTrigger = useAppSelector(({ workingSet, sync }) =>
    mediaKey && !uri ? `${workingSet?.cursor} ${sync.isOnline} ${sync.errorCode}` : null,
  );

  useEffect(() => {
    if (!mediaKey || uri) return;
    let isMounted = true;
    void dispatch(loadMediaUri(mediaKey))
      // A file that cannot be cached or read is shown as unavailable.
      .catch(() => null)
      .then((loadedUri) => isMounted && setResult({ mediaKey, uri: loadedUri }));
    return () => {
      isMounted = false;
    };
  }, [dispatch, mediaKey, uri, retryTrigger]);

  return { uri, uploadState, isLoading: Boolean(mediaKey) && !isCurrent };
}
