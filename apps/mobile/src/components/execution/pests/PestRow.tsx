import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildOrderPestId } from '@suindara/shared/schemas/order-children';

import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { useEditorActions } from '../editors/editor-context';
import { useOrderWriter } from '../useOrderWriter';
import type { PestChoice } from './pest-choices';

export const PestRow = memo(function PestRow({
  orderId,
  isMarked,
  ...fields
}: PestChoice & { orderId: string }) {
  const { t } = useTranslation('execution');
  const { openEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(orderId);
  const rowId = buildOrderPestId(orderId, fields.pestId);
  const warranty = t('pests.warranty', { count: fields.warrantyDays });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isMarked}
      title={fields.pestName}
      description={fields.scientificName}
      isSelected={isMarked}
      leading={
        <Icon
          name={isMarked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isMarked ? 'primary' : 'secondary'}
        />
      }
      trailing={null}
      onPress={() => saveRows([{ table: 'orderPests', rowId, fields: isMarked ? null : fields }])}
      actions={
        isMarked && (
          <Button
            variant="text"
            icon="shield-edit-outline"
            label={warranty}
            aria-label={`${t('pests.editWarranty', { name: fields.pestName })}: ${warranty}`}
            onPress={() => openEditor('warranty', rowId)}
          />
        )
      }
    />
  );
});
