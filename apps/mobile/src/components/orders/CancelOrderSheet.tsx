import type { ReactElement } from 'react';
import { z } from 'zod';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { longTextSchema } from '@suindara/shared/schemas/fields';

import { useAppForm } from '../../hooks/useAppForm';
import { useClock } from '../../hooks/useClock';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';
import type { OrderSheetProps } from './managed-order';
import { useOrderLabels } from './useOrderLabels';
import { useUpdateSchedule } from './useUpdateSchedule';

const SUGGESTED_REASONS = ['clientRequest', 'weather', 'mistake'] as const;

const cancellationSchema = z.object({ cancellationReason: longTextSchema.min(1) });

export function CancelOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const { clientName } = useOrderLabels(order);
  const clock = useClock();
  const updateSchedule = useUpdateSchedule();
  const showSnackbar = useSnackbar();
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: { cancellationReason: '' },
    async onSubmit(fields) {
      await updateSchedule(order.id, { ...fields, cancelledAt: clock.getNow().toISOString() });
      onClose();
      showSnackbar(t('actions.cancelled'));
    },
  });

  function fillReason(reason: string): void {
    form.setValue('cancellationReason', reason, { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={t('actions.cancelTitle', { number: formatOrderNumber(order) })}
      subtitle={clientName}
      submitLabel={t('actions.cancel')}
      submitTone="error"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="cancellationReason"
        label={t('actions.cancelReason')}
      />
      <ChipRow>
        {SUGGESTED_REASONS.map((key) => t(`cancelReasons.${key}`)).map((reason) => (
          <Chip key={reason} label={reason} onPress={() => fillReason(reason)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
