import type { ReactElement } from 'react';

import { useAppForm } from '../../hooks/useAppForm';
import { useTranslation } from '../../hooks/useTranslation';
import { DateField } from '../common/form/DateField';
import { FieldRow } from '../common/form/FieldRow';
import { FormSheet } from '../common/form/FormSheet';
import { TimeField } from '../common/form/TimeField';
import { BookingNotice } from './BookingNotice';
import type { OrderSheetProps } from './managed-order';
import { TechnicianField } from './TechnicianField';
import { moveFieldsSchema, useMoveOrder } from './useMoveOrder';
import { useOrderLabels } from './useOrderLabels';

export function MoveOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const { numberLabel, clientName } = useOrderLabels(order);
  const moveOrder = useMoveOrder();
  const form = useAppForm({
    schema: moveFieldsSchema,
    defaultValues: moveFieldsSchema.parse(order),
    async onSubmit(target) {
      await moveOrder(order, target);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('actions.move')}
      subtitle={`${numberLabel} · ${clientName}`}
      onClose={onClose}
    >
      <TechnicianField />
      <FieldRow>
        <DateField control={form.control} name="scheduledDate" label={t('fields.date')} />
        <TimeField control={form.control} name="scheduledTime" label={t('fields.time')} />
      </FieldRow>
      <BookingNotice orderId={order.id} />
    </FormSheet>
  );
}
