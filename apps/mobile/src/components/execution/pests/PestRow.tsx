import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { buildOrderPestId } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { useEditorActions } from '../editors/editor-context';
import { useOrderWriter } from '../useOrderWriter';
import type { PestChoice } from './pest-choices';

/** With larger text, the warranty's label would leave no room for the pest's name. */
const MAX_LABELED_BUTTON_FONT_SCALE = 1.3;

export const PestRow = memo(function PestRow({
  orderId,
  isMarked,
  ...fields
}: PestChoice & { orderId: string }): ReactElement {
  const { t } = useTranslation('execution');
  const { openEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(orderId);
  const rowId = buildOrderPestId(orderId, fields.pestId);
  const warranty = t('pests.warranty', { count: fields.warrantyDays });
  const warrantyLabel = `${t('pests.editWarranty', { name: fields.pestName })}: ${warranty}`;
  const warrantyProps = {
    icon: 'shield-edit-outline',
    onPress: () => openEditor('warranty', rowId),
  } as const;
  const warrantyButton =
    useWindowDimensions().fontScale > MAX_LABELED_BUTTON_FONT_SCALE ? (
      <IconButton {...warrantyProps} color="primary" label={warrantyLabel} />
    ) : (
      <Button {...warrantyProps} variant="text" label={warranty} aria-label={warrantyLabel} />
    );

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
      actions={isMarked && warrantyButton}
    />
  );
});
