import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listUnavailableMediaKeys } from '@suindara/shared/documents/document-images';
import { getCurrentRevision } from '@suindara/shared/rules/corrections';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { useComplianceWarnings } from './useComplianceWarnings';
import type { OrderDocument } from './useOrderDocument';

interface DocumentWarningsProps extends OrderDocument {
  /** Absent where DocumentRecordPanel, which details the compliance warnings, is in view. */
  onShowDetails?: () => void;
}

/** What the user should know before handing the document over. */
export function DocumentWarnings({
  onShowDetails,
  ...orderDocument
}: DocumentWarningsProps): ReactElement | null {
  const { order, revision, images } = orderDocument;
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { setParams } = useAppNavigation<'Documents'>();
  const isOutdated = revision < getCurrentRevision(order);
  const complianceWarnings = useComplianceWarnings(orderDocument);
  const warnings = onShowDetails && !isOutdated ? complianceWarnings : [];
  const missingPhotoCount = listUnavailableMediaKeys(images ?? {}, 'photos').length;
  const lacksLogo = listUnavailableMediaKeys(images ?? {}, 'logos').length > 0;
  if (!isOutdated && !lacksLogo && warnings.length + missingPhotoCount === 0) return null;

  return (
    <View style={styles.list}>
      {isOutdated && (
        <Banner
          tone="warning"
          icon="history"
          title={t('revisions.outdated')}
          action={{
            label: t('revisions.showCurrent'),
            onPress: () => setParams({ revision: undefined }),
          }}
        />
      )}
      {warnings.length > 0 && (
        <RowGroup>
          {warnings.map(({ title, items }) => (
            <ListRow
              key={title}
              leading={<Icon name="alert-outline" color="warning" />}
              title={title}
              onPress={onShowDetails}
            >
              <Text variant="small" color="warning" numberOfLines={1}>
                {items.map((item) => t(`missing.items.${item}`)).join(', ')}
              </Text>
            </ListRow>
          ))}
        </RowGroup>
      )}
      {missingPhotoCount > 0 && (
        <Banner tone="warning" message={t('media.photos', { count: missingPhotoCount })} />
      )}
      {lacksLogo && <Banner tone="warning" message={t('media.logo')} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));
