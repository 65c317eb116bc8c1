import type { ReactElement } from 'react';

import { MAX_WARRANTY_DAYS } from '@suindara/shared/schemas/limits';
import { orderPestFieldsSchema } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { FormSheet } from '../../common/form/FormSheet';
import { StepperField } from '../../common/form/StepperField';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { SuggestionChips } from '../SuggestionChips';
import { useOrderWriter } from '../useOrderWriter';

const COMMON_WARRANTY_DAYS = [0, 30, 60, 90, 180, 365];

const warrantyFormSchema = orderPestFieldsSchema.pick({ warrantyDays: true });

export function WarrantySheet({ rowId }: EditorProps): ReactElement {
  const { t } = useTranslation('execution');
  const { order } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const orderPest = order.orderPests.find((row) => row.id === rowId);
  const form = useDraftForm({
    schema: warrantyFormSchema,
    defaultValues: { warrantyDays: orderPest?.warrantyDays },
    onSubmit: (fields) => saveRows([{ table: 'orderPests', rowId, fields }]),
  });

  return (
    <FormSheet
      form={form}
      title={t('pests.warrantyTitle')}
      subtitle={orderPest?.pestName}
      onClose={closeEditor}
    >
      <StepperField
        control={form.control}
        name="warrantyDays"
        label={t('pests.warrantyDays')}
        max={MAX_WARRANTY_DAYS}
      />
      <SuggestionChips
        name="warrantyDays"
        options={COMMON_WARRANTY_DAYS.map((count) => ({
          value: count,
          label: t('pests.warranty', { count }),
        }))}
      />
    </FormSheet>
  );
}
