import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useTranslation } from '../../hooks/useTranslation';
import { syncNow } from '../../store/sync-thunks';
import { EmptyState } from '../common/EmptyState';

/** Replaces the preview while the image of a signature has not reached the device. */
export function MissingSignatureState(): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const dispatch = useAppDispatch();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="draw-pen"
        title={t('media.signaturesTitle')}
        hint={t('media.signaturesHint')}
        action={{ label: t('common:actions.retry'), onPress: () => dispatch(syncNow()) }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
