import { useCallback } from 'react';

import { embedImage } from '@suindara/shared/documents/document-images';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import { loadMedia } from '../../store/media-thunks';

/** Returns a function that yields a file's data URI, or null when the file is not available. */
export function useImageEmbedder(): (mediaKey: string) => Promise<string | null> {
  const dispatch = useAppDispatch();
  const { imageResizer } = useServices();
  return useCallback(
    async (mediaKey) => {
      const file = await dispatch(loadMedia(mediaKey));
      if (!file) return null;
      return embedImage(mediaKey, {
        bytes: file.bytes,
        encodeJpeg: (encoding) => imageResizer.resizePhoto(file.uri, encoding),
      });
    },
    [dispatch, imageResizer],
  );
}
