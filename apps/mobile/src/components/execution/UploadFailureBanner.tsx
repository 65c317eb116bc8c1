import type { ReactElement } from 'react';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useMedia } from '../../hooks/useMedia';
import { useTranslation } from '../../hooks/useTranslation';
import { retryUpload } from '../../store/media-thunks';
import { Banner } from '../common/Banner';

interface UploadFailureBannerProps {
  mediaKey: string;
  name: string;
}

/** Renders nothing unless the file has used up its automatic upload attempts. */
export function UploadFailureBanner({
  mediaKey,
  name,
}: UploadFailureBannerProps): ReactElement | null {
  const { t } = useTranslation(['execution', 'common']);
  const dispatch = useAppDispatch();
  if (useMedia(mediaKey).uploadState !== 'failed') return null;
  return (
    <Banner
      tone="error"
      message={t('media.failedItem', { name })}
      action={{ label: t('common:actions.retry'), onPress: () => dispatch(retryUpload(mediaKey)) }}
    />
  );
}
