import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  type DocumentImages,
  loadDocumentImages,
} from '@suindara/shared/documents/document-images';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useStableValue } from '../../hooks/useStableValue';
import { loadMediaUri } from '../../store/media-thunks';
import { useImageEmbedder } from './useImageEmbedder';

/** Null while a file loads. An unavailable file is tried again after each sync. */
export function usePreviewImages(keys: string[]): DocumentImages | null {
  const dispatch = useAppDispatch();
  const { canPreviewFileUris } = useServices().documents;
  const loadDataUri = useImageEmbedder();
  const [loadedImages, setLoadedImages] = useState<DocumentImages>({});
  const mediaKeys = useStableValue(keys);
  const pendingKeys = useStableValue(keys.filter((mediaKey) => !loadedImages[mediaKey]));
  const retryTrigger = useAppSelector((state) => pendingKeys.length > 0 && state.sync.lastSyncedAt);

  useEffect(() => {
    const loadUri = (mediaKey: string): Promise<string | null> =>
      // A file that cannot be read or decoded counts as unavailable.
      (canPreviewFileUris ? dispatch(loadMediaUri(mediaKey)) : loadDataUri(mediaKey)).catch(
        () => null,
      );
    void loadDocumentImages(pendingKeys, loadUri).then((images) =>
      setLoadedImages((previousImages) => {
        const nextImages = { ...previousImages, ...images };
        return shallowEqual(previousImages, nextImages) ? previousImages : nextImages;
      }),
    );
  }, [dispatch, canPreviewFileUris, loadDataUri, pendingKeys, retryTrigger]);

  return useMemo(
    () =>
      mediaKeys.every((mediaKey) => mediaKey in loadedImages)
        ? Object.fromEntries(
            mediaKeys.map((mediaKey) => [mediaKey, loadedImages[mediaKey] ?? null]),
          )
        : null,
    [mediaKeys, loadedImages],
  );
}
