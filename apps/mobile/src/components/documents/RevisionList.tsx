import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinValues } from '@suindara/shared/documents/printed-values';
import { getCurrentRevision } from '@suindara/shared/rules/corrections';

import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useTranslation } from '../../hooks/useTranslation';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';
import type { OrderDocument } from './useOrderDocument';

interface RevisionListProps extends Pick<OrderDocument, 'storedOrder' | 'revision'> {
  /** Receives undefined for the current revision, so that the selection follows later ones. */
  onSelect: (revision: number | undefined) => void;
}

export function RevisionList({
  storedOrder,
  revision: selectedRevision,
  onSelect,
}: RevisionListProps): ReactElement {
  const { t } = useTranslation('documents');
  const formatInstant = useFormatInstant();
  const descriptions = [
    t('revisions.originalHint'),
    ...storedOrder.orderCorrections.map(
      ({ reason, updatedAt, memberName }) =>
        `${reason}\n${joinValues(formatInstant(updatedAt), memberName)}`,
    ),
  ];
  const rows = descriptions.map((description, revision) => {
    const isCurrent = revision === getCurrentRevision(storedOrder);
    const name = revision === 0 ? t('revisions.original') : t('revisions.revision', { revision });
    return (
      <OptionRow
        key={revision}
        label={isCurrent ? t('revisions.current', { name }) : name}
        description={description}
        isChecked={revision === selectedRevision}
        onPress={() => onSelect(isCurrent ? undefined : revision)}
      />
    );
  });
  return (
    <View role="radiogroup" aria-label={t('revisions.title')}>
      <RowGroup>{rows.reverse()}</RowGroup>
    </View>
  );
}
