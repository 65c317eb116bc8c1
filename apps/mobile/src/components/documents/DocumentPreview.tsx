import { type ReactElement, useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { LoadingState } from '../common/LoadingState';
import type { OrderDocument } from './useOrderDocument';

export function DocumentPreview({ type, document, images }: OrderDocument): ReactElement {
  const { t } = useTranslation('documents');
  const { Preview, marginSource } = useServices().documents;
  const html = useMemo(
    () => images && document.renderHtml(images, marginSource),
    [document, images, marginSource],
  );
  if (!html) return <LoadingState />;

  // A new frame per document, because a browser adds each srcdoc change to the Back history.
  return (
    <Preview
      key={html}
      html={html}
      accessibilityLabel={t('preview', { document: t(`types.${type}`) })}
    />
  );
}
