import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listUnavailableMediaKeys } from '@suindara/shared/documents/document-images';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import { syncNow } from '../../store/sync-thunks';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import type { OrderDocument } from './useOrderDocument';

export function DocumentPreview({ type, document, images }: OrderDocument): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const dispatch = useAppDispatch();
  const { Preview, marginSource } = useServices().documents;
  const html = useMemo(
    () => images && document.renderHtml(images, marginSource),
    [document, images, marginSource],
  );

  function renderContent(): ReactElement {
    if (!images || !html) return <LoadingState />;
    if (listUnavailableMediaKeys(images, 'signatures').length > 0) {
      return (
        <EmptyState
          icon="draw-pen"
          title={t('media.signaturesTitle')}
          hint={t('media.signaturesHint')}
          action={{ label: t('common:actions.retry'), onPress: () => dispatch(syncNow()) }}
        />
      );
    }
    // A new frame per document, because a browser adds each srcdoc change to the Back history.
    return (
      <Preview
        key={html}
        html={html}
        accessibilityLabel={t('preview', { document: t(`types.${type}`) })}
      />
    );
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
